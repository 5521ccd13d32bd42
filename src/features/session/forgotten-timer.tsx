import { useState, type ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { getFieldError } from '../../domain/validation/field-errors';
import { createRangeSchema } from '../../domain/validation/field-schemas';
import { i18n } from '../../i18n/i18n';
import { formatDuration, formatTotalDuration } from '../../text/time/format-duration';
import { describeFieldError } from '../../text/validation/field-errors';
import type { ButtonProps } from '../../ui/inputs/button';
import { parseDecimal } from '../../ui/inputs/parse-decimal';
import { TextField } from '../../ui/inputs/text-field';
import { DialogPanel } from '../../ui/overlays/dialog';
import { useProgress } from './use-progress';

const ACTION_LABELS = {
  endWithLength: () => i18n.t('End session'),
  takeBreak: () => i18n.t('Start break'),
  resume: () =>
    i18n.t('Keep and resume', {}, { comment: 'Counts the time, and continues the timer' }),
};

export interface SessionPanelProps {
  session: ActiveSession;
  onConfirm: (action: SessionAction) => void;
  onClose: () => void;
}

interface ForgottenTimerProps extends SessionPanelProps {
  actionType: keyof typeof ACTION_LABELS;
  otherButtons?: ButtonProps[];
}

function describeEarlierRounds(earlierSec: number): string | undefined {
  if (earlierSec < 60) return undefined;
  return i18n.t('For this round only. Earlier rounds add {duration} to it.', {
    duration: formatTotalDuration(earlierSec),
  });
}

/** Asks for the length of an `open` phase whose timer was probably left running. */
export function ForgottenTimerPanel({
  session,
  actionType,
  otherButtons = [],
  onConfirm,
  onClose,
}: ForgottenTimerProps): ReactElement {
  const { timerMin, earlierSec } = useProgress(session, ({ actualSec, countUpSec }) => ({
    timerMin: Math.floor(countUpSec / 60),
    earlierSec: actualSec - countUpSec,
  }));
  const [text, setText] = useState(String(timerMin));
  const minutes = parseDecimal(text);
  const range = { min: 1, max: timerMin, step: 1 };
  const error = getFieldError(createRangeSchema(range), minutes);
  const isFocus = session.preset.mode === 'focus';
  return (
    <DialogPanel
      title={isFocus ? i18n.t('How long did you work?') : i18n.t('How long did you sit?')}
      message={i18n.t(
        'The timer shows {duration}. If it was left running, enter the real length.',
        {
          duration: formatDuration(timerMin * 60),
        },
      )}
      actions={[
        {
          label: ACTION_LABELS[actionType](),
          isDisabled: error !== undefined,
          onPress: () => onConfirm({ type: actionType, actualSec: minutes * 60 }),
        },
        ...otherButtons,
      ]}
      onClose={onClose}
    >
      <TextField
        label={i18n.t('Minutes')}
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        selectTextOnFocus
        hint={describeEarlierRounds(earlierSec)}
        error={describeFieldError(error, range)}
      />
    </DialogPanel>
  );
}
