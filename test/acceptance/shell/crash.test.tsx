import { screen } from 'expo-router/testing-library';

import { startSetup } from '../../../src/application/session/start-session';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { createFakeServices } from '../../harness/fake-services';
import { pressControl } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../harness/render-app';

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation();

describe('a screen that crashes', () => {
  /** The History screen reads the first weekday while it renders. */
  async function crashHistoryDuringFocus() {
    const services = createFakeServices();
    const application = await renderApp(services);
    await runAndFlush(() => startSetup(application, 'focus'));
    services.device.getFirstWeekday = () => {
      throw new Error('the locale has no calendar');
    };
    await pressControl('tab', 'History');
    return services;
  }

  test('is reported', async () => {
    const services = await crashHistoryDuringFocus();

    expect(services.device.loggedErrors.map(({ source }) => source)).toContain('screen');
  });

  test('returns to the previous tab on Go back', async () => {
    await crashHistoryDuringFocus();

    await pressButton('Go back');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Focus');
  });

  test('leaves the timer running', async () => {
    const services = await crashHistoryDuringFocus();

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('24:00')).toBeOnTheScreen();
  });
});

describe('a crash of the root layout', () => {
  /** The root layout renders the ad outside every route. */
  async function openCrashingAd() {
    const services = createFakeServices();
    services.ads.show = () => ({
      Video: () => {
        throw new Error('the video view failed to render');
      },
      setMuted: jest.fn(),
      setPaused: jest.fn(),
      close: jest.fn(),
    });
    await renderApp(services);
    await pressControl('tab', 'Settings');
    await pressButton('Store');
    await pressButton(/^Watch video/);
    return services;
  }

  test('is reported', async () => {
    const services = await openCrashingAd();

    expect(services.device.loggedErrors.map(({ source }) => source)).toEqual(['screen']);
  });

  test('returns to the tabs after Try again', async () => {
    await openCrashingAd();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Focus');
  });
});
