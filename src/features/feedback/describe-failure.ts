import { getStorageFault, type StorageFault } from '../../domain/storage/storage-fault';

const ADVICE: Record<StorageFault, string> = {
  'disk-full': 'Free up some storage and try again.',
  corrupt: 'Your data needs a repair first.',
  'newer-version': 'Update the app and try again.',
};

/** Adds what to do about the cause of `error` to `summary`, which says what failed. */
export function describeFailure(summary: string, error: unknown): string {
  const fault = getStorageFault(error);
  return `${summary} ${fault ? ADVICE[fault] : 'Try again.'}`;
}
