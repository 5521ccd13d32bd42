import { normalizeLabel } from '../../history/labels';
import type { Mode } from '../../session/session';
import { DAY_MS, SECOND_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';
import { TransferError } from '../transfer-error';
import { assertPlausibleDuration, type CsvFormat, type SessionFields } from './csv-formats';
import { normalizeKeyword } from './parse-cell';
import type { ParsedTime } from './parse-date-time';
import { parseLengthSec, type LengthUnit } from './parse-length';
import { parseLogTime, parseTimeOfDay } from './parse-log-time';
import { resolveTime, resolveTimeBefore } from './resolve-time';
import { RowError, type RowReader } from './row-reader';

/** The name of the column that has each role. */
export interface MappedColumns {
  /** A date, with or without a time. */
  start?: string;
  /** A time of day, which replaces the time in `start`. */
  startTime?: string;
  /** A date and time, or a time of day. */
  end?: string;
  /** The date of a time of day in `end`. */
  endDate?: string;
  length?: string;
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

const PHASE_COLUMN_KEYWORD = /^(?:session|timer|interval)?(?:type|kind|phase|mode)$/;
const BREAK_KEYWORD = /^(?:short|long)?(?:break|rest)$/;

function getOptionalText(row: RowReader, columnName: string | undefined): string {
  return columnName === undefined ? '' : row.getText(columnName).trim();
}

function hasText(row: RowReader, columnName: string | undefined): columnName is string {
  return getOptionalText(row, columnName) !== '';
}

function readDate(row: RowReader, columnName: string): ParsedTime {
  return row.readValue(
    columnName,
    (text) => parseLogTime(text, row.context.dateOrder),
    'invalid-date',
  );
}

function readStart(row: RowReader, { start, startTime }: MappedColumns): ParsedTime | undefined {
  if (start === undefined) return undefined;
  const date = readDate(row, start);
  if (!hasText(row, startTime)) return date;
  return row.readValue(startTime, (text) => parseTimeOfDay(text, date), 'invalid-time-of-day');
}

/** Returns undefined unless the row states the time of its end. */
function findEnd(
  row: RowReader,
  columns: MappedColumns,
  start: ParsedTime | undefined,
): ParsedTime | undefined {
  const { dateOrder } = row.context;
  const text = getOptionalText(row, columns.end);
  const endDate = parseLogTime(getOptionalText(row, columns.endDate), dateOrder);
  const date = endDate ?? start;
  const time = date && parseTimeOfDay(text, date);
  if (!time) {
    const end = parseLogTime(text, dateOrder);
    return end?.isDateOnly ? undefined : end;
  }
  const isNextDay = !endDate && !date.isDateOnly && time.localMs < date.localMs;
  return isNextDay ? { ...time, localMs: time.localMs + DAY_MS } : time;
}

interface RowTimes {
  start: ZonedTime | undefined;
  end: ParsedTime | undefined;
  /** Undefined unless the row states the times of both its start and its end. */
  elapsedSec?: number;
}

export function readRowTimes(row: RowReader, columns: MappedColumns): RowTimes {
  const { getUtcOffsetMin } = row.context;
  const parsedStart = readStart(row, columns);
  const start = parsedStart && resolveTime(parsedStart, getUtcOffsetMin);
  const end = findEnd(row, columns, parsedStart);
  if (!start || parsedStart.isDateOnly || !end) return { start, end };
  const elapsedMs = resolveTime(end, getUtcOffsetMin).timestampMs - start.timestampMs;
  return { start, end, elapsedSec: elapsedMs / SECOND_MS };
}

/** A length wins over the elapsed time, because it leaves out pauses. */
function readActualSec(
  row: RowReader,
  { columns, lengthUnit }: ColumnMapping,
  elapsedSec: number | undefined,
): number {
  if (elapsedSec !== undefined && !hasText(row, columns.length)) return elapsedSec;
  if (columns.length === undefined) throw new RowError('missing-time');
  return row.readValue(
    columns.length,
    (text) => parseLengthSec(text, lengthUnit),
    'invalid-length',
  );
}

function readMappedRow(row: RowReader, mapping: ColumnMapping): SessionFields {
  const { columns, mode } = mapping;
  const { getUtcOffsetMin } = row.context;
  const { start: statedStart, end, elapsedSec } = readRowTimes(row, columns);
  const actualSec = Math.round(readActualSec(row, mapping, elapsedSec));
  assertPlausibleDuration(actualSec);
  const start =
    end && elapsedSec === undefined
      ? resolveTimeBefore(end, actualSec * SECOND_MS, getUtcOffsetMin)
      : (statedStart ?? resolveTime(readDate(row, columns.end ?? ''), getUtcOffsetMin));
  return {
    mode,
    start,
    // A length that was rounded up exceeds the elapsed time.
    endedAtMs: start.timestampMs + Math.max(elapsedSec ?? 0, actualSec) * SECOND_MS,
    actualSec,
    status: 'completed',
    label: normalizeLabel(getOptionalText(row, columns.label)),
    note: getOptionalText(row, columns.note),
  };
}

function assertCompleteMapping({ start, end, length }: MappedColumns): void {
  if (start === undefined && (end === undefined || length === undefined)) {
    throw new TransferError({ code: 'unmapped-date' });
  }
  if (end === undefined && length === undefined) {
    throw new TransferError({ code: 'unmapped-length' });
  }
}

/** `columnNames` is the whole header, where a column such as "type" can mark a row as a break. */
export function createMappedFormat(mapping: ColumnMapping, columnNames: string[]): CsvFormat {
  assertCompleteMapping(mapping.columns);
  const { start, end, endDate } = mapping.columns;
  const phaseColumn = columnNames.find((name) => PHASE_COLUMN_KEYWORD.test(normalizeKeyword(name)));
  return {
    dateColumns: [start, endDate ?? end].filter((name) => name !== undefined),
    readRow: (row) => {
      const isBreak = BREAK_KEYWORD.test(normalizeKeyword(getOptionalText(row, phaseColumn)));
      if (isBreak) throw new RowError('break-row');
      return readMappedRow(row, mapping);
    },
  };
}
