import { parseDay } from '../../../test/builders/history';
import { getPeriod, splitPeriod } from './period';

test.each([
  ['week', 0, '2024-02-25', '2024-03-02'],
  ['week', 1, '2024-02-26', '2024-03-03'],
  ['month', 1, '2024-02-01', '2024-02-29'],
  ['year', 1, '2024-01-01', '2024-12-31'],
] as const)(
  'the %s of a leap day, with first weekday %i, is %s to %s',
  (unit, firstWeekday, firstDate, lastDate) => {
    expect(getPeriod(unit, parseDay('2024-02-29'), firstWeekday)).toEqual({
      unit,
      firstDay: parseDay(firstDate),
      lastDay: parseDay(lastDate),
    });
  },
);

test.each([
  ['week', 7],
  ['month', 31],
  ['year', 12],
] as const)('the %s of January 31 has %i bars', (unit, expected) => {
  expect(splitPeriod(getPeriod(unit, parseDay('2026-01-31'), 1))).toHaveLength(expected);
});
