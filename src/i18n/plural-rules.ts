import getPluralRules from 'intl-pluralrules/factory';
import * as categories from 'make-plural/pluralCategories';
import * as selectors from 'make-plural/plurals';
import * as rangeSelectors from 'make-plural/ranges';

type Language = Exclude<keyof typeof rangeSelectors, 'default'>;

/**
 * Hermes has no Intl.PluralRules. Lingui passes it the phone's locale and then the text's language.
 * This one supports only `languages`, so that English text on a French phone has English plurals.
 */
export function installPluralRules(languages: readonly string[]): void {
  const PluralRules = getPluralRules<Language>(
    Intl.NumberFormat,
    (locale) => (languages.includes(locale) ? selectors[locale] : undefined),
    (locale, isOrdinal) => categories[locale][isOrdinal ? 'ordinal' : 'cardinal'],
    (locale) => rangeSelectors[locale],
  );
  Object.assign(Intl, { PluralRules });
}
