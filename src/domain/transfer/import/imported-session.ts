import type { Session } from '../../session/session';
import { MINUTE_MS } from '../../time/units';

/** A session as a file states it. Only this app's own CSV has ids. */
export type ImportedSession = Omit<Session, 'id' | 'updatedAt'> & { id?: string };

const DERIVED_ID_INFIX = '-0000-8000-8000-';

function getUtcMinute({ startedAt }: ImportedSession): number {
  return Math.floor(Date.parse(startedAt) / MINUTE_MS);
}

/**
 * Returns a version 8 uuid that holds the local start minute and `actualSec`, which neither a
 * spreadsheet nor a new time zone changes. A row therefore gets the same id on every phone, and
 * merging their backups does not repeat it.
 */
export function deriveSessionId(session: ImportedSession): string {
  const localMinute = getUtcMinute(session) + session.utcOffsetMin;
  // The unsigned shift keeps a minute before 1970 within eight digits.
  const minuteDigits = (localMinute >>> 0).toString(16).padStart(8, '0');
  return minuteDigits + DERIVED_ID_INFIX + session.actualSec.toString(16).padStart(12, '0');
}

/** True for a session that this app timed, or that the user added in it. */
function isOwnSession({ id }: ImportedSession): boolean {
  return id !== undefined && !id.includes(DERIVED_ID_INFIX);
}

/** Two sessions with the same start minute and `actualSec` share a key. */
function getTimeKeys(session: ImportedSession): string[] {
  // Goodtime writes every row in the zone of the day of the export, so travel changes local times.
  return [deriveSessionId(session), `${getUtcMinute(session)} ${session.actualSec}`];
}

interface DuplicateIndex {
  addSession: (session: ImportedSession) => void;
  hasId: (id: string) => boolean;
  hasDuplicate: (session: ImportedSession) => boolean;
}

/**
 * Equal ids always make two sessions duplicates. Equal times do so for two sessions of other apps,
 * and for an own session and another app's if they have the same mode.
 */
export function createDuplicateIndex(sessions: readonly ImportedSession[]): DuplicateIndex {
  const ids = new Set<string>();
  const foreignTimeKeys = new Set<string>();
  const foreignModeKeys = new Set<string>();
  const ownModeKeys = new Set<string>();

  function addSession(session: ImportedSession): void {
    const isOwn = isOwnSession(session);
    // Import lowercases a row's id, and a restored id can be in uppercase.
    ids.add(session.id?.toLowerCase() ?? deriveSessionId(session));
    for (const timeKey of getTimeKeys(session)) {
      (isOwn ? ownModeKeys : foreignModeKeys).add(`${session.mode} ${timeKey}`);
      if (!isOwn) foreignTimeKeys.add(timeKey);
    }
  }

  function hasDuplicate(session: ImportedSession): boolean {
    if (ids.has(session.id ?? deriveSessionId(session))) return true;
    return getTimeKeys(session).some((timeKey) => {
      const modeKey = `${session.mode} ${timeKey}`;
      if (isOwnSession(session)) return foreignModeKeys.has(modeKey);
      return foreignTimeKeys.has(timeKey) || ownModeKeys.has(modeKey);
    });
  }

  for (const session of sessions) {
    addSession(session);
    if (session.original) addSession({ ...session, ...session.original });
  }
  return { addSession, hasId: (id) => ids.has(id), hasDuplicate };
}
