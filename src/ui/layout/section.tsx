import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressGuardView } from '../inputs/press-guard';
import { Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface SectionProps {
  title?: string;
  footnote?: string;
  /** Rows. Wrap any other content in a `SectionItem`. */
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const theme = useTheme();
  return (
    <PressGuardView style={styles.section}>
      {title !== undefined && (
        <Text variant="caption" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.surface, { backgroundColor: theme.surface }]}>
        <View style={styles.items}>{children}</View>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </PressGuardView>
  );
}

/** The hairline at the top of a row. A section clips that of its first row. */
export function Divider(): ReactElement {
  const theme = useTheme();
  return <View style={[styles.divider, { backgroundColor: theme.border }]} />;
}

export function SectionItem({ children }: { children: ReactNode }): ReactElement {
  return (
    <PressGuardView>
      <Divider />
      <View style={styles.item}>{children}</View>
    </PressGuardView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg, fontWeight: '600' },
  footnote: { paddingHorizontal: SPACING.lg },
  surface: { borderRadius: RADIUS.surface, overflow: 'hidden' },
  items: { marginTop: -StyleSheet.hairlineWidth },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
  item: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
