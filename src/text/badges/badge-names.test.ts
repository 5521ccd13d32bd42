import { BADGE_DEFINITIONS } from '../../domain/badges/badge-definitions';
import { activateLocale } from '../../i18n/i18n';
import languages from '../../i18n/languages.json';
import { getBadgeName } from './badge-names';

test.each(languages)('every badge has its own name in %s', (language) => {
  activateLocale([language]);

  expect(new Set(BADGE_DEFINITIONS.map(getBadgeName)).size).toBe(108);
});
