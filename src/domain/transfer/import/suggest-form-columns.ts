import { DAY_MS } from '../../time/units';
import { hasMajority, type Column } from './classify-column';
import type { MappedColumns } from './column-mapping';
import {
  DATE_WORD,
  END_WORD,
  FORM_TIMESTAMP_NAME,
  LOGGED_WORD,
  matchesAny,
  METADATA_WORD,
  PERIOD_WORD,
  PROFILE_WORD,
} from './column-words';
import type { DateOrder } from './parse-date';
import { createLogTimeParser, getMidnightMs } from './parse-log-time';

const DATE_ORDERS: DateOrder[] = ['day-first', 'month-first'];
const OTHER_DATE_WORDS = [END_WORD, LOGGED_WORD, METADATA_WORD, PERIOD_WORD, PROFILE_WORD];
// The sessions of one day can be entered on that day and on a later one.
const MAX_ENTRY_DAY_COUNT = 2;

/** Returns the earliest local time that `text` can mean. A UTC instant states none. */
function parseEarliestMs(text: string | undefined, dateOrder: DateOrder): number | undefined {
  const time = createLogTimeParser(dateOrder)(text ?? '');
  if (!time || time.isUtcInstant) return undefined;
  return time.isDateOnly ? getMidnightMs(time.localMs) : time.localMs;
}

function listPossibleTimes(text: string | undefined): number[] {
  return DATE_ORDERS.map((order) => parseEarliestMs(text, order)).filter((ms) => ms !== undefined);
}

/** True if `left` is over `marginMs` later in each date order in which both are valid. */
function isLater(left: string | undefined, right: string | undefined, marginMs = 0): boolean {
  const differencesMs = DATE_ORDERS.flatMap((order) => {
    const leftMs = parseEarliestMs(left, order);
    const rightMs = parseEarliestMs(right, order);
    return leftMs === undefined || rightMs === undefined ? [] : [leftMs - rightMs];
  });
  return differencesMs.length > 0 && Math.min(...differencesMs) > marginMs;
}

function isSessionDate({ kind, words, isBlank }: Column, timestamp: Column): boolean {
  if (!DATE_WORD.test(words) || matchesAny(words, OTHER_DATE_WORDS)) return false;
  // Beside a UTC instant, a date with a time only repeats it.
  if (kind === 'date-time') return listPossibleTimes(timestamp.values[0]).length > 0;
  // The sample can miss the few rows that were entered late.
  return kind === 'date' || isBlank;
}

/** One date in the entries of many days, such as the first day of a course, is no session's. */
function isConstantDate({ cells, values }: Column, timestamp: Column): boolean {
  const entryMidnightsMs = timestamp.cells
    .filter((_cell, index) => listPossibleTimes(cells[index]).length > 0)
    .flatMap((cell) => listPossibleTimes(cell).slice(0, 1))
    .map(getMidnightMs);
  return new Set(values).size === 1 && new Set(entryMidnightsMs).size > MAX_ENTRY_DAY_COUNT;
}

/** Such a date can follow its entry by a typo, or by a day if the form is in another time zone. */
function isRequiredDate({ kind, cells }: Column, timestamp: Column): boolean {
  const isPossibleDate = (index: number): boolean =>
    cells[index] !== '' && !isLater(cells[index], timestamp.cells[index], DAY_MS);
  return kind === 'date' && hasMajority([...cells.keys()], isPossibleDate);
}

/** Another date, such as an exam's or an upload's, is not the session's if it follows the entry. */
function precedesEntry({ cells }: Column, timestamp: Column): boolean {
  return !cells.some((cell, index) => isLater(cell, timestamp.cells[index]));
}

/** A row is entered after its session, so a timestamp that precedes the end is the start. */
function precedesEnd(timestamp: Column, date: Column, end: Column): boolean {
  return hasMajority([...timestamp.cells.keys()], (index) =>
    isLater(`${date.cells[index]} ${end.cells[index]}`, timestamp.cells[index]),
  );
}

/**
 * A form's timestamp is when its row was entered. If `suggestion` starts at one and the file has
 * a date column too, this returns both, and each row decides which applies.
 */
export function suggestFormColumns(columns: Column[], suggestion: MappedColumns): MappedColumns {
  const timestamp = columns.find(
    ({ name, kind, words }) =>
      name === suggestion.start && kind === 'date-time' && FORM_TIMESTAMP_NAME.test(words),
  );
  // With an end alone, the timestamp has to be the start.
  const hasOnlyEnd = suggestion.startTime === undefined && suggestion.length === undefined;
  if (!timestamp || hasOnlyEnd) return {};
  const dates = columns.filter(
    (column) => isSessionDate(column, timestamp) && !isConstantDate(column, timestamp),
  );
  const date =
    dates.find((column) => isRequiredDate(column, timestamp)) ??
    dates.find((column) => precedesEntry(column, timestamp));
  if (!date) return {};
  const end = columns.find(({ name }) => name === suggestion.end);
  if (end && suggestion.startTime === undefined && precedesEnd(timestamp, date, end)) return {};
  return { start: date.name, entryTime: timestamp.name };
}
