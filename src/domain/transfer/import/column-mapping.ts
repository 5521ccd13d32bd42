import { memoizeFunction } from '../../../primitives/memoize';
import { normalizeLabel } from '../../history/labels';
import type { Mode, Session } from '../../session/session';
import { SECOND_MS } from '../../time/units';
import { TransferError } from '../transfer-error';
import {
  ABANDONED_VALUE,
  BREAK_FLAG_NAME,
  BREAK_VALUE,
  COMPLETION_FLAG_NAME,
  ROW_TYPE_NAME,
  STATUS_NAME,
  TOTAL_VALUE,
} from './column-words';
import { assertPlausibleDuration, type CsvFormat, type SessionFields } from './csv-formats';
import type { LengthParser } from './length-parser';
import { hashModeAndLabel } from './imported-session';
import { splitHeaderWords } from './parse-cell';
import { parseLengthSec, type LengthUnit } from './parse-length';
import { readDate, readRowTimes, type TimeColumns, type TimeFormat } from './read-row-times';
import { resolveTime, resolveTimeBefore } from './resolve-time';
import { RowError, type RowReader } from './row-reader';
import type { SkipReason } from './skipped-rows';
import { createStartMinuteAssigner, type StartMinuteAssigner } from './start-minute-assigner';

/** The name of the column that has each role. */
export interface MappedColumns extends TimeColumns {
  length?: string;
  /** Minutes, which are added to a `length` whose unit is hours. */
  lengthMinutes?: string;
  label?: string;
  note?: string;
}

/** How to read a file of no known format. */
export interface ColumnMapping {
  columns: MappedColumns;
  /** Undefined leaves the unit to `detectLengthUnit`. */
  lengthUnit?: LengthUnit;
  mode: Mode;
}

/** What a row takes from its file and from the rows above it. */
interface ReadState {
  timeFormat: TimeFormat;
  /** Reads a length in the mapping's unit. */
  parseLength: (text: string) => number | undefined;
  parseLabel: (text: string) => string | undefined;
  hashLabel: (label: string | undefined) => number;
  findRowTypeReason: (text: string) => SkipReason | undefined;
  dateRow?: RowReader;
  assignStartMinute: StartMinuteAssigner;
}

// A time tracker can round a length up to the next hour.
const MAX_ROUNDING_SEC = 3600;

function parseMinutesSec(text: string): number | undefined {
  return parseLengthSec(text, 'minutes');
}

/** A length wins over the elapsed time, because it leaves out pauses. */
function readActualSec(
  row: RowReader,
  { columns: { length, lengthMinutes }, lengthUnit }: ColumnMapping,
  { parseLength }: ReadState,
  elapsedSec: number | undefined,
): number {
  if (lengthUnit === 'hours' && row.hasText(lengthMinutes)) {
    const hoursSec = row.hasText(length) ? row.readValue(length, parseLength, 'invalid-length') : 0;
    return hoursSec + row.readValue(lengthMinutes, parseMinutesSec, 'invalid-length');
  }
  if (elapsedSec !== undefined && !row.hasText(length)) return elapsedSec;
  if (length === undefined) throw new RowError('missing-time');
  return row.readValue(length, parseLength, 'invalid-length');
}

/** A manual entry often has the same start and end, which says nothing about its length. */
function assertWithinElapsedTime(actualSec: number, elapsedSec = 0): void {
  if (elapsedSec > 0 && actualSec > elapsedSec + MAX_ROUNDING_SEC) {
    throw new RowError('exceeds-elapsed-time');
  }
}

function readStatus(row: RowReader, flagColumn?: string, statusColumn?: string): Session['status'] {
  const isAbandoned =
    (flagColumn && row.context.parseBoolean(row.getText(flagColumn)) === false) ||
    (statusColumn && ABANDONED_VALUE.test(row.getOptionalText(statusColumn)));
  return isAbandoned ? 'abandoned' : 'completed';
}

