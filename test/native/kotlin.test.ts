import { readFileSync } from 'node:fs';
import path from 'node:path';

import commandVectors from '../vectors/widget-commands.json';
import { listFiles } from './list-files';
import { PROJECT_DIRECTORY, runCommand } from './run-command';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/timer-widgets/android/src/main');

/** Returns each match's groups, joined with dots, from the files whose names end in `suffix`. */
function findNames(suffix: string, pattern: RegExp) {
  const matches = listFiles(SOURCE_DIRECTORY, suffix).flatMap((file) => [
    ...readFileSync(file, 'utf8').matchAll(pattern),
  ]);
  return new Set(matches.map((match) => match.slice(1).join('.')));
}

function getFieldNames(records: object[]) {
  return new Set(records.flatMap(Object.keys));
}

test('every Kotlin file passes ktlint', () => {
  expect(runCommand('ktlint', ['modules/*/android/src/**/*.kt'])).toBe('');
});

// Without the Android SDK this Kotlin cannot run, so these tests read its source.

test('the widget reads the fields of the entry vectors', () => {
  const entries = commandVectors.flatMap<object>(({ expectedEntries }) => expectedEntries);

  expect(findNames('WidgetEntry.kt', /json\.get\w+\("(\w+)"\)/g)).toEqual(getFieldNames(entries));
});

test('the widget writes the fields of the command vectors', () => {
  const commands = commandVectors.flatMap((vector) => vector.commands);

  expect(findNames('WidgetStorage.kt', /\.put\("(\w+)"/g)).toEqual(getFieldNames(commands));
});

test('every resource that the widget refers to exists', () => {
  const definedNames = [
    ...listFiles(SOURCE_DIRECTORY, '.xml').map(
      (file) => `${path.basename(path.dirname(file))}.${path.basename(file, '.xml')}`,
    ),
    ...findNames('.xml', /<(color|string|style) name="([\w.]+)"/g),
    ...findNames('.xml', /@\+(id)\/(\w+)/g),
  ];
  const usedNames = [
    ...findNames('.kt', /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...findNames('.xml', /@(\w+)\/([\w.]+)/g),
  ];

  expect(usedNames.filter((name) => !definedNames.includes(name))).toEqual([]);
});
