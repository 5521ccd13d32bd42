import { Linter } from 'eslint';

import noLiteralText from './no-literal-text';

function listMessageIds(code: string) {
  const messages = new Linter().verify(code, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { translation: { rules: { 'no-literal-text': noLiteralText } } },
    rules: { 'translation/no-literal-text': 'error' },
  });
  return messages.map(({ messageId }) => messageId);
}

test.each([
  ['<Text>or</Text>', 'literal'],
  ['<Row label="rounds" />', 'literal'],
  ['<Row aria-label="rounds" />', 'literal'],
  ["<Row detail={isOn ? 'on' : undefined} />", 'literal'],
  ["<Text>{name ?? 'none'}</Text>", 'literal'],
  ["showError('Cancel')", 'literal'],
  ["showError('no date found')", 'literal'],
  ['showError(`${count} min`)', 'literal'],
  ["() => i18n.t('Delete {name}', { name: 'Rain' })", 'literal'],
  ["<View>{' '}</View>", 'blankChild'],
  ['() => i18n.t(id)', 'dynamicId'],
  ["() => i18n.t('Delete {name')", 'invalidId'],
  ["const LABELS = { end: i18n.t('End') }", 'moduleLevel'],
  ["() => i18n.t('Delete {name}', { title })", 'missingValue'],
])('reports %s as %s', (code, expectedId) => {
  expect(listMessageIds(code)).toEqual([expectedId]);
});

test.each([
  "() => i18n.t('Delete {name}', { name }, { comment: 'A button' })",
  '<Button variant="plain" tone="secondaryText" />',
  "<Row label={mode === 'focus' ? name : undefined} />",
  '<Path d="M8,5 L19,12 Z" />',
  'throw new RangeError(`rowCount must be positive, received ${rowCount}`)',
  'render(`<td class="number wide">${value}</td>`)',
])('accepts %s', (code) => {
  expect(listMessageIds(code)).toEqual([]);
});
