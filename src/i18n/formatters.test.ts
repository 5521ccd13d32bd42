import {
  createDateFormatter,
  formatAndList,
  formatCommaList,
  formatInputNumber,
  formatNumber,
} from './formatters';
import { activateLocale } from './i18n';

const formatDate = createDateFormatter({ year: 'numeric', month: 'long', day: 'numeric' });

// It is still June 14 in the time zone of the tests.
const MIDNIGHT_MS = Date.UTC(2026, 5, 15);

test.each([
  ['en-US', 'June 15, 2026'],
  ['en-GB', '15 June 2026'],
  ['de-DE', '15. Juni 2026'],
  ['ja-JP', '2026年6月15日'],
  ['fr-FR', '15 juin 2026'],
])('a date in %s reads "%s"', (tag, expected) => {
  activateLocale([tag]);

  expect(formatDate(MIDNIGHT_MS)).toBe(expected);
});

test('a date is Gregorian when the language tag names another calendar', () => {
  activateLocale(['ja-JP-u-ca-japanese']);

  expect(formatDate(MIDNIGHT_MS)).toContain('2026');
});

test('a number follows a locale that has no catalog', () => {
  activateLocale(['pt-BR']);

  expect(formatNumber(1204.5)).toBe('1.204,5');
});

test.each([
  ['en-US', '1204.5'],
  ['de-DE', '1204,5'],
  ['bn-BD', '1204.5'],
])('a number in an input in %s reads "%s"', (tag, expected) => {
  activateLocale([tag]);

  expect(formatInputNumber(1204.5)).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A und B'],
  [['A', 'B', 'C'], 'A, B und C'],
])('the list %j reads "%s" in German', (items, expected) => {
  activateLocale(['de-DE']);

  expect(formatAndList(items)).toBe(expected);
});

test('a Japanese list has ideographic commas', () => {
  activateLocale(['ja-JP']);

  expect(formatCommaList(['雨', '風'])).toBe('雨、風');
});
