import { formatLineRanges, groupSkippedRows } from './skipped-rows';

test('joins the adjacent lines of each reason into ranges', () => {
  const reasons = ['break-row', 'break-row', 'too-short', 'break-row'] as const;

  const groups = groupSkippedRows(reasons.map((reason, index) => ({ line: index + 2, reason })));

  expect(groups.map(({ reason, lineRanges }) => [reason, formatLineRanges(lineRanges)])).toEqual([
    ['break-row', '2–3, 5'],
    ['too-short', '4'],
  ]);
});

test('keeps the empty cells of two columns in separate groups', () => {
  const groups = groupSkippedRows([
    { line: 2, reason: 'empty-cell', columnName: 'date' },
    { line: 3, reason: 'empty-cell', columnName: 'minutes' },
  ]);

  expect(groups.map(({ columnName }) => columnName)).toEqual(['date', 'minutes']);
});
