import type { DateOrder } from './parse-date';
import { parseDateTime } from './parse-date-time';
import { resolveTimestampMs, type GetUtcOffsetMin } from './time-zone';

/** Skips one row. The message is the reason that the user sees. */
export class RowError extends Error {}

export interface RowTime {
  timestampMs: number;
  /** Undefined when the cell states no offset. */
  utcOffsetMin: number | undefined;
}

/** Each `read` function throws a `RowError` that names the column when its cell is invalid. */
export interface RowReader {
  getText: (columnName: string) => string;
  hasValue: (columnName: string) => boolean;
  /** `expectation` completes the sentence "The cell is not …". */
  readValue: <Value>(
    columnName: string,
    parseValue: (text: string) => Value | undefined,
    expectation: string,
  ) => Value;
  readTime: (columnName: string) => RowTime;
}

export function createRowReader(
  getText: RowReader['getText'],
  dateOrder: DateOrder,
  getUtcOffsetMin: GetUtcOffsetMin,
): RowReader {
  const hasValue: RowReader['hasValue'] = (columnName) => getText(columnName).trim() !== '';

  const readValue: RowReader['readValue'] = (columnName, parseValue, expectation) => {
    const value = parseValue(getText(columnName));
    if (value !== undefined) return value;
    throw new RowError(
      `“${columnName}” is ${hasValue(columnName) ? `not ${expectation}` : 'empty'}`,
    );
  };

  function readTime(columnName: string): RowTime {
    const time = readValue(columnName, (text) => parseDateTime(text, dateOrder), 'a date and time');
    return {
      timestampMs: resolveTimestampMs(time, getUtcOffsetMin),
      utcOffsetMin: time.utcOffsetMin,
    };
  }

  return { getText, hasValue, readValue, readTime };
}
