import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEATMAP_BIN_LABELS } from '../../domain/history/heatmap';
import { Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

/** Hidden from screen readers, which are given the minutes instead of the colors. */
export function HeatmapLegend(): ReactElement {
  const { heatmapBins } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {HEATMAP_BIN_LABELS.map((label, binIndex) => (
        <View key={label} style={styles.bin}>
          <View style={[styles.swatch, { backgroundColor: heatmapBins[binIndex] }]} />
          <Text variant="caption">
            {binIndex === heatmapBins.length - 1 ? `${label} min` : label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  bin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
