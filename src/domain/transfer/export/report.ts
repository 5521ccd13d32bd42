import type { HistoryFilter } from '../../history/labels';
import type { DayIndex, DayRange } from '../../history/local-day';
import type { Session } from '../../session/session';

export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };
const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER_REGION_CODES = 'BZ,CA,CL,CO,CR,GT,MX,NI,PA,PH,PR,SV,US,VE'.split(',');

/** `regionCode` is an ISO 3166 code, such as "US". */
export function getPaperSize(regionCode: string | undefined): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}

export const ROWS_PER_PAGE = 35;
/** The summary and the heatmaps. */
export const OVERVIEW_PAGE_COUNT = 2;
const MAX_UNCONFIRMED_PAGE_COUNT = 100;
// A WebView takes megabytes to print each page, and Android kills the app when it runs out.
export const MAX_PAGE_COUNT = 300;

/** What a PDF report is made from. */
export interface Report {
  /** The sessions of `range` that match `filter`, oldest first. */
  sessions: readonly Session[];
  range: DayRange;
  filter?: HistoryFilter;
  today: DayIndex;
  /** Counts the whole history. Undefined when the user hides streaks. */
  currentStreak: number | undefined;
  hasSessionTable: boolean;
  dayStartHour: number;
  firstWeekday: number;
  uses24HourClock: boolean;
  paperSize: PaperSize;
}

export function countReportPages(sessionCount: number): number {
  return OVERVIEW_PAGE_COUNT + Math.ceil(sessionCount / ROWS_PER_PAGE);
}

export function canPrintSessionTable(sessionCount: number): boolean {
  return countReportPages(sessionCount) <= MAX_PAGE_COUNT;
}

/** A long report is first offered without its session table. */
export function isLongReport(sessionCount: number): boolean {
  return countReportPages(sessionCount) > MAX_UNCONFIRMED_PAGE_COUNT;
}
