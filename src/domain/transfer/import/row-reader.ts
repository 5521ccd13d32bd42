import type { GetUtcOffsetMin, ZonedTime } from '../../time/utc-offset';
import { parseDateTime, type DateOrder, type ParsedTime } from './parse-date-time';
import type { CsvRow } from './read-csv-rows';
import { resolveTime, resolveTimeBefore } from './resolve-time';
import type { InvalidCellReason, SkipCause, SkipReason } from './skipped-rows';

/** Skips one row. */
export class RowError extends Error implements SkipCause {
  readonly reason: SkipReason;
  readonly columnName?: string;

  constructor(reason: SkipReason, columnName?: string) {
    super(reason);
    this.reason = reason;
    this.columnName = columnName;
  }
}

/** What all rows of a file share. */
export interface RowContext {
  getCell: (row: CsvRow, columnName: string) => string;
  dateOrder: DateOrder;
  getUtcOffsetMin: GetUtcOffsetMin;
}

/** Each `read` method throws a `RowError` that names the column when its cell is invalid. */
export class RowReader {
  private readonly row: CsvRow;
  readonly context: RowContext;

  constructor(row: CsvRow, context: RowContext) {
    this.row = row;
    this.context = context;
  }

  getText(columnName: string): string {
    return this.context.getCell(this.row, columnName);
  }

  hasValue(columnName: string): boolean {
    return this.getText(columnName).trim() !== '';
  }

  readValue<Value>(
    columnName: string,
    parseValue: (text: string) => Value | undefined,
    invalidReason: InvalidCellReason,
  ): Value {
    const value = parseValue(this.getText(columnName));
    if (value !== undefined) return value;
    throw new RowError(this.hasValue(columnName) ? invalidReason : 'empty-cell', columnName);
  }

  readTime(columnName: string): ZonedTime {
    return resolveTime(this.readParsedTime(columnName), this.context.getUtcOffsetMin);
  }

  readTimeBefore(columnName: string, durationMs: number): ZonedTime {
    const time = this.readParsedTime(columnName);
    return resolveTimeBefore(time, durationMs, this.context.getUtcOffsetMin);
  }

  private readParsedTime(columnName: string): ParsedTime {
    const { dateOrder } = this.context;
    return this.readValue(
      columnName,
      (text) => parseDateTime(text, dateOrder),
      'invalid-date-time',
    );
  }
}

/** A dash, which Toggl and many spreadsheets write for "none", counts as empty. */
export function getOptionalText(row: RowReader, columnName: string | undefined): string {
  const text = columnName === undefined ? '' : row.getText(columnName).trim();
  return text === '-' ? '' : text;
}

export function hasText(row: RowReader, columnName: string | undefined): columnName is string {
  return getOptionalText(row, columnName) !== '';
}
