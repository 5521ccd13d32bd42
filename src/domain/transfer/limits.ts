import { formatCount } from '../text/format-text';
import { TransferError } from './transfer-error';

const MEBIBYTE = 1024 * 1024;

export const MAX_CSV_BYTE_COUNT = 32 * MEBIBYTE;
export const MAX_BACKUP_BYTE_COUNT = 128 * MEBIBYTE;
const MAX_SESSION_COUNT_AFTER_IMPORT = 50_000;

export function createFileSizeError(maxByteCount: number): TransferError {
  return new TransferError(
    'file-too-large',
    `This file is too large. The limit is ${maxByteCount / MEBIBYTE} MB.`,
  );
}

export function assertSessionCountLimit(storedCount: number, newCount: number): void {
  if (newCount === 0 || storedCount + newCount <= MAX_SESSION_COUNT_AFTER_IMPORT) return;
  throw new TransferError(
    'too-many-sessions',
    `This file would bring your history to ${formatCount(storedCount + newCount, 'session')}. ` +
      `The limit for an import is ${formatCount(MAX_SESSION_COUNT_AFTER_IMPORT, 'session')}.`,
  );
}
