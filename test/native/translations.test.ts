import { AndroidConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.config';
import languages from '../../src/i18n/languages.json';
import { listFiles } from './list-files';
import { PROJECT_DIRECTORY } from './run-command';

interface Localization {
  stringUnit?: { value: string };
  variations?: { plural: Record<string, Localization> };
}

interface StringCatalog {
  strings: Record<string, { localizations: Record<string, Localization> }>;
}

const TARGETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'targets');
const RESOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'modules/timer-widgets/android/src/main/res',
);

const NON_TEXT_LINE_PATTERN = /^\s*\/\/|Logger\(|preconditionFailure|String\(format:/;
/** Starts like a sentence or with a placeholder, and is not a PascalCase name or a uuid. */
const USER_TEXT_PATTERN = /^(?!([A-Z][a-z]+){2,}$|[\da-f-]{36}$)[A-Z%\d]/;

const { strings } = JSON.parse(
  readFileSync(path.join(TARGETS_DIRECTORY, 'rules/Sources/Localizable.xcstrings'), 'utf8'),
) as StringCatalog;

function listSwiftTexts() {
  return listFiles(TARGETS_DIRECTORY, '.swift')
    .filter((file) => !/rules\/(Tests|Package)/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').split('\n'))
    .filter((line) => !NON_TEXT_LINE_PATTERN.test(line))
    .flatMap((line) => [...line.matchAll(/"([^"]*)"/g)].map(([, text]) => text!))
    .filter((text) => USER_TEXT_PATTERN.test(text));
}

function listForms({ stringUnit, variations }: Localization = {}): string[] {
  return stringUnit
    ? [stringUnit.value]
    : Object.values(variations?.plural ?? {}).flatMap(listForms);
}

function getSpecifierTypes(text: string) {
  return [...text.matchAll(/%(?:\d\$)?(@|ld)?/g)]
    .map(([, type]) => type ?? 'invalid')
    .sort()
    .join();
}

async function listAndroidStringNames(directoryName: string) {
  const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({
    path: path.join(RESOURCE_DIRECTORY, directoryName, 'strings.xml'),
  });
  return resources.string!.filter(({ $ }) => $.translatable !== 'false').map(({ $ }) => $.name);
}

test('the string catalog holds exactly the text of the Swift sources', () => {
  expect(new Set(Object.keys(strings))).toEqual(new Set(listSwiftTexts()));
});

describe.each(languages.filter((language) => language !== 'en'))('%s', (language) => {
  test('translates every Swift text, with its placeholders', () => {
    const invalidKeys = Object.keys(strings).filter((key) => {
      const forms = listForms(strings[key]?.localizations[language]);
      const isValid = (form: string) =>
        form !== '' && getSpecifierTypes(form) === getSpecifierTypes(key);
      return forms.length === 0 || !forms.every(isValid);
    });

    expect(invalidKeys).toEqual([]);
  });

  test('translates every Android string resource', async () => {
    expect(await listAndroidStringNames(`values-${language}`)).toEqual(
      await listAndroidStringNames('values'),
    );
  });

  test.each(
    Object.keys(appConfig.ios!.infoPlist!).filter((key) => key.endsWith('UsageDescription')),
  )('translates %s', (key) => {
    expect(appConfig.locales).toHaveProperty([language, 'ios', key]);
  });
});
