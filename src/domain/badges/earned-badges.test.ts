import { buildSessionAt } from '../../../test/builders/history';
import { getEarnedBadges } from './earned-badges';
import { evaluateBadges } from './evaluate-badges';

const session = buildSessionAt('2026-06-15T08:00Z', { mode: 'meditate' });
const badges = evaluateBadges([buildSessionAt('2026-06-14T08:00Z'), session], 0);

test('returns only the badges that the session unlocked', () => {
  expect(getEarnedBadges(badges, session, false)).toMatchObject([
    { name: 'Seed' },
    { name: 'Pebble' },
  ]);
});

test('leaves out a streak badge while the streak is hidden', () => {
  expect(getEarnedBadges(badges, session, true)).toMatchObject([{ name: 'Pebble' }]);
});
