import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Row, type RowProps } from './row';
import { useTheme } from './theme';
import { Touchable } from './touchable';
import { usePendingValue } from './use-pending-value';

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, for touch and for a screen reader. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const [isOn, changeValue] = usePendingValue(value, onChange);
  return (
    <Touchable
      label={rowProps.label}
      accessibilityRole="switch"
      accessibilityHint={rowProps.detail}
      aria-checked={isOn}
      onPress={() => changeValue(!isOn)}
    >
      <Row {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: theme.outline, true: theme.accent }}
            ios_backgroundColor={theme.outline}
            thumbColor={theme.switchThumb}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
