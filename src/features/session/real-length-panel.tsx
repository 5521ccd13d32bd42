import { useState, type ReactElement } from 'react';

import { formatDuration } from '../../domain/time/format-duration';
import { createRangeSchema } from '../../domain/validation/field-schemas';
import { TextField } from '../../ui/inputs/text-field';
import { DialogPanel } from '../../ui/overlays/dialog';

interface RealLengthPanelProps {
  timerSec: number;
  onConfirm: (actualSec: number) => void;
  onClose: () => void;
}

/** Asks for the length of an open-ended sit whose timer was probably left running. */
export function RealLengthPanel({
  timerSec,
  onConfirm,
  onClose,
}: RealLengthPanelProps): ReactElement {
  const timerMin = Math.floor(timerSec / 60);
  const [text, setText] = useState(String(timerMin));
  const minutes = Number(text);
  const { error } = createRangeSchema({ min: 1, max: timerMin, step: 1 }).safeParse(minutes);
  return (
    <DialogPanel
      title="How long did you sit?"
      message={`The timer shows ${formatDuration(timerSec)}. If it was left running, enter the real length of your sit.`}
      actions={[
        {
          label: 'End session',
          isDisabled: error !== undefined,
          onPress: () => onConfirm(minutes * 60),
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
