import fc from 'fast-check';

import { dayStartHourArbitrary, historyArbitrary } from '../../../test/builders/history';
import { describeGoalProgress, sumModeDaySeconds } from './daily-goal';
import { sumDailySeconds } from './daily-totals';

test.each([
  [0, '0 min of 4 h today'],
  [6059, '1 h 40 min of 4 h today'],
  [18_000, '5 h of 4 h today'],
  [undefined, 'Goal of 4 h today'],
])('describes %s completed seconds as "%s"', (completedSec, expected) => {
  expect(describeGoalProgress(240, completedSec)).toBe(expected);
});

test('a goal counts the same time as the daily total of its mode', () => {
  fc.assert(
    fc.property(historyArbitrary, dayStartHourArbitrary, (sessions, hour) => {
      const focusSessions = sessions.filter(({ mode }) => mode === 'focus');
      const expected = sumDailySeconds(focusSessions, hour);

      const totals = [...expected.keys()].map((day) =>
        sumModeDaySeconds(sessions, 'focus', day, hour),
      );

      expect(totals).toEqual([...expected.values()]);
    }),
    { seed: 1 },
  );
});
