import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { sumDailySeconds } from './daily-totals';
import {
  buildHeatmap,
  describeCells,
  describeMonths,
  get30DayRange,
  get52WeekRange,
  getCalendarYearRange,
  getEarlierYears,
  getMonthLabels,
  getWeekdayLabels,
  splitRange,
} from './heatmap';

const MONDAY = parseDay('2026-06-15');

function buildEmptyHeatmap(firstDate: string, lastDate: string, firstWeekday = 1) {
  return buildHeatmap(
    new Map(),
    { firstDay: parseDay(firstDate), lastDay: parseDay(lastDate) },
    firstWeekday,
  );
}

test.each([
  [0, 0, 0],
  [0, 59, 0],
  [1, 0, 1],
  [10, 59, 1],
  [11, 0, 2],
  [30, 59, 2],
  [31, 0, 3],
  [60, 59, 3],
  [61, 0, 4],
])('a day of %i min %i s is in bin %i', (minutes, seconds, binIndex) => {
  const dailySeconds = new Map([[MONDAY, minutes * 60 + seconds]]);

  const { cells } = buildHeatmap(dailySeconds, get30DayRange(MONDAY), 1);

  expect(cells.at(-1)).toMatchObject({ minutes, binIndex });
});

test("sums a day's seconds before it rounds them down", () => {
  const sessions = [
    buildSessionAt('2026-06-15T07:00Z', { actualSec: 330 }),
    buildSessionAt('2026-06-15T19:00Z', { actualSec: 330 }),
  ];

  const { cells } = buildHeatmap(sumDailySeconds(sessions, 0), get30DayRange(MONDAY), 1);

  expect(cells.at(-1)?.minutes).toBe(11);
});

test('the 30-day range ends today', () => {
  expect(get30DayRange(MONDAY)).toEqual({ firstDay: parseDay('2026-05-17'), lastDay: MONDAY });
});

test.each([
  [0, 1],
  [1, 0],
  [2, 6],
])(
  'with first weekday %i, a Monday ends the 52nd week at index %i',
  (firstWeekday, weekdayIndex) => {
    const { cells, weekCount } = buildHeatmap(
      new Map(),
      get52WeekRange(MONDAY, firstWeekday),
      firstWeekday,
    );

    expect({ weekCount, ...cells.at(-1) }).toMatchObject({
      weekCount: 52,
      weekIndex: 51,
      weekdayIndex,
    });
  },
);

test.each([
  ['52 weeks', get52WeekRange(MONDAY, 0), [26, 26]],
  ['a year that spans 53 weeks', getCalendarYearRange(2025), [27, 26]],
  ['a year that spans 54 weeks', getCalendarYearRange(2028), [27, 27]],
])('splits %s between two weeks', (_name, range, expected) => {
  const halves = splitRange(range, 0).map((half) => buildHeatmap(new Map(), half, 0));

  expect(halves.map(({ weekCount }) => weekCount)).toEqual(expected);
});

test('a leap year has 366 cells', () => {
  expect(buildHeatmap(new Map(), getCalendarYearRange(2024), 1).cells).toHaveLength(366);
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

test('lists the years with a session before a day, latest first', () => {
  const isoDates = ['2019-12-31', '2025-01-01', '2025-02-01', '2026-06-15'];
  const dailySeconds = new Map(isoDates.map((isoDate) => [parseDay(isoDate), 60]));

  expect(getEarlierYears(dailySeconds, parseDay('2026-06-15'))).toEqual([2025, 2019]);
});
