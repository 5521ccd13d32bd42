import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from '../layout/row';
import { Text } from '../theme/text';
import { SIZES } from '../theme/tokens';
import { getAdjustableProps } from './adjustable-props';
import { StepButtons } from './step-buttons';
import { usePendingValue } from './use-pending-value';
import { stepValue, type ValueRange } from './value-range';

interface StepperProps extends RowProps {
  value: number;
  range: ValueRange;
  onChange: (value: number) => unknown;
  formatValue: (value: number) => string;
}

/** A row of a `Section` that steps a number within its range. */
export function Stepper({
  value,
  range,
  onChange,
  formatValue,
  ...rowProps
}: StepperProps): ReactElement {
  const [pendingValue, changeValue] = usePendingValue(value, onChange);
  const valueText = formatValue(pendingValue);
  const adjustableProps = getAdjustableProps(rowProps.label, valueText, (direction) =>
    changeValue(stepValue(pendingValue, direction, range)),
  );
  return (
    <Row {...rowProps}>
      <StepButtons label={rowProps.label} value={pendingValue} range={range} onChange={changeValue}>
        <View {...adjustableProps} style={styles.value}>
          <Text isCentered isTabular>
            {valueText}
          </Text>
        </View>
      </StepButtons>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { justifyContent: 'center', minWidth: 64, minHeight: SIZES.touchTarget },
});
