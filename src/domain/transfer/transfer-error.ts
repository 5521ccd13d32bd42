export interface DateCell {
  line: number;
  text: string;
}

/** The length of a clock such as "1:30" in each of its two possible units. */
export type ClockSeconds = Record<'hours' | 'minutes', number>;

export type TransferErrorDetail =
  | { code: 'empty-range'; isFiltered: boolean }
  | { code: 'too-many-pages' | 'too-many-rows' | 'too-many-lines'; limit: number }
  | { code: 'too-many-columns' | 'line-too-long'; line: number; limit: number }
  | { code: 'too-many-sessions'; sessionCount: number; limit: number }
  | { code: 'file-too-large'; limitMb: number }
  | { code: 'not-a-csv' | 'not-a-backup'; fileName: string }
  | { code: 'not-utf-8' | 'empty-file' | 'unknown-format' }
  | { code: 'missing-column'; appName: string; columnName: string }
  | { code: 'malformed-quotes'; line: number }
  | { code: 'unmapped-date' | 'unmapped-length' | 'ambiguous-year' }
  | { code: 'ambiguous-date-order'; cell: DateCell }
  | { code: 'mixed-date-order'; dayFirstCell: DateCell; monthFirstCell: DateCell }
  | { code: 'ambiguous-length-unit'; columnName: string; text: string; clockSec?: ClockSeconds }
  | { code: 'newer-version' | 'authentication-failed' | 'invalid-json' | 'invalid-payload' }
  | { code: 'invalid-payload-field'; fieldPath: string };

/** A rejected export, import or restore. `describeTransferError` returns its message for the user. */
export class TransferError extends Error {
  override readonly name = 'TransferError';
  readonly code: TransferErrorDetail['code'];
  readonly detail: TransferErrorDetail;

  constructor(detail: TransferErrorDetail) {
    super(JSON.stringify(detail));
    this.code = detail.code;
    this.detail = detail;
  }
}

const MEBIBYTE = 1024 * 1024;

export const MAX_CSV_BYTE_COUNT = 32 * MEBIBYTE;
export const MAX_BACKUP_BYTE_COUNT = 128 * MEBIBYTE;
const MAX_SESSION_COUNT_AFTER_IMPORT = 50_000;

export function createFileSizeError(maxByteCount: number): TransferError {
  return new TransferError({ code: 'file-too-large', limitMb: maxByteCount / MEBIBYTE });
}

export function assertSessionCountLimit(storedCount: number, newCount: number): void {
  const sessionCount = storedCount + newCount;
  if (newCount === 0 || sessionCount <= MAX_SESSION_COUNT_AFTER_IMPORT) return;
  throw new TransferError({
    code: 'too-many-sessions',
    sessionCount,
    limit: MAX_SESSION_COUNT_AFTER_IMPORT,
  });
}
