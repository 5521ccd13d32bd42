import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_LABEL, type LabelTotal } from '../../../domain/history/labels';
import type { Bar } from '../../../domain/history/period-report';
import { MODES } from '../../../domain/session/session';
import { formatTotalDuration } from '../../../domain/time/format-duration';
import { getModeLabel } from '../../../text/session/session-labels';
import { Button } from '../../../ui/inputs/button';
import { Text, useFontScale } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

// More rows would push today's sessions off a phone's screen. The button is as high as two rows.
const MAX_LABEL_ROW_COUNT = 5;
const COLLAPSED_LABEL_ROW_COUNT = 3;
const DURATION_WIDTH = 88;

/** The time per mode, which is also the legend of the chart's colors. */
export function ModeTotals({ bars }: { bars: readonly Bar[] }): ReactElement | null {
  const { accents } = useTheme();
  const totals = MODES.map((mode) => ({
    mode,
    totalSec: bars.reduce((sum, { modeSeconds }) => sum + modeSeconds[mode], 0),
  })).filter(({ totalSec }) => totalSec > 0);
  if (totals.length === 0) return null;

  return (
    <View style={styles.modes}>
      {totals.map(({ mode, totalSec }) => (
        <View key={mode} style={styles.mode}>
          <View style={[styles.swatch, { backgroundColor: accents[mode] }]} />
          <Text variant="caption">{`${getModeLabel(mode)} ${formatTotalDuration(totalSec)}`}</Text>
        </View>
      ))}
    </View>
  );
}

/** The time per label. Draws nothing when no session has a label. */
export function LabelTotals({ labelTotals }: { labelTotals: LabelTotal[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (labelTotals.every(({ label }) => label === undefined)) return null;
  const isCollapsible = labelTotals.length > MAX_LABEL_ROW_COUNT;
  const rowCount = isCollapsible && !isExpanded ? COLLAPSED_LABEL_ROW_COUNT : labelTotals.length;
  const maxSec = labelTotals.reduce((max, { completedSec }) => Math.max(max, completedSec), 1);

  return (
    <View style={styles.labels}>
      {labelTotals.slice(0, rowCount).map((total) => (
        <LabelTotalRow key={total.label ?? NO_LABEL} total={total} maxSec={maxSec} />
      ))}
      {isCollapsible && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show fewer labels' : 'Show all labels'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function LabelTotalRow({ total, maxSec }: { total: LabelTotal; maxSec: number }): ReactElement {
  const theme = useTheme();
  const fontScale = useFontScale();
  const name = total.label ?? 'No label';
  const duration = formatTotalDuration(total.completedSec);
  const tone = total.label === undefined ? 'secondaryText' : 'text';
  const width = `${(100 * total.completedSec) / maxSec}%` as const;
  return (
    <View accessible aria-label={`${name}: ${duration}`} style={styles.label}>
      <Text variant="secondary" tone={tone} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {/* Larger text needs the width of the bar. */}
      {fontScale === 1 && (
        <View style={styles.track}>
          <View style={[styles.share, { width, backgroundColor: theme.outline }]} />
        </View>
      )}
      <Text variant="secondary" tone={tone} isTabular style={styles.duration}>
        {duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  mode: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  labels: { gap: SPACING.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 3 },
  track: { flex: 2 },
  share: { minWidth: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.pill },
  duration: { minWidth: DURATION_WIDTH, textAlign: 'right' },
});
