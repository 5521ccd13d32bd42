import type { GetUtcOffsetMin, ZonedTime } from '../../time/utc-offset';
import type { CellParsers } from './cell-parsers';
import { EMPTY_CELL_DASH } from './parse-cell';
import type { CsvRow } from './read-csv-rows';
import { resolveEndMs, resolveTime, resolveTimeBefore } from './resolve-time';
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
export interface RowContext extends CellParsers {
  getCell: (row: CsvRow, columnName: string) => string;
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

  /** A dash counts as empty. */
  getOptionalText(columnName: string | undefined): string {
    const text = columnName === undefined ? '' : this.getText(columnName).trim();
    return text === EMPTY_CELL_DASH ? '' : text;
  }

  hasText(columnName: string | undefined): columnName is string {
    return this.getOptionalText(columnName) !== '';
  }

  /** Returns undefined for an empty cell. */
  findValue<Value>(
    columnName: string,
    parseValue: (text: string) => Value | undefined,
    invalidReason: InvalidCellReason,
  ): Value | undefined {
    const text = this.getText(columnName);
    const value = parseValue(text);
    if (value === undefined && text.trim() !== '') throw new RowError(invalidReason, columnName);
    return value;
  }

  readValue<Value>(
    columnName: string,
    parseValue: (text: string) => Value | undefined,
    invalidReason: InvalidCellReason,
  ): Value {
    const value = this.findValue(columnName, parseValue, invalidReason);
    if (value === undefined) throw new RowError('empty-cell', columnName);
    return value;
  }

  readTime(columnName: string): ZonedTime {
    const { parseTime, getUtcOffsetMin } = this.context;
    return resolveTime(this.readValue(columnName, parseTime, 'invalid-date-time'), getUtcOffsetMin);
  }

  readEndMs(columnName: string, start: ZonedTime): number {
    const { parseTime, getUtcOffsetMin } = this.context;
    const end = this.readValue(columnName, parseTime, 'invalid-date-time');
    return resolveEndMs(end, start, getUtcOffsetMin);
  }

  readTimeBefore(columnName: string, durationMs: number): ZonedTime {
    const { parseTime, getUtcOffsetMin } = this.context;
    const time = this.readValue(columnName, parseTime, 'invalid-date-time');
    return resolveTimeBefore(time, durationMs, getUtcOffsetMin);
  }
}
