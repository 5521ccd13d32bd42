import { parseDay } from '../../../test/builders/history';
import { formatPeriod, getPeriod, splitPeriod } from './period';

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

test.each([
  ['week', '2026-06-21', 'This week'],
  ['week', '2026-06-14', 'Last week'],
  ['week', '2026-06-07', 'Jun 1 – Jun 7'],
  ['week', '2025-12-24', 'Dec 22 – Dec 28, 2025'],
  ['month', '2026-05-31', 'Last month'],
  ['month', '2026-04-30', 'April 2026'],
  ['year', '2024-06-01', '2024'],
] as const)('on 2026-06-15, the %s of %s is "%s"', (unit, date, expected) => {
  expect(formatPeriod(getPeriod(unit, parseDay(date), 1), parseDay('2026-06-15'), 1)).toBe(
    expected,
  );
});
