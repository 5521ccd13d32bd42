import fc from 'fast-check';

import {
  buildSessionAt,
  dayStartHourArbitrary,
  historyArbitrary,
  parseDay,
  reorderedHistoryArbitrary,
  sessionArbitrary,
} from '../../../test/builders/history';
import { buildSession } from '../../../test/builders/records';
import { getBadgeName } from '../../text/badges/badge-names';
import { sumDailySeconds } from '../history/daily-totals';
import { getLongestStreak } from '../history/streak';
import type { Session } from '../session/session';
import { evaluateBadges } from './evaluate-badges';

function findBadge(name: string, sessions: Session[], dayStartHour = 0) {
  return evaluateBadges(sessions, dayStartHour).find((badge) => getBadgeName(badge) === name);
}

function getUnlockedNames(sessions: Session[], dayStartHour = 0) {
  return evaluateBadges(sessions, dayStartHour)
    .filter(({ unlockedAt }) => unlockedAt)
    .map(getBadgeName);
}

/** Builds one session a day, from 2020-01-01 on. */
function buildDailySessions(dayCount: number, hour: number, fields: Partial<Session>) {
  return Array.from({ length: dayCount }, (_, dayOffset) =>
    buildSession({
      startedAt: new Date(Date.UTC(2020, 0, 1 + dayOffset, hour)).toISOString(),
      ...fields,
    }),
  );
}

test('an empty history has 108 locked badges', () => {
  expect(evaluateBadges([], 0).filter(({ unlockedAt }) => !unlockedAt)).toHaveLength(108);
});

test('an abandoned session earns nothing', () => {
  expect(getUnlockedNames([buildSession({ status: 'abandoned', actualSec: 7200 })])).toEqual([]);
});

test("a badge's date is the end of the session that earned it", () => {
  const sessions = buildDailySessions(5, 9, { actualSec: 1200 });

  expect(findBadge('First Drop', sessions)?.unlockedAt).toBe('2020-01-03T09:20:00.000Z');
});

test("a badge's day is the date on which the session ended, by its own offset", () => {
  const session = buildSessionAt('2026-06-14T23:50+09:00');

  expect(findBadge('Spark', [session])?.unlockedDay).toBe(parseDay('2026-06-15'));
});

test('one session can pass several thresholds', () => {
  const session = buildSessionAt('2026-06-15T08:00Z', { actualSec: 3 * 3600 });

  expect(getUnlockedNames([session])).toEqual([
    'First Drop',
    'Dew',
    'Trickle',
    'Spark',
    'Fresh Start',
  ]);
});

test('a locked badge reports its hours of progress with their fraction', () => {
  const sessions = [buildSession({ actualSec: 5400 })];

  expect(findBadge('Dew', sessions)).toMatchObject({ unlockedAt: undefined, progress: 1.5 });
});

test.each([
  ['03:59', 'Moonrise'],
  ['04:00', 'First Light'],
  ['07:00', 'Fresh Start'],
  ['11:00', 'Noon Pause'],
  ['14:00', 'Second Wind'],
  ['18:00', 'Sundown'],
  ['21:59', 'Sundown'],
  ['22:00', 'Moonrise'],
])('a session at %s local time earns %s', (time, expected) => {
  expect(getUnlockedNames([buildSessionAt(`2026-06-15T${time}+05:30`)])).toEqual([
    'Spark',
    expected,
  ]);
});

test('a streak badge follows the hour at which a day starts', () => {
  const sessions = [buildSessionAt('2026-06-14T22:00Z'), buildSessionAt('2026-06-16T01:00Z')];

  expect(findBadge('Seed', sessions, 4)?.unlockedAt).toBe('2026-06-16T01:25:00.000Z');
});

test('a first week of 10 minutes a day earns several badges', () => {
  const sessions = buildDailySessions(7, 8, { mode: 'meditate', actualSec: 600 });

  expect(getUnlockedNames(sessions)).toHaveLength(8);
});

test('a tenth year of 20 minutes a day still earns badges', () => {
  const sessions = buildDailySessions(3653, 8, { mode: 'meditate', actualSec: 1200 });

  const badges = evaluateBadges(sessions, 0).filter(({ unlockedAt }) =>
    unlockedAt?.startsWith('2029'),
  );

  expect(badges.map(getBadgeName)).toEqual(['Bay', 'Old Growth', 'Range']);
});

test('ten years of six sessions a day reach all 108 badges', () => {
  const sessions = [
    buildDailySessions(3653, 6, { mode: 'meditate', actualSec: 1200 }),
    buildDailySessions(3653, 9, { mode: 'focus', actualSec: 6000 }),
    buildDailySessions(3653, 12, { mode: 'breathe', actualSec: 300 }),
    buildDailySessions(3653, 15, { mode: 'focus', actualSec: 3000 }),
    buildDailySessions(3653, 19, { mode: 'meditate', actualSec: 600 }),
    buildDailySessions(3653, 22, { mode: 'breathe', actualSec: 300 }),
  ].flat();

  expect(getUnlockedNames(sessions)).toHaveLength(108);
});

test('the order of the sessions changes no badge', () => {
  fc.assert(
    fc.property(
      reorderedHistoryArbitrary,
      dayStartHourArbitrary,
      ([sessions, reorderedSessions], hour) => {
        expect(evaluateBadges(reorderedSessions, hour)).toEqual(evaluateBadges(sessions, hour));
      },
    ),
    { seed: 1 },
  );
});

test('adding a session never locks a badge', () => {
  fc.assert(
    fc.property(
      historyArbitrary,
      sessionArbitrary,
      dayStartHourArbitrary,
      (sessions, addedSession, hour) => {
        expect(getUnlockedNames([...sessions, addedSession], hour)).toEqual(
          expect.arrayContaining(getUnlockedNames(sessions, hour)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('the progress of a streak badge is the longest streak', () => {
  fc.assert(
    fc.property(historyArbitrary, dayStartHourArbitrary, (sessions, hour) => {
      expect(findBadge('Old Growth', sessions, hour)?.progress).toBe(
        getLongestStreak(sumDailySeconds(sessions, hour)),
      );
    }),
    { seed: 1 },
  );
});

test('the badges dated up to an instant are those that the sessions up to it unlock', () => {
  fc.assert(
    fc.property(historyArbitrary, sessionArbitrary, (sessions, { endedAt: cutoff }) => {
      const datedNames = evaluateBadges(sessions, 0)
        .filter(({ unlockedAt }) => unlockedAt !== undefined && unlockedAt <= cutoff)
        .map(getBadgeName);

      expect(datedNames).toEqual(
        getUnlockedNames(sessions.filter(({ endedAt }) => endedAt <= cutoff)),
      );
    }),
    { seed: 1 },
  );
});
