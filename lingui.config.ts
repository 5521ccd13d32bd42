import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

import languages from './src/i18n/languages.json';

export default defineConfig({
  locales: languages,
  sourceLocale: 'en',
  catalogs: [
    { path: '<rootDir>/src/i18n/catalogs/{locale}', include: ['src'], exclude: ['**/*.test.*'] },
  ],
  format: formatter({ lineNumbers: false, explicitIdAsDefault: true }),
  orderBy: 'messageId',
  compileNamespace: 'ts',
});
