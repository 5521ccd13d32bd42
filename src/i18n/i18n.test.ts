import type * as I18nModule from './i18n';

const ROUNDS_MESSAGE = '{count, plural, one {# round} other {# rounds}}';

// Hermes has neither, so the module is loaded without them.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'Locale');
const { activateLocale, i18n } = jest.requireActual<typeof I18nModule>('./i18n');

test.each([
  [['de-AT'], 'de'],
  [['es-419', 'en-US'], 'es'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['zh-Hant-TW'], 'en'],
])('the languages %j select the catalog %s', (languageTags, expectedLanguage) => {
  activateLocale(languageTags);

  expect(i18n.locale).toBe(expectedLanguage);
});

test.each([
  [['fr-FR', 'de-DE'], 'fr-FR'],
  [['arn-CL'], 'arn-CL'],
  [['ar-EG'], 'en'],
  [['he-IL', 'en-GB'], 'en-GB'],
  [['fa-IR', 'de-DE'], 'de-DE'],
  [['pa-Arab-PK'], 'en'],
  [['th-TH'], 'en'],
  [['ar-SA', 'en-SA'], 'en'],
])('the languages %j select the formats of %s', (languageTags, expectedTag) => {
  activateLocale(languageTags);

  expect(i18n.locales?.[0]).toBe(expectedTag);
});

test.each([
  ['en-US', 1, '1 round'],
  ['en-GB', 1200, '1,200 rounds'],
  ['ko-KR', 1, '1 round'],
  ['fr-FR', 0, '0 rounds'],
  ['ru-RU', 21, '21 rounds'],
  ['pt-BR', 1200, '1.200 rounds'],
])('in %s, %i has its English plural and the local digits: "%s"', (tag, count, expected) => {
  activateLocale([tag]);

  expect(i18n.t(ROUNDS_MESSAGE, { count })).toBe(expected);
});
