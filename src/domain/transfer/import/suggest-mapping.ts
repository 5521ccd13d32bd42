import type { Mode } from '../../session/session';
import { HOUR_MS } from '../../time/units';
import { classifyColumn, hasMajority, type Column, type SampledColumn } from './classify-column';
import type { ColumnMapping, MappedColumns } from './column-mapping';
import {
  END_WORD,
  ID_WORD,
  LABEL_WORDS,
  LENGTH_WORDS,
  LOGGED_WORD,
  matchesAny,
  METADATA_WORD,
  MODE_WORDS,
  NOTE_WORDS,
  OTHER_LENGTH_WORD,
  POSSIBLE_LENGTH_WORD,
  START_WORD,
  SUBMITTED_WORD,
  TASK_WORDS,
  TIME_OR_LENGTH_NAME,
  TIME_WORD,
  TOTAL_WORD,
  UNIT_WORDS,
} from './column-words';
import { splitHeaderWords } from './parse-cell';
import { isWeekdayName } from './parse-date';
import { parseLengthSec } from './parse-length';
import { createTimeOfDayParser } from './parse-log-time';
import { suggestFormColumns } from './suggest-form-columns';

// Few sessions start before 5:00, and few last longer than 5:00.
const EARLIEST_TYPICAL_START_MS = 5 * HOUR_MS;
const WHOLE_HOURS = /^\d\d?$/;
const MINUTES_OF_AN_HOUR = /^[0-5]?\d$/;

function findByWords(columns: Column[], patterns: RegExp[]): Column | undefined {
  return patterns.flatMap((pattern) => columns.filter(({ words }) => pattern.test(words)))[0];
}

function findByKind(columns: Column[], ...kinds: Column['kind'][]): string | undefined {
  return kinds.flatMap((kind) => columns.filter((column) => column.kind === kind))[0]?.name;
}

function isTimeColumn({ kind, words }: Column): boolean {
  if (kind !== 'time-of-day' && kind !== 'time-range') return kind !== 'other';
  // A length such as 0:05 looks like a time of day.
  if (OTHER_LENGTH_WORD.test(words)) return false;
  if (kind === 'time-range') return true;
  return matchesAny(words, [START_WORD, END_WORD]) || !matchesAny(words, LENGTH_WORDS);
}

function isLoggingTime({ kind, words }: Column): boolean {
  return kind === 'date-time' && LOGGED_WORD.test(words) && !START_WORD.test(words);
}

/** Only a form leaves out today's date. In another log, an empty date repeats the one above. */
function isSubmissionTime(column: Column): boolean {
  return isLoggingTime(column) && SUBMITTED_WORD.test(column.words);
}

function isMetadata(column: Column): boolean {
  return METADATA_WORD.test(column.words) || isLoggingTime(column);
}

/** A session is logged when it is over, so that time is the end in a file with no other. */
function listEndColumns(times: Column[]): Column[] {
  const namedEnds = times.filter(({ words }) => END_WORD.test(words));
  return times.every(isMetadata) ? [...namedEnds, ...times.filter(isLoggingTime)] : namedEnds;
}

function suggestTimeColumns(columns: Column[]): MappedColumns {
  const times = columns.filter(isTimeColumn);
  const ends = listEndColumns(times);
  const starts = times.filter((column) => START_WORD.test(column.words) && !ends.includes(column));
  const others = times.filter((column) => !starts.includes(column) && !ends.includes(column));
  const preferredColumns = [...starts, ...others.filter((column) => !isMetadata(column))];
  const candidates = preferredColumns.length > 0 || ends.length > 0 ? preferredColumns : others;

  const range = findByKind(times, 'time-range');
  const fullStart = findByKind(starts, 'date-time');
  const fullEnd = findByKind(ends, 'date-time');
  const endTime = fullEnd ? undefined : (findByKind(ends, 'time-of-day') ?? range);
  const startTime = fullStart ? undefined : (findByKind(candidates, 'time-of-day') ?? range);
  const start = fullStart ?? findByKind(candidates, 'date-time', 'date');
  const end = fullEnd ?? endTime ?? ends.find((column) => column.hasOnlyMidnights)?.name;
  return {
    start: start ?? (end ? undefined : findByKind(ends, 'date')),
    startTime,
    end,
    endDate: endTime && findByKind(ends, 'date'),
    entryTime: startTime && others.find(isSubmissionTime)?.name,
  };
}

