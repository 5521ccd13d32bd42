import { findTranslationError } from './message-checks';

const ID = '{count, plural, one {# round of {name}} other {# rounds of {name}}}';

test('accepts a translation with fewer plural cases', () => {
  expect(findTranslationError(ID, '{name}を{count, plural, other {#回}}')).toBeUndefined();
});

test.each([
  ['', 'missing translation'],
  ['{count, plural, other {# Runden {Name}}}', 'found [Name,count]'],
  ['{count} Runden', 'found [count]'],
  ["{count} Runden '{name}'", 'ASCII apostrophe'],
  ['{count} Runden {name', 'invalid ICU'],
  ['{count, plural, one {# Runde {name}}}', 'invalid ICU'],
])('rejects "%s" with "%s"', (translation, expectedError) => {
  expect(findTranslationError(ID, translation)).toContain(expectedError);
});
