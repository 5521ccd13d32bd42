import { BADGE_TABLES, type BadgeMetric } from './badge-tables';

export interface BadgeDefinition {
  /** From 1 to 108. */
  id: number;
  name: string;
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
    metric,
    threshold,
    level: rowIndex + 1,
  })),
);
