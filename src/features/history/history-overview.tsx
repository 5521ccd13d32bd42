import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryStats } from '../../application/history/history-stats';
import { useLocale } from '../../application/react/system';
import { buildHeatmap, get30DayRange } from '../../domain/history/heatmap';
import type { DayIndex } from '../../domain/history/local-day';
import { formatClarityShift } from '../../domain/history/session-totals';
import { MODE_LABELS, MODES } from '../../domain/session/mode';
import { Section } from '../../ui/layout/section';
import { SPACING } from '../../ui/theme/tokens';
import { HeatmapLegend } from './heatmap-legend';
import { MonthHeatmap } from './month-heatmap';
import { StatRow } from './stat-row';
import { TotalsSection } from './totals-section';
import { YearHeatmap } from './year-heatmap';

interface HistoryOverviewProps {
  stats: HistoryStats;
  today: DayIndex;
  onShowDay: (day: DayIndex) => void;
}

export const HistoryOverview = memo(function HistoryOverview({
  stats,
  today,
  onShowDay,
}: HistoryOverviewProps): ReactElement {
  const { firstWeekday } = useLocale();
  const { dailySeconds, modeTotals } = stats;
  const clarityStats = MODES.flatMap((mode) => {
    const { averageClarityShift } = modeTotals[mode];
    if (averageClarityShift === undefined) return [];
    return { label: MODE_LABELS[mode], value: formatClarityShift(averageClarityShift) };
  });

  return (
    <View style={styles.overview}>
      <TotalsSection stats={stats} today={today} firstWeekday={firstWeekday} />
      <MonthHeatmap
        heatmap={buildHeatmap(dailySeconds, get30DayRange(today), firstWeekday)}
        onShowDay={onShowDay}
      />
      <YearHeatmap
        dailySeconds={dailySeconds}
        onShowDay={onShowDay}
        today={today}
        firstWeekday={firstWeekday}
      />
      <HeatmapLegend />
      {clarityStats.length > 0 && (
        <Section title="Average clarity shift">
          <StatRow stats={clarityStats} />
        </Section>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overview: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
