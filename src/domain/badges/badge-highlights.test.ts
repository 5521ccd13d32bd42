import fc from 'fast-check';

import { buildSessionAt, historyArbitrary } from '../../../test/builders/history';
import { getBadgeName } from '../../text/badges/badge-names';
import type { Session } from '../session/session';
import {
  applyCurrentStreak,
  listEarnedBadges,
  listLatestBadges,
  listNextBadges,
  omitHiddenBadges,
} from './badge-highlights';
import { evaluateBadges, type Badge } from './evaluate-badges';

function getNames(badges: Badge[]) {
  return badges.map(getBadgeName);
}

function addSessions(storedSessions: Session[], addedSessions: Session[]) {
  const sessions = [...storedSessions, ...addedSessions];
  return listEarnedBadges(
    { sessions, dayStartHour: 0, badges: evaluateBadges(sessions, 0) },
    addedSessions.map(({ id }) => id),
  );
}

const FOCUS = buildSessionAt('2026-06-14T08:00Z');
const MEDITATION = buildSessionAt('2026-06-15T08:00Z', { mode: 'meditate' });
const BADGES = evaluateBadges([FOCUS, MEDITATION], 0);

test('the latest session earns only the badges that it unlocked', () => {
  expect(getNames(addSessions([FOCUS], [MEDITATION]))).toEqual(['Seed', 'Pebble']);
});

test('a session in the past earns the streak badge that it completes', () => {
  expect(getNames(addSessions([MEDITATION], [FOCUS]))).toEqual(['Seed', 'Spark']);
});

test('a session that only moves the date of a badge earns nothing', () => {
  expect(addSessions([FOCUS], [buildSessionAt('2020-01-01T08:00Z')])).toEqual([]);
});

test('added sessions earn exactly the badges that were locked before', () => {
  const getUnlockedNames = (sessions: Session[]) =>
    getNames(evaluateBadges(sessions, 0).filter(({ unlockedAt }) => unlockedAt));
  fc.assert(
    fc.property(historyArbitrary, historyArbitrary, (stored, added) => {
      const namesBefore = getUnlockedNames(stored);

      expect(getNames(addSessions(stored, added))).toEqual(
        getUnlockedNames([...stored, ...added]).filter((name) => !namesBefore.includes(name)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('leaves out a streak badge while the streak is hidden', () => {
  expect(getNames(omitHiddenBadges(addSessions([FOCUS], [MEDITATION]), true))).toEqual(['Pebble']);
});

test('lists the latest badges first', () => {
  expect(getNames(listLatestBadges(BADGES))).toEqual(['Seed', 'Pebble', 'Spark', 'Fresh Start']);
});

test('lists the nearest locked badge of each group', () => {
  expect(getNames(listNextBadges(BADGES))).toEqual([
    'First Drop',
    'First Leaf',
    'Glint',
    'Balance',
    'First Breath',
    'Morning Tea',
  ]);
});

test('the current streak is the progress of a locked streak badge, and not of an unlocked one', () => {
  const streakBadges = applyCurrentStreak(BADGES, 1).filter(({ metric }) => metric === 'streak');

  expect(streakBadges.slice(0, 2)).toMatchObject([
    { threshold: 2, progress: 2 },
    { threshold: 3, progress: 1 },
  ]);
});
