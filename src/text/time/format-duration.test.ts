import { activateLocale } from '../../i18n/i18n';
import {
  formatDuration,
  formatSessionLength,
  formatTimer,
  formatTotalDuration,
} from './format-duration';

afterEach(() => activateLocale(['en-US']));

test.each([
  [0, '00:00'],
  [247, '04:07'],
  [3599, '59:59'],
  [3903, '1:05:03'],
])('formats a timer of %i s as %s', (totalSec, expectedText) => {
  expect(formatTimer(totalSec)).toBe(expectedText);
});

test('a timer has the digits of the locale, like the clock of a widget', () => {
  activateLocale(['bn-BD']);

  expect(formatTimer(3903)).toBe('১:০৫:০৩');
});

test.each([
  [0, '0 min'],
  [40, '40 s'],
  [247, '4 min 7 s'],
  [1500, '25 min'],
  [3600, '1 h'],
  [3903, '1 h 5 min'],
])('formats a duration of %i s as %s', (totalSec, expectedText) => {
  expect(formatDuration(totalSec)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [119, '1 min'],
  [359_999, '99 h 59 min'],
  [3_603_540, '1,000 h'],
])('%i seconds read "%s"', (totalSec, expected) => {
  expect(formatTotalDuration(totalSec)).toBe(expected);
});

test.each([
  [40, '40 s'],
  [599, '9 min 59 s'],
  [601, '10 min'],
  [2159, '35 min'],
])('a session of %i seconds reads %s', (actualSec, expected) => {
  expect(formatSessionLength(actualSec)).toBe(expected);
});
