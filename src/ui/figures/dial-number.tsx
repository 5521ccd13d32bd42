import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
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
      <Touchable
        label={i18n.t('Type the minutes')}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Text variant="timer" style={{ fontSize: getDialFontSize(dialSize, FONT_TO_RING_RATIO) }}>
          {formatNumber(minutesProps.value)}
        </Text>
        <Text variant="secondary" style={styles.unit}>
          {i18n.t(
            '{count, plural, one {minute} other {minutes}}',
            { count: minutesProps.value },
            { comment: 'The unit under a large number' },
          )}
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
      title={i18n.t('How long?')}
      actions={[
        {
          label: i18n.t('Set', {}, { comment: 'A verb: use the typed minutes' }),
          onPress: submitMinutes,
        },
      ]}
      onClose={onClose}
    >
      <TextField
        label={i18n.t('Minutes')}
        hint={i18n.t('From {min, number} to {max, number}', { min, max })}
        error={
          hasSubmitted && !isValid
            ? i18n.t('Enter a whole number from {min, number} to {max, number}', { min, max })
            : undefined
        }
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
