import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { HistoryStats } from '../../application/history/history-stats';
import { useValue } from '../../application/react/storage-hooks';
import { describeUnlockedCount } from '../../domain/badges/badge-copy';
import { sumWeekSeconds } from '../../domain/history/daily-totals';
import type { DayIndex } from '../../domain/history/local-day';
import { getCurrentStreak } from '../../domain/history/streak';
import { MODES } from '../../domain/session/mode';
import { formatCount } from '../../domain/text/format-text';
import { formatTotalDuration } from '../../domain/time/format-duration';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { StatRow } from './stat-row';

interface TotalsSectionProps {
  stats: HistoryStats;
  today: DayIndex;
  firstWeekday: number;
}

export function TotalsSection({ stats, today, firstWeekday }: TotalsSectionProps): ReactElement {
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
