import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryStats } from '../../application/history/history-stats';
import { useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { describeUnlockedCount } from '../../domain/badges/badge-copy';
import { sumWeekSeconds } from '../../domain/history/daily-totals';
import { buildHeatmap, get30DayRange } from '../../domain/history/heatmap';
import type { DayIndex } from '../../domain/history/local-day';
import { formatClarityShift } from '../../domain/history/session-totals';
import { getCurrentStreak } from '../../domain/history/streak';
import { MODE_LABELS, MODES } from '../../domain/session/session';
import { formatCount } from '../../domain/text/format-text';
import { formatTotalDuration } from '../../domain/time/format-duration';
import { LinkRow } from '../../ui/layout/row';
import { Section, SectionItem } from '../../ui/layout/section';
import { Text, useFontScale } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { HeatmapLegend } from './heatmap-parts';
import { MonthHeatmap } from './month-heatmap';
import { YearHeatmap } from './year-heatmap';

const COLUMN_COUNT = 3;
// With larger text than this, the values stack.
const MAX_COLUMN_FONT_SCALE = 1.2;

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
      <TotalsSection stats={stats} today={today} />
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

function TotalsSection({ stats, today }: Omit<HistoryOverviewProps, 'onShowDay'>): ReactElement {
  const { firstWeekday } = useLocale();
  const { streakHidden } = useValue('settings');
  const { dailySeconds, longestStreak, modeTotals, badges } = stats;
  const weekSec = sumWeekSeconds(dailySeconds, today, firstWeekday);
  const totalSec = MODES.reduce((sum, mode) => sum + modeTotals[mode].completedSec, 0);
  const currentStreak = getCurrentStreak(dailySeconds, today);

  return (
    <Section>
      <StatRow
        stats={[
          { label: 'Today', value: formatTotalDuration(dailySeconds.get(today) ?? 0) },
          { label: 'This week', value: formatTotalDuration(weekSec) },
          { label: 'All time', value: formatTotalDuration(totalSec) },
        ]}
      />
      {!streakHidden && (
        <StatRow
          stats={[
            { label: 'Streak', value: formatCount(currentStreak, 'day') },
            { label: 'Longest streak', value: formatCount(longestStreak, 'day') },
          ]}
        />
      )}
      <LinkRow
        icon="badge"
        label="Badges"
        value={describeUnlockedCount(badges)}
        onPress={() => router.navigate('/badges')}
      />
    </Section>
  );
}

interface Stat {
  label: string;
  value: string;
}

/** A row of a `Section` with up to three labelled values side by side. */
function StatRow({ stats }: { stats: Stat[] }): ReactElement {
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
  overview: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  columns: { flexDirection: 'row' },
  stack: { gap: SPACING.sm },
  stat: { flexShrink: 1, minWidth: `${100 / COLUMN_COUNT}%`, paddingRight: SPACING.sm },
});
