import fc from 'fast-check';
import { unparse } from 'papaparse';

import { noteArbitrary } from '../../../../test/builders/transfer';
import { describeThrownError } from '../../../../test/harness/transfer-text';
import { runSynchronously } from '../../../primitives/batched-task';
import { readCsvRows } from './read-csv-rows';

function readRows(csvText: string) {
  return runSynchronously(readCsvRows(csvText, { delimiter: ',', newline: '\n' }, 1));
}

test('trims an unquoted cell although a quoted cell of the row has the same text', () => {
  expect(readRows('" a" , a,"x"",y", " b "')[0]?.cells).toEqual([' a', 'a', 'x",y', ' b ']);
});

test('reads a row of 100,000 characters', () => {
  const longText = 'x'.repeat(100_000);

  expect(readRows(`a\n${longText}\nb`).map(({ cells }) => cells[0])).toEqual(['a', longText, 'b']);
});

test('ignores the spaces before quoted cells throughout a long file', () => {
  const rows = readRows(' "a, ""b", "c"\n'.repeat(20_000));

  expect(new Set(rows.map(({ cells }) => cells.join('|')))).toEqual(new Set(['a, "b|c']));
});

test('reads 1,024 columns', () => {
  expect(readRows('a' + ',a'.repeat(1023))[0]?.cells).toHaveLength(1024);
});

test('rejects 1,025 columns', () => {
  expect(describeThrownError(() => readRows('a' + ',a'.repeat(1024)))).toContain(
    'The limit is 1,024 columns.',
  );
});

test('follows an open quote for at most 100,000 characters', () => {
  const rows = readRows(`"open\n${'x'.repeat(99_999)}\nclosed"`);

  expect(rows.map(({ hasMalformedQuotes }) => hasMalformedQuotes)).toEqual([true, false, false]);
});

test('counts the lines of quoted cells across chunks', () => {
  const rows = readRows(`${'"a\nb",c\n'.repeat(20_000)}last`);

  expect(rows.at(-1)).toMatchObject({ line: 40_001, cells: ['last'] });
});

test('a field of eight million quotes does not overflow the stack', () => {
  const csvText = ` "${`${'""'.repeat(40_000)}x\n`.repeat(200)}"`;

  expect(describeThrownError(() => readRows(csvText))).toContain('misplaced quotation mark');
});

test('any cells are read unchanged wherever a chunk ends', () => {
  const rowsArbitrary = fc.array(fc.tuple(fc.constant('a'), noteArbitrary, noteArbitrary));
  const property = fc.property(fc.nat(80), rowsArbitrary, (remainingLength, rows) => {
    const csvText = `${'x'.repeat(100_000 - remainingLength)}\n${unparse(rows, { quotes: true })}`;

    const [, ...parsedRows] = readRows(csvText);

    expect(parsedRows.map(({ cells }) => cells)).toEqual(rows);
  });
  fc.assert(property, { seed: 507, numRuns: 300 });
});
