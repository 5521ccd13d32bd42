import { formatCount } from '../../text/format-count';
import { TransferError } from '../transfer-error';

// These bound the time and memory that a file within the size limit can take on a phone.

// Leaves room for breaks and duplicates beside the largest import.
const MAX_ROW_COUNT = 200_000;
// A spreadsheet may save all of its empty rows.
const MAX_LINE_COUNT = 1_048_576;
export const MAX_ROW_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 1024;
// Each broken quote makes the parser read up to `MAX_ROW_LENGTH` characters again.
const MAX_BROKEN_ROW_COUNT = 20;

function createLengthError(subject: string, limit: number, unit: string): TransferError {
  return new TransferError(
    'file-too-large',
    `${subject} is too long. The limit is ${formatCount(limit, unit)}.`,
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw createLengthError('This file', MAX_ROW_COUNT, 'row');
}

export function assertColumnCount(columnCount: number, line: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw createLengthError(`Line ${line}`, MAX_COLUMN_COUNT, 'column');
  }
}

export function assertBrokenRowCount(brokenRowCount: number, line: number): void {
  if (brokenRowCount <= MAX_BROKEN_ROW_COUNT) return;
  throw new TransferError(
    'broken-quotes',
    `Many rows, such as line ${line}, have a misplaced quotation mark. Export the file again.`,
  );
}

export function assertLineLimits(text: string, newline: string, firstLine: number): void {
  for (let line = firstLine, startOffset = 0; startOffset < text.length; line++) {
    const newlineOffset = text.indexOf(newline, startOffset);
    const endOffset = newlineOffset === -1 ? text.length : newlineOffset;
    if (line > MAX_LINE_COUNT) throw createLengthError('This file', MAX_LINE_COUNT, 'line');
    if (endOffset - startOffset > MAX_ROW_LENGTH) {
      throw createLengthError(`Line ${line}`, MAX_ROW_LENGTH, 'character');
    }
    startOffset = endOffset + 1;
  }
}
