import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './option';
import { RadioOptions } from './radio-options';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SIZES, SPACING } from './tokens';

/** Options that wrap onto several lines. One of them is selected. */
export function Chips<Value>({ label, ...choiceProps }: ChoiceProps<Value>): ReactElement {
  const theme = useTheme();
  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={styles.group}>
      <RadioOptions
        {...choiceProps}
        optionStyle={styles.target}
        renderOption={(option, isSelected) => (
          <View style={[styles.chip, { backgroundColor: isSelected ? theme.accent : theme.fill }]}>
            <Text variant="secondary" tone={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
              {option.label}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { justifyContent: 'center', minHeight: SIZES.touchTarget, maxWidth: '100%' },
  chip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
});
