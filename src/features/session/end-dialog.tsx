import { useState, type ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { getEndOptions, type Outcome } from '../../domain/session/progress';
import { formatDuration } from '../../domain/time/format-duration';
import { createRangeSchema } from '../../domain/validation/field-schemas';
import type { ButtonProps } from '../../ui/inputs/button';
import { TextField } from '../../ui/inputs/text-field';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { useProgress } from './use-progress';

function describeOutcome(outcome: Outcome, actualMin: number): string {
  const length = formatDuration(actualMin * 60);
  switch (outcome) {
    case 'discarded':
      return 'It is under a minute long, so nothing will be logged.';
    case 'abandoned':
      return `Ending now logs ${length} as an abandoned session.`;
    case 'completed':
      return `Ending now logs ${length} as a completed session.`;
  }
}

interface EndDialogProps {
  session: ActiveSession;
  onConfirm: (action: SessionAction) => void;
  onClose: () => void;
}

/** The panel can change while the dialog is open, and iOS cannot swap one modal for another. */
export function EndDialog(props: EndDialogProps): ReactElement {
  return (
    <Overlay isOpen onClose={props.onClose}>
      <EndPanel {...props} />
    </Overlay>
  );
}

function EndPanel({ session, onConfirm, onClose }: EndDialogProps): ReactElement {
  const { outcome, isTimerForgotten, actualMin } = useProgress(
    session,
    // Whole minutes, so that the message does not change every second.
    (progress) => ({ ...getEndOptions(progress), actualMin: Math.floor(progress.actualSec / 60) }),
  );

  if (isTimerForgotten) {
    return <ForgottenTimerPanel timerMin={actualMin} onConfirm={onConfirm} onClose={onClose} />;
  }

  const endAction: ButtonProps = {
    label: 'End session',
    onPress: () => onConfirm({ type: 'end' }),
  };
  const keepAction: ButtonProps = {
    label: `Keep ${formatDuration(actualMin * 60)}`,
    onPress: () => onConfirm({ type: 'endAndKeep' }),
  };
  return (
    <DialogPanel
      title="End this session?"
      message={describeOutcome(outcome, actualMin)}
      actions={
        outcome === 'abandoned' ? [keepAction, { ...endAction, variant: 'secondary' }] : [endAction]
      }
      onClose={onClose}
    />
  );
}

type ForgottenTimerProps = Omit<EndDialogProps, 'session'> & { timerMin: number };

/** Asks for the length of an open-ended session whose timer was probably left running. */
function ForgottenTimerPanel({ timerMin, onConfirm, onClose }: ForgottenTimerProps): ReactElement {
  const [text, setText] = useState(String(timerMin));
  const minutes = Number(text);
  const { error } = createRangeSchema({ min: 1, max: timerMin, step: 1 }).safeParse(minutes);
  return (
    <DialogPanel
      title="How long did you sit?"
      message={`The timer shows ${formatDuration(timerMin * 60)}. If it was left running, enter the real length of your sit.`}
      actions={[
        {
          label: 'End session',
          isDisabled: error !== undefined,
          onPress: () => onConfirm({ type: 'endWithLength', actualSec: minutes * 60 }),
        },
      ]}
      onClose={onClose}
    >
      <TextField
        label="Minutes"
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        selectTextOnFocus
        error={error?.issues[0]?.message}
      />
    </DialogPanel>
  );
}
