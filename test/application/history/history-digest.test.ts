import { refreshOutputs } from '../../../src/application/core';
import type { Application } from '../../../src/application/create-application';
import { updateSettings } from '../../../src/application/settings/update-settings';
import type { Transaction } from '../../../src/application/storage/transaction';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildSessionAt, parseDay } from '../../builders/history';
import { buildFocusPreset } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import type { FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const TODAY = parseDay('2026-06-15');
const YESTERDAY_SESSION = buildSessionAt('2026-06-14T02:00-04:00');
const MONDAY_AT_NOON = { isOn: true, minuteOfDay: 720, weekdays: [1] };

/** Starts 25 minutes of Focus, with one logged session and two reminders, and leaves the app. */
async function startAndLeaveApp(loggedSession = YESTERDAY_SESSION) {
  const launch = await launchWithSession(buildFocusPreset({ workMin: 25, cycles: 1 }));
  await launch.application.storage.runTransaction((transaction) =>
    transaction.putRecords('sessions', [loggedSession]),
  );
  await updateSettings(launch.application, {
    reminders: { meditate: MONDAY_AT_NOON, breathe: MONDAY_AT_NOON },
  });
  launch.services.appState.setForeground(false);
  await flushPromises();
  return launch;
}

/** The killed application gets no app state event. */
async function relaunchInBackground(services: FakeServices) {
  jest.spyOn(services.appState, 'isForeground').mockReturnValue(false);
  services.widgets.snapshot = {};
  const application = await launchApplication(services);
  await refreshOutputs(application);
  return application;
}

test.each<[string, (transaction: Transaction) => void]>([
  ['putRecords', ({ putRecords }) => putRecords('sessions', [YESTERDAY_SESSION])],
  ['deleteRecords', ({ deleteRecords }) => deleteRecords('sessions', [YESTERDAY_SESSION.id])],
  ['resetTable', ({ resetTable }) => resetTable('sessions')],
])('%s on the sessions resets the digest', async (_name, collectChanges) => {
  const { services, application } = await startAndLeaveApp();
  services.appState.setForeground(true);

  await application.storage.runTransaction(collectChanges);

  expect(application.storage.getValue('historyDigest')).toBeUndefined();
});

describe('a launch in the background', () => {
  test('that pauses the session reads no stored session', async () => {
    const { services } = await startAndLeaveApp();
    const readRows = jest.spyOn(services.database, 'readRows');
    const application = await relaunchInBackground(services);

    await application.sessionController.dispatchAction({ type: 'pause' });
    await refreshOutputs(application);

    expect(readRows.mock.calls.map(([tableName]) => tableName)).not.toContain('sessions');
  });

  test('publishes the streak', async () => {
    const { services } = await startAndLeaveApp();

    await relaunchInBackground(services);

    expect(services.widgets.snapshot.streakHistory?.streaks).toEqual([
      { firstDay: TODAY - 1, lastDay: TODAY - 1 },
    ]);
  });

  test("plans today's reminder only for a mode without a session", async () => {
    const { services } = await startAndLeaveApp(
      buildSessionAt('2026-06-15T07:00-04:00', { mode: 'meditate' }),
    );

    await relaunchInBackground(services);

    const noonMs = Date.parse('2026-06-15T12:00-04:00');
    expect(
      services.notifications.pending.filter(({ timestampMs }) => timestampMs === noonMs),
    ).toMatchObject([{ title: 'Time to breathe' }]);
  });

  test('that finishes the session adds it to the streak', async () => {
    const { services } = await startAndLeaveApp();
    services.clock.jumpTime(30 * MINUTE_MS);

    await relaunchInBackground(services);

    expect(services.widgets.snapshot.streakHistory?.streaks).toEqual([
      { firstDay: TODAY - 1, lastDay: TODAY },
    ]);
  });

  test.each([
    [
      'a deletion',
      ({ sessionDeletion }: Application) => sessionDeletion.deleteSession(YESTERDAY_SESSION.id),
      [],
    ],
    [
      'a change of dayStartHour',
      (application: Application) => updateSettings(application, { dayStartHour: 4 }),
      [{ firstDay: TODAY - 2, lastDay: TODAY - 2 }],
    ],
  ])('follows %s that came just before the kill', async (_name, applyChange, expected) => {
    const { services, application } = await startAndLeaveApp();
    services.appState.setForeground(true);
    await applyChange(application);
    await flushPromises();

    await relaunchInBackground(services);

    expect(services.widgets.snapshot.streakHistory?.streaks).toEqual(expected);
  });

  test('loads the history when the app opens', async () => {
    const { services } = await startAndLeaveApp();
    const { storage } = await relaunchInBackground(services);

    services.appState.setForeground(true);
    await flushPromises();

    expect(storage.getRecords('sessions')).toEqual([YESTERDAY_SESSION]);
  });
});
