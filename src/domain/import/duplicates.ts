import { MINUTE_MS } from '../time/units';
import type { ImportedSession } from './imported-session';

function getUtcMinute({ startedAt }: ImportedSession): number {
  return Math.floor(Date.parse(startedAt) / MINUTE_MS);
}

/**
 * Returns a version 8 uuid that holds the local start minute and `actualSec`, which survive both a
 * spreadsheet and a change of time zone. A row therefore gets the same id on every phone, and
 * merging their backups does not repeat it.
 */
export function deriveSessionId(session: ImportedSession): string {
  const localMinute = getUtcMinute(session) + session.utcOffsetMin;
  // The unsigned shift keeps a minute before 1970 within eight digits.
  const minuteDigits = (localMinute >>> 0).toString(16).padStart(8, '0');
  return `${minuteDigits}-0000-8000-8000-${session.actualSec.toString(16).padStart(12, '0')}`;
}

/** Two sessions are duplicates when they share a key. */
export function getDuplicateKeys(session: ImportedSession): string[] {
  // Goodtime writes every row in the zone of the day of the export, so travel changes local times.
  const keys = [deriveSessionId(session), `${getUtcMinute(session)} ${session.actualSec}`];
  if (session.id !== undefined) keys.push(session.id);
  return keys;
}
