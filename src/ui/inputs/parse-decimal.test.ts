import { parseDecimal } from './parse-decimal';

test.each([
  ['5.5', 5.5],
  ['5,5', 5.5],
  ['5.', 5],
  ['.5', 0.5],
  [' 12 ', 12],
  ['٤٥', 45],
  ['۴۵', 45],
  ['４５', 45],
  ['٥٫٥', 5.5],
  ['５．５', 5.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['fr-FR', 'ar-EG', 'fa-IR', 'mr-IN', 'bn-BD', 'th-TH-u-nu-thai', 'my-MM'])(
  'parses every digit and the decimal separator of %s',
  (languageTag) => {
    const text = (123456789.05).toLocaleString(languageTag, { useGrouping: false });

    expect(parseDecimal(text)).toBe(123456789.05);
  },
);

test.each(['', ' ', '.', '1.2.3', '1e1', '0x10', 'four'])('returns NaN for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
