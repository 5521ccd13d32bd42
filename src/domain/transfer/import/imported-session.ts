import { visitItems, type BatchedTask } from '../../../primitives/batched-task';
import type { Mode, Session } from '../../session/session';
import { MINUTE_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';
import type { SessionFields } from './csv-formats';
import { normalizeCell } from './parse-cell';

const DERIVED_ID_INFIX = '-0000-8000-8000-';
const DATE_ONLY_ID_INFIX = '-0000-8000-9000-';
const HASH_MODULUS = 16 ** 7;

// One bit for each source and mode, so that one number describes all the sessions of a time.
const OWN_BITS: Record<Mode, number> = { focus: 1, meditate: 2, breathe: 4 };
const FOREIGN_BITS: Record<Mode, number> = { focus: 8, meditate: 16, breathe: 32 };
const ALL_FOREIGN_BITS = FOREIGN_BITS.focus | FOREIGN_BITS.meditate | FOREIGN_BITS.breathe;

/** What decides whether two sessions are duplicates. */
interface SessionIdentity {
  id: string;
  actualSec: number;
  localMinute: number;
  /** Goodtime writes every row in the zone of the day of the export, so travel changes local times. */
  utcMinute: number;
  bit: number;
  /** The bits of the sessions that this one duplicates if their times are equal. */
  duplicateBits: number;
}

function getUtcMinute({ timestampMs }: ZonedTime): number {
  return Math.floor(timestampMs / MINUTE_MS);
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

export function hashModeAndLabel(mode: Mode, label = ''): number {
  const text = `${mode}:${normalizeCell(label)}`;
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/**
 * Returns a version 8 uuid that holds the local start minute and `actualSec`, which neither a
 * spreadsheet nor a new time zone changes. A row therefore gets the same id on every phone, and
 * merging their backups does not repeat it. Date-only rows all start at noon, so their ids also
 * hold `dateOnlyHash`.
 */
export function deriveSessionId({ start, actualSec, dateOnlyHash }: SessionFields): string {
  const localMinute = getUtcMinute(start) + start.utcOffsetMin;
  // The unsigned shift keeps a minute before 1970 within eight digits.
  const minuteDigits = formatHex(localMinute >>> 0, 8);
  if (dateOnlyHash === undefined) return minuteDigits + DERIVED_ID_INFIX + formatHex(actualSec, 12);
  return minuteDigits + DATE_ONLY_ID_INFIX + formatHex(dateOnlyHash, 7) + formatHex(actualSec, 5);
}

export function buildIdentity(
  id: string,
  { mode, actualSec }: Pick<Session, 'mode' | 'actualSec'>,
  start: ZonedTime,
): SessionIdentity {
  const utcMinute = getUtcMinute(start);
  // False if the id alone identifies the session: it was timed or added here, or is date-only.
  const isForeign = id.includes(DERIVED_ID_INFIX);
  return {
    id,
    actualSec,
    localMinute: utcMinute + start.utcOffsetMin,
    utcMinute,
    bit: isForeign ? FOREIGN_BITS[mode] : OWN_BITS[mode],
    duplicateBits: isForeign ? ALL_FOREIGN_BITS | OWN_BITS[mode] : FOREIGN_BITS[mode],
  };
}

export function getSessionIdentity(session: Session): SessionIdentity {
  const { id, startedAt, utcOffsetMin } = session;
  const start = { timestampMs: Date.parse(startedAt), utcOffsetMin };
  // Import lowercases a row's id, and a restored id can be in uppercase.
  return buildIdentity(id.toLowerCase(), session, start);
}

/** The bits of the sessions of one length, by start minute. */
interface StartMinutes {
  local: Map<number, number>;
  utc: Map<number, number>;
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
  const startsByActualSec = new Map<number, StartMinutes>();

  function addSession({ id, actualSec, localMinute, utcMinute, bit }: SessionIdentity): void {
    let starts = startsByActualSec.get(actualSec);
    if (!starts) {
      starts = { local: new Map(), utc: new Map() };
      startsByActualSec.set(actualSec, starts);
    }
    starts.utc.set(utcMinute, (starts.utc.get(utcMinute) ?? 0) | bit);
    starts.local.set(localMinute, (starts.local.get(localMinute) ?? 0) | bit);
    ids.add(id);
  }

  function hasDuplicate(session: SessionIdentity): boolean {
    if (ids.has(session.id)) return true;
    const starts = startsByActualSec.get(session.actualSec);
    if (!starts) return false;
    const utcBits = starts.utc.get(session.utcMinute) ?? 0;
    const localBits = starts.local.get(session.localMinute) ?? 0;
    return ((utcBits | localBits) & session.duplicateBits) !== 0;
  }

  return { addSession, hasId: (id) => ids.has(id), hasDuplicate };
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
