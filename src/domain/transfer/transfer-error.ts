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
