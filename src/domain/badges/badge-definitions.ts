import { BADGE_TABLES, type BadgeMetric } from './badge-tables';

export const BADGE_GROUPS = ['hours', 'streak', 'mode', 'timeOfDay'] as const;
export type BadgeGroup = (typeof BADGE_GROUPS)[number];

const METRIC_GROUPS: Record<BadgeMetric, BadgeGroup> = {
  hours: 'hours',
  streak: 'streak',
  focus: 'mode',
  meditate: 'mode',
  breathe: 'mode',
  dawn: 'timeOfDay',
  morning: 'timeOfDay',
  midday: 'timeOfDay',
  afternoon: 'timeOfDay',
  evening: 'timeOfDay',
  night: 'timeOfDay',
};

export interface BadgeDefinition {
  /** From 1 to 108. */
  id: number;
  name: string;
  group: BadgeGroup;
  metric: BadgeMetric;
  /** The value of the metric that unlocks the badge. */
  threshold: number;
  /** 1 for the lowest threshold of the metric. */
  level: number;
}

/** In id order. */
export const BADGE_DEFINITIONS: BadgeDefinition[] = BADGE_TABLES.flatMap(({ metric, rows }) =>
  rows.map(([id, threshold, name], rowIndex) => ({
    id,
    name,
    group: METRIC_GROUPS[metric],
    metric,
    threshold,
    level: rowIndex + 1,
  })),
);
