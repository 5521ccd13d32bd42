import PluralRules from 'intl-pluralrules/plural-rules';

/**
 * Hermes has no Intl.PluralRules. Lingui passes it the phone's locale and then the text's language.
 * This one supports only `languages`, so that English text on a French phone has English plurals.
 */
export function installPluralRules(languages: readonly string[]): void {
  class CatalogPluralRules extends PluralRules {
    constructor(locales: string | string[] = [], options?: Intl.PluralRulesOptions) {
      const supportedLocales = [locales].flat().filter((locale) => languages.includes(locale));
      super(supportedLocales, options);
    }
  }

  Object.assign(Intl, { PluralRules: CatalogPluralRules });
}
