import { useState, type ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { getEndOptions, type Outcome } from '../../domain/session/progress';
import { formatDuration, formatTotalDuration } from '../../domain/time/format-duration';
import { getFieldError } from '../../domain/validation/field-errors';
import { createRangeSchema } from '../../domain/validation/field-schemas';
import { describeFieldError } from '../../text/validation/field-errors';
import type { ButtonProps } from '../../ui/inputs/button';
import { parseDecimal } from '../../ui/inputs/parse-decimal';
import { TextField } from '../../ui/inputs/text-field';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { useProgress } from './use-progress';

interface SessionDialogProps {
  session: ActiveSession;
  onConfirm: (action: SessionAction) => void;
  onClose: () => void;
}

/** The panel can change while the dialog is open, and iOS cannot swap one modal for another. */
export function EndDialog(props: SessionDialogProps): ReactElement {
  return (
    <Overlay isOpen onClose={props.onClose}>
      <EndPanel {...props} />
    </Overlay>
  );
}

/** Precedes the break after a work block whose timer was forgotten. */
export function TakeBreakDialog(props: SessionDialogProps): ReactElement {
  return (
    <Overlay isOpen onClose={props.onClose}>
      <ForgottenTimerPanel {...props} actionType="takeBreak" />
    </Overlay>
  );
}

function describeOutcome(outcome: Outcome, length: string): string {
  switch (outcome) {
    case 'discarded':
      return 'It is under a minute long, so nothing will be logged.';
    case 'abandoned':
      return 'Time that you keep counts toward your totals. An abandoned session does not.';
    case 'completed':
      return `Ending now logs ${length} as a completed session.`;
  }
}

function EndPanel(props: SessionDialogProps): ReactElement {
  const { session, onConfirm, onClose } = props;
  const { outcome, isTimerForgotten, length } = useProgress(session, (progress) => {
    const options = getEndOptions(progress);
    return {
      outcome: options.outcome,
      isTimerForgotten: options.isTimerForgotten,
      length: formatTotalDuration(progress.actualSec),
    };
  });
  const endButton: ButtonProps = {
    label: 'End session',
    onPress: () => onConfirm({ type: 'end' }),
  };
  const discardButton: ButtonProps = {
    label: 'Discard session',
    variant: 'destructive',
    onPress: () => onConfirm({ type: 'discard' }),
  };

  if (isTimerForgotten) {
    return (
      <ForgottenTimerPanel {...props} actionType="endWithLength" otherButtons={[discardButton]} />
    );
  }
  const endButtons: ButtonProps[] =
    outcome === 'abandoned'
      ? [
          {
            label: `Keep ${length}`,
            actionId: 'endAndKeep',
            onPress: () => onConfirm({ type: 'endAndKeep' }),
          },
          { ...endButton, label: 'End as abandoned', variant: 'secondary' },
        ]
      : [endButton];
  return (
    <DialogPanel
      title="End this session?"
      message={describeOutcome(outcome, length)}
      actions={[...endButtons, discardButton]}
      onClose={onClose}
    />
  );
}

interface ForgottenTimerProps extends SessionDialogProps {
  actionType: 'endWithLength' | 'takeBreak';
  otherButtons?: ButtonProps[];
}

/** Asks for the length of an `open` phase whose timer was probably left running. */
function ForgottenTimerPanel({
  session,
  actionType,
  otherButtons = [],
  onConfirm,
  onClose,
}: ForgottenTimerProps): ReactElement {
  const timerMin = useProgress(session, ({ countUpSec }) => Math.floor(countUpSec / 60));
  const [text, setText] = useState(String(timerMin));
  const minutes = parseDecimal(text);
  const range = { min: 1, max: timerMin, step: 1 };
  const error = getFieldError(createRangeSchema(range), minutes);
  return (
    <DialogPanel
      title={session.preset.mode === 'focus' ? 'How long did you work?' : 'How long did you sit?'}
      message={`The timer shows ${formatDuration(timerMin * 60)}. If it was left running, enter the real length.`}
      actions={[
        {
          label: actionType === 'takeBreak' ? 'Start break' : 'End session',
          isDisabled: error !== undefined,
          onPress: () => onConfirm({ type: actionType, actualSec: minutes * 60 }),
        },
        ...otherButtons,
      ]}
      onClose={onClose}
    >
      <TextField
        label="Minutes"
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        selectTextOnFocus
        error={describeFieldError(error, range)}
      />
    </DialogPanel>
  );
}
