import { parseDay } from '../../../test/builders/history';
import { buildHeatmap, get30DayRange } from '../../domain/history/heatmap';
import {
  describeCells,
  describeMonths,
  getBinLabels,
  getMonthLabels,
  getWeekdayLabels,
} from './describe-heatmap';

const MONDAY = parseDay('2026-06-15');

function buildEmptyHeatmap(firstDate: string, lastDate: string, firstWeekday = 1) {
  return buildHeatmap(
    new Map(),
    { firstDay: parseDay(firstDate), lastDay: parseDay(lastDate) },
    firstWeekday,
  );
}

test('labels each bin with its minutes', () => {
  expect(getBinLabels()).toEqual(['0', '1–10', '11–30', '31–60', 'over 60 min']);
});

test("the weekday labels start on the locale's first day", () => {
  const heatmap = buildEmptyHeatmap('2026-06-01', '2026-06-15', 6);

  expect(getWeekdayLabels(heatmap)).toEqual(['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
});

test('labels the first week and each week in which a month begins', () => {
  expect(getMonthLabels(buildEmptyHeatmap('2026-04-06', '2026-06-15'))).toEqual([
    { weekIndex: 0, text: 'Apr' },
    { weekIndex: 3, text: 'May' },
    { weekIndex: 8, text: 'Jun' },
  ]);
});

test('omits a first month label that would overlap the second', () => {
  expect(getMonthLabels(buildEmptyHeatmap('2026-05-25', '2026-06-15'))).toEqual([
    { weekIndex: 1, text: 'Jun' },
  ]);
});

test('describes a heatmap month by month', () => {
  const dailySeconds = new Map([
    [MONDAY - 1, 3600],
    [MONDAY, 600],
  ]);

  const { cells } = buildHeatmap(dailySeconds, get30DayRange(MONDAY), 1);

  expect(describeMonths(cells)).toEqual([
    'May 2026: 0 of 15 days, 0 min',
    'June 2026: 2 of 15 days, 1 h 10 min',
  ]);
});

test("a heatmap's total keeps the seconds that its cells round away", () => {
  const dailySeconds = new Map([
    [MONDAY - 1, 90],
    [MONDAY, 90],
  ]);

  const { cells } = buildHeatmap(dailySeconds, get30DayRange(MONDAY), 1);

  expect(describeCells(cells)).toBe('2 of 30 days, 3 min');
});
