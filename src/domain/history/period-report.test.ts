import fc from 'fast-check';

import {
  buildSessionAt,
  dayStartHourArbitrary,
  parseDay,
  sessionArbitrary,
} from '../../../test/builders/history';
import { MODES, type Session } from '../session/session';
import { filterHistory } from './filtered-history';
import { NO_LABEL } from './labels';
import { getSessionDay, type DayRange } from './local-day';
import { getPeriod, isDayInRange, type PeriodUnit } from './period';
import {
  buildPeriodReport,
  getAxisMaxSec,
  getBarGoalSec,
  getChartGoal,
  getStackOrder,
} from './period-report';
import { buildSessionList, dateSessions, selectDayRange, type DatedSession } from './session-list';

function buildReport(sessions: Session[], unit: PeriodUnit = 'week') {
  const period = getPeriod(unit, parseDay('2026-06-15'), 1);
  return buildPeriodReport(dateSessions(sessions, 0), period, 1);
}

test('each month of a year sums its own days', () => {
  const sessions = [
    buildSessionAt('2026-01-31T23:59-04:00', { actualSec: 60 }),
    buildSessionAt('2026-02-01T00:00-04:00', { actualSec: 120 }),
    buildSessionAt('2026-02-28T12:00-04:00', { actualSec: 180 }),
  ];

  const { bars } = buildReport(sessions, 'year');

  expect(bars.slice(0, 3).map((bar) => bar.completedSec)).toEqual([60, 300, 0]);
});

describe('for any history, filter and period', () => {
  const labelledSessionArbitrary = fc
    .tuple(sessionArbitrary, fc.constantFrom(undefined, 'Thesis', 'thesis', 'Piano'))
    .map(([session, label]) => ({ ...session, label }));

  const caseArbitrary = fc
    .record({
      sessions: fc.array(labelledSessionArbitrary, { maxLength: 60, size: 'max' }),
      mode: fc.constantFrom('all' as const, ...MODES),
      label: fc.constantFrom(undefined, undefined, NO_LABEL, 'thesis'),
      unit: fc.constantFrom<PeriodUnit>('week', 'month', 'year'),
      day: fc.integer({ min: parseDay('2025-12-28'), max: parseDay('2026-01-24') }),
      firstWeekday: fc.nat(6),
      dayStartHour: dayStartHourArbitrary,
    })
    .map(({ sessions, mode, label, unit, day, firstWeekday, dayStartHour }) => {
      const { datedSessions } = filterHistory(sessions, { mode, label }, dayStartHour);
      const period = getPeriod(unit, day, firstWeekday);
      const getExpectedSec = (range: DayRange) =>
        sumValues(
          sessions
            .filter((session) => session.status === 'completed')
            .filter((session) => mode === 'all' || session.mode === mode)
            .filter(
              (session) => label === undefined || (session.label ?? '').toLowerCase() === label,
            )
            .filter((session) => isDayInRange(getSessionDay(session, dayStartHour), range))
            .map((session) => session.actualSec),
        );
      return { report: buildPeriodReport(datedSessions, period, firstWeekday), getExpectedSec };
    });

  function sumValues(values: number[]) {
    return values.reduce((sum, value) => sum + value, 0);
  }

  function sumListedSeconds(datedSessions: DatedSession[]) {
    return sumValues(
      buildSessionList(datedSessions).map((item) =>
        item.type === 'session' && item.session.status === 'completed' ? item.session.actualSec : 0,
      ),
    );
  }

  test('the totals of the period and the previous one are those of their sessions', () => {
    const property = fc.property(caseArbitrary, ({ report, getExpectedSec }) => {
      expect(report.completedSec).toBe(getExpectedSec(report.period));
      expect(report.previousCompletedSec).toBe(getExpectedSec(report.previousPeriod));
    });
    fc.assert(property, { seed: 1 });
  });

  test("the bars, the label totals and the list add up to the period's total", () => {
    const property = fc.property(caseArbitrary, ({ report }) => {
      const { bars, labelTotals, datedSessions, completedSec } = report;

      expect(sumValues(bars.map((bar) => bar.completedSec))).toBe(completedSec);
      expect(sumValues(bars.flatMap((bar) => Object.values(bar.modeSeconds)))).toBe(completedSec);
      expect(sumValues(labelTotals.map((total) => total.completedSec))).toBe(completedSec);
      expect(sumListedSeconds(datedSessions)).toBe(completedSec);
    });
    fc.assert(property, { seed: 1 });
  });

  test('the list of a bar adds up to that bar', () => {
    const property = fc.property(caseArbitrary, ({ report: { bars, datedSessions } }) => {
      expect(bars.map((bar) => sumListedSeconds(selectDayRange(datedSessions, bar)))).toEqual(
        bars.map((bar) => bar.completedSec),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  [{ mode: 'focus' }, { focus: 240, meditate: 20 }, { modes: ['focus'], dailySec: 14_400 }],
  [
    { mode: 'all' },
    { focus: 240, meditate: 20 },
    { modes: ['focus', 'meditate'], dailySec: 15_600 },
  ],
  [{ mode: 'all' }, { meditate: 20 }, { modes: ['meditate'], dailySec: 1200 }],
  [{ mode: 'focus' }, { meditate: 20 }, undefined],
  [{ mode: 'focus', label: 'Thesis' }, { focus: 240 }, undefined],
  [{ mode: 'all' }, undefined, undefined],
] as const)('the filter %j with the goals %j has the line %j', (filter, dailyGoalMin, expected) => {
  expect(getChartGoal(filter, dailyGoalMin)).toEqual(expected);
});

test('the mode that has a goal is at the bottom of a bar', () => {
  expect(getStackOrder({ modes: ['meditate'], dailySec: 1200 })).toEqual([
    'meditate',
    'focus',
    'breathe',
  ]);
});

test.each([
  [0, 0, 600],
  [1500, 0, 1800],
  [3700, 0, 7200],
  [1500, 14_400, 14_400],
])('a bar of %i s and a goal of %i s have an axis up to %i s', (actualSec, goalSec, expected) => {
  const { bars } = buildReport([buildSessionAt('2026-06-15T07:00Z', { actualSec })]);

  expect(getAxisMaxSec(bars, goalSec)).toBe(expected);
});

test.each([
  ['week', 1200],
  ['year', 36_500],
] as const)('in a %s, a daily goal of 1200 s is a line at %i s', (unit, expected) => {
  expect(getBarGoalSec(buildReport([], unit), 1200)).toBe(expected);
});
