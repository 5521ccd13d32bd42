import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatInputNumber } from '../../i18n/formatters';
import { Row, type RowProps } from '../layout/row';
import { useFontScale } from '../theme/text';
import { SPACING } from '../theme/tokens';
import { parseDecimal } from './parse-decimal';
import { StepButtons } from './stepper';
import { Input } from './text-field';
import type { RangeProps } from './value-range';

const INPUT_WIDTH = 56;

/**
 * A row of a `Section` with a number that can be typed or stepped. `range` limits the step buttons
 * only: `onChange` receives what was typed, even out of range, and NaN for text that is no number.
 */
export function NumberField({
  value,
  range,
  onChange,
  ...rowProps
}: RowProps & RangeProps): ReactElement {
  const fontScale = useFontScale();
  const [typedText, setTypedText] = useState('');
  // Unfinished text such as "5." is kept while it parses to `value`.
  const text = Object.is(parseDecimal(typedText), value) ? typedText : formatInputNumber(value);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseDecimal(nextText));
  }

  return (
    <Row {...rowProps}>
      <StepButtons label={rowProps.label} value={value} range={range} onChange={onChange}>
        <Input
          label={rowProps.label}
          error={rowProps.error}
          value={text}
          onChangeText={changeText}
          inputMode={Number.isInteger(range.step) ? 'numeric' : 'decimal'}
          returnKeyType="done"
          selectTextOnFocus
          style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        />
      </StepButtons>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { margin: SPACING.xs, paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
