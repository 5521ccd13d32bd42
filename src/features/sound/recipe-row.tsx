import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../ui/inputs/touchable';
import { Divider } from '../../ui/layout/section';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';

const CHECK_SIZE = 20;

interface RecipeRowProps {
  label: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Buttons at the end of the row, outside its touch target. */
  children?: ReactNode;
}

export function RecipeRow({
  label,
  detail,
  isSelected,
  onSelect,
  children,
}: RecipeRowProps): ReactElement {
  return (
    <View>
      <Divider />
      <View style={styles.row}>
        <Touchable
          label={label}
          accessibilityRole="radio"
          accessibilityHint={detail}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.target}
        >
          <View style={styles.check}>
            {isSelected && <Icon name="check" size={CHECK_SIZE} tone="accent" />}
          </View>
          <View style={styles.labels}>
            <Text tone={isSelected ? 'accent' : 'text'}>{label}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </Touchable>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  check: { width: CHECK_SIZE },
  labels: { flex: 1 },
});
