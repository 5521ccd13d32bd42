declare module 'intl-pluralrules/plural-rules' {
  const PluralRules: typeof Intl.PluralRules;
  export default PluralRules;
}
