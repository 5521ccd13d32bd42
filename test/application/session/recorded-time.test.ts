import { sumDailySeconds } from '../../../src/domain/history/daily-totals';
import type { Preset } from '../../../src/domain/presets/preset';
import type { SessionAction } from '../../../src/domain/session/command';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
  buildQueuedCommand,
} from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const MONDAY = '2026-06-15';
const TUESDAY = '2026-06-16';
const DAY_MIN = 24 * 60;
const ONE_ROUND = buildFocusPreset({ workMin: 25, cycles: 1 });
const TWO_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });
const WAITING_ROUNDS = { ...TWO_ROUNDS, waitsBetweenPhases: true } as const;

/** Starts `preset` at 09:00 on Monday. The app is killed whenever time passes. */
async function startOnMonday(preset: Preset) {
  const { services, application } = await launchWithSession(preset);
  const { clock, commandQueue } = services;
  const sessionId = application.storage.getValue('activeSession')!.id;
  const openStorage = async () => (await launchApplication(services)).storage;

  return {
    services,
    openStorage,
    passMinutes: (minuteCount: number) => clock.jumpTime(minuteCount * MINUTE_MS),
    dispatchAction: async (action: SessionAction) => {
      const { sessionController } = await launchApplication(services);
      await sessionController.dispatchAction(action);
      await flushPromises();
    },
    pressWidget: (type: 'pause' | 'resume') =>
      commandQueue.commands.push(buildQueuedCommand(type, clock.getNowMs(), sessionId)),
    getMinutesByDate: async () => {
      const dailySeconds = sumDailySeconds((await openStorage()).getRecords('sessions'), 0);
      const formatDate = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10);
      return Object.fromEntries([...dailySeconds].map(([day, sec]) => [formatDate(day), sec / 60]));
    },
  };
}

describe('stopping early', () => {
  test.each([
    ['focus', 75, 4500, buildFocusPreset({ workMin: 90, cycles: 1 })],
    ['meditation', 35, 2100, buildMeditatePreset({ durationMin: 40 })],
    ['breathwork with its lead-in', 2, 115, buildBreathePreset({ durationMin: 10 })],
  ])('Keep completes %s at minute %i', async (_name, minuteCount, expectedSec, preset) => {
    const phone = await startOnMonday(preset);
    phone.passMinutes(minuteCount);

    await phone.dispatchAction({ type: 'endAndKeep' });

    expect((await phone.openStorage()).getRecords('sessions')).toMatchObject([
      { status: 'completed', actualSec: expectedSec, plannedSec: expectedSec },
    ]);
  });

  test('Keep logs nothing under a minute', async () => {
    const phone = await startOnMonday(ONE_ROUND);
    phone.passMinutes(0.5);

    await phone.dispatchAction({ type: 'endAndKeep' });

    expect((await phone.openStorage()).getRecords('sessions')).toEqual([]);
  });

  test('an extension does not raise the 90% threshold', async () => {
    const phone = await startOnMonday(ONE_ROUND);
    phone.passMinutes(24);
    await phone.dispatchAction({ type: 'extend' });
    phone.passMinutes(2);

    await phone.dispatchAction({ type: 'end' });

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 26 });
  });

  test('Discard leaves no session and no summary', async () => {
    const phone = await startOnMonday(ONE_ROUND);
    phone.passMinutes(24);

    await phone.dispatchAction({ type: 'discard' });

    const storage = await phone.openStorage();
    expect(storage.getRecords('sessions')).toEqual([]);
    expect(storage.getValue('activeSession') ?? storage.getValue('sessionResult')).toBeUndefined();
  });
});

describe('waiting', () => {
  test('a late return from a break adds no practice', async () => {
    const phone = await startOnMonday(WAITING_ROUNDS);
    phone.passMinutes(26);
    phone.pressWidget('resume');
    phone.passMinutes(45);
    phone.pressWidget('resume');
    phone.passMinutes(10);

    await phone.dispatchAction({ type: 'endAndKeep' });

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 35 });
  });

  test('only the alert before the wait is pending', async () => {
    const { services } = await startOnMonday(WAITING_ROUNDS);

    expect(services.notifications.pending).toMatchObject([{ title: 'Time for a break' }]);
  });
});

