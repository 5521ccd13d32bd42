import type { SessionTimesErrorCode } from '../../validation/incoming-session';

export type InvalidCellReason =
  | 'invalid-date'
  | 'invalid-date-time'
  | 'invalid-time-of-day'
  | 'invalid-length'
  | 'invalid-duration'
  | 'invalid-number'
  | 'invalid-boolean'
  | 'invalid-mode'
  | 'invalid-status'
  | 'invalid-clarity';

export type SkipReason =
  | InvalidCellReason
  | SessionTimesErrorCode
  | 'empty-cell'
  | 'already-stored'
  | 'duplicate-row'
  | 'break-row'
  | 'total-row'
  | 'malformed-quotes'
  | 'too-many-cells'
  | 'missing-time'
  | 'in-future'
  | 'too-long';

export interface SkipCause {
  reason: SkipReason;
  /** The column of an empty or invalid cell. */
  columnName?: string;
}

export interface SkippedRow extends SkipCause {
  /** The line of the file on which the row starts. The first line is 1. */
  line: number;
}

interface LineRange {
  firstLine: number;
  lastLine: number;
}

export interface SkippedRowGroup extends SkipCause {
  key: string;
  rowCount: number;
  lineRanges: LineRange[];
}

/** Returns one group for each cause. `skippedRows` must be in line order. */
export function groupSkippedRows(skippedRows: readonly SkippedRow[]): SkippedRowGroup[] {
  const groupsByKey = new Map<string, SkippedRowGroup>();
  for (const { line, reason, columnName } of skippedRows) {
    const key = `${reason}:${columnName ?? ''}`;
    const group = groupsByKey.get(key) ?? { key, reason, columnName, rowCount: 0, lineRanges: [] };
    groupsByKey.set(key, group);
    group.rowCount += 1;
    const lastRange = group.lineRanges.at(-1);
    if (lastRange?.lastLine === line - 1) lastRange.lastLine = line;
    else group.lineRanges.push({ firstLine: line, lastLine: line });
  }
  return [...groupsByKey.values()];
}

/** Returns "2–5, 9". */
export function formatLineRanges(lineRanges: readonly LineRange[]): string {
  return lineRanges
    .map(({ firstLine, lastLine }) =>
      firstLine === lastLine ? firstLine : `${firstLine}–${lastLine}`,
    )
    .join(', ');
}
