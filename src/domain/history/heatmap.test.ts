import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { sumDailySeconds } from './daily-totals';
import {
  buildHeatmap,
  get30DayRange,
  get52WeekRange,
  getCalendarYearRange,
  getEarlierYears,
  splitRange,
} from './heatmap';

const MONDAY = parseDay('2026-06-15');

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

test('lists the years with a session before a day, latest first', () => {
  const isoDates = ['2019-12-31', '2025-01-01', '2025-02-01', '2026-06-15'];
  const dailySeconds = new Map(isoDates.map((isoDate) => [parseDay(isoDate), 60]));

  expect(getEarlierYears(dailySeconds, parseDay('2026-06-15'))).toEqual([2025, 2019]);
});