function readMappedRow(
  row: RowReader,
  mapping: ColumnMapping,
  state: ReadState,
  status: Session['status'],
): SessionFields {
  const { columns, mode } = mapping;
  const { getUtcOffsetMin } = row.context;
  const {
    start: statedStart,
    hasStartTime,
    end,
    elapsedSec,
    entryTime,
  } = readRowTimes(row, state.timeFormat, state.dateRow);
  const actualSec = Math.round(readActualSec(row, mapping, state, elapsedSec));
  assertPlausibleDuration(actualSec);
  assertWithinElapsedTime(actualSec, elapsedSec);
  const time =
    end && elapsedSec === undefined
      ? resolveTimeBefore(end, actualSec * SECOND_MS, getUtcOffsetMin)
      : (entryTime ??
        statedStart ??
        resolveTime(readDate(row, columns.end ?? '', state.timeFormat), getUtcOffsetMin));
  const label = state.parseLabel(row.getOptionalText(columns.label));
  const hasTimeOfDay = hasStartTime || end !== undefined;
  const dateOnlyHash = hasTimeOfDay || entryTime ? undefined : state.hashLabel(label);
  const start = hasTimeOfDay ? time : state.assignStartMinute(time, `${actualSec}:${dateOnlyHash}`);
  return {
    mode,
    start,
    dateOnlyHash,
    // A length that was rounded up exceeds the elapsed time.
    endedAtMs: start.timestampMs + Math.max(elapsedSec ?? 0, actualSec) * SECOND_MS,
    actualSec,
    status,
    label,
    note: row.getOptionalText(columns.note),
  };
}

export function assertCompleteMapping({ start, end, length }: MappedColumns): void {
  if (start === undefined && (end === undefined || length === undefined)) {
    throw new TransferError({ code: 'unmapped-date' });
  }
  if (end === undefined && length === undefined) {
    throw new TransferError({ code: 'unmapped-length' });
  }
}

function findRowTypeReason(text: string): SkipReason | undefined {
  if (BREAK_VALUE.test(text)) return 'break-row';
  return TOTAL_VALUE.test(text) ? 'total-row' : undefined;
}

function assertPracticeRow(
  row: RowReader,
  state: ReadState,
  typeColumns: string[],
  breakFlagColumn?: string,
): void {
  if (breakFlagColumn && row.context.parseBoolean(row.getText(breakFlagColumn))) {
    throw new RowError('break-row');
  }
  typeColumns.forEach((columnName) => {
    const reason = state.findRowTypeReason(row.getOptionalText(columnName));
    if (reason) throw new RowError(reason);
  });
}

/**
 * `columnNames` is the whole header, where a column such as "type" can mark a row as a break, a
 * total or abandoned. The result reads the rows of one file once, in order.
 */
export function createMappedRowReader(
  mapping: ColumnMapping,
  columnNames: string[],
  timeFormat: TimeFormat,
  parseLength: LengthParser,
): CsvFormat['readRow'] {
  const { start, startTime, label } = mapping.columns;
  const typeColumns = columnNames.filter(
    (name, index) => index === 0 || name === label || ROW_TYPE_NAME.test(splitHeaderWords(name)),
  );
  const findColumn = (pattern: RegExp): string | undefined =>
    columnNames.find((name) => pattern.test(splitHeaderWords(name)));
  const breakFlagColumn = findColumn(BREAK_FLAG_NAME);
  const completionFlagColumn = findColumn(COMPLETION_FLAG_NAME);
  const statusColumn = findColumn(STATUS_NAME);
  const state: ReadState = {
    timeFormat,
    parseLength: memoizeFunction((text) => parseLength(text, mapping.lengthUnit)),
    parseLabel: memoizeFunction(normalizeLabel),
    hashLabel: memoizeFunction((text) => hashModeAndLabel(mapping.mode, text)),
    findRowTypeReason: memoizeFunction(findRowTypeReason),
    assignStartMinute: createStartMinuteAssigner(),
  };
  return (row) => {
    // A hand-kept log can state a date only in the first row of its day.
    if (row.hasText(start) || !row.hasText(startTime)) state.dateRow = row;
    assertPracticeRow(row, state, typeColumns, breakFlagColumn);
    const status = readStatus(row, completionFlagColumn, statusColumn);
    return readMappedRow(row, mapping, state, status);
  };
}
