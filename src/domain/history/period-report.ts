import { MODES, type Mode } from '../session/session';
import type { Settings } from '../settings/settings';
import { sumSessionsByLabel, type HistoryFilter, type LabelTotal } from './labels';
import type { DayIndex, DayRange } from './local-day';
import { getPeriod, splitPeriod, type Period } from './period';
import { selectDayRange, sumCompletedSeconds, type DatedSession } from './session-list';

const MIN_AXIS_STEP_SEC = 10 * 60;
const HOUR_SEC = 3600;

/** A day of a week or a month, or a month of a year. */
export interface Bar extends DayRange {
  completedSec: number;
  modeSeconds: Record<Mode, number>;
}

export interface PeriodReport {
  period: Period;
  completedSec: number;
  previousPeriod: Period;
  previousCompletedSec: number;
  bars: Bar[];
  labelTotals: LabelTotal[];
  /** The period's sessions, abandoned ones included, in no particular order. */
  datedSessions: DatedSession[];
}

function buildBars(periodSessions: readonly DatedSession[], period: Period): Bar[] {
  const bars = splitPeriod(period).map((range) => ({
    ...range,
    completedSec: 0,
    modeSeconds: { focus: 0, meditate: 0, breathe: 0 },
  }));
  const barsByDay = new Map<DayIndex, Bar>();
  for (const bar of bars) {
    for (let day = bar.firstDay; day <= bar.lastDay; day++) barsByDay.set(day, bar);
  }
  for (const { session, day } of periodSessions) {
    if (session.status !== 'completed') continue;
    const bar = barsByDay.get(day)!;
    bar.completedSec += session.actualSec;
    bar.modeSeconds[session.mode] += session.actualSec;
  }
  return bars;
}

export function buildPeriodReport(
  history: readonly DatedSession[],
  period: Period,
  firstWeekday: number,
): PeriodReport {
  const previousPeriod = getPeriod(period.unit, period.firstDay - 1, firstWeekday);
  const datedSessions = selectDayRange(history, period);
  return {
    period,
    completedSec: sumCompletedSeconds(datedSessions),
    previousPeriod,
    previousCompletedSec: sumCompletedSeconds(selectDayRange(history, previousPeriod)),
    bars: buildBars(datedSessions, period),
    labelTotals: sumSessionsByLabel(datedSessions.map(({ session }) => session)),
    datedSessions,
  };
}

export interface ChartGoal {
  /** The filter's modes that have a goal. */
  modes: Mode[];
  /** The sum of their goals. */
  dailySec: number;
}

/** Returns undefined for a filter by label, because a goal counts every label. */
export function getChartGoal(
  filter: HistoryFilter,
  dailyGoalMin: Settings['dailyGoalMin'] = {},
): ChartGoal | undefined {
  const filterModes: readonly Mode[] = filter.mode === 'all' ? MODES : [filter.mode];
  const modes = filterModes.filter((mode) => dailyGoalMin[mode]);
  if (filter.label !== undefined || modes.length === 0) return undefined;
  const dailySec = modes.reduce((totalSec, mode) => totalSec + dailyGoalMin[mode]! * 60, 0);
  return { modes, dailySec };
}

/** Returns the modes of a bar from the bottom up. Those that the goal line measures come first. */
export function getStackOrder(goal: ChartGoal | undefined): Mode[] {
  return [...new Set([...(goal?.modes ?? []), ...MODES])];
}

/** Returns the height of the goal line. In a year, it is the goal of an average month. */
export function getBarGoalSec({ period, bars }: PeriodReport, dailyGoalSec: number): number {
  return (dailyGoalSec * (period.lastDay - period.firstDay + 1)) / bars.length;
}

/** Returns the top of the chart: a round duration that neither a bar nor `barGoalSec` exceeds. */
export function getAxisMaxSec(bars: readonly Bar[], barGoalSec: number): number {
  const maxSec = Math.max(MIN_AXIS_STEP_SEC, barGoalSec, ...bars.map((bar) => bar.completedSec));
  const stepSec = maxSec > HOUR_SEC ? HOUR_SEC : MIN_AXIS_STEP_SEC;
  return Math.ceil(maxSec / stepSec) * stepSec;
}
