import { setAnalyticsConsent } from '../../../src/application/analytics/consent';
import { trackEvent } from '../../../src/application/analytics/event-sender';
import { startSession } from '../../../src/application/session/start-session';
import { exportSessions } from '../../../src/application/transfer/export/export-sessions';
import { deleteAllData } from '../../../src/application/transfer/user-data';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithConsent } from '../../harness/analytics-consent';
import { createBackupBytes, restoreBytes } from '../../harness/backup-bytes';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';
import { completeSession, ONE_MINUTE_PRESET } from '../../harness/launch-with-session';

const EXPORT_EVENT = { name: 'export_done', properties: { format: 'csv' } } as const;

async function listSentEvents({ services }: Pick<FakeApplication, 'services'>) {
  await flushPromises();
  return services.analytics.events.map(({ name, properties }) => ({ name, properties }));
}

async function launchWithUnsentEvents(eventCount = 1) {
  const application = await launchWithConsent();
  application.services.analytics.isBackendReachable = false;
  for (let index = 0; index < eventCount; index++) await trackEvent(application, EXPORT_EVENT);
  await flushPromises();
  return application;
}

test('a completed session sends its start and its completion', async () => {
  const application = await launchWithConsent();

  await completeSession(application, application.services);

  expect(await listSentEvents(application)).toEqual([
    { name: 'session_started', properties: { mode: 'focus' } },
    { name: 'session_completed', properties: { mode: 'focus', actualSec: 60 } },
  ]);
});

test('an abandoned session sends only its start', async () => {
  const application = await launchWithConsent();
  await startSession(application, { preset: buildFocusPreset({ workMin: 25 }), preClarity: 4 });
  await application.services.clock.advanceTime(5 * MINUTE_MS);

  await application.sessionController.dispatchAction({ type: 'end' });

  expect(await listSentEvents(application)).toEqual([
    { name: 'session_started', properties: { mode: 'focus' } },
  ]);
});

test('the events of a labeled session do not hold its label', async () => {
  const application = await launchWithConsent();
  await startSession(application, { preset: ONE_MINUTE_PRESET, label: 'Private' });

  await application.services.clock.advanceTime(MINUTE_MS);

  expect(await listSentEvents(application)).toEqual([
    { name: 'session_started', properties: { mode: 'focus' } },
    { name: 'session_completed', properties: { mode: 'focus', actualSec: 60 } },
  ]);
});

test('an export sends its format', async () => {
  const application = await launchWithConsent({ sessions: [buildSession({ note: 'Private' })] });

  await exportSessions(application, { format: 'csv' });

  expect(await listSentEvents(application)).toEqual([EXPORT_EVENT]);
});

describe('the queue', () => {
  test('sends 1,000 of 1,001 offline events after a relaunch', async () => {
    const { services } = await launchWithUnsentEvents(1001);
    services.analytics.isBackendReachable = true;

    await launchApplication(services);

    expect(await listSentEvents({ services })).toHaveLength(1000);
  });

  test('is sent again after the backoff', async () => {
    const { services } = await launchWithUnsentEvents();
    services.analytics.isBackendReachable = true;

    await services.clock.advanceTime(15_000);

    expect(await listSentEvents({ services })).toEqual([EXPORT_EVENT]);
  });

  test('makes 8 requests in an hour offline, however many events it takes', async () => {
    const { services } = await launchWithUnsentEvents(30);

    await services.clock.advanceTime(HOUR_MS);

    expect(services.analytics.requestCount).toBe(8);
  });

  test('keeps its install id across launches', async () => {
    const application = await launchWithConsent();
    await trackEvent(application, EXPORT_EVENT);

    await trackEvent(await launchApplication(application.services), EXPORT_EVENT);

    expect(application.services.analytics.installIds.size).toBe(1);
  });

  test.each([
    ['the opt-out', (application: FakeApplication) => setAnalyticsConsent(application, false)],
    ['"Delete all data"', deleteAllData],
    [
      'a restored opt-out',
      async (application: FakeApplication) =>
        restoreBytes(
          application,
          await createBackupBytes({ settings: { analyticsOn: false } }),
          'replace',
        ),
    ],
  ])('and the install id are discarded by %s', async (_description, runAction) => {
    const application = await launchWithUnsentEvents();

    await runAction(application);
    await flushPromises();

    expect(application.storage.getValue('eventQueue')).toBeUndefined();
  });
});

describe('with analytics off', () => {
  test('no request is made', async () => {
    const application = await launchWithData({ settings: { analyticsOn: false } });
    const { services } = application;

    await completeSession(application, services);
    await exportSessions(application, { format: 'csv' });
    await application.purchases.purchaseLifetime();
    await services.crashHandler.emitFatalError(new Error());
    await services.clock.advanceTime(HOUR_MS);

    expect(services.analytics.requestCount).toBe(0);
  });

  test('no breadcrumb is kept for a crash after it is turned on again', async () => {
    const application = await launchWithData({ settings: { analyticsOn: false } });
    await completeSession(application, application.services);
    await setAnalyticsConsent(application, true);

    await application.services.crashHandler.emitFatalError(new Error());

    expect(await listSentEvents(application)).toMatchObject([{ properties: { breadcrumbs: [] } }]);
  });
});

describe('a crash event', () => {
  test('holds the error type and the breadcrumbs, and no message text', async () => {
    const application = await launchWithConsent();
    await startSession(application, { preset: ONE_MINUTE_PRESET });
    await application.sessionController.dispatchAction({ type: 'pause' });
    await application.sessionController.dispatchAction({ type: 'resume' });
    application.services.appState.setForeground(false);

    await application.services.crashHandler.emitFatalError(new TypeError('Private'));

    expect((await listSentEvents(application)).at(-1)?.properties).toEqual({
      errorType: 'TypeError',
      isFatal: true,
      breadcrumbs: [
        'app_launched',
        'session_started',
        'session_paused',
        'session_resumed',
        'app_backgrounded',
      ],
    });
  });

  test.each([Object.assign(new Error(), { name: 'Private' }), 'Private', undefined])(
    'has the type Other for %p',
    async (error) => {
      const application = await launchWithConsent();

      await application.services.crashHandler.emitFatalError(error);

      expect(await listSentEvents(application)).toMatchObject([
        { properties: { errorType: 'Other' } },
      ]);
    },
  );

  test('holds the last 20 breadcrumbs', async () => {
    const application = await launchWithConsent();
    for (let index = 0; index < 25; index++) application.breadcrumbs.addBreadcrumb('screen_mixer');

    await application.services.crashHandler.emitFatalError(new Error());

    expect(await listSentEvents(application)).toMatchObject([
      { properties: { breadcrumbs: Array<string>(20).fill('screen_mixer') } },
    ]);
  });

  test('is sent once for a handled error that repeats', async () => {
    const application = await launchWithConsent();

    application.errorReporter.reportError('sound', new RangeError('Private'));
    application.errorReporter.reportError('sound', new RangeError('Private'));

    expect(await listSentEvents(application)).toEqual([
      {
        name: 'crash',
        properties: { errorType: 'RangeError', isFatal: false, breadcrumbs: ['app_launched'] },
      },
    ]);
  });

  test('is not sent when the stored opt-out cannot be read', async () => {
    const services = createFakeServices();
    services.database.unreadableTableName = 'values';

    await launchApplication(services);

    expect(services.analytics.requestCount).toBe(0);
  });
});
