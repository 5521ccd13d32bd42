import { setupI18n } from '@lingui/core';

import { messages as de } from './catalogs/de';
import { messages as en } from './catalogs/en';
import { messages as es } from './catalogs/es';
import { messages as ja } from './catalogs/ja';
import { installPluralRules } from './plural-rules';

const CATALOGS = { en, de, es, ja };
const DEFAULT_LANGUAGE = 'en';

const UNSUPPORTED_FORMAT_PATTERNS = [
  // Right-to-left dates and digits reorder left-to-right text: "4 × 25 min" shows as "25 × 4 min".
  /^(ar|ckb|dv|fa|he|ks|ps|sd|ug|ur|yi)\b|-Arab\b/,
  // Their calendar is not Gregorian, and Hermes does not map `calendar: 'gregory'` to iOS's name.
  /^th\b|-(AF|IR|SA|TH)\b/,
];

installPluralRules(Object.keys(CATALOGS));

/** `i18n.locale` is the language of the text. `i18n.locales` selects date and number formats. */
export const i18n = setupI18n({ messages: CATALOGS, locale: DEFAULT_LANGUAGE, locales: ['en-US'] });

/**
 * `languageTags` is in the user's order of preference. The first tag with a catalog selects the
 * text, and the first one with supported formats selects those.
 */
export function activateLocale(languageTags: readonly string[]): void {
  const language =
    languageTags.map((tag) => tag.replace(/-.*/, '')).find((code) => code in CATALOGS) ??
    DEFAULT_LANGUAGE;
  const formatTags = languageTags.filter(
    (tag) => !UNSUPPORTED_FORMAT_PATTERNS.some((pattern) => pattern.test(tag)),
  );
  i18n.activate(language, [...formatTags.slice(0, 1), language]);
}
