import { buildSession } from '../../../test/builders/records';
import { evaluateBadges } from '../../domain/badges/evaluate-badges';
import { getBadgeName } from './badge-names';
import { describeBadge, describeBadgeProgress } from './describe-badge';

const badges = evaluateBadges([buildSession({ actualSec: 3600 })], 0);

function findBadge(name: string) {
  return badges.find((badge) => getBadgeName(badge) === name)!;
}

test.each([
  ['First Drop', 'Practice for 1 hour in total.'],
  ['Old Growth', 'Practice 3,650 days in a row.'],
  ['Cairn', 'Complete 10 meditations.'],
  ['Moonrise', 'Complete your first night session (22:00 to 04:00).'],
  ['Night Owl', 'Complete 20 night sessions (22:00 to 04:00).'],
])('the plain copy of %s is its rule', (name, expected) => {
  expect(describeBadge(findBadge(name), 'plain', true)).toBe(expected);
});

test.each([
  ['First Drop', 'Practice for 1 hour in total. You made the time for it.'],
  ['Dew', 'Practice for 2 hours in total. You are well on your way.'],
  ['Rill', 'Practice for 10 hours in total. Every session counts.'],
  ['Pebble', 'Complete your first meditation. Begin whenever you are ready.'],
])('the encouraging copy of %s fits its progress', (name, expected) => {
  expect(describeBadge(findBadge(name), 'encouraging', true)).toBe(expected);
});

test('every badge has its own rule', () => {
  expect(new Set(badges.map((badge) => describeBadge(badge, 'plain', true))).size).toBe(108);
});

test.each([
  ['Dew', '1 h of 2 h'],
  ['Lagoon', '1 of 1,000 hours'],
  ['Seedling', '1 of 7 days'],
  ['Glint', '1 of 5'],
])('describes the progress of %s in the unit of its rule', (name, expected) => {
  expect(describeBadgeProgress(findBadge(name))).toBe(expected);
});

test.each([3540, 3599])('%i seconds are 59 minutes of the first hour', (actualSec) => {
  const [firstBadge] = evaluateBadges([buildSession({ actualSec })], 0);

  expect(describeBadgeProgress(firstBadge!)).toBe('59 min of 1 h');
});

test('a badge of many hours shows whole hours', () => {
  const badge = { ...findBadge('Creek'), progress: 24.9 };

  expect(describeBadgeProgress(badge)).toBe('24 of 25 hours');
});
