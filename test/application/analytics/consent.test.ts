import {
  isAnalyticsAllowed,
  setAnalyticsConsent,
} from '../../../src/application/analytics/consent';
import { trackEvent } from '../../../src/application/analytics/event-sender';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithConsent } from '../../harness/analytics-consent';
import { createBackupBytes, restoreBytes } from '../../harness/backup-bytes';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData } from '../../harness/launch-with-data';
import { completeSession } from '../../harness/launch-with-session';

async function launchWithSessionAndCrash() {
  const application = await launchWithData();
  await completeSession(application, application.services);
  await application.services.crashHandler.emitFatalError(new Error());
  await flushPromises();
  return application;
}

test('nothing is sent before consent is granted', async () => {
  const { services } = await launchWithSessionAndCrash();

  expect(services.analytics.requestCount).toBe(0);
});

test('consent sends nothing that happened before it', async () => {
  const application = await launchWithSessionAndCrash();

  await setAnalyticsConsent(application, true);
  await launchApplication(application.services);

  expect(application.services.analytics.requestCount).toBe(0);
});

test('events that were queued without consent, as in version 1, are deleted unsent', async () => {
  const application = await launchWithConsent();
  const { services } = application;
  services.analytics.isBackendReachable = false;
  await trackEvent(application, { name: 'purchase_done', properties: {} });
  await flushPromises();
  services.database.tables.get('values')?.delete('hasAnalyticsConsent');
  services.analytics.isBackendReachable = true;

  const { storage } = await launchApplication(services);

  expect(services.analytics.events).toEqual([]);
  expect(storage.getValue('eventQueue')).toBeUndefined();
});

test.each(['merge', 'replace'] as const)('a restore by %s grants no consent', async (mode) => {
  const application = await launchWithData();
  const settings = { analyticsOn: true, updatedAt: '2020-01-01T00:00:00.000Z' };

  await restoreBytes(application, await createBackupBytes({ settings }), mode);

  expect(isAnalyticsAllowed(application.storage)).toBe(false);
});

test("a Merge after a consent choice still takes an older backup's settings", async () => {
  const application = await launchWithConsent();
  const settings = { bellVolume: 35, updatedAt: '2020-01-01T00:00:00.000Z' };

  await restoreBytes(application, await createBackupBytes({ settings }), 'merge');

  expect(application.storage.getValue('settings').bellVolume).toBe(35);
});

test.each(['settings', 'hasAnalyticsConsent'])('a damaged %s row is not consent', async (id) => {
  const { services } = await launchWithConsent();
  services.database.tables.get('values')?.set(id, '"true"');

  const { storage } = await launchApplication(services);

  expect(isAnalyticsAllowed(storage)).toBe(false);
});
