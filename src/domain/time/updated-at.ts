import { DAY_MS } from './units';

/** `updatedAt` of a default or built-in record, so that any edited copy wins a merge. */
export const EPOCH_ISO = new Date(0).toISOString();

const MAX_CLOCK_SKEW_MS = 366 * DAY_MS;
// Later than `EPOCH_ISO`, and earlier than any edit.
const UNKNOWN_EDIT_TIME_MS = 1;

export interface Versioned {
  updatedAt: string;
}

/** An `updatedAt` far in the future would win every merge, so it counts as the oldest edit. */
export function getEditTimeMs({ updatedAt }: Versioned, nowMs: number): number {
  const updatedAtMs = Date.parse(updatedAt);
  return updatedAtMs > nowMs + MAX_CLOCK_SKEW_MS ? UNKNOWN_EDIT_TIME_MS : updatedAtMs;
}

/**
 * Returns the `updatedAt` of an edit. It is later than the edit time of `storedRecord` even when the
 * clock is not, so that a merge never replaces the edit with the version before it.
 */
export function getNextUpdatedAt(storedRecord: Versioned | undefined, nowMs: number): string {
  const earliestMs = storedRecord ? getEditTimeMs(storedRecord, nowMs) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
