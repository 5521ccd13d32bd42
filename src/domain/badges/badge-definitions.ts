import type { Mode } from '../session/session';

/** A period runs from `startHour` up to `endHour`, on the local clock. */
export const DAY_PERIODS = {
  dawn: { startHour: 4, endHour: 7 },
  morning: { startHour: 7, endHour: 11 },
  midday: { startHour: 11, endHour: 14 },
  afternoon: { startHour: 14, endHour: 18 },
  evening: { startHour: 18, endHour: 22 },
  night: { startHour: 22, endHour: 4 },
};

export type DayPeriod = keyof typeof DAY_PERIODS;

export function getDayPeriod(minuteOfDay: number): DayPeriod {
  const hour = minuteOfDay / 60;
  if (hour < DAY_PERIODS.night.endHour) return 'night';
  if (hour < DAY_PERIODS.dawn.endHour) return 'dawn';
  if (hour < DAY_PERIODS.morning.endHour) return 'morning';
  if (hour < DAY_PERIODS.midday.endHour) return 'midday';
  if (hour < DAY_PERIODS.afternoon.endHour) return 'afternoon';
  if (hour < DAY_PERIODS.evening.endHour) return 'evening';
  return 'night';
}

/** What a badge counts: hours, days in a row, or the sessions of a mode or a time of day. */
export type BadgeMetric = 'hours' | 'streak' | Mode | DayPeriod;

type BadgeRow = [id: number, threshold: number];

/** In ascending order of threshold. Backups hold the ids, so an id never changes. */
const ROWS_BY_METRIC: Record<BadgeMetric, BadgeRow[]> = {
  hours: [
    [1, 1],
    [2, 2],
    [3, 3],
    [4, 5],
    [5, 10],
    [6, 15],
    [7, 25],
    [8, 40],
    [9, 60],
    [10, 80],
    [11, 108],
    [12, 150],
    [13, 200],
    [14, 300],
    [15, 400],
    [16, 500],
    [17, 750],
    [18, 1000],
    [19, 1200],
    [20, 1500],
    [21, 2000],
    [22, 3000],
    [23, 5000],
    [24, 10000],
  ],
  streak: [
    [25, 2],
    [26, 3],
    [27, 5],
    [28, 7],
    [29, 10],
    [30, 14],
    [31, 21],
    [32, 30],
    [33, 40],
    [34, 60],
    [35, 80],
    [36, 108],
    [37, 150],
    [38, 200],
    [39, 270],
    [40, 365],
    [41, 500],
    [42, 730],
    [43, 1000],
    [44, 1460],
    [45, 1825],
    [46, 2500],
    [47, 3000],
    [48, 3650],
  ],
  focus: [
    [49, 1],
    [50, 5],
    [51, 10],
    [52, 25],
    [53, 50],
    [54, 108],
    [55, 250],
    [56, 500],
    [57, 1000],
    [58, 1500],
    [59, 2500],
    [60, 3500],
  ],
  meditate: [
    [61, 1],
    [62, 5],
    [63, 10],
    [64, 25],
    [65, 50],
    [66, 108],
    [67, 250],
    [68, 500],
    [69, 1000],
    [70, 1500],
    [71, 2500],
    [72, 3500],
  ],
  breathe: [
    [73, 1],
    [74, 5],
    [75, 10],
    [76, 25],
    [77, 50],
    [78, 108],
    [79, 250],
    [80, 500],
    [81, 1000],
    [82, 1500],
    [83, 2500],
    [84, 3500],
  ],
  dawn: [
    [85, 1],
    [86, 20],
    [87, 200],
    [88, 1000],
  ],
  morning: [
    [89, 1],
    [90, 20],
    [91, 200],
    [92, 1000],
  ],
  midday: [
    [93, 1],
    [94, 20],
    [95, 200],
    [96, 1000],
  ],
  afternoon: [
    [97, 1],
    [98, 20],
    [99, 200],
    [100, 1000],
  ],
  evening: [
    [101, 1],
    [102, 20],
    [103, 200],
    [104, 1000],
  ],
  night: [
    [105, 1],
    [106, 20],
    [107, 200],
    [108, 1000],
  ],
};

export const BADGE_TABLES = Object.entries(ROWS_BY_METRIC) as [BadgeMetric, BadgeRow[]][];

export interface BadgeDefinition {
  /** From 1 to 108. */
  id: number;
  metric: BadgeMetric;
  /** The value of the metric that unlocks the badge. */
  threshold: number;
  /** 1 for the lowest threshold of the metric. */
  level: number;
}

/** In id order. */
export const BADGE_DEFINITIONS: BadgeDefinition[] = BADGE_TABLES.flatMap(([metric, rows]) =>
  rows.map(([id, threshold], rowIndex) => ({
    id,
    metric,
    threshold,
    level: rowIndex + 1,
  })),
);
