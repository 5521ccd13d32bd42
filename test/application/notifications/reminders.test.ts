import { refreshOutputs } from '../../../src/application/core';
import { startSession } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { isReminderId } from '../../../src/domain/notifications/plan-reminders';
import type { Settings } from '../../../src/domain/settings/settings';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { flushPromises } from '../../fakes/flush-promises';
import { launchApplication } from '../../harness/launch-application';
import { createSeededServices } from '../../harness/launch-with-data';
import { completeSession } from '../../harness/launch-with-session';

// The clock starts at 09:00.
const DAILY_AT_TEN = { isOn: true, minuteOfDay: 600, weekdays: [0, 1, 2, 3, 4, 5, 6] };
const TODAY_AT_TEN_MS = START_MS + HOUR_MS;

async function launchWithReminders(reminders: Settings['reminders'] = { focus: DAILY_AT_TEN }) {
  const services = await createSeededServices({ settings: { reminders } });
  services.notifications.access = 'granted';
  const listPending = () => services.notifications.pending.filter(({ id }) => isReminderId(id));
  return { services, listPending, application: await launchApplication(services) };
}

test('schedules no reminder by default', async () => {
  const { listPending } = await launchWithReminders({});

  expect(listPending()).toEqual([]);
});

test("cancels today's reminder after a session of its mode", async () => {
  const { application, services, listPending } = await launchWithReminders();

  await completeSession(application, services);

  expect(listPending()[0]?.timestampMs).toBe(TODAY_AT_TEN_MS + DAY_MS);
});

test("cancels today's reminder when a session is stored without the timer", async () => {
  const { application, listPending } = await launchWithReminders();

  await application.storage.runTransaction((transaction) =>
    transaction.putRecords('sessions', [buildSession({ device: 'watch' })]),
  );
  await flushPromises();

  expect(listPending()[0]?.timestampMs).toBe(TODAY_AT_TEN_MS + DAY_MS);
});

test("restores today's reminder after a session that is too short to log", async () => {
  const { application, listPending } = await launchWithReminders();
  await startSession(application, { preset: buildFocusPreset() });
  await flushPromises();

  await application.sessionController.dispatchAction({ type: 'end' });
  await flushPromises();

  expect(listPending()[0]?.timestampMs).toBe(TODAY_AT_TEN_MS);
});

test('leaves room for the 23 alerts of twelve rounds', async () => {
  const { application, services } = await launchWithReminders({
    focus: DAILY_AT_TEN,
    meditate: DAILY_AT_TEN,
    breathe: DAILY_AT_TEN,
  });

  await startSession(application, { preset: buildFocusPreset({ cycles: 12 }) });
  await flushPromises();

  expect(services.notifications.pending).toHaveLength(36 + 23);
});

test('cancels a reminder that is turned off', async () => {
  const { application, listPending } = await launchWithReminders();

  await updateSettings(application, { reminders: { focus: { ...DAILY_AT_TEN, isOn: false } } });
  await flushPromises();

  expect(listPending()).toEqual([]);
});

test('moves to the local time after travel', async () => {
  const { services, listPending } = await launchWithReminders();

  services.clock.setTimeZone('Asia/Tokyo');
  await launchApplication(services);

  expect(listPending()[0]?.timestampMs).toBe(Date.parse('2026-06-16T10:00+09:00'));
});

test('starts again when the app is opened after the last reminder', async () => {
  const { services, listPending } = await launchWithReminders();
  services.clock.jumpTime(40 * DAY_MS);

  await launchApplication(services);

  expect(listPending()).toHaveLength(28);
});

test("leaves only today's reminder on display", async () => {
  const { services } = await launchWithReminders();
  services.clock.jumpTime(3 * DAY_MS + 2 * HOUR_MS);

  await launchApplication(services);

  expect(services.notifications.displayed).toMatchObject([
    { title: 'Time to focus', timestampMs: TODAY_AT_TEN_MS + 3 * DAY_MS },
  ]);
});

test('leaves a reminder on display while a forgotten timer counts up', async () => {
  const { application, services } = await launchWithReminders();
  await startSession(application, { preset: buildFocusPreset({ isOpenEnded: true }) });
  await flushPromises();
  services.clock.jumpTime(DAY_MS + HOUR_MS);

  // Android runs the outputs at each delivery.
  await refreshOutputs(application);

  expect(services.notifications.displayed).toMatchObject([
    { timestampMs: TODAY_AT_TEN_MS + DAY_MS },
  ]);
});

describe('the warning that reminders pause', () => {
  const hasWarning = ({ body }: { body: string }) => body.startsWith('Reminders pause');

  test('is in the last pending reminder only', async () => {
    const { listPending } = await launchWithReminders();

    expect(listPending().filter(hasWarning)).toMatchObject([
      { timestampMs: TODAY_AT_TEN_MS + 27 * DAY_MS },
    ]);
  });

  test('moves to the new last reminder when the app runs again', async () => {
    const { application, services, listPending } = await launchWithReminders();
    services.clock.jumpTime(DAY_MS);

    await refreshOutputs(application);

    expect(listPending().filter(hasWarning)).toMatchObject([
      { timestampMs: TODAY_AT_TEN_MS + 28 * DAY_MS },
    ]);
  });
});
