import { formatCount } from '../text/format-count';
import { TransferError } from '../transfer/transfer-error';

// These bound the time and memory that a file within the size limit can take on a phone.

// Leaves room for breaks and duplicates beside the largest import.
const MAX_ROW_COUNT = 200_000;
// A spreadsheet may save all of its empty rows.
const MAX_LINE_COUNT = 1_048_576;
const MAX_LINE_LENGTH = 100_000;

function createLengthError(subject: string, limit: number, unit: string): TransferError {
  return new TransferError(
    'file-too-large',
    `${subject} is too long. The limit is ${formatCount(limit, unit)}.`,
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw createLengthError('This file', MAX_ROW_COUNT, 'row');
}

export function assertLineLimits(text: string, newline: string, firstLine: number): void {
  for (let line = firstLine, startOffset = 0; startOffset < text.length; line++) {
    const newlineOffset = text.indexOf(newline, startOffset);
    const endOffset = newlineOffset === -1 ? text.length : newlineOffset;
    if (line > MAX_LINE_COUNT) throw createLengthError('This file', MAX_LINE_COUNT, 'line');
    if (endOffset - startOffset > MAX_LINE_LENGTH) {
      throw createLengthError(`Line ${line}`, MAX_LINE_LENGTH, 'character');
    }
    startOffset = endOffset + 1;
  }
}
