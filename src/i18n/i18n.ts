import { setupI18n } from '@lingui/core';

import { messages as de } from './catalogs/de';
import { messages as en } from './catalogs/en';
import { messages as es } from './catalogs/es';
import { messages as ja } from './catalogs/ja';
import { installPluralRules } from './plural-rules';

const CATALOGS = { en, de, es, ja };
const DEFAULT_LANGUAGE = 'en';

installPluralRules(Object.keys(CATALOGS));

/** `i18n.locale` is the language of the text. `i18n.locales` selects date and number formats. */
export const i18n = setupI18n({ messages: CATALOGS, locale: DEFAULT_LANGUAGE, locales: ['en-US'] });

/**
 * `languageTags` is in the user's order of preference. The first tag selects the formats, and the
 * first one with a catalog selects the text.
 */
export function activateLocale(languageTags: readonly string[]): void {
  const language =
    languageTags.map((tag) => tag.replace(/-.*/, '')).find((code) => code in CATALOGS) ??
    DEFAULT_LANGUAGE;
  i18n.activate(language, [...languageTags.slice(0, 1), language]);
}
