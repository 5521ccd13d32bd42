import type { Session } from '../session/session';
import type { TimeZone } from '../time/utc-offset';
import { getFieldErrors, type FieldErrors } from '../validation/field-errors';
import { getMinuteOfDay, getSessionDay } from './local-day';
import { getDraftErrors, getDraftTimes, type SessionDraft } from './manual-session';
import type { SessionCorrection } from './session-correction';
import { pickEditableFields, sessionEditSchema } from './session-edit';

/** Returns the fields of "Add a session" for a logged session. They omit its seconds. */
export function convertToDraft(session: Session): SessionDraft {
  return {
    ...pickEditableFields(session),
    mode: session.mode,
    day: getSessionDay(session, 0),
    minuteOfDay: getMinuteOfDay(Date.parse(session.startedAt), session.utcOffsetMin),
    durationMin: Math.floor(session.actualSec / 60),
  };
}

/** A session from another time zone is edited in the local time that History shows for it. */
function getSessionTimeZone({ startedAt, utcOffsetMin }: Session, deviceZone: TimeZone): TimeZone {
  const isInDeviceZone = deviceZone.getUtcOffsetMin(Date.parse(startedAt)) === utcOffsetMin;
  return isInDeviceZone ? deviceZone : { getUtcOffsetMin: () => utcOffsetMin };
}

/**
 * Compares `draft` with `session`. A start or a length that the user left alone is neither
 * validated nor corrected, and so keeps its seconds. `correction` is empty while there are errors.
 */
export function getDraftCorrection(
  session: Session,
  draft: SessionDraft,
  nowMs: number,
  deviceZone: TimeZone,
): { correction: SessionCorrection; errors: FieldErrors } {
  const initialDraft = convertToDraft(session);
  const timeZone = getSessionTimeZone(session, deviceZone);
  const isStartChanged =
    draft.day !== initialDraft.day || draft.minuteOfDay !== initialDraft.minuteOfDay;
  const isLengthChanged = draft.durationMin !== initialDraft.durationMin;
  const errors =
    isStartChanged || isLengthChanged
      ? getDraftErrors(draft, nowMs, timeZone, session)
      : getFieldErrors(sessionEditSchema, draft);

  const correction: SessionCorrection = {};
  if (Object.keys(errors).length > 0) return { correction, errors };
  if (draft.mode !== session.mode) correction.mode = draft.mode;
  if (isLengthChanged) correction.actualSec = draft.durationMin * 60;
  if (isStartChanged) {
    const { startedAtMs, utcOffsetMin } = getDraftTimes(draft, nowMs, timeZone);
    correction.startedAt = new Date(startedAtMs).toISOString();
    correction.utcOffsetMin = utcOffsetMin;
  }
  return { correction, errors };
}
