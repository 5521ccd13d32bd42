import { useState, type ReactElement } from 'react';

import { addManualSession } from '../../application/history/session-editing';
import { useApplication, useValue } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import {
  alignDraftEnd,
  createSessionDraft,
  getDraftErrors,
  getDraftTimes,
  type SessionDraft,
} from '../../domain/history/manual-session';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { AccentProvider } from '../../ui/theme/theme';
import { useAsyncAction } from '../feedback/use-async-action';
import { DiscardGuard } from '../navigation/discard-guard';
import { StackScreen } from '../navigation/stack-screen';
import {
  SessionDraftFields,
  useCurrentMinuteMs,
  useOverlappingSession,
} from './session-draft-fields';

export function AddSessionScreen(): ReactElement {
  const application = useApplication();
  const clock = useClock();
  const nowMs = useCurrentMinuteMs();
  const lastMode = useValue('lastMode');
  const { runAction, isBusy, errorMessage } = useAsyncAction('history');
  const [initialDraft] = useState(() => createSessionDraft(lastMode, nowMs, clock));
  const [draft, setDraft] = useState(initialDraft);
  const [isStartChosen, setIsStartChosen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const errors = getDraftErrors(draft, nowMs, clock);
  const { startedAtMs, endedAtMs } = getDraftTimes(draft, nowMs, clock);
  const overlappingSession = useOverlappingSession(startedAtMs, endedAtMs);
  // Once it is stored, the draft overlaps itself.
  const isSaving = isBusy || isFinished;
  const hasOverlap = overlappingSession !== undefined && !isSaving;

  function changeDraft(changes: Partial<SessionDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    if ('day' in changes || 'minuteOfDay' in changes) setIsStartChosen(true);
    if ('durationMin' in changes && !isStartChosen)
      setDraft((current) => alignDraftEnd(current, nowMs, clock));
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
        title={i18n.t('Add a session')}
        errorMessage={errorMessage}
        footer={
          <Button
            label={hasOverlap ? i18n.t('Save anyway') : i18n.t('Save')}
            isBusy={isSaving}
            isDisabled={Object.keys(errors).length > 0}
            onPress={saveDraft}
          />
        }
      >
        <SessionDraftFields
          draft={draft}
          errors={errors}
          overlappingSession={hasOverlap ? overlappingSession : undefined}
          onChange={changeDraft}
        />
        <DiscardGuard hasChanges={draft !== initialDraft} isFinished={isFinished} />
      </StackScreen>
    </AccentProvider>
  );
}
