import { z } from 'zod';

import { getFieldError } from '../../domain/validation/field-errors';
import { createRangeSchema } from '../../domain/validation/field-schemas';
import { activateLocale } from '../../i18n/i18n';
import { describeFieldError } from './field-errors';

const RANGE = { min: 0.5, max: 20, step: 0.5 };

afterEach(() => activateLocale(['en-US']));

test.each([
  [21, RANGE, 'Choose a value from 0.5 to 20'],
  [NaN, RANGE, 'Choose a value from 0.5 to 20'],
  [1.2, RANGE, 'Use steps of 0.5'],
  [1.5, { min: 1, max: 9, step: 1 }, 'Use a whole number'],
])('%d in the range %j reads "%s"', (value, range, expectedMessage) => {
  const code = getFieldError(createRangeSchema(range), value);

  expect(describeFieldError(code, range)).toBe(expectedMessage);
});

test('a range has the decimal separator of the locale', () => {
  activateLocale(['fr-FR']);

  expect(describeFieldError('outOfRange', RANGE)).toBe('Choose a value from 0,5 to 20');
});

test('a year has no grouping separator', () => {
  expect(describeFieldError('unsupportedYear')).toBe('Choose a date from 1900 to 2199.');
});

test("a check without a code does not show zod's message", () => {
  expect(describeFieldError(getFieldError(z.string().max(1), 'ab'))).toBe('Choose another value');
});
