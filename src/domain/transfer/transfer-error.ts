import { formatCount } from '../text/format-text';

type TransferErrorCode =
  | 'empty-range'
  | 'too-many-pages'
  | 'file-too-large'
  | 'not-utf-8'
  | 'empty-file'
  | 'unknown-format'
  | 'malformed-quotes'
  | 'ambiguous-date-order'
  | 'ambiguous-year'
  | 'ambiguous-length-unit'
  | 'incomplete-mapping'
  | 'mixed-date-order'
  | 'too-many-sessions'
  | 'not-a-backup'
  | 'newer-version'
  | 'authentication-failed'
  | 'invalid-payload';

/** A rejected export, import or restore. The message is written for the user. */
export class TransferError extends Error {
  override readonly name = 'TransferError';
  readonly code: TransferErrorCode;

  constructor(code: TransferErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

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