function isLength(value: string): boolean {
  return parseLengthSec(value, 'seconds') !== undefined;
}

function areTypicalStartTimes(values: string[]): boolean {
  const times = values.map(createTimeOfDayParser());
  return hasMajority(times, (time) => (time?.localMs ?? 0) >= EARLIEST_TYPICAL_START_MS);
}

function canBeLength({ words, kind, values }: Column): boolean {
  if (OTHER_LENGTH_WORD.test(words) || !hasMajority(values, isLength)) return false;
  if (kind === 'other') return true;
  const isStartTime = TIME_OR_LENGTH_NAME.test(words) && areTypicalStartTimes(values);
  return !isStartTime && !matchesAny(words, [START_WORD, END_WORD]);
}

function findLengthColumn(lengths: Column[], hasStartAndEnd: boolean): Column | undefined {
  // Beside another length, a total is a sum of the rows so far.
  const totals = lengths.filter(({ words }) => TOTAL_WORD.test(words));
  const others = lengths.filter((column) => !totals.includes(column));
  const namedLength = findByWords(others, LENGTH_WORDS) ?? findByWords(totals, LENGTH_WORDS);
  if (namedLength) return namedLength;
  // A timesheet's "Total" leaves out its breaks. A plain number there could be money.
  if (hasStartAndEnd) return totals.find(({ kind }) => kind === 'time-of-day');
  return lengths.findLast(
    ({ words, kind }) => POSSIBLE_LENGTH_WORD.test(words) && kind !== 'date-time',
  );
}

/** Returns the second column of a length such as 1 under "Hours" and 30 under "Minutes". */
function findMinutesColumn(lengths: Column[], length: Column): Column | undefined {
  const hasWholeHours =
    UNIT_WORDS.hours.test(length.words) && length.values.every((value) => WHOLE_HOURS.test(value));
  if (!hasWholeHours) return undefined;
  return lengths.find(
    ({ name, words, values }) =>
      name !== length.name &&
      UNIT_WORDS.minutes.test(words) &&
      values.every((value) => MINUTES_OF_AN_HOUR.test(value)),
  );
}

function suggestTimesAndLength(columns: Column[]): MappedColumns {
  const lengths = columns.filter(canBeLength);
  const { start, end } = suggestTimeColumns(columns);
  const length = findLengthColumn(lengths, start !== undefined && end !== undefined);
  return {
    ...suggestTimeColumns(columns.filter((column) => column !== length)),
    length: length?.name,
    lengthMinutes: length && findMinutesColumn(lengths, length)?.name,
  };
}

function suggestTextColumns(columns: Column[]): MappedColumns {
  const texts = columns.filter(
    ({ kind, words, values }) => kind === 'other' && values.length > 0 && !ID_WORD.test(words),
  );
  const note = findByWords(texts, [...NOTE_WORDS, ...TASK_WORDS]);
  // "Tag" is also German for the day of the week.
  const otherTexts = texts.filter(
    (column) => column !== note && !hasMajority(column.values, isWeekdayName),
  );
  return {
    label: findByWords(otherTexts, [...LABEL_WORDS, ...TASK_WORDS])?.name,
    note: note?.name,
  };
}

function suggestMode(columns: Column[]): Mode {
  const rowCount = Math.max(...columns.map(({ values }) => values.length));
  const match = MODE_WORDS.find(([, pattern]) =>
    columns.some(
      ({ name, values }) =>
        pattern.test(name) || values.filter((value) => pattern.test(value)).length > rowCount / 2,
    ),
  );
  return match?.[0] ?? 'focus';
}

/** True for a name that a log is likely to give the column of a time or a length. */
export function isTimeColumnName(name: string): boolean {
  return matchesAny(splitHeaderWords(name), [START_WORD, END_WORD, TIME_WORD, ...LENGTH_WORDS]);
}

/** A role stays undefined when no column's name and values suit it. */
export function suggestMapping(sampledColumns: SampledColumn[]): ColumnMapping {
  const columns = sampledColumns.map(classifyColumn);
  const timeColumns = suggestTimesAndLength(columns);
  const otherColumns = columns.filter(({ name }) => name !== timeColumns.length);
  return {
    columns: {
      ...timeColumns,
      ...suggestFormColumns(otherColumns, timeColumns),
      ...suggestTextColumns(otherColumns),
    },
    mode: suggestMode(columns),
  };
}
