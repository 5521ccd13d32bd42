import { useEffect, useState, type ReactElement } from 'react';

import { correctSession, editSession } from '../../application/history/session-editing';
import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { getDurationRange } from '../../domain/history/manual-session';
import { canKeepSession, type SessionCorrection } from '../../domain/history/session-correction';
import { MAX_NOTE_LENGTH, type Session } from '../../domain/session/session';
import { getAddableSec, type SessionResult } from '../../domain/session/session-result';
import { MINUTE_MS } from '../../domain/time/units';
import { getFieldError } from '../../domain/validation/field-errors';
import { createRangeSchema } from '../../domain/validation/field-schemas';
import { i18n } from '../../i18n/i18n';
import { formatDuration, formatTotalDuration } from '../../text/time/format-duration';
import { describeFieldError } from '../../text/validation/field-errors';
import { Button } from '../../ui/inputs/button';
import { NumberField } from '../../ui/inputs/number-field';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { Sheet } from '../../ui/overlays/sheet';
import { useAsyncAction } from '../feedback/use-async-action';
import { NoteField } from '../history/session-edit-fields';

/** Returns `getAddableSec` for the current time. No timer runs in the background. */
function useAddableSec(result: SessionResult): number {
  const clock = useClock();
  const isForeground = useObservable(useApplication().isForeground);
  const [addableSec, setAddableSec] = useState(() => getAddableSec(result, clock.getNowMs()));

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function sampleClock(): void {
      const nowMs = clock.getNowMs();
      setAddableSec(getAddableSec(result, nowMs));
      cancelTimer = clock.startTimer(
        MINUTE_MS - ((nowMs - result.endedAtMs) % MINUTE_MS),
        sampleClock,
      );
    }

    if (isForeground) sampleClock();
    return () => cancelTimer?.();
  }, [clock, isForeground, result]);

  return addableSec;
}

interface CorrectionButtonProps {
  session: Session;
  result: SessionResult;
  onCorrect: (correction: SessionCorrection) => unknown;
}

/** Keeps an abandoned session, or adds the time since the bell to one that is not yet corrected. */
export function CorrectionButton({
  session,
  result,
  onCorrect,
}: CorrectionButtonProps): ReactElement | null {
  const addableSec = useAddableSec(result);
  if (canKeepSession(session)) {
    return (
      <Button
        variant="secondary"
        icon="check"
        label={i18n.t('Keep {duration}', { duration: formatTotalDuration(session.actualSec) })}
        onPress={() => onCorrect({ isKept: true })}
      />
    );
  }
  if (addableSec === 0 || session.original) return null;
  return (
    <Button
      variant="secondary"
      icon="plus"
      actionId="addTime"
      label={i18n.t('Add {duration} since the bell', { duration: formatDuration(addableSec) })}
      onPress={() => onCorrect({ actualSec: result.actualSec + addableSec })}
    />
  );
}

interface EditSheetProps {
  session: Session;
  onClose: () => void;
}

export function LengthSheet({ session, onClose }: EditSheetProps): ReactElement {
  const application = useApplication();
  const { runAction, isBusy, errorMessage } = useAsyncAction('history');
  const loggedMin = Math.floor(session.actualSec / 60);
  const [durationMin, setDurationMin] = useState(loggedMin);
  const range = getDurationRange(session);
  const rangeError = getFieldError(createRangeSchema(range), durationMin);

  async function saveLength(): Promise<void> {
    const correction = { actualSec: durationMin * 60 };
    if (await runAction(() => correctSession(application, session.id, correction))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={i18n.t('Length')}
      onClose={onClose}
      footer={
        <Button
          label={i18n.t('Save')}
          isBusy={isBusy}
          isDisabled={rangeError !== undefined || durationMin === loggedMin}
          onPress={saveLength}
        />
      }
    >
      <Section>
        <NumberField
          label={i18n.t('Minutes')}
          value={durationMin}
          range={range}
          error={describeFieldError(rangeError, range) ?? errorMessage}
          onChange={setDurationMin}
        />
      </Section>
    </Sheet>
  );
}

export function NoteRow({ session }: { session: Session }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={session.note === '' ? i18n.t('Add a note') : i18n.t('Edit note')}
        detail={session.note || undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NoteSheet session={session} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Closing it saves the note. Once a failure is displayed, it closes without saving. */
function NoteSheet({ session, onClose }: EditSheetProps): ReactElement {
  const application = useApplication();
  const { runAction, isBusy, errorMessage } = useAsyncAction('history');
  const [note, setNote] = useState(session.note);

  async function saveNote(): Promise<void> {
    if (await runAction(() => editSession(application, session.id, { ...session, note })))
      onClose();
  }

  function handleClose(): void {
    if (note === session.note || errorMessage !== undefined) onClose();
    else void saveNote();
  }

  return (
    <Sheet
      isOpen
      title={i18n.t('How did it go?')}
      onClose={handleClose}
      footer={<Button label={i18n.t('Save')} isBusy={isBusy} onPress={saveNote} />}
    >
      <NoteField
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        error={errorMessage}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
