import { formatLineRanges, groupSkippedRows } from './skipped-rows';

test('joins the adjacent lines of each reason into ranges', () => {
  const reasons = ['A break', 'A break', 'Too short', 'A break'];

  const groups = groupSkippedRows(reasons.map((reason, index) => ({ line: index + 2, reason })));

  expect(groups.map(({ reason, lineRanges }) => [reason, formatLineRanges(lineRanges)])).toEqual([
    ['A break', '2–3, 5'],
    ['Too short', '4'],
  ]);
});
