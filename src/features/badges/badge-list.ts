import type { BadgeMetric } from '../../domain/badges/badge-tables';
import type { Badge } from '../../domain/badges/evaluate-badges';

const SECTIONS: { title: string; metrics: BadgeMetric[] }[] = [
  { title: 'Total hours', metrics: ['hours'] },
  { title: 'Days in a row', metrics: ['streak'] },
  { title: 'Focus sessions', metrics: ['focus'] },
  { title: 'Meditations', metrics: ['meditate'] },
  { title: 'Breathing sessions', metrics: ['breathe'] },
  { title: 'Time of day', metrics: ['dawn', 'morning', 'midday', 'afternoon', 'evening', 'night'] },
];

type BadgeListItem =
  { type: 'heading'; title: string; badges: Badge[] } | { type: 'badge'; badge: Badge };

export function buildBadgeList(allBadges: readonly Badge[]): BadgeListItem[] {
  return SECTIONS.flatMap(({ title, metrics }): BadgeListItem[] => {
    const badges = allBadges.filter(({ metric }) => metrics.includes(metric));
    const tiles = badges.map((badge): BadgeListItem => ({ type: 'badge', badge }));
    return [{ type: 'heading', title, badges }, ...tiles];
  });
}
