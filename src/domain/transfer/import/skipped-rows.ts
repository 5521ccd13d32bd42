export interface SkippedRow {
  /** The line of the file on which the row starts. The first line is 1. */
  line: number;
  /** Written for the user. Rows with the same cause have the same text. */
  reason: string;
}

interface LineRange {
  firstLine: number;
  lastLine: number;
}

export interface SkippedRowGroup {
  reason: string;
  rowCount: number;
  lineRanges: LineRange[];
}

/** Returns one group for each reason. `skippedRows` must be in line order. */
export function groupSkippedRows(skippedRows: readonly SkippedRow[]): SkippedRowGroup[] {
  const groupsByReason = new Map<string, SkippedRowGroup>();
  for (const { line, reason } of skippedRows) {
    const group = groupsByReason.get(reason) ?? { reason, rowCount: 0, lineRanges: [] };
    groupsByReason.set(reason, group);
    group.rowCount += 1;
    const lastRange = group.lineRanges.at(-1);
    if (lastRange?.lastLine === line - 1) lastRange.lastLine = line;
    else group.lineRanges.push({ firstLine: line, lastLine: line });
  }
  return [...groupsByReason.values()];
}

/** Returns "2–5, 9". */
export function formatLineRanges(lineRanges: readonly LineRange[]): string {
  return lineRanges
    .map(({ firstLine, lastLine }) =>
      firstLine === lastLine ? firstLine : `${firstLine}–${lastLine}`,
    )
    .join(', ');
}
