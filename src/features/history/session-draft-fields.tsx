import { useMemo, type ReactElement } from 'react';

import { useSelector, useSessions } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { getLocalDay } from '../../domain/history/local-day';
import {
  findOverlappingSession,
  getDurationRange,
  type SessionDraft,
} from '../../domain/history/manual-session';
import type { Session } from '../../domain/session/session';
import { MINUTE_MS } from '../../domain/time/units';
import type { FieldErrors } from '../../domain/validation/field-errors';
import { i18n } from '../../i18n/i18n';
import { getModeOptions } from '../../text/session/session-labels';
import { describeFieldError } from '../../text/validation/field-errors';
import { NumberField } from '../../ui/inputs/number-field';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { Banner } from '../../ui/layout/banner';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { DateField, TimeField } from './date-field';
import { useSessionName } from './history-hooks';
import { SessionEditFields } from './session-edit-fields';

/** A draft has no seconds, so the current minute is precise enough to validate it. */
export function useCurrentMinuteMs(): number {
  return useSelector((_application, nowMs) => nowMs - (nowMs % MINUTE_MS));
}

export function useOverlappingSession(
  startedAtMs: number,
  endedAtMs: number,
  editedSessionId?: string,
): Session | undefined {
  const sessions = useSessions();
  return useMemo(() => {
    const otherSessions = sessions?.filter(({ id }) => id !== editedSessionId) ?? [];
    return findOverlappingSession(otherSessions, { startedAtMs, endedAtMs });
  }, [sessions, startedAtMs, endedAtMs, editedSessionId]);
}

interface SessionDraftFieldsProps {
  draft: SessionDraft;
  errors: FieldErrors;
  /** Undefined while a session is being added. */
  editedSession?: Session;
  overlappingSession: Session | undefined;
  onChange: (changes: Partial<SessionDraft>) => void;
}

/** The form that adds a session and edits one. */
export function SessionDraftFields({
  draft,
  errors,
  editedSession,
  overlappingSession,
  onChange,
}: SessionDraftFieldsProps): ReactElement {
  const today = getLocalDay(useCurrentMinuteMs(), useClock());
  const durationRange = getDurationRange(editedSession);
  return (
    <>
      <SegmentedControl
        label={i18n.t('Mode')}
        options={getModeOptions()}
        value={draft.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <Section>
        <DateField
          label={i18n.t('Date')}
          value={draft.day}
          maxDay={today}
          onChange={(day) => onChange({ day })}
        />
        <TimeField
          label={i18n.t('Start time')}
          value={draft.minuteOfDay}
          error={describeFieldError(errors.minuteOfDay)}
          onChange={(minuteOfDay) => onChange({ minuteOfDay })}
        />
        <NumberField
          label={i18n.t('Minutes')}
          value={draft.durationMin}
          range={durationRange}
          error={describeFieldError(errors.durationMin, durationRange)}
          onChange={(durationMin) => onChange({ durationMin })}
        />
      </Section>
      {overlappingSession && <OverlapWarning session={overlappingSession} />}
      <SessionEditFields edit={draft} errors={errors} onChange={onChange} />
    </>
  );
}

function OverlapWarning({ session }: { session: Session }): ReactElement {
  const { name, startText } = useSessionName(session);
  const message = i18n.t('This overlaps {name} ({startText}), which is already in your history.', {
    name,
    startText,
  });
  useAnnouncement(message);
  return <Banner icon="alert" message={message} />;
}
