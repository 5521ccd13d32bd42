import type { Mode, Session } from '../session/session';
import { formatSessionTimes } from '../session/session-times';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { findOccurrences, type TimeZone } from '../time/utc-offset';
import { getFieldErrors, type FieldErrors } from '../validation/field-errors';
import { createRangeSchema, type NumberRange } from '../validation/field-schemas';
import { isInSupportedYears } from '../validation/incoming-session';
import { getDayIndex, getMinuteOfDay, type DayIndex } from './local-day';
import { pickEditableFields, sessionEditSchema, type SessionEdit } from './session-edit';

const MAX_DURATION_MIN = 720;
const DEFAULT_DURATION_MIN = 20;

/** The minutes that can be entered. The range includes the length of a longer `editedSession`. */
export function getDurationRange(editedSession?: Session): NumberRange {
  const loggedMin = Math.floor((editedSession?.actualSec ?? 0) / 60);
  return { min: 1, max: Math.max(MAX_DURATION_MIN, loggedMin), step: 1 };
}

function getDraftFieldErrors(draft: SessionDraft, editedSession?: Session): FieldErrors {
  const durationMin = createRangeSchema(getDurationRange(editedSession));
  return getFieldErrors(sessionEditSchema.extend({ durationMin }), draft);
}

/** A session that the user is adding or editing. It started on the calendar date `day`. */
export interface SessionDraft extends SessionEdit {
  mode: Mode;
  day: DayIndex;
  minuteOfDay: number;
  durationMin: number;
}

type DraftStart = Pick<SessionDraft, 'day' | 'minuteOfDay'>;

function getDraftStart(durationMin: number, endedAtMs: number, timeZone: TimeZone): DraftStart {
  const startedAtMs = endedAtMs - durationMin * MINUTE_MS;
  const utcOffsetMin = timeZone.getUtcOffsetMin(startedAtMs);
  return {
    day: getDayIndex(startedAtMs, utcOffsetMin, 0),
    minuteOfDay: getMinuteOfDay(startedAtMs, utcOffsetMin),
  };
}

/** Returns a draft of a session that has just ended. */
export function createSessionDraft(mode: Mode, nowMs: number, timeZone: TimeZone): SessionDraft {
  const start = getDraftStart(DEFAULT_DURATION_MIN, nowMs, timeZone);
  return { mode, ...start, durationMin: DEFAULT_DURATION_MIN, note: '' };
}

/** Moves the start so that `draft` ends at `endedAtMs`, unless its `durationMin` is invalid. */
export function alignDraftEnd(
  draft: SessionDraft,
  endedAtMs: number,
  timeZone: TimeZone,
): SessionDraft {
  if (getDraftFieldErrors(draft).durationMin) return draft;
  return { ...draft, ...getDraftStart(draft.durationMin, endedAtMs, timeZone) };
}

interface DraftTimes {
  startedAtMs: number;
  endedAtMs: number;
  utcOffsetMin: number;
}

/** A start in the hour that repeats is the later of the two, unless that would end after `nowMs`. */
export function getDraftTimes(draft: SessionDraft, nowMs: number, timeZone: TimeZone): DraftTimes {
  const localMs = draft.day * DAY_MS + draft.minuteOfDay * MINUTE_MS;
  const durationMs = draft.durationMin * MINUTE_MS;
  const { first, last } = findOccurrences(localMs, timeZone);
  const { timestampMs, utcOffsetMin } = last.timestampMs + durationMs <= nowMs ? last : first;
  return { startedAtMs: timestampMs, endedAtMs: timestampMs + durationMs, utcOffsetMin };
}

export function getDraftErrors(
  draft: SessionDraft,
  nowMs: number,
  timeZone: TimeZone,
  editedSession?: Session,
): FieldErrors {
  const errors = getDraftFieldErrors(draft, editedSession);
  if (errors.durationMin) return errors;
  const { startedAtMs, endedAtMs, utcOffsetMin } = getDraftTimes(draft, nowMs, timeZone);
  if (endedAtMs > nowMs) {
    errors.minuteOfDay = 'endsInFuture';
  } else if (!isInSupportedYears(startedAtMs, utcOffsetMin)) {
    errors.minuteOfDay = 'unsupportedYear';
  }
  return errors;
}

/** Less than a minute in common is no overlap, because a draft has no seconds. */
export function findOverlappingSession(
  sessions: readonly Session[],
  { startedAtMs, endedAtMs }: Pick<DraftTimes, 'startedAtMs' | 'endedAtMs'>,
): Session | undefined {
  return sessions.find(
    (session) =>
      Date.parse(session.endedAt) - startedAtMs >= MINUTE_MS &&
      endedAtMs - Date.parse(session.startedAt) >= MINUTE_MS,
  );
}

export function buildManualSession(
  draft: SessionDraft,
  nowMs: number,
  timeZone: TimeZone,
  fields: Pick<Session, 'id' | 'device'>,
): Session {
  const times = getDraftTimes(draft, nowMs, timeZone);
  return {
    ...fields,
    mode: draft.mode,
    ...formatSessionTimes({ ...times, actualSec: draft.durationMin * 60 }),
    status: 'completed',
    ...pickEditableFields(draft),
    updatedAt: new Date(nowMs).toISOString(),
  };
}
