import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { getMinuteOfDay, getSessionDay, getWeekStart, isFirstDayOfMonth } from './local-day';

test.each([
  ['2026-06-15T23:59-04:00', 0, '2026-06-15'],
  ['2026-06-15T23:59:59.999+14:00', 0, '2026-06-15'],
  ['2026-06-15T00:00+09:00', 0, '2026-06-15'],
  ['2026-06-15T03:59+05:45', 4, '2026-06-14'],
  ['2026-06-15T04:00+05:45', 4, '2026-06-15'],
])('a session at %s with a day that starts at hour %i belongs to %s', (start, hour, expected) => {
  expect(getSessionDay(buildSessionAt(start), hour)).toBe(parseDay(expected));
});

test.each([
  [0, '2026-06-14'],
  [1, '2026-06-08'],
  [6, '2026-06-13'],
])(
  'with first weekday %i, the week of Sunday 2026-06-14 starts on %s',
  (firstWeekday, expected) => {
    expect(getWeekStart(parseDay('2026-06-14'), firstWeekday)).toBe(parseDay(expected));
  },
);

test('reads the minute of the day from the local clock', () => {
  expect(getMinuteOfDay(Date.parse('2026-06-15T01:30:59Z'), -240)).toBe(21 * 60 + 30);
});

test('reads the minute of a day before 1970', () => {
  expect(getMinuteOfDay(0, -300)).toBe(19 * 60);
});

test.each([
  ['2026-11-01', true],
  ['2026-11-02', false],
  ['2028-02-29', false],
])('whether %s is the first day of its month is %s', (isoDate, expected) => {
  expect(isFirstDayOfMonth(parseDay(isoDate))).toBe(expected);
});
