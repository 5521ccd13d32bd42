import { MINUTE_MS } from '../time/units';
import type { ImportedSession } from './imported-session';

/**
 * Returns a version 8 uuid that holds the local start minute and `actualSec`, which survive both a
 * spreadsheet and a change of time zone. A row therefore gets the same id on every phone, and
 * merging their backups does not repeat it.
 */
export function deriveSessionId({ startedAt, utcOffsetMin, actualSec }: ImportedSession): string {
  const localMinute = Math.floor(Date.parse(startedAt) / MINUTE_MS) + utcOffsetMin;
  // The unsigned shift keeps a minute before 1970 within eight digits.
  const minuteDigits = (localMinute >>> 0).toString(16).padStart(8, '0');
  return `${minuteDigits}-0000-8000-8000-${actualSec.toString(16).padStart(12, '0')}`;
}

interface DuplicateIndex {
  addSession: (session: ImportedSession) => void;
  /** True when an added session has the same id, or the same local start minute and length. */
  hasDuplicate: (session: ImportedSession) => boolean;
}

function getKeys(session: ImportedSession): string[] {
  const derivedId = deriveSessionId(session);
  return session.id === undefined ? [derivedId] : [derivedId, session.id.toLowerCase()];
}

export function createDuplicateIndex(sessions: readonly ImportedSession[]): DuplicateIndex {
  const keys = new Set(sessions.flatMap(getKeys));
  return {
    addSession: (session) => getKeys(session).forEach((key) => keys.add(key)),
    hasDuplicate: (session) => getKeys(session).some((key) => keys.has(key)),
  };
}
