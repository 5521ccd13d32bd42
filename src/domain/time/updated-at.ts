/** `updatedAt` of a default or built-in record, so that any edited copy wins a merge. */
export const EPOCH_ISO = new Date(0).toISOString();

// A later instant has a six-digit year, which `instantSchema` rejects.
const MAX_INSTANT_MS = Date.parse('9999-12-31T23:59:59.999Z');

/**
 * Returns the `updatedAt` of an edit. It is later than that of `storedRecord` even when the clock is
 * not, so that a merge never replaces the edit with the version before it.
 */
export function getNextUpdatedAt(
  storedRecord: { updatedAt: string } | undefined,
  nowMs: number,
): string {
  const earliestMs = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : nowMs;
  return new Date(Math.min(Math.max(nowMs, earliestMs), MAX_INSTANT_MS)).toISOString();
}
