import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEATMAP_BIN_LABELS } from '../../domain/history/heatmap';
import { IconButton } from '../../ui/inputs/icon-button';
import { Text, useFontScale } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../ui/theme/tokens';

// `children` move under the labels when the labels would be narrower than this.
const MIN_LABELS_WIDTH = 120;

interface HeatmapHeadingProps {
  title: string;
  description: string;
  children?: ReactNode;
}

export function HeatmapHeading({
  title,
  description,
  children,
}: HeatmapHeadingProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.heading}>
      <View
        accessible
        accessibilityRole="header"
        aria-label={`${title}: ${description}`}
        style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}
      >
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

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

/** Scrolls the session list to the day of the selected heatmap cell. */
export function ShowDayButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <IconButton
      icon="list"
      label="Show this day's sessions"
      variant="tinted"
      size="small"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  labels: {
    minHeight: SIZES.touchTarget,
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  bin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
