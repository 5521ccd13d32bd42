// Hermes has no Intl.PluralRules. Every engine gets the polyfill, so that all select the same forms.
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/de';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/ja';

import { setupI18n } from '@lingui/core';

import { messages as de } from './catalogs/de';
import { messages as en } from './catalogs/en';
import { messages as es } from './catalogs/es';
import { messages as ja } from './catalogs/ja';

const CATALOGS = { en, de, es, ja };
const DEFAULT_LANGUAGE = 'en';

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
  // Lingui selects plural forms by this list too. The polyfill has rules only for the languages
  // with a catalog, so it skips any other first entry.
  i18n.activate(language, [...languageTags.slice(0, 1), language]);
}
