import fc from 'fast-check';

import { dayStartHourArbitrary, historyArbitrary } from '../../../test/builders/history';
import { sumModeDaySeconds } from './daily-goal';
import { sumDailySeconds } from './daily-totals';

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
