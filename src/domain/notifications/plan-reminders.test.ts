import fc from 'fast-check';

import { buildSessionAt } from '../../../test/builders/history';
import {
  buildActiveSession,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { applyCommand } from '../session/command';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { planReminders, type ReminderInputs } from './plan-reminders';
import { toggleWeekday, type Reminder } from './reminder';

const MONDAY_NINE_MS = Date.parse('2026-06-15T09:00Z');
const DAILY_AT_TEN: Reminder = { isOn: true, minuteOfDay: 600, weekdays: [0, 1, 2, 3, 4, 5, 6] };
const DEFAULT_INPUTS: ReminderInputs = {
  settings: { dayStartHour: 0, reminders: { meditate: DAILY_AT_TEN } },
  sessions: [],
  activeSession: undefined,
  nowMs: MONDAY_NINE_MS,
  timeZone: { getUtcOffsetMin: () => 0 },
};

function buildSettings(fields: Partial<Reminder>, dayStartHour = 0) {
  return { dayStartHour, reminders: { meditate: { ...DAILY_AT_TEN, ...fields } } };
}

/** Returns the UTC times of the upcoming reminders, such as "06-15T10:00". */
function listTimes(inputs: Partial<ReminderInputs> = {}) {
  return planReminders({ ...DEFAULT_INPUTS, ...inputs }).upcoming.map(({ timestampMs }) =>
    new Date(timestampMs).toISOString().slice(5, 16),
  );
}

test('plans one daily reminder for four weeks', () => {
  expect(listTimes()).toHaveLength(28);
});

test('plans three daily reminders for twelve days', () => {
  const reminders = { focus: DAILY_AT_TEN, meditate: DAILY_AT_TEN, breathe: DAILY_AT_TEN };

  expect(listTimes({ settings: { dayStartHour: 0, reminders } }).at(-1)).toBe('06-26T10:00');
});

test('has the id format that the Swift rules parse', () => {
  const { upcoming } = planReminders({ ...DEFAULT_INPUTS, nowMs: DAY_MS });

  expect(upcoming[0]?.id).toBe('reminder_122400000_meditate_86400000');
});

test('plans nothing for a reminder that is off', () => {
  expect(listTimes({ settings: buildSettings({ isOn: false }) })).toEqual([]);
});

test.each([
  ['meditate', 'completed', '06-16T10:00'],
  ['meditate', 'abandoned', '06-15T10:00'],
  ['focus', 'completed', '06-15T10:00'],
] as const)(
  'after a %s session that was %s, next reminds to meditate at %s',
  (mode, status, expected) => {
    const sessions = [buildSessionAt('2026-06-15T07:00+00:00', { mode, status })];

    expect(listTimes({ sessions })[0]).toBe(expected);
  },
);

test('counts practice before dayStartHour for the day before', () => {
  const sessions = [buildSessionAt('2026-06-15T02:00+00:00', { mode: 'meditate' })];

  expect(listTimes({ sessions, settings: buildSettings({}, 4) })[0]).toBe('06-15T10:00');
});

test.each([
  ['ends before it', buildFocusPreset({ workMin: 59, cycles: 1 }), '06-15T10:00'],
  ['ends after it', buildFocusPreset({ workMin: 61, cycles: 1 }), '06-16T10:00'],
  ['is open-ended', buildFocusPreset({ isOpenEnded: true, cycles: 1 }), '06-16T10:00'],
  ['waits', buildFocusPreset({ workMin: 5, cycles: 2, waitsBetweenPhases: true }), '06-16T10:00'],
  ['has its mode', buildMeditatePreset({ durationMin: 5 }), '06-16T10:00'],
])('plans the next reminder around an active session that %s', (_, preset, expected) => {
  const activeSession = buildActiveSession(preset, MONDAY_NINE_MS);

  expect(listTimes({ activeSession })[0]).toBe(expected);
});

test.each([
  ['just now', MONDAY_NINE_MS, '06-16T10:00'],
  ['yesterday', MONDAY_NINE_MS - DAY_MS, '06-15T10:00'],
])('plans the next reminder around a session that was paused %s', (_, timestampMs, expected) => {
  const runningSession = buildActiveSession(buildFocusPreset(), timestampMs - MINUTE_MS);

  const activeSession = applyCommand(runningSession, { type: 'pause', timestampMs });

  expect(listTimes({ activeSession })[0]).toBe(expected);
});

test.each([
  ['keeps 10:00 across a clock change', '2026-03-07', 600, ['03-07T15:00', '03-08T14:00']],
  ['moves the skipped 02:30 to 03:30', '2026-03-08', 150, ['03-08T07:30', '03-09T06:30']],
  ['reminds once at the repeated 01:30', '2026-11-01', 90, ['11-01T05:30', '11-02T06:30']],
])('%s in New York', (_, date, minuteOfDay, expected) => {
  const timeZone = new FakeClock();
  timeZone.setTimeZone('America/New_York');

  const times = listTimes({
    timeZone,
    nowMs: Date.parse(date),
    settings: buildSettings({ minuteOfDay }),
  });

  expect(times.slice(0, 2)).toEqual(expected);
});

test('reminds at the local time on exactly the chosen weekdays, at any UTC offset', () => {
  fc.assert(
    fc.property(
      fc.subarray(DAILY_AT_TEN.weekdays, { minLength: 1 }),
      fc.nat(1439),
      fc.integer({ min: -720, max: 840 }),
      (weekdays, minuteOfDay, utcOffsetMin) => {
        const { upcoming } = planReminders({
          ...DEFAULT_INPUTS,
          settings: buildSettings({ weekdays, minuteOfDay }),
          timeZone: { getUtcOffsetMin: () => utcOffsetMin },
        });

        const localTimes = upcoming
          .map(({ timestampMs }) => new Date(timestampMs + utcOffsetMin * MINUTE_MS))
          .map((date) => `${date.getUTCDay()} ${date.getUTCHours() * 60 + date.getUTCMinutes()}`);
        expect(new Set(localTimes)).toEqual(
          new Set(weekdays.map((weekday) => `${weekday} ${minuteOfDay}`)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('turns a reminder off when its last weekday is removed', () => {
  expect(toggleWeekday({ ...DAILY_AT_TEN, weekdays: [3] }, 3)).toMatchObject({
    isOn: false,
    weekdays: [3],
  });
});
