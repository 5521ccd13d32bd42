import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../theme/icon';
import { Text } from '../theme/text';
import { SPACING } from '../theme/tokens';

/** A note about the row above it in a `Section`. */
export function RowNote({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="info" size={18} tone="secondaryText" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  message: { flex: 1 },
});
