import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressGuardView } from '../inputs/press-guard';
import { Icon, type IconName } from '../theme/icon';
import { Text, useFontScale } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

const MAX_MESSAGE_WIDTH = 320;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const theme = useTheme();
  const maxWidth = MAX_MESSAGE_WIDTH * useFontScale();
  return (
    <PressGuardView style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: theme.accentTint }]}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Text variant="title" accessibilityRole="header" isCentered>
        {title}
      </Text>
      <Text variant="secondary" isCentered style={[styles.message, { maxWidth }]}>
        {message}
      </Text>
      {children}
    </PressGuardView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: { padding: SPACING.lg, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  message: { marginBottom: SPACING.sm },
});
