import { visitItems, type BatchedTask } from '../../../primitives/batched-task';
import type { Mode, Session } from '../../session/session';
import { MINUTE_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';

const DERIVED_ID_INFIX = '-0000-8000-8000-';
// More than the minutes from 1900 to 2199, so that a minute and a length fit in one number.
const MINUTE_KEY_RANGE = 2 ** 28;

/** What decides whether two sessions are duplicates. */
export interface SessionIdentity {
  id: string;
  mode: Mode;
  start: ZonedTime;
  actualSec: number;
}

function getUtcMinute({ timestampMs }: ZonedTime): number {
  return Math.floor(timestampMs / MINUTE_MS);
}

/**
 * Returns a version 8 uuid that holds the local start minute and `actualSec`, which neither a
 * spreadsheet nor a new time zone changes. A row therefore gets the same id on every phone, and
 * merging their backups does not repeat it.
 */
export function deriveSessionId(start: ZonedTime, actualSec: number): string {
  const localMinute = getUtcMinute(start) + start.utcOffsetMin;
  // The unsigned shift keeps a minute before 1970 within eight digits.
  const minuteDigits = (localMinute >>> 0).toString(16).padStart(8, '0');
  return minuteDigits + DERIVED_ID_INFIX + actualSec.toString(16).padStart(12, '0');
}

export function getSessionIdentity(session: Session): SessionIdentity {
  const { id, mode, startedAt, utcOffsetMin, actualSec } = session;
  const start = { timestampMs: Date.parse(startedAt), utcOffsetMin };
  // Import lowercases a row's id, and a restored id can be in uppercase.
  return { id: id.toLowerCase(), mode, start, actualSec };
}

/** False for a session that this app timed, or that the user added in it. */
function isForeign({ id }: SessionIdentity): boolean {
  return id.includes(DERIVED_ID_INFIX);
}

function getUtcKey({ start, actualSec }: SessionIdentity): number {
  return actualSec * MINUTE_KEY_RANGE + getUtcMinute(start);
}

/** Whether two sessions with the same start minute and `actualSec` are duplicates. */
function areSourcesDuplicates(left: SessionIdentity, right: SessionIdentity): boolean {
  if (isForeign(left) === isForeign(right)) return isForeign(left);
  return left.mode === right.mode;
}

type SessionsByTime = Map<number, SessionIdentity[]>;

/** Keeps one session of each source and mode, so that a file of equal rows stays fast. */
function addByTime(sessionsByTime: SessionsByTime, key: number, session: SessionIdentity): void {
  const sessions = sessionsByTime.get(key);
  if (!sessions) return void sessionsByTime.set(key, [session]);
  const hasEquivalent = sessions.some(
    (other) => other.mode === session.mode && isForeign(other) === isForeign(session),
  );
  if (!hasEquivalent) sessions.push(session);
}

function hasByTime(sessionsByTime: SessionsByTime, key: number, session: SessionIdentity): boolean {
  return sessionsByTime.get(key)?.some((other) => areSourcesDuplicates(session, other)) ?? false;
}

interface DuplicateIndex {
  addSession: (session: SessionIdentity) => void;
  hasId: (id: string) => boolean;
  hasDuplicate: (session: SessionIdentity) => boolean;
}

/**
 * Equal ids always make two sessions duplicates. Equal times do so for two sessions of other apps,
 * and for an own session and another app's if they have the same mode.
 */
export function createDuplicateIndex(): DuplicateIndex {
  const ids = new Set<string>();
  const byLocalTime: SessionsByTime = new Map();
  // Goodtime writes every row in the zone of the day of the export, so travel changes local times.
  const byUtcTime: SessionsByTime = new Map();
  return {
    addSession: (session) => {
      const utcKey = getUtcKey(session);
      ids.add(session.id);
      addByTime(byUtcTime, utcKey, session);
      addByTime(byLocalTime, utcKey + session.start.utcOffsetMin, session);
    },
    hasId: (id) => ids.has(id),
    hasDuplicate: (session) => {
      if (ids.size === 0) return false;
      const utcKey = getUtcKey(session);
      return (
        ids.has(session.id) ||
        hasByTime(byUtcTime, utcKey, session) ||
        hasByTime(byLocalTime, utcKey + session.start.utcOffsetMin, session)
      );
    },
  };
}

/** A corrected session also duplicates the row that it was before the correction. */
export function* indexStoredSessions(sessions: readonly Session[]): BatchedTask<DuplicateIndex> {
  const index = createDuplicateIndex();
  yield* visitItems(sessions, (session) => {
    index.addSession(getSessionIdentity(session));
    if (session.original) index.addSession(getSessionIdentity({ ...session, ...session.original }));
  });
  return index;
}
