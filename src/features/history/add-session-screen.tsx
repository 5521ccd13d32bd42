import { useMemo, useState, type ReactElement } from 'react';

import { addManualSession } from '../../application/history/session-editing';
import { useApplication, useSelector, useSessions, useValue } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { getLocalDay } from '../../domain/history/local-day';
import {
  alignDraftEnd,
  createSessionDraft,
  findOverlappingSession,
  getDraftErrors,
  getDraftTimes,
  MANUAL_DURATION_RANGE,
  type DraftStart,
  type SessionDraft,
} from '../../domain/history/manual-session';
import { MODE_OPTIONS, type Session } from '../../domain/session/session';
import { MINUTE_MS } from '../../domain/time/units';
import { Button } from '../../ui/inputs/button';
import { NumberField } from '../../ui/inputs/number-field';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { Banner } from '../../ui/layout/banner';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { AccentProvider } from '../../ui/theme/theme';
import { useAsyncAction } from '../feedback/use-async-action';
import { DiscardGuard } from '../navigation/discard-guard';
import { StackScreen } from '../navigation/stack-screen';
import { DateField, TimeField } from './date-field';
import { useSessionName } from './history-hooks';
import { SessionEditFields } from './session-edit-fields';

export function AddSessionScreen(): ReactElement {
  const application = useApplication();
  const clock = useClock();
  // A draft has no seconds, so the current minute is precise enough.
  const nowMs = useSelector((_application, clockMs) => clockMs - (clockMs % MINUTE_MS));
  const lastMode = useValue('lastMode');
  const { runAction, isBusy, errorMessage } = useAsyncAction('history');
  const [initialDraft] = useState(() => createSessionDraft(lastMode, nowMs, clock));
  const [draft, setDraft] = useState(initialDraft);
  const [isStartChosen, setIsStartChosen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const errors = getDraftErrors(draft, nowMs, clock);
  const sessions = useSessions();
  const { startedAtMs, endedAtMs } = getDraftTimes(draft, nowMs, clock);
  const overlappingSession = useMemo(
    () => findOverlappingSession(sessions ?? [], { startedAtMs, endedAtMs }),
    [sessions, startedAtMs, endedAtMs],
  );
  // Once it is stored, the draft overlaps itself.
  const isSaving = isBusy || isFinished;
  const hasOverlap = overlappingSession !== undefined && !isSaving;

  function changeDraft(changes: Partial<SessionDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function changeStart(start: Partial<DraftStart>): void {
    setIsStartChosen(true);
    changeDraft(start);
  }

  function changeDuration(durationMin: number): void {
    changeDraft({ durationMin });
    if (!isStartChosen) setDraft((current) => alignDraftEnd(current, nowMs, clock));
  }

  async function saveDraft(): Promise<void> {
    await runAction(async () => {
      await addManualSession(application, draft);
      setIsFinished(true);
    });
  }

  return (
    <AccentProvider name={draft.mode}>
      <StackScreen
        title="Add a session"
        errorMessage={errorMessage}
        footer={
          <Button
            label={hasOverlap ? 'Save anyway' : 'Save'}
            isBusy={isSaving}
            isDisabled={Object.keys(errors).length > 0}
            onPress={saveDraft}
          />
        }
      >
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={draft.mode}
          onChange={(mode) => changeDraft({ mode })}
        />
        <Section>
          <DateField
            label="Date"
            value={draft.day}
            maxDay={getLocalDay(nowMs, clock)}
            onChange={(day) => changeStart({ day })}
          />
          <TimeField
            label="Start time"
            value={draft.minuteOfDay}
            error={errors.minuteOfDay}
            onChange={(minuteOfDay) => changeStart({ minuteOfDay })}
          />
          <NumberField
            label="Minutes"
            value={draft.durationMin}
            range={MANUAL_DURATION_RANGE}
            error={errors.durationMin}
            onChange={changeDuration}
          />
        </Section>
        {hasOverlap && <OverlapWarning session={overlappingSession} />}
        <SessionEditFields edit={draft} errors={errors} onChange={changeDraft} />
        <DiscardGuard hasChanges={draft !== initialDraft} isFinished={isFinished} />
      </StackScreen>
    </AccentProvider>
  );
}

function OverlapWarning({ session }: { session: Session }): ReactElement {
  const { name, startText } = useSessionName(session);
  const message = `This overlaps ${name} (${startText}), which is already in your history.`;
  useAnnouncement(message);
  return <Banner icon="alert" message={message} />;
}
