import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { ONE_MINUTE_PRESET } from '../../harness/launch-with-session';
import { pressControl } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../harness/render-app';

const WATCH_LABEL = 'Watch video for 24h ad-free';

/** The next completed session is the third since the last ad. */
async function renderWithAdDue(services = createFakeServices()) {
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('setups', [{ id: 'focus', preset: ONE_MINUTE_PRESET }]);
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, checkinsOn: false });
    transaction.setValue('completedCountSinceAd', 2);
  });
  await renderApp(services, '/settings');
  return services;
}

async function completeSessionOnScreen(services: FakeServices) {
  await pressControl('tab', 'Focus');
  await pressButton('Start');
  await advanceTime(services, MINUTE_MS);
  await pressButton('Done');
}

async function openInterstitial(services?: FakeServices) {
  const renderedServices = await renderWithAdDue(services);
  await completeSessionOnScreen(renderedServices);
  return renderedServices;
}

async function pressWatchVideo(services?: FakeServices) {
  const renderedServices = await renderWithAdDue(services);
  await pressButton('Store');
  await pressButton(WATCH_LABEL);
  return renderedServices;
}

describe('after the reward callback at 9:00 on Monday', () => {
  async function earnPass() {
    const services = await pressWatchVideo();
    await advanceTime(services, 2000);
    return services;
  }

  test('the Store shows the expiry at +24 hours', async () => {
    await earnPass();

    expect(screen.getByText('Ad-free until Tue, Jun 16, 9:00 AM')).toBeOnTheScreen();
  });

  test('no ad follows the third session', async () => {
    const services = await earnPass();
    await pressButton('Back');

    await completeSessionOnScreen(services);

    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  test('the expiry disappears after 24 hours', async () => {
    await advanceTime(await earnPass(), DAY_MS);

    expect(screen.queryByText(/^Ad-free until/)).toBeNull();
  });
});

describe('the rewarded video', () => {
  test('says when none is available', async () => {
    const services = createFakeServices();
    services.ads.availableAd = undefined;

    await pressWatchVideo(services);

    expect(screen.getByText('No video available right now')).toBeOnTheScreen();
  });

  test('grants nothing when it is closed early', async () => {
    const services = await pressWatchVideo();

    await pressButton('Close ad');
    await advanceTime(services, MINUTE_MS);

    expect(screen.queryByText(/^Ad-free until/)).toBeNull();
  });

  test('does not play in the background', async () => {
    const services = await pressWatchVideo();

    await runAndFlush(() => services.appState.setForeground(false));
    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  });

  test('does not open when it loads after the user has left the Store', async () => {
    const services = createFakeServices();
    services.ads.loadDurationMs = 1000;
    await pressWatchVideo(services);

    await pressButton('Back');
    await advanceTime(services, 1000);

    expect(screen.queryByText('Advertisement')).toBeNull();
  });
});

describe("the ad after the summary's Done", () => {
  test('is labelled', async () => {
    await openInterstitial();

    expect(screen.getByRole('header', { name: 'Advertisement' })).toBeOnTheScreen();
  });

  test('starts muted', async () => {
    expect((await openInterstitial()).ads.isMuted).toBe(true);
  });

  test('can be unmuted', async () => {
    const services = await openInterstitial();

    await pressButton('Unmute');

    expect(services.ads.isMuted).toBe(false);
  });

  test('cannot be closed before 5 seconds', async () => {
    await advanceTime(await openInterstitial(), 4999);

    expect(screen.getByText('You can close this in 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close ad' })).toBeNull();
  });

  test('can be closed after 5 seconds', async () => {
    await advanceTime(await openInterstitial(), 5000);

    await pressButton('Close ad');

    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  test('can be closed after 1 second when its video has not started', async () => {
    const services = createFakeServices();
    services.ads.show = () => ({
      Video: () => null,
      setMuted: jest.fn(),
      setPaused: jest.fn(),
      close: jest.fn(),
    });

    await advanceTime(await openInterstitial(services), 1000);

    expect(screen.getByRole('button', { name: 'Close ad' })).toBeEnabled();
  });

  test('can be reported', async () => {
    const services = await openInterstitial();

    await pressButton('Report');
    await pressButton('It is misleading');

    expect(services.ads.reports).toEqual([{ adId: 'sample-tea', reason: 'misleading' }]);
  });

  test('says when a report was not sent', async () => {
    const services = await openInterstitial();
    services.ads.isBackendReachable = false;

    await pressButton('Report');
    await pressButton('It is misleading');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The report was not sent/);
  });

  test("opens the advertiser's link", async () => {
    const services = await openInterstitial();

    await pressButton('Learn more');

    expect(services.ads.openedLinks).toEqual(['https://example.com/tea']);
  });
});

test('a backend that never responds blocks no screen', async () => {
  const services = createFakeServices();
  const neverResolve = () => new Promise<never>(() => undefined);
  services.ads.load = neverResolve;
  services.analytics.sendEvents = neverResolve;
  services.billing.verify = neverResolve;
  services.featureFlags.fetchFlags = neverResolve;

  await pressWatchVideo(services);
  await pressButton('Restore purchases');
  await pressButton('Back');
  await completeSessionOnScreen(services);
  await pressButton('Start');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
