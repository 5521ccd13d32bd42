import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../harness/fake-services';
import { pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp, runAndFlush } from '../../harness/render-app';

test('the analytics switch stores the opt-out', async () => {
  const { storage } = await renderApp(createFakeServices(), '/settings');

  await pressControl('switch', 'Analytics');

  expect(storage.getValue('settings').analyticsOn).toBe(false);
});

test('a crash event lists the screens that led to it', async () => {
  const services = createFakeServices();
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
