export type StorageFault = 'disk-full' | 'corrupt' | 'newer-version';

// expo-sqlite and the file libraries give their cause only in the message.
const DISK_FULL_PATTERN = /database or disk is full|ENOSPC|no space left|out of space/i;
const CORRUPT_PATTERN =
  /disk image is malformed|malformed database schema|not a database|unsupported file format|no such (table|column)/;

/** A fault that the app detects itself. */
export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

/** Returns undefined for an error with any other cause. */
export function getStorageFault(error: unknown): StorageFault | undefined {
  if (error instanceof StorageError) return error.fault;
  if (DISK_FULL_PATTERN.test(String(error))) return 'disk-full';
  if (CORRUPT_PATTERN.test(String(error))) return 'corrupt';
  return undefined;
}
