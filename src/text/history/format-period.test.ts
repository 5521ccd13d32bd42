import { parseDay } from '../../../test/builders/history';
import { getPeriod } from '../../domain/history/period';
import { formatPeriod } from './format-period';

test.each([
  ['week', '2026-06-21', 'This week'],
  ['week', '2026-06-14', 'Last week'],
  ['week', '2026-06-07', 'Jun 1 – Jun 7'],
  ['week', '2025-12-24', 'Dec 22 – Dec 28, 2025'],
  ['month', '2026-05-31', 'Last month'],
  ['month', '2026-04-30', 'April 2026'],
  ['year', '2024-06-01', '2024'],
] as const)('on 2026-06-15, the %s of %s is "%s"', (unit, date, expected) => {
  expect(formatPeriod(getPeriod(unit, parseDay(date), 1), parseDay('2026-06-15'), 1)).toBe(
    expected,
  );
});
