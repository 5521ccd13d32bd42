import { getStorageFault, type StorageFault } from '../../domain/storage/storage-fault';

const ADVICE: Record<StorageFault, string> = {
  'disk-full': 'Free up some storage and try again.',
  corrupt: 'Your data needs a repair first.',
  'newer-version': 'Update the app and try again.',
};

/** `summary` says what failed. `advice` says what to do, unless `error` is a storage fault. */
export function describeFailure(summary: string, error: unknown, advice = 'Try again.'): string {
  const fault = getStorageFault(error);
  return `${summary} ${fault ? ADVICE[fault] : advice}`;
}
