import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildActiveSession, buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { pressStart } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, suspendApp } from '../../harness/render-app';

const ONE_ROUND = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });
const FOUR_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 4 });

describe('acceptance check 2: a 25/5 × 1 focus session on a locked phone', () => {
  test('alerts at its end', async () => {
    const { services } = await pressStart(ONE_ROUND);

    await suspendApp(services, 25 * MINUTE_MS);

    expect(services.notifications.delivered).toMatchObject([
      { timestampMs: START_MS + 25 * MINUTE_MS, sound: 'bowl' },
    ]);
  });

  test('is logged as completed', async () => {
    const { services, storage } = await pressStart(ONE_ROUND);

    await suspendApp(services, 25 * MINUTE_MS);

    expect(storage.getRecords('sessions')).toMatchObject([
      { status: 'completed', actualSec: 1500 },
    ]);
  });
});

test.each([
  [0, '10:00'],
  [1000, '09:59'],
])(
  'acceptance check 3: %i ms after a two-minute pause at 10:00, the timer shows %s',
  async (delayMs, expectedTime) => {
    const { services } = await pressStart(ONE_ROUND);
    await advanceTime(services, 15 * MINUTE_MS);
    await pressButton('Pause');
    await advanceTime(services, 2 * MINUTE_MS);

    await pressButton('Resume');
    await advanceTime(services, delayMs);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  },
);

test('acceptance check 4: a meditation ended after 40 seconds is not logged', async () => {
  const { services, storage } = await pressStart(buildMeditatePreset());
  await advanceTime(services, 40_000);

  await pressButton('End');
  await pressButton('End session');

  expect(screen.getByText('Not logged')).toBeOnTheScreen();
  expect(storage.getRecords('sessions')).toEqual([]);
});

test('acceptance check 5: each phase of box breathing lasts 4 seconds', async () => {
  const { services } = await pressStart(DEFAULT_PRESETS.breathe);
  await advanceTime(services, 5000);

  for (const name of ['Inhale', 'Hold', 'Exhale', 'Hold', 'Inhale']) {
    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
    await advanceTime(services, 3999);
    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
    await advanceTime(services, 1);
  }
});

test('counts the breaths', async () => {
  const { services } = await pressStart(DEFAULT_PRESETS.breathe);

  await advanceTime(services, 21_000);

  expect(screen.getByText('Breath 2 of 15')).toBeOnTheScreen();
});

test('shows the interval bells of a meditation on its dial', async () => {
  await pressStart({ ...DEFAULT_PRESETS.meditate, settleSec: 0, intervalMin: 2 });

  expect(screen.getAllByTestId('dial-mark')).toHaveLength(4);
});

test('ignores a second Start while the permission prompt is open', async () => {
  const services = createFakeServices();
  const requestAccess = jest.spyOn(services.notifications, 'requestAccess');
  requestAccess.mockReturnValue(new Promise(() => {}));
  await pressStart(ONE_ROUND, { services });

  await pressButton('Start');

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

describe('the running session', () => {
  test('opens with the remaining time after a kill', async () => {
    const { services } = await pressStart(ONE_ROUND);
    screen.unmount();
    services.clock.jumpTime(15 * MINUTE_MS);

    await renderApp(services);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  test('is reached again through the bar above the tabs', async () => {
    const { services } = await pressStart(ONE_ROUND);
    await pressButton('Back');
    await advanceTime(services, MINUTE_MS);

    await pressButton('Open the running session');

    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });

  test('is extended by five minutes on "+5 min"', async () => {
    await pressStart(ONE_ROUND);

    await pressButton('+5 min');

    expect(screen.getByRole('timer')).toHaveTextContent('30:00');
  });

  test('goes to the next round on "Skip break"', async () => {
    const { services } = await pressStart(FOUR_ROUNDS);
    await advanceTime(services, 26 * MINUTE_MS);

    await pressButton('Skip break');

    expect(screen.getByText('Round 2 of 4')).toBeOnTheScreen();
  });

  test('announces a phase change', async () => {
    const { services } = await pressStart(FOUR_ROUNDS);
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await advanceTime(services, 25 * MINUTE_MS);

    expect(announceSpy).toHaveBeenLastCalledWith('Break');
  });

  test('counts up in an open-ended meditation', async () => {
    const { services } = await pressStart(buildMeditatePreset({ kind: 'open' }));

    await advanceTime(services, 75_000);

    expect(screen.getByRole('timer')).toHaveTextContent('01:15');
  });

  test('warns when notifications are denied', async () => {
    const services = createFakeServices();
    services.notifications.promptResponse = 'denied';

    await pressStart(ONE_ROUND, { services });

    expect(screen.getByText(/timer ends may be missed in the background/)).toBeOnTheScreen();
  });

  test('offers the permission prompt when a widget started the first session', async () => {
    const services = createFakeServices();
    await seedDatabase(services, (transaction) =>
      transaction.setValue('activeSession', buildActiveSession(ONE_ROUND, START_MS)),
    );
    await renderApp(services, '/session');

    await pressButton('Turn on');

    expect(services.notifications.promptCount).toBe(1);
  });

  test('says that a pause could not be saved', async () => {
    const { services } = await pressStart(ONE_ROUND);
    services.database.isDiskFull = true;

    await pressButton('Pause');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  test('says that a finished session is not saved yet', async () => {
    const { services } = await pressStart(ONE_ROUND);
    services.database.isDiskFull = true;

    await advanceTime(services, 25 * MINUTE_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });
});
