import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './option';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SIZES, SPACING } from './tokens';
import { Touchable } from './touchable';

/** For two to four short options. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const theme = useTheme();
  const selectedStyle = { backgroundColor: theme.isDark ? theme.background : theme.surface };
  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="secondary"
                tone={isSelected ? 'accent' : 'secondaryText'}
                isCentered
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: SIZES.touchTarget / 2 },
  target: { flexGrow: 1, padding: SPACING.xs },
  segment: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.surface,
    overflow: 'hidden',
  },
  label: { fontWeight: '500' },
});
