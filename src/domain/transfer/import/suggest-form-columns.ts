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
} from './column-words';
import { createLogTimeParser, getMidnightMs } from './parse-log-time';

const OTHER_DATE_WORDS = [END_WORD, LOGGED_WORD, METADATA_WORD, PERIOD_WORD];

/** Returns the earliest local time that `text` can mean in each date order. A UTC instant states none. */
function listPossibleTimes(text = ''): number[] {
  return [createLogTimeParser('day-first')(text), createLogTimeParser('month-first')(text)]
    .filter((time) => time !== undefined)
    .filter(({ isUtcInstant }) => !isUtcInstant)
    .map(({ localMs, isDateOnly }) => (isDateOnly ? getMidnightMs(localMs) : localMs));
}

function isLater(left: string | undefined, right: string | undefined): boolean {
  const leftTimes = listPossibleTimes(left);
  const rightTimes = listPossibleTimes(right);
  if (leftTimes.length === 0 || rightTimes.length === 0) return false;
  return Math.min(...leftTimes) > Math.max(...rightTimes);
}

function isSessionDate({ kind, words, isBlank }: Column, timestamp: Column): boolean {
  if (!DATE_WORD.test(words) || matchesAny(words, OTHER_DATE_WORDS)) return false;
  // Beside a UTC instant, a date with a time only repeats it.
  if (kind === 'date-time') return listPossibleTimes(timestamp.values[0]).length > 0;
  // The sample can miss the few rows that were entered late.
  return kind === 'date' || isBlank;
}

function isRequiredDate({ kind, cells }: Column): boolean {
  return kind === 'date' && hasMajority(cells, (cell) => cell !== '');
}

/** Another date, such as an exam's or an upload's, is not the session's if it follows the entry. */
function precedesEntry({ cells }: Column, timestamp: Column): boolean {
  return !cells.some((cell, index) => isLater(cell, timestamp.cells[index]));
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
  const dates = columns.filter((column) => isSessionDate(column, timestamp));
  const date =
    dates.find(isRequiredDate) ?? dates.find((column) => precedesEntry(column, timestamp));
  return date ? { start: date.name, entryTime: timestamp.name } : {};
}
