import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './option';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SIZES, SPACING } from './tokens';
import { Touchable } from './touchable';

/** Options that wrap onto several lines. One of them is selected. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const theme = useTheme();
  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            label={option.label}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.chip, { backgroundColor: isSelected ? theme.accent : theme.fill }]}
            >
              <Text variant="secondary" tone={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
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
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { justifyContent: 'center', minHeight: SIZES.touchTarget, maxWidth: '100%' },
  chip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
});
