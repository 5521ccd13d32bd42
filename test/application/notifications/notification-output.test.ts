import type { SessionAction } from '../../../src/domain/session/command';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildBreathePreset, buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const TWO_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });

function listPendingMinutes({ notifications }: FakeServices) {
  return notifications.pending.map(({ timestampMs }) => (timestampMs - START_MS) / MINUTE_MS);
}

test('schedules a notification with sound at each phase end', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);

  expect(services.notifications.pending).toMatchObject([
    { timestampMs: START_MS + 25 * MINUTE_MS, sound: 'bowl', title: 'Time for a break' },
    { timestampMs: START_MS + 30 * MINUTE_MS, sound: 'bowl', title: 'Back to focus' },
    { timestampMs: START_MS + 55 * MINUTE_MS, sound: 'bowl', title: 'Focus complete' },
  ]);
});

test.each<[SessionAction, number, number[]]>([
  [{ type: 'pause' }, 10, []],
  [{ type: 'extend' }, 10, [30, 35, 60]],
  [{ type: 'skipBreak' }, 27, [52]],
  [{ type: 'end' }, 10, []],
])(
  '%j at minute %i leaves notifications at minutes %j',
  async (action, minute, expectedMinutes) => {
    const { services, application } = await launchWithSession(TWO_ROUNDS);
    await services.clock.advanceTime(minute * MINUTE_MS);

    await application.sessionController.dispatchAction(action);
    await application.outputs.waitUntilIdle();

    expect(listPendingMinutes(services)).toEqual(expectedMinutes);
  },
);

test('moves the notifications by the length of a pause', async () => {
  const { services, application } = await launchWithSession(TWO_ROUNDS);
  await application.sessionController.dispatchAction({ type: 'pause' });
  await services.clock.advanceTime(2 * MINUTE_MS);

  await application.sessionController.dispatchAction({ type: 'resume' });
  await application.outputs.waitUntilIdle();

  expect(listPendingMinutes(services)).toEqual([27, 32, 57]);
});

describe('after 12 cycles with late and missing timers', () => {
  async function runTwelveCycles() {
    const launch = await launchWithSession(
      buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 12 }),
    );
    // The longer suspension skips whole phases.
    for (let index = 0; index < 20; index++) {
      launch.services.clock.jumpTime(index % 2 === 0 ? 433_337 : 2_222_221);
      await launch.services.clock.advanceTime(17);
    }
    return launch;
  }

  test('each notification was delivered at its planned millisecond', async () => {
    const { services } = await runTwelveCycles();

    const minutes = services.notifications.delivered.map(
      ({ timestampMs }) => (timestampMs - START_MS) / MINUTE_MS,
    );
    expect(minutes).toEqual([
      25, 30, 55, 60, 85, 90, 115, 120, 145, 150, 175, 180, 205, 210, 235, 240, 265, 270, 295, 300,
      325, 330, 355,
    ]);
  });

  test('the session ended at its planned millisecond', async () => {
    const { application } = await runTwelveCycles();

    expect(application.storage.getRecords('sessions')).toMatchObject([
      { endedAt: '2026-06-15T18:55:00.000Z', actualSec: 18_000 },
    ]);
  });
});

test.each([
  ['interval bells', buildMeditatePreset({ durationMin: 4, intervalMin: 1 }), 240],
  ['the lead-in or breath steps', buildBreathePreset({ durationMin: 4 }), 245],
])('posts no notification for %s', async (_description, preset, endSec) => {
  const { services } = await launchWithSession(preset);

  expect(listPendingMinutes(services)).toEqual([endSec / 60]);
});

test('ends a drift-off meditation with a silent notification', async () => {
  const { services } = await launchWithSession(buildMeditatePreset({ fadeSec: 60 }));

  expect(services.notifications.pending).toMatchObject([{ sound: 'silent' }]);
});

test('does not cancel a notification that the system is about to deliver', async () => {
  const { services } = await launchWithSession(buildFocusPreset({ workMin: 25, cycles: 1 }));
  const dueIds = await services.notifications.listPendingIds();
  services.clock.jumpTime(25 * MINUTE_MS);
  jest.spyOn(services.notifications, 'listPendingIds').mockResolvedValue(dueIds);
  const cancelNotification = jest.spyOn(services.notifications, 'cancelNotification');

  await services.clock.advanceTime(0);

  expect(cancelNotification).not.toHaveBeenCalled();
});

test('leaves the notifications pending when the next launch cannot load', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);
  services.database.unreadableTableName = 'values';

  await launchApplication(services);

  expect(listPendingMinutes(services)).toEqual([25, 30, 55]);
});

test('schedules the alarms again that a force stop cancelled but left listed', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);
  const listedIds = await services.notifications.listPendingIds();
  await Promise.all(listedIds.map((id) => services.notifications.cancelNotification(id)));
  jest.spyOn(services.notifications, 'listPendingIds').mockResolvedValue(listedIds);

  await launchApplication(services);

  expect(listPendingMinutes(services)).toEqual([25, 30, 55]);
});

describe('delivered alerts', () => {
  async function finishInBackground() {
    const { services } = await launchWithSession(TWO_ROUNDS);
    services.appState.setForeground(false);
    await services.clock.advanceTime(60 * MINUTE_MS);
    return services;
  }

  test('are replaced by the latest one', async () => {
    const services = await finishInBackground();

    expect(services.notifications.displayed).toMatchObject([{ title: 'Focus complete' }]);
  });

  test('are dismissed when the app is opened', async () => {
    const services = await finishInBackground();

    services.appState.setForeground(true);
    await flushPromises();

    expect(services.notifications.displayed).toEqual([]);
  });

  test('are not dismissed while they sound', async () => {
    const { services } = await launchWithSession(TWO_ROUNDS);

    await services.clock.advanceTime(25 * MINUTE_MS);

    expect(services.notifications.displayed).toMatchObject([{ title: 'Time for a break' }]);
  });

  test("do not include the running session's notification", async () => {
    const services = createFakeServices();
    jest.spyOn(services.notifications, 'listDisplayedIds').mockResolvedValue(['session']);
    const dismissNotification = jest.spyOn(services.notifications, 'dismissNotification');

    await launchWithSession(TWO_ROUNDS, services);

    expect(dismissNotification).not.toHaveBeenCalledWith('session');
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const services = createFakeServices();

    await launchApplication(services);

    expect(services.notifications.promptCount).toBe(0);
  });

  test('schedules the notifications when it is granted during a session', async () => {
    const services = createFakeServices();
    services.notifications.promptResponse = 'denied';
    await launchWithSession(TWO_ROUNDS, services);
    services.appState.setForeground(false);
    await flushPromises();

    services.notifications.access = 'granted';
    services.appState.setForeground(true);
    await flushPromises();

    expect(listPendingMinutes(services)).toEqual([25, 30, 55]);
  });
});
