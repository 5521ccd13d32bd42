import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, type DayIndex } from '../../../domain/history/local-day';
import { isDayInRange, type PeriodUnit } from '../../../domain/history/period';
import {
  getAxisMaxSec,
  getBarGoalSec,
  getStackOrder,
  type Bar,
  type ChartGoal,
  type PeriodReport,
} from '../../../domain/history/period-report';
import type { Mode } from '../../../domain/session/session';
import { formatAndList } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { getModeLabel } from '../../../text/session/session-labels';
import { formatDay } from '../../../text/time/format-day';
import { formatTotalDuration } from '../../../text/time/format-duration';
import { Touchable } from '../../../ui/inputs/touchable';
import { Text } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { OPACITY, SPACING, TYPOGRAPHY } from '../../../ui/theme/tokens';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;
// The ticks share the width of a phone.
const MAX_TICK_FONT_SCALE = 1.2;

function describeBar({ firstDay, completedSec }: Bar, unit: PeriodUnit): string {
  const name = formatDay(firstDay, unit === 'year' ? 'monthAndYear' : 'withoutYear');
  return `${name}: ${formatTotalDuration(completedSec)}`;
}

function formatTick({ firstDay }: Bar, barIndex: number, unit: PeriodUnit): string {
  if (unit === 'week') return formatDay(firstDay, 'weekday');
  if (unit === 'year') {
    const label = formatDay(firstDay, 'narrowMonth');
    // Twelve initials fit a phone, but twelve labels such as "10月" do not.
    return label.length === 1 || barIndex % 2 === 0 ? label : '';
  }
  return barIndex % DAYS_PER_WEEK === 0 ? formatDay(firstDay, 'dayOfMonth') : '';
}

function describeGoal({ modes, dailySec }: ChartGoal): string {
  return i18n.t('Goal for {modeNames}: {duration} a day', {
    modeNames: formatAndList(modes.map(getModeLabel)),
    duration: formatTotalDuration(dailySec),
  });
}

interface BarChartProps {
  report: PeriodReport;
  today: DayIndex;
  goal: ChartGoal | undefined;
  selectedBar: Bar | undefined;
  onSelectBar: (bar: Bar | undefined) => void;
}

export function BarChart({
  report,
  today,
  goal,
  selectedBar,
  onSelectBar,
}: BarChartProps): ReactElement {
  const theme = useTheme();
  const { bars, period } = report;
  const barGoalSec = getBarGoalSec(report, goal?.dailySec ?? 0);
  const axisMaxSec = getAxisMaxSec(bars, barGoalSec);
  const getHeight = (durationSec: number): number => (durationSec / axisMaxSec) * PLOT_HEIGHT;
  const goalLineStyle = { height: 1, backgroundColor: theme.secondaryText };

  return (
    <View>
      <View style={styles.captions}>
        <Text aria-hidden variant="caption" tone={selectedBar ? 'text' : 'secondaryText'}>
          {selectedBar ? describeBar(selectedBar, period.unit) : formatTotalDuration(axisMaxSec)}
        </Text>
        {goal && (
          <View style={styles.goalLegend}>
            <View style={[styles.goalSample, goalLineStyle]} />
            <Text variant="caption" style={styles.goalText}>
              {describeGoal(goal)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.columns}>
        <View style={[styles.axes, { borderColor: theme.border }]} />
        {bars.map((bar, barIndex) => (
          <Touchable
            key={barIndex}
            label={describeBar(bar, period.unit)}
            aria-selected={bar === selectedBar}
            onPress={() => onSelectBar(bar === selectedBar ? undefined : bar)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <StackedBar
                bar={bar}
                modes={getStackOrder(goal)}
                height={Math.max(getHeight(bar.completedSec), MIN_BAR_HEIGHT)}
                isDimmed={selectedBar !== undefined && bar !== selectedBar}
              />
            </View>
            <Text
              variant="caption"
              isCentered
              maxFontSizeMultiplier={MAX_TICK_FONT_SCALE}
              style={[
                styles.tick,
                isDayInRange(today, bar) && [styles.today, { color: theme.text }],
              ]}
            >
              {formatTick(bar, barIndex, period.unit)}
            </Text>
          </Touchable>
        ))}
        {goal && (
          <View
            style={[styles.goal, goalLineStyle, { top: PLOT_HEIGHT - getHeight(barGoalSec) }]}
          />
        )}
      </View>
    </View>
  );
}

interface StackedBarProps {
  bar: Bar;
  modes: Mode[];
  height: number;
  isDimmed: boolean;
}

function StackedBar({ bar, modes, height, isDimmed }: StackedBarProps): ReactElement {
  const { accents } = useTheme();
  return (
    <View style={[styles.bar, { height }, isDimmed && styles.dimmed]}>
      {modes
        .filter((mode) => bar.modeSeconds[mode] > 0)
        .map((mode) => (
          <View
            key={mode}
            style={{ flex: bar.modeSeconds[mode], backgroundColor: accents[mode] }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  goalLegend: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  goalText: { flexShrink: 1 },
  goalSample: { width: SPACING.md },
  columns: { flexDirection: 'row' },
  axes: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingBottom: SPACING.xs + TYPOGRAPHY.caption.lineHeight,
  },
  plot: { width: '100%', height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    flexDirection: 'column-reverse',
    width: '62%',
    maxWidth: SPACING.xl,
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
    overflow: 'hidden',
  },
  dimmed: { opacity: OPACITY.disabled },
  goal: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  tick: { position: 'absolute', top: PLOT_HEIGHT + SPACING.xs, width: 40, pointerEvents: 'none' },
  today: { fontWeight: '600' },
});
