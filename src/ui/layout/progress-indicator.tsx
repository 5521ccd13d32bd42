import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface ProgressIndicatorProps {
  label: string;
  /** From 0 to 1, shown as a bar. Without it a spinner is shown. */
  fraction?: number;
}

export function ProgressIndicator({ label, fraction }: ProgressIndicatorProps): ReactElement {
  const theme = useTheme();
  const percent = fraction === undefined ? undefined : (`${Math.round(fraction * 100)}%` as const);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuetext={percent}
      style={styles.container}
    >
      {percent === undefined ? (
        <ActivityIndicator aria-hidden color={theme.accent} />
      ) : (
        <View style={[styles.bar, { backgroundColor: theme.border }]}>
          <View style={[styles.bar, { width: percent, backgroundColor: theme.accent }]} />
        </View>
      )}
      <Text variant="secondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.sm, paddingVertical: SPACING.md },
  bar: { height: SPACING.xs, borderRadius: RADIUS.pill },
});
