import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionItem } from '../../ui/layout/section';
import { Text, useFontScale } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';

const COLUMN_COUNT = 3;
// With larger text than this, the values stack.
const MAX_COLUMN_FONT_SCALE = 1.2;

interface Stat {
  label: string;
  value: string;
}

/** A row of a `Section` with up to three labelled values side by side. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const hasColumns = useFontScale() <= MAX_COLUMN_FONT_SCALE;
  return (
    <SectionItem>
      <View style={hasColumns ? styles.columns : styles.stack}>
        {stats.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
            <Text variant="label">{value}</Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </SectionItem>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  stack: { gap: SPACING.sm },
  stat: { flexShrink: 1, minWidth: `${100 / COLUMN_COUNT}%`, paddingRight: SPACING.sm },
});
