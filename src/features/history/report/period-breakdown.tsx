import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { limitLabelTotals, NO_LABEL, type LabelTotal } from '../../../domain/history/labels';
import type { Bar } from '../../../domain/history/period-report';
import { MODES } from '../../../domain/session/session';
import { i18n } from '../../../i18n/i18n';
import { getModeLabel } from '../../../text/session/session-labels';
import { formatTotalDuration } from '../../../text/time/format-duration';
import { Button } from '../../../ui/inputs/button';
import { Touchable } from '../../../ui/inputs/touchable';
import { Text, useFontScale } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../../ui/theme/tokens';

// More rows would push today's sessions off a phone's screen.
const COLLAPSED_ROW_COUNT = 4;
// The rows are not virtualized, and an import can bring thousands of labels.
const EXPANDED_ROW_COUNT = 100;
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
  const { listedTotals, others } = limitLabelTotals(
    labelTotals,
    isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT,
  );
  const maxSec = Math.max(1, ...listedTotals.map(({ completedSec }) => completedSec));

  return (
    <View style={styles.labels}>
      {listedTotals.map((total) => (
        <LabelTotalRow key={total.label ?? NO_LABEL} total={total} maxSec={maxSec} />
      ))}
      {others && (
        <OtherTotalsRow {...others} isExpanded={isExpanded} onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && labelTotals.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          label={i18n.t('Show fewer labels')}
          onPress={() => setIsExpanded(false)}
        />
      )}
    </View>
  );
}

interface OtherTotalsRowProps {
  count: number;
  completedSec: number;
  isExpanded: boolean;
  onPress: () => void;
}

function OtherTotalsRow({
  count,
  completedSec,
  isExpanded,
  onPress,
}: OtherTotalsRowProps): ReactElement {
  const name = i18n.t(
    '{count, number} more',
    { count },
    { comment: 'The labels that are not listed' },
  );
  const duration = formatTotalDuration(completedSec);
  return (
    <Touchable
      label={i18n.t('Show all labels')}
      aria-valuetext={`${name}: ${duration}`}
      isDisabled={isExpanded}
      onPress={onPress}
      style={[styles.label, styles.others]}
    >
      <Text variant="secondary" tone="accent" style={styles.name}>
        {name}
      </Text>
      <Text variant="secondary" isTabular style={styles.duration}>
        {duration}
      </Text>
    </Touchable>
  );
}

function LabelTotalRow({ total, maxSec }: { total: LabelTotal; maxSec: number }): ReactElement {
  const theme = useTheme();
  const fontScale = useFontScale();
  const name = total.label ?? i18n.t('No label');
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
  // The touch target extends over the text around it, so that the row is as high as the others.
  others: {
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  name: { flex: 3 },
  track: { flex: 2 },
  share: { minWidth: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.pill },
  duration: { minWidth: DURATION_WIDTH, textAlign: 'right' },
});
