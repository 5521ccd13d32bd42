import { formatter } from '@lingui/format-po';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import languages from '../../src/i18n/languages.json';
import { findTranslationError } from './message-checks';

const CATALOG_DIRECTORY = 'src/i18n/catalogs';

function readCatalogFile(filename: string): string {
  return readFileSync(path.join(CATALOG_DIRECTORY, filename), 'utf8');
}

/** Lingui has no dry run, so this updates the files and returns the names of those that changed. */
function updateCatalogs(): string[] {
  const filenames = readdirSync(CATALOG_DIRECTORY);
  const previousContents = filenames.map(readCatalogFile);
  execSync('npm run catalogs');
  return filenames.filter((name, index) => readCatalogFile(name) !== previousContents[index]);
}

async function listTranslationErrors(locale: string): Promise<string[]> {
  const filename = `${locale}.po`;
  const catalog = await formatter({ explicitIdAsDefault: true }).parse(readCatalogFile(filename), {
    locale,
    sourceLocale: 'en',
    filename,
  });
  return Object.entries(catalog).flatMap(([id, { translation }]) => {
    const error = findTranslationError(id, translation);
    return error ? [`${filename}: "${id}": ${error}`] : [];
  });
}

async function checkCatalogs(): Promise<void> {
  const errors = updateCatalogs().map((filename) => `${filename} was stale: commit its update`);
  for (const language of languages) errors.push(...(await listTranslationErrors(language)));
  for (const error of errors) console.error(error);
  process.exitCode = errors.length > 0 ? 1 : 0;
}

void checkCatalogs();
