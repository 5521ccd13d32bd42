import fc from 'fast-check';

import {
  buildSessionAt,
  dayStartHourArbitrary,
  historyArbitrary,
  parseDay,
  reorderedHistoryArbitrary,
} from '../../../test/builders/history';
import { sumDailySeconds } from './daily-totals';

test('sums the sessions of one day', () => {
  const sessions = [
    buildSessionAt('2026-06-15T07:00-04:00', { actualSec: 600 }),
    buildSessionAt('2026-06-15T22:00-04:00', { actualSec: 90 }),
  ];

  expect([...sumDailySeconds(sessions, 0)]).toEqual([[parseDay('2026-06-15'), 690]]);
});

test('counts a meditation across midnight on the day it started', () => {
  const session = buildSessionAt('2026-06-15T23:50-04:00', { actualSec: 1800 });

  expect([...sumDailySeconds([session], 0)]).toEqual([[parseDay('2026-06-15'), 1800]]);
});

test('has no entry for a day with only an abandoned session', () => {
  const session = buildSessionAt('2026-06-15T07:00Z', { status: 'abandoned' });

  expect(sumDailySeconds([session], 0).size).toBe(0);
});

test('the daily totals sum to the completed seconds', () => {
  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  fc.assert(
    fc.property(historyArbitrary, dayStartHourArbitrary, (sessions, dayStartHour) => {
      const completedSessions = sessions.filter(({ status }) => status === 'completed');

      expect(sumValues([...sumDailySeconds(sessions, dayStartHour).values()])).toBe(
        sumValues(completedSessions.map(({ actualSec }) => actualSec)),
      );
    }),
    { seed: 1 },
  );
});

test('the order of the sessions changes no daily total', () => {
  fc.assert(
    fc.property(
      reorderedHistoryArbitrary,
      dayStartHourArbitrary,
      ([sessions, reorderedSessions], hour) => {
        expect(sumDailySeconds(reorderedSessions, hour)).toEqual(sumDailySeconds(sessions, hour));
      },
    ),
    { seed: 1 },
  );
});
