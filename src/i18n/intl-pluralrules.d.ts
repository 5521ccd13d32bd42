declare module 'intl-pluralrules/factory' {
  /** `getSelector` returns undefined for an unsupported locale, which the other two never receive. */
  export default function getPluralRules<Language extends string>(
    NumberFormat: typeof Intl.NumberFormat,
    getSelector: (locale: Language) => unknown,
    getCategories: (locale: Language, isOrdinal: boolean) => string[],
    getRangeSelector: (locale: Language) => unknown,
  ): typeof Intl.PluralRules;
}
