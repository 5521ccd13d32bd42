import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row, type RowProps } from '../layout/row';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { usePendingValue } from './adjustable-value';
import { Touchable } from './touchable';

const THUMB_SIZE = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, for touch and for a screen reader. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const [isOn, changeValue] = usePendingValue(value, onChange);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, { duration: SLIDE_DURATION_MS }) }],
  }));
  return (
    <Touchable
      label={rowProps.label}
      accessibilityRole="switch"
      accessibilityHint={rowProps.detail}
      aria-checked={isOn}
      onPress={() => changeValue(!isOn)}
    >
      <Row {...rowProps}>
        <View style={[styles.track, { backgroundColor: isOn ? theme.accent : theme.outline }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: theme.onAccent }, thumbStyle]} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 2 * (THUMB_SIZE + SPACING.xs), padding: SPACING.xs, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
