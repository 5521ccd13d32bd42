import { parseDay } from '../../../test/builders/history';
import { formatMinuteOfDay, formatRelativeDay } from './format-day';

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
  [1265, false, '9:05 PM'],
  [0, true, '00:00'],
  [1265, true, '21:05'],
])('minute %i with uses24HourClock %s reads "%s"', (minuteOfDay, uses24HourClock, expected) => {
  expect(formatMinuteOfDay(minuteOfDay, uses24HourClock)).toBe(expected);
});
