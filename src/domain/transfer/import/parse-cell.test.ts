import { parseBoolean, parseDurationSec, parseNumber } from './parse-cell';

test.each([
  '1500',
  '1500.0',
  '1500,00',
  '1,500',
  '1.500',
  '1\u00a0500',
  '1.500,0',
  '1.500E+03',
  '１５００',
])('reads the number %s', (text) => {
  expect(parseNumber(text)).toBe(1500);
});

test.each(['', '-5', 'NaN', 'Infinity', '#DIV/0!', 'about 5', '0x10'])(
  'rejects the number %j',
  (text) => {
    expect(parseNumber(text)).toBeUndefined();
  },
);

test.each([
  ['0:7:5', 425],
  ['00:07:05', 425],
  ['12:07:05 AM', 425],
  ['0.07.05', 425],
  ['7m 5s', 425],
  ['30:00:00', 108_000],
])('reads the duration %s', (text, expectedSec) => {
  expect(parseDurationSec(text)).toBe(expectedSec);
});

test.each([
  ['WAHR', 'FALSCH'],
  ['SANT', 'FALSKT'],
  ['TOSI', 'EPÄTOSI'],
  ['PRAWDA', 'FAŁSZ'],
  ['DOĞRU', 'YANLIŞ'],
  ['ИСТИНА', 'ЛОЖЬ'],
])('reads the booleans %s and %s', (...texts) => {
  expect(texts.map(parseBoolean)).toEqual([true, false]);
});
