import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { ONE_MINUTE_PRESET } from '../../harness/launch-with-session';
import { moveSlider, pressStart } from '../../harness/operate-controls';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAndFlush,
  suspendApp,
} from '../../harness/render-app';

const ONE_ROUND = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });

describe('check-ins', () => {
  test('show the clarity shift on the summary', async () => {
    const { services } = await pressStart(ONE_MINUTE_PRESET, { checkinsOn: true });
    await moveSlider('Clarity', 'valueChange', 4);
    await pressButton('Continue');
    await advanceTime(services, MINUTE_MS);

    await moveSlider('Clarity', 'valueChange', 7);
    await pressButton('Continue');

    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('store nothing for an untouched slider', async () => {
    const { storage } = await pressStart(ONE_ROUND, { checkinsOn: true });

    await pressButton('Continue');

    expect(storage.getValue('activeSession')).not.toHaveProperty('preClarity');
  });

  test.each([
    [9999, 'Before you begin'],
    [10_000, 'Round 1 of 1'],
  ])('without input for %i ms show "%s"', async (delayMs, expectedText) => {
    const { services } = await pressStart(ONE_ROUND, { checkinsOn: true });

    await advanceTime(services, delayMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('wait after any input', async () => {
    const { services } = await pressStart(ONE_ROUND, { checkinsOn: true });
    await moveSlider('Clarity', 'valueChange', 4);

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByRole('header', { name: 'Before you begin' })).toBeOnTheScreen();
  });

  test('wait while a screen reader is on', async () => {
    const services = createFakeServices();
    services.device.hasScreenReader = true;
    await pressStart(ONE_ROUND, { checkinsOn: true, services });

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByRole('header', { name: 'Before you begin' })).toBeOnTheScreen();
  });

  test('start the session when the phone is locked on them', async () => {
    const { services } = await pressStart(ONE_ROUND, { checkinsOn: true });

    await suspendApp(services, 5 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });

  test('stay open under Control Center', async () => {
    const { services } = await pressStart(ONE_ROUND, { checkinsOn: true });

    await runAndFlush(() => services.appState.setInactive(true));

    expect(screen.getByRole('header', { name: 'Before you begin' })).toBeOnTheScreen();
  });

  test('start no session when the user sets a rating and goes back', async () => {
    const { storage } = await pressStart(ONE_ROUND, { checkinsOn: true });
    await moveSlider('Clarity', 'valueChange', 4);

    await pressButton('Back');

    expect(storage.getValue('activeSession')).toBeUndefined();
  });

  test('come after the session is saved', async () => {
    const { services, storage } = await pressStart(ONE_MINUTE_PRESET, { checkinsOn: true });
    await pressButton('Skip');

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('After your session')).toBeOnTheScreen();
    expect(storage.getRecords('sessions')).toHaveLength(1);
  });

  test('do not follow a drift-off meditation', async () => {
    const { services } = await pressStart(buildMeditatePreset({ durationMin: 10, fadeSec: 60 }), {
      checkinsOn: true,
    });

    await advanceTime(services, 10 * MINUTE_MS);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });
});

describe('the first check-in', () => {
  test('can turn check-ins off, and then starts the session', async () => {
    const { storage } = await pressStart(ONE_ROUND, { checkinsOn: true });

    await pressButton('Turn off check-ins');

    expect(storage.getValue('settings').checkinsOn).toBe(false);
    expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  });

  test('is the only one that explains itself', async () => {
    const { services } = await pressStart(ONE_ROUND, { checkinsOn: true });
    expect(screen.getByText(/to see what helps/)).toBeOnTheScreen();

    await pressButton('Skip');
    await suspendApp(services, 25 * MINUTE_MS);

    expect(screen.queryByText(/to see what helps/)).toBeNull();
  });
});

describe('the post check-in', () => {
  async function startRound() {
    const launch = await pressStart(ONE_MINUTE_PRESET, { checkinsOn: true });
    await pressButton('Skip');
    return launch;
  }

  async function finishRound() {
    const launch = await startRound();
    await advanceTime(launch.services, MINUTE_MS);
    return launch;
  }

  test('stays when the phone is locked before a rating', async () => {
    const { services } = await finishRound();

    await suspendApp(services, MINUTE_MS);

    expect(screen.getByText('After your session')).toBeOnTheScreen();
  });

  test('stores a rating when the phone is locked on it', async () => {
    const { services, storage } = await finishRound();
    await moveSlider('Clarity', 'valueChange', 8);

    await suspendApp(services, MINUTE_MS);

    expect(storage.getRecords('sessions')).toMatchObject([{ postClarity: 8 }]);
  });

  test.each([
    ['Back', 8],
    ['Skip', undefined],
  ])('rated 8 and left with %s stores %s', async (buttonName, expectedClarity) => {
    const { storage } = await finishRound();
    await moveSlider('Clarity', 'valueChange', 8);

    await pressButton(buttonName);
    await runAndFlush();

    expect(storage.getRecords('sessions')[0]!.postClarity).toBe(expectedClarity);
  });

  test('closes on Back once its rating is saved', async () => {
    await finishRound();
    await moveSlider('Clarity', 'valueChange', 8);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  describe('with a rating that cannot be saved', () => {
    async function rateOnFullDisk() {
      const { services } = await finishRound();
      await moveSlider('Clarity', 'valueChange', 8);
      services.database.isDiskFull = true;
    }

    test('shows the failure on Back', async () => {
      await rateOnFullDisk();

      await pressButton('Back');

      expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved. Free up/);
    });

    test('closes on a second Back', async () => {
      await rateOnFullDisk();
      await pressButton('Back');

      await pressButton('Back');

      expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    });
  });

  test('is not skipped behind the mixer', async () => {
    const { services } = await startRound();
    await pressButton(/^Mixer/);
    await advanceTime(services, MINUTE_MS);
    await advanceTime(services, MINUTE_MS);

    await pressButton('Back');

    expect(screen.getByText('After your session')).toBeOnTheScreen();
  });

  test('expires when the session ended in the background two hours ago', async () => {
    const { services } = await startRound();
    await runAndFlush(() => services.appState.setForeground(false));
    await advanceTime(services, MINUTE_MS);

    await suspendApp(services, 2 * HOUR_MS);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('is not offered again after Skip and a relaunch', async () => {
    const { services } = await finishRound();
    await pressButton('Skip');
    screen.unmount();

    await renderApp(services);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('can be skipped when writes fail', async () => {
    const { services } = await finishRound();
    services.database.isDiskFull = true;

    await pressButton('Skip');

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });
});
