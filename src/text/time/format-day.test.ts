import { parseDay } from '../../../test/builders/history';
import { activateLocale } from '../../i18n/i18n';
import { formatDay, formatMinuteOfDay, formatRelativeDay } from './format-day';

afterEach(() => activateLocale(['en-US']));

test.each([
  ['2026-06-15', 'Today'],
  ['2026-06-14', 'Yesterday'],
  ['2026-01-01', 'Thu, Jan 1'],
  ['2025-12-31', 'Wed, Dec 31, 2025'],
])('on 2026-06-15, %s reads "%s"', (isoDate, expected) => {
  expect(formatRelativeDay(parseDay(isoDate), parseDay('2026-06-15'))).toBe(expected);
});

test.each([
  [0, false, '12:00 AM'],
  [720, false, '12:00 PM'],
  [1265, false, '9:05 PM'],
  [0, true, '00:00'],
  [1265, true, '21:05'],
])('minute %i with uses24HourClock %s reads "%s"', (minuteOfDay, uses24HourClock, expected) => {
  expect(formatMinuteOfDay(minuteOfDay, uses24HourClock)).toBe(expected);
});

test.each([
  ['ja-JP', 5, '午前0:05'],
  ['ja-JP', 725, '午後0:05'],
  ['en-GB', 5, '12:05 am'],
])('in %s, minute %i of a 12-hour clock reads "%s"', (tag, minuteOfDay, expected) => {
  activateLocale([tag]);

  expect(formatMinuteOfDay(minuteOfDay, false)).toBe(expected);
});

test.each([
  ['full', 'Sun, Nov 1, 2026'],
  ['date', 'Nov 1, 2026'],
  ['withoutYear', 'Sun, Nov 1'],
  ['monthAndYear', 'November 2026'],
  ['iso', '2026-11-01'],
  ['year', '2026'],
  ['month', 'Nov'],
  ['dayOfMonth', '1'],
  ['weekday', 'Sun'],
] as const)('2026-11-01 in the style %s reads "%s"', (style, expected) => {
  expect(formatDay(parseDay('2026-11-01'), style)).toBe(expected);
});

test.each([
  [['vi-VN'], 'month', 'Oct'],
  [['vi-VN'], 'narrowMonth', 'O'],
  [['vi-VN'], 'weekday', 'Thu'],
  [['vi-VN', 'de-DE'], 'month', 'Okt'],
] as const)('in %j, the chart label %s is in the language of the text', (tags, style, expected) => {
  activateLocale(tags);

  expect(formatDay(parseDay('2026-10-01'), style)).toBe(expected);
});
