import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { parseDecimal } from '../inputs/parse-decimal';
import { TextField } from '../inputs/text-field';
import { Touchable } from '../inputs/touchable';
import type { RangeProps } from '../inputs/value-range';
import { DialogPanel } from '../overlays/dialog';
import { Overlay } from '../overlays/overlay';
import { Text } from '../theme/text';
import { SIZES } from '../theme/tokens';
import { getDialFontSize } from './dial-geometry';

const FONT_TO_RING_RATIO = 0.37;

type MinutesProps = Omit<RangeProps, 'label'>;

/** The minutes in the center of a dial. A press opens a dialog in which they can be typed. */
export function DialNumber({
  dialSize,
  ...minutesProps
}: MinutesProps & { dialSize: number }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Touchable label="Type the minutes" onPress={() => setIsOpen(true)} style={styles.target}>
        <Text variant="timer" style={{ fontSize: getDialFontSize(dialSize, FONT_TO_RING_RATIO) }}>
          {minutesProps.value}
        </Text>
        <Text variant="secondary" style={styles.unit}>
          {minutesProps.value === 1 ? 'minute' : 'minutes'}
        </Text>
      </Touchable>
      <Overlay isOpen={isOpen} onClose={closeDialog}>
        <MinutesPanel {...minutesProps} onClose={closeDialog} />
      </Overlay>
    </>
  );
}

function MinutesPanel({
  value,
  range: { min, max },
  onChange,
  onClose,
}: MinutesProps & { onClose: () => void }): ReactElement {
  const [text, setText] = useState(String(value));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const minutes = parseDecimal(text);
  const isValid = Number.isInteger(minutes) && minutes >= min && minutes <= max;

  function submitMinutes(): void {
    setHasSubmitted(true);
    if (!isValid) return;
    onChange(minutes);
    onClose();
  }

  return (
    <DialogPanel
      title="How long?"
      actions={[{ label: 'Set', onPress: submitMinutes }]}
      onClose={onClose}
    >
      <TextField
        label="Minutes"
        hint={`From ${min} to ${max}`}
        error={hasSubmitted && !isValid ? `Enter a whole number from ${min} to ${max}` : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitMinutes}
        inputMode="numeric"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </DialogPanel>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  unit: { marginTop: -6, marginBottom: 6 },
});
