import { END_WORD, HOUR_NAME, matchesAny, START_WORD, TIME_WORD } from './column-words';
import { EMPTY_CELL_DASH, parseNumber, splitHeaderWords } from './parse-cell';
import type { ParsedTime } from './parse-clock-time';
import {
  createLogTimeParser,
  createTimeOfDayParser,
  isMidnight,
  splitTimeRange,
} from './parse-log-time';

const TIME_KINDS = ['date-time', 'date', 'time-of-day', 'time-range'] as const;

export interface SampledColumn {
  name: string;
  /** One for each sampled row. */
  cells: string[];
  /** The cells that are not empty. */
  values: string[];
}

export interface Column extends SampledColumn {
  words: string;
  kind: (typeof TIME_KINDS)[number] | 'other';
  /** A database writes a date as its midnight, so the `kind` of such a column is `date`. */
  hasOnlyMidnights: boolean;
  /** Every sampled cell is empty or a dash. */
  isBlank: boolean;
}

/** True when at least half of `values` match. */
export function hasMajority<Value>(values: Value[], isMatch: (value: Value) => boolean): boolean {
  return values.length > 0 && values.filter(isMatch).length * 2 >= values.length;
}

function parseDates(values: string[]): (ParsedTime | undefined)[] {
  const parseDayFirst = createLogTimeParser('day-first');
  const parseMonthFirst = createLogTimeParser('month-first');
  return values.map((text) => parseDayFirst(text) ?? parseMonthFirst(text));
}

export function classifyColumn(column: SampledColumn): Column {
  const values = column.values.filter((value) => value !== EMPTY_CELL_DASH);
  const words = splitHeaderWords(column.name);
  const dates = parseDates(values);
  const validDates = dates.filter((date) => date !== undefined);
  const hasOnlyMidnights = validDates.length > 0 && validDates.every(isMidnight);
  const parseTimeOfDay = createTimeOfDayParser();
  const valueKinds = values.map((text, index): Column['kind'] => {
    if (splitTimeRange(text)) return 'time-range';
    const date = dates[index];
    if (date) return date.isDateOnly || hasOnlyMidnights ? 'date' : 'date-time';
    return parseTimeOfDay(text) ? 'time-of-day' : 'other';
  });
  const kind = TIME_KINDS.find((candidate) =>
    hasMajority(valueKinds, (valueKind) => valueKind === candidate),
  );
  // An id or a count can look like a Unix time, a serial number or an hour.
  const timeNames = kind === 'time-of-day' ? [HOUR_NAME] : [START_WORD, END_WORD, TIME_WORD];
  const isNumeric = hasMajority(values, (value) => parseNumber(value) !== undefined);
  const isTime = kind && (!isNumeric || matchesAny(words, timeNames));
  return {
    ...column,
    words,
    kind: isTime ? kind : 'other',
    hasOnlyMidnights,
    isBlank: values.length === 0,
  };
}
