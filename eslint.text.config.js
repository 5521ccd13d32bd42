const { parser } = require('typescript-eslint');

const noLiteralText = require('./dev/translation/no-literal-text');

/** Part of eslint.config.js. It needs no type information, so `npm run lint:text` is fast. */
module.exports = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'src/i18n/catalogs/**'],
    languageOptions: { parser },
    plugins: { translation: { rules: { 'no-literal-text': noLiteralText } } },
    rules: { 'translation/no-literal-text': 'error' },
  },
];
