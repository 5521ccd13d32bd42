import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryStats } from '../../../application/history/history-stats';
import { useValue } from '../../../application/react/hooks';
import { useLocale } from '../../../application/react/system';
import type { FilteredHistory } from '../../../domain/history/filtered-history';
import { buildHeatmap, get30DayRange } from '../../../domain/history/heatmap';
import type { HistoryFilter } from '../../../domain/history/labels';
import type { DayIndex } from '../../../domain/history/local-day';
import { getCurrentStreak } from '../../../domain/history/streak';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { describeUnlockedCount } from '../../../text/badges/describe-badge';
import { formatDayCount } from '../../../text/history/describe-totals';
import { formatTotalDuration } from '../../../text/time/format-duration';
import { PressGuardView } from '../../../ui/inputs/press-guard';
import { LinkRow } from '../../../ui/layout/row';
import { Section, SectionItem } from '../../../ui/layout/section';
import { Text, useFontScale } from '../../../ui/theme/text';
import { SPACING } from '../../../ui/theme/tokens';
import { HeatmapLegend, type DaySelection } from './heatmap-parts';
import { MonthHeatmap } from './month-heatmap';
import { WhatHelps } from './what-helps';
import { YearHeatmap } from './year-heatmap';

const COLUMN_COUNT = 2;
// With larger text than this, the values stack.
const MAX_COLUMN_FONT_SCALE = 1.2;

interface TotalsSectionProps {
  /** Supplies the streak and the badges, which no filter changes. */
  stats: HistoryStats;
  history: FilteredHistory;
  filter: HistoryFilter;
  today: DayIndex;
}

/** The figures that do not depend on the chart's period. */
export const HistoryOverview = memo(function HistoryOverview({
  onShowDay,
  ...totalsProps
}: TotalsSectionProps & { onShowDay: (day: DayIndex) => void }): ReactElement {
  const { firstWeekday } = useLocale();
  const { today, history } = totalsProps;
  const { dailySeconds, datedSessions, clarityReport } = history;
  // Each selection replaces the whole object, so at most one callout is open.
  const [selections, setSelections] = useState<{ month?: DaySelection; year?: DaySelection }>({});

  function showDay(day: DayIndex): void {
    setSelections({});
    onShowDay(day);
  }

  return (
    <PressGuardView style={styles.overview}>
      <TotalsSection {...totalsProps} />
      <MonthHeatmap
        heatmap={buildHeatmap(dailySeconds, get30DayRange(today), firstWeekday)}
        selection={selections.month}
        onSelect={(month) => setSelections({ month })}
        onShowDay={showDay}
      />
      <YearHeatmap
        dailySeconds={dailySeconds}
        today={today}
        firstWeekday={firstWeekday}
        selection={selections.year}
        onSelect={(year) => setSelections({ year })}
        onShowDay={showDay}
      />
      <HeatmapLegend />
      {datedSessions.length > 0 && <WhatHelps report={clarityReport} />}
    </PressGuardView>
  );
});

function TotalsSection({ stats, history, filter, today }: TotalsSectionProps): ReactElement {
  const { streakHidden } = useValue('settings');
  const { longestStreak, badges } = stats;
  const currentStreak = getCurrentStreak(stats.dailySeconds, today);

  return (
    <Section>
      {stats.sessions.length > 0 && (
        <LinkRow
          icon="list"
          label={i18n.t('All sessions')}
          value={formatNumber(history.datedSessions.length)}
          onPress={() => router.navigate({ pathname: '/sessions', params: { ...filter } })}
        />
      )}
      <StatRow
        stats={[
          {
            label: i18n.t('Today'),
            value: formatTotalDuration(history.dailySeconds.get(today) ?? 0),
          },
          { label: i18n.t('All time'), value: formatTotalDuration(history.completedSec) },
        ]}
      />
      {!streakHidden && (
        <StatRow
          stats={[
            {
              label: i18n.t('Streak', {}, { comment: 'Consecutive days with a session' }),
              value: formatDayCount(currentStreak),
            },
            { label: i18n.t('Longest streak'), value: formatDayCount(longestStreak) },
          ]}
        />
      )}
      <LinkRow
        icon="badge"
        label={i18n.t('Badges')}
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

/** A row of a `Section` with two labelled values side by side. */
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
