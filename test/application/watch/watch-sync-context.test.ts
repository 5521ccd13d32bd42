import { updateSettings } from '../../../src/application/settings/update-settings';
import { buildBreathePreset, buildSession } from '../../builders/records';
import { buildWatchMessage } from '../../builders/watch';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

const JUNE_15 = { firstDay: 20619, lastDay: 20619 };
let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.watchLink.isWatchAppInstalled = true;
});

async function listSentContexts() {
  await flushPromises();
  return services.watchLink.sentContexts;
}

async function getLastContext() {
  return (await listSentContexts()).at(-1);
}

test('sends the streak when the history changes', async () => {
  const { storage } = await launchApplication(services);

  await storage.runTransaction((transaction) =>
    transaction.putRecords('sessions', [buildSession()]),
  );

  expect(await getLastContext()).toMatchObject({ streaks: [JUNE_15] });
});

test('counts a session in the streak of the first context that acknowledges it', async () => {
  await launchApplication(services);

  services.watchLink.deliverMessage(buildWatchMessage());

  const contexts = await listSentContexts();
  const acknowledgement = contexts.find(({ acknowledgedIds }) => acknowledgedIds.length > 0);
  expect(acknowledgement?.streaks).toEqual([JUNE_15]);
});

test('sends a new custom breath pattern', async () => {
  const { storage } = await launchApplication(services);
  const preset = buildBreathePreset({ name: 'Evening', exhale: 9 });

  await storage.runTransaction((transaction) => transaction.putRecords('presets', [preset]));

  const context = await getLastContext();
  expect(context?.breathPatterns.at(-1)).toMatchObject({ name: 'Evening', exhale: 9 });
});

test.each([{ haptics: 0 }, { dayStartHour: 4 }, { streakHidden: true }])(
  'sends the changed setting %j',
  async (change) => {
    const application = await launchApplication(services);

    await updateSettings(application, change);

    expect(await getLastContext()).toMatchObject(change);
  },
);

test('sends the context again when the app returns to the foreground', async () => {
  await launchApplication(services);

  services.appState.setForeground(false);
  services.appState.setForeground(true);

  expect(await listSentContexts()).toHaveLength(2);
});

test('sends nothing for a session update that changes no input', async () => {
  const { sessionController } = await launchApplication(services);

  await sessionController.refreshSession();

  expect(await listSentContexts()).toHaveLength(1);
});

test('does not try to send without a watch app', async () => {
  services.watchLink.isWatchAppInstalled = false;

  await launchApplication(services);

  expect(services.device.loggedErrors).toEqual([]);
});

test('sends the context when the watch app is installed', async () => {
  services.watchLink.isWatchAppInstalled = false;
  await launchApplication(services);

  services.watchLink.installWatchApp();

  expect(await listSentContexts()).toHaveLength(1);
});

test('sends no empty streak when the history cannot be read', async () => {
  services.database.unreadableTableName = 'sessions';

  await launchApplication(services);

  expect(await listSentContexts()).toEqual([]);
});

test('retries a failed context at the next session update', async () => {
  services.database.unreadableTableName = 'sessions';
  const { sessionController } = await launchApplication(services);
  services.database.unreadableTableName = undefined;

  await sessionController.refreshSession();

  expect(await listSentContexts()).toHaveLength(1);
});
