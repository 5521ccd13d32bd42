import { buildSession } from '../../../test/builders/records';
import { describeBadge, describeBadgeProgress } from './badge-copy';
import { evaluateBadges } from './evaluate-badges';

const badges = evaluateBadges([buildSession({ actualSec: 3600 })], 0);

function findBadge(name: string) {
  return badges.find((badge) => badge.name === name)!;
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

test('describes the progress in the unit of the rule', () => {
  expect(describeBadgeProgress(findBadge('Lagoon'))).toBe('1 of 1,000 hours');
});
