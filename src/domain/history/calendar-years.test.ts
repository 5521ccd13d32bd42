import { parseDay } from '../../../test/builders/history';
import { getEarlierYears } from './calendar-years';

test('lists the years with a session before a day, latest first', () => {
  const isoDates = ['2019-12-31', '2025-01-01', '2025-02-01', '2026-06-15'];
  const dailySeconds = new Map(isoDates.map((isoDate) => [parseDay(isoDate), 60]));

  expect(getEarlierYears(dailySeconds, parseDay('2026-06-15'))).toEqual([2025, 2019]);
});