describe('flow past the bell', () => {
  test.each([
    ['a break', TWO_ROUNDS],
    ['a wait', WAITING_ROUNDS],
  ])('Keep working in %s counts from the bell until Take break', async (_name, preset) => {
    const phone = await startOnMonday(preset);
    phone.passMinutes(29);
    await phone.dispatchAction({ type: 'keepWorking' });
    phone.passMinutes(18);
    await phone.dispatchAction({ type: 'takeBreak' });
    phone.passMinutes(5);
    phone.pressWidget('resume');

    phone.passMinutes(60);

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 72 });
  });
});

describe('a forgotten timer', () => {
  test('open-ended focus logs the stated length', async () => {
    const phone = await startOnMonday(buildFocusPreset({ isOpenEnded: true }));
    phone.passMinutes(DAY_MIN);

    await phone.dispatchAction({ type: 'endWithLength', actualSec: 50 * 60 });

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 50 });
  });

  test.each([
    ['endWithLength', { [MONDAY]: 40 }],
    ['takeBreak', { [MONDAY]: 40, [TUESDAY]: 25 }],
  ] as const)('%s a day after Keep working logs the stated length', async (type, expected) => {
    const phone = await startOnMonday(TWO_ROUNDS);
    phone.passMinutes(26);
    await phone.dispatchAction({ type: 'keepWorking' });
    phone.passMinutes(DAY_MIN);

    await phone.dispatchAction({ type, actualSec: 40 * 60 });
    phone.passMinutes(60);

    expect(await phone.getMinutesByDate()).toEqual(expected);
  });

  test('a stated length under the plan does not abandon a session that runs to its end', async () => {
    const phone = await startOnMonday(TWO_ROUNDS);
    phone.passMinutes(26);
    await phone.dispatchAction({ type: 'keepWorking' });
    phone.passMinutes(300);

    await phone.dispatchAction({ type: 'takeBreak', actualSec: 10 * 60 });
    phone.passMinutes(60);

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 35 });
  });
});

describe('a long stop', () => {
  async function pauseAtMinute15(pauseMin: number) {
    const phone = await startOnMonday(TWO_ROUNDS);
    phone.passMinutes(15);
    phone.pressWidget('pause');
    phone.passMinutes(pauseMin);
    return phone;
  }

  test('Keep after an overnight pause ends the session at the pause', async () => {
    const phone = await pauseAtMinute15(DAY_MIN);

    await phone.dispatchAction({ type: 'endAndKeep' });

    expect((await phone.openStorage()).getRecords('sessions')).toMatchObject([
      { status: 'completed', actualSec: 900, endedAt: '2026-06-15T13:15:00.000Z' },
    ]);
  });

  test('Resume after an overnight pause credits each day with its own practice', async () => {
    const phone = await pauseAtMinute15(DAY_MIN);

    phone.pressWidget('resume');
    phone.passMinutes(60);

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 15, [TUESDAY]: 35 });
  });

  test('Skip break after an overnight wait credits each day with its own round', async () => {
    const phone = await startOnMonday(WAITING_ROUNDS);
    phone.passMinutes(DAY_MIN);

    await phone.dispatchAction({ type: 'skipBreak' });
    phone.passMinutes(60);

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 25, [TUESDAY]: 25 });
  });

  test("a widget's Resume credits each day with its part of a count-up of five hours", async () => {
    const phone = await startOnMonday(buildFocusPreset({ isOpenEnded: true }));
    phone.passMinutes(300);
    phone.pressWidget('pause');
    phone.passMinutes(DAY_MIN);

    phone.pressWidget('resume');
    phone.passMinutes(20);
    await phone.dispatchAction({ type: 'end' });

    expect(await phone.getMinutesByDate()).toEqual({ [MONDAY]: 300, [TUESDAY]: 20 });
  });

  test("Resume restarts a count-up's clock on the lock screen", async () => {
    const phone = await startOnMonday(buildFocusPreset({ isOpenEnded: true }));
    const { clock, sessionNotification } = phone.services;
    phone.passMinutes(50);
    phone.pressWidget('pause');
    phone.passMinutes(DAY_MIN);

    await phone.dispatchAction({ type: 'resume' });

    expect(sessionNotification.content?.clockStartsAtMs).toBe(clock.getNowMs());
  });

  test('a pause of exactly six hours leaves one session', async () => {
    const phone = await pauseAtMinute15(6 * 60);

    phone.pressWidget('resume');
    phone.passMinutes(60);

    expect((await phone.openStorage()).getRecords('sessions')).toMatchObject([{ actualSec: 3000 }]);
  });
});
