import { memoizeFunction } from '../../../primitives/memoize';
import { SECOND_MS } from '../../time/units';
import { convertTo24Hour, convertToNumber } from './parse-cell';

// "21.10.05" in Danish, Finnish and Indonesian, "21 h 10 min 05 s" in Canadian French, and
// "-21-10" in older versions of Goodtime.
const CLOCK_WITHOUT_COLONS = /[ -](\d\d?)(?:[.-]| h )(\d\d)(?:(?:\.| min )(\d\d)(?: s)?)?$/;

// Chinese, Japanese, Korean and Greek.
const MERIDIEM_WORDS = [
  { suffix: 'am', pattern: /凌晨|清晨|上午|午前|오전|π\.?μ\.?/ },
  { suffix: 'pm', pattern: /中午|下午|晚上|午後|오후|μ\.?μ\.?/ },
];

const CLOCK = /(?<!\d)(\d{1,2}):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?(?!\d)/;
const MERIDIEM = /(?: ?([ap])\.? ?m\b\.?)?/;
const ZONE_NAME = /(?: ?(z|utc|msk|wib|wita|[a-z]{2,4}t)\b)?/;
const OFFSET = /(?: ?([+-])(1[0-7]|0?\d)(?::?([0-5]\d))?(?!\d))?/;
const SUFFIX = MERIDIEM.source + ZONE_NAME.source + OFFSET.source;
const TIME = new RegExp(CLOCK.source + SUFFIX);
const CLOCK_AND_REST = new RegExp(`^${CLOCK.source}(.*)$`);
const WHOLE_SUFFIX = new RegExp(`^${SUFFIX}$`);

export interface ParsedTime {
  /** The date and time on the wall clock, counted as if that clock were in UTC. */
  localMs: number;
  /** Undefined when the text states no offset. */
  utcOffsetMin: number | undefined;
  /** In lowercase, such as "cet". */
  zoneName?: string;
  /** Whether the text has AM or PM. Undefined for a time that needs neither, such as "14:00". */
  meridiem?: 'stated' | 'ambiguous';
  /** The text states no time of day, and `localMs` is its noon. */
  isDateOnly?: boolean;
  /** `localMs` is in UTC, which says nothing about where the user was. */
  isUtcInstant?: boolean;
}

export type TimeParser = (text: string) => ParsedTime | undefined;

/** Returns the time in `text` on the day that starts at `midnightMs`. */
export type ClockTimeParser = (
  text: string,
  midnightMs: number | undefined,
) => ParsedTime | undefined;

/** What follows the digits of a time, such as " PM" or " GMT+05:45". */
interface TimeSuffix extends Pick<ParsedTime, 'utcOffsetMin' | 'zoneName'> {
  meridiem: string | undefined;
}

/** Rewrites the time at the end of a lowercase `cell` with colons, and with "am" or "pm". */
export function normalizeTime(cell: string): string {
  const meridiem = MERIDIEM_WORDS.find(({ pattern }) => pattern.test(cell));
  if (meridiem) return `${cell.replace(meridiem.pattern, ' ').trim()} ${meridiem.suffix}`;
  const match = cell.includes(':') ? null : CLOCK_WITHOUT_COLONS.exec(cell);
  if (!match) return cell;
  const [, hours, minutes, seconds = '00'] = match;
  return `${cell.slice(0, match.index)} ${hours}:${minutes}:${seconds}`;
}

/** Returns the first time in a lowercase `cell`, with its suffix. */
export function findTimeText(cell: string): string | undefined {
  return TIME.exec(cell)?.[0];
}

function parseOffsetMin(sign: string, hours: string | undefined, minutes = '0'): number {
  const absoluteMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - absoluteMin : absoluteMin;
}

function parseTimeSuffix(text: string): TimeSuffix | undefined {
  const match = WHOLE_SUFFIX.exec(text.toLowerCase());
  if (!match) return undefined;
  const [, meridiem, zoneName, sign, hours, minutes] = match;
  const utcOffsetMin = sign ? parseOffsetMin(sign, hours, minutes) : undefined;
  return { meridiem, zoneName, utcOffsetMin };
}

/** A program that writes an offset but no AM or PM has a 24-hour clock. */
function classifyMeridiem(hour: number, suffix: TimeSuffix): ParsedTime['meridiem'] {
  if (suffix.meridiem !== undefined) return 'stated';
  return hour >= 1 && hour <= 12 && suffix.utcOffsetMin === undefined ? 'ambiguous' : undefined;
}

/** The parser reads a time with colons, such as "6:05 PM" or "18:05:00+02:00". */
export function createClockTimeParser(): ClockTimeParser {
  const parseSuffix = memoizeFunction(parseTimeSuffix);
  return (text, midnightMs) => {
    // Destructuring `match` would run its iterator, which is slow without a JIT compiler.
    const match = CLOCK_AND_REST.exec(text);
    const suffix = match && parseSuffix(match[4] ?? '');
    if (!suffix || midnightMs === undefined) return undefined;
    const hour = convertTo24Hour(Number(match[1]), suffix.meridiem);
    if (hour > 23) return undefined;
    const elapsedSec = hour * 3600 + Number(match[2]) * 60 + convertToNumber(match[3] ?? '0');
    return {
      localMs: midnightMs + Math.round(elapsedSec * SECOND_MS),
      utcOffsetMin: suffix.utcOffsetMin,
      zoneName: suffix.zoneName,
      meridiem: classifyMeridiem(hour, suffix),
    };
  };
}
