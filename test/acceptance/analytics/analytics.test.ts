import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { isAnalyticsAllowed } from '../../../src/application/analytics/consent';
import { startSetup } from '../../../src/application/session/start-session';
import { seedConsent } from '../../harness/analytics-consent';
import { createFakeServices } from '../../harness/fake-services';
import { launchWithData } from '../../harness/launch-with-data';
import { completeSession } from '../../harness/launch-with-session';
import { pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp, runAndFlush } from '../../harness/render-app';

const QUESTION = 'Share anonymous usage and crash reports?';

async function renderSummary(settings = { analyticsOn: true }) {
  const application = await launchWithData({ settings: { ...settings, checkinsOn: false } });
  const { services } = application;
  await completeSession(application, services);
  return { ...(await renderApp(services, '/session')), services };
}

describe('the question on a summary', () => {
  test.each([
    ['Share', true],
    ['No thanks', false],
  ])('closes after "%s", and stores the choice', async (label, expected) => {
    const { storage } = await renderSummary();

    await pressButton(label);

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(storage.getValue('hasAnalyticsConsent')).toBe(expected);
  });

  test('needs no choice before Done', async () => {
    await renderSummary();

    await pressButton('Done');

    expect(screen.queryByText('Session complete')).toBeNull();
  });

  test('leaves analytics off when it is ignored', async () => {
    const { storage } = await renderSummary();

    await pressButton('Done');

    expect(isAnalyticsAllowed(storage)).toBe(false);
  });

  test('is not asked again on the next summary', async () => {
    const application = await renderSummary();
    await pressButton('Done');

    await runAndFlush(() => completeSession(application, application.services));
    await runAndFlush(() => router.navigate('/session'));

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is not asked after a session that was too short to log', async () => {
    const application = await launchWithData();
    await startSetup(application, 'focus');
    await application.sessionController.dispatchAction({ type: 'end' });

    await renderApp(application.services, '/session');

    expect(screen.getByText('Not logged')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is not asked after a stored opt-out', async () => {
    await renderSummary({ analyticsOn: false });

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

test('the analytics switch is off before a choice', async () => {
  await renderApp(createFakeServices(), '/settings');

  expect(screen.getByRole('switch', { name: 'Analytics' })).not.toBeChecked();
});

test('the analytics switch stores the opt-out', async () => {
  const services = createFakeServices();
  await seedConsent(services);
  const { storage } = await renderApp(services, '/settings');

  await pressControl('switch', 'Analytics');

  expect(storage.getValue('settings').analyticsOn).toBe(false);
});

test('a crash event lists the screens that led to it', async () => {
  const services = createFakeServices();
  await seedConsent(services);
  await renderApp(services, '/settings');
  await pressButton('Store');

  await runAndFlush(() => services.crashHandler.emitFatalError(new Error()));

  expect(services.analytics.events).toMatchObject([
    { properties: { breadcrumbs: ['app_launched', 'screen_settings', 'screen_store'] } },
  ]);
});

test('the badge-copy flag selects the encouraging text', async () => {
  const services = createFakeServices();
  services.featureFlags.flags = { adFrequency: 3, badgeCopyVariant: 'encouraging' };
  await renderApp(services, '/badges');

  await pressButton(/^Dew/);

  expect(screen.getByText(/Begin whenever you are ready\.$/)).toBeOnTheScreen();
});
