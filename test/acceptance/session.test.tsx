import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import type { Preset } from '../../src/domain/presets/preset';
import { DEFAULT_PRESETS } from '../../src/domain/presets/built-in-presets';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { buildFocusPreset, buildMeditatePreset } from '../builders/records';
import { START_MS } from '../fakes/fake-clock';
import { createFakeServices } from '../harness/fake-services';
import { seedDatabase } from '../harness/launch-application';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAndFlush,
  suspendApp,
} from '../harness/render-app';

const SINGLE_BLOCK = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });
const FOUR_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 4 });

async function pressStart(
  preset: Preset,
  { checkinsOn = false, services = createFakeServices() } = {},
) {
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('setups', [{ id: preset.mode, preset }]);
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, checkinsOn });
  });
  const { store } = await renderApp(services, `/${preset.mode}`);
  await pressButton('Start');
  return { services, store };
}

function setClarity(clarity: number) {
  const slider = screen.getByTestId('Clarity slider', { includeHiddenElements: true });
  return runAndFlush(() => fireEvent(slider, 'valueChange', clarity));
}

describe('acceptance check 2: a 25/5 × 1 focus session on a locked phone', () => {
  test('alerts at its end', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);

    await suspendApp(services, 25 * MINUTE_MS);

    expect(services.notifications.delivered).toMatchObject([
      { timestampMs: START_MS + 25 * MINUTE_MS, isSilent: false },
    ]);
  });

  test('is logged as completed', async () => {
    const { services, store } = await pressStart(SINGLE_BLOCK);

    await suspendApp(services, 25 * MINUTE_MS);

    expect(store.getRecords('sessions')).toMatchObject([{ status: 'completed', actualSec: 1500 }]);
  });
});

test.each([
  [0, '10:00'],
  [1000, '09:59'],
])(
  'acceptance check 3: %i ms after a two-minute pause at 10:00, the timer shows %s',
  async (delayMs, expectedTime) => {
    const { services } = await pressStart(SINGLE_BLOCK);
    await advanceTime(services, 15 * MINUTE_MS);
    await pressButton('Pause');
    await advanceTime(services, 2 * MINUTE_MS);

    await pressButton('Resume');
    await advanceTime(services, delayMs);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  },
);

test('acceptance check 4: a meditation ended after 40 seconds is not logged', async () => {
  const { services, store } = await pressStart(buildMeditatePreset());
  await advanceTime(services, 40_000);

  await pressButton('End');
  await pressButton('End session');

  expect(screen.getByText('Not logged')).toBeOnTheScreen();
  expect(store.getRecords('sessions')).toEqual([]);
});

test('acceptance check 5: each phase of box breathing lasts 4 seconds', async () => {
  const { services } = await pressStart(DEFAULT_PRESETS.breathe);

  for (const name of ['Inhale', 'Hold', 'Exhale', 'Hold', 'Inhale']) {
    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
    await advanceTime(services, 3999);
    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
    await advanceTime(services, 1);
  }
});

describe('the running session', () => {
  test('opens with the right time after a kill', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    screen.unmount();
    services.clock.jumpTime(15 * MINUTE_MS);

    await renderApp(services);

    expect(screen).toHavePathname('/session');
    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  test('is reached again through the bar above the tabs', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    await pressButton('Back');
    await advanceTime(services, MINUTE_MS);

    await pressButton('Open the running session');

    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });

  test('gains five minutes from "+5 min"', async () => {
    await pressStart(SINGLE_BLOCK);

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
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await advanceTime(services, 25 * MINUTE_MS);

    expect(announce).toHaveBeenLastCalledWith('Break');
  });

  test('counts up in an open-ended sit', async () => {
    const { services } = await pressStart(buildMeditatePreset({ kind: 'open' }));

    await advanceTime(services, 75_000);

    expect(screen.getByRole('timer')).toHaveTextContent('01:15');
  });

  test('renders nothing between two seconds', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    const listRenderedTypes = trackRenders();

    await advanceTime(services, 999);

    expect(listRenderedTypes()).toEqual([]);
  });

  test('renders only the time at the next second', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    const listRenderedTypes = trackRenders();

    await advanceTime(services, 1000);

    expect(listRenderedTypes()).toEqual(['Text']);
  });

  test('does not tick in the background', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    await runAndFlush(() => services.appState.setForeground(false));
    const startTimer = jest.spyOn(services.clock, 'startTimer');

    await advanceTime(services, 20 * MINUTE_MS);

    expect(startTimer).not.toHaveBeenCalled();
  });

  test('warns when notifications are denied', async () => {
    const services = createFakeServices();
    services.notifications.promptAnswer = 'denied';

    await pressStart(SINGLE_BLOCK, { services });

    expect(screen.getByText(/timer ends may be missed in the background/)).toBeOnTheScreen();
  });

  test('says that a pause could not be saved', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    services.database.failsWrites = true;

    await pressButton('Pause');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  test('says that a finished session is not saved yet', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    services.database.failsWrites = true;

    await advanceTime(services, 25 * MINUTE_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });
});

/** A native element gets a new props object each time that it renders. */
function trackRenders() {
  const listElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listElements().map(({ props }) => props));
  return () =>
    listElements()
      .filter(({ props }) => !previousProps.has(props))
      .map(({ type }) => type);
}

describe('End', () => {
  test.each([
    [0.5, /nothing will be logged/],
    [10, /an abandoned session of 10 min/],
    [23, /a completed session of 23 min/],
  ])('after %d of 25 minutes says %s', async (minuteCount, expectedMessage) => {
    const { services } = await pressStart(SINGLE_BLOCK);
    await advanceTime(services, minuteCount * MINUTE_MS);

    await pressButton('End');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can keep the finished rounds', async () => {
    const { services, store } = await pressStart(FOUR_ROUNDS);
    await suspendApp(services, 95 * MINUTE_MS);

    await pressButton('End');
    await pressButton('Keep 3 finished rounds');

    expect(store.getRecords('sessions')).toMatchObject([{ status: 'completed', actualSec: 4500 }]);
  });

  test('logs the stated length of a forgotten sit', async () => {
    const { services, store } = await pressStart(buildMeditatePreset({ kind: 'open' }));
    await suspendApp(services, 9 * HOUR_MS);

    await pressButton('End');
    fireEvent.changeText(screen.getByLabelText('Minutes'), '35');
    await pressButton('End session');

    expect(store.getRecords('sessions')).toMatchObject([{ status: 'completed', actualSec: 2100 }]);
  });
});

describe('check-ins', () => {
  test('give the clarity shift on the summary', async () => {
    const { services } = await pressStart(SINGLE_BLOCK, { checkinsOn: true });
    await setClarity(4);
    await pressButton('Continue');
    await advanceTime(services, 25 * MINUTE_MS);

    await setClarity(7);
    await pressButton('Continue');

    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('store nothing for an untouched slider', async () => {
    const { store } = await pressStart(SINGLE_BLOCK, { checkinsOn: true });

    await pressButton('Continue');

    expect(store.getValue('activeSession')).not.toHaveProperty('preClarity');
  });

  test.each([
    [9999, '/check-in'],
    [10_000, '/session'],
  ])('without input for %i ms lead to %s', async (delayMs, expectedPathname) => {
    const { services } = await pressStart(SINGLE_BLOCK, { checkinsOn: true });

    await advanceTime(services, delayMs);

    expect(screen).toHavePathname(expectedPathname);
  });

  test('wait after any input', async () => {
    const { services } = await pressStart(SINGLE_BLOCK, { checkinsOn: true });
    await setClarity(4);

    await advanceTime(services, MINUTE_MS);

    expect(screen).toHavePathname('/check-in');
  });

  test('wait while a screen reader is on', async () => {
    const services = createFakeServices();
    services.device.hasScreenReader = true;
    await pressStart(SINGLE_BLOCK, { checkinsOn: true, services });

    await advanceTime(services, MINUTE_MS);

    expect(screen).toHavePathname('/check-in');
  });

  test('start the session when the phone is locked on them', async () => {
    const { services } = await pressStart(SINGLE_BLOCK, { checkinsOn: true });

    await suspendApp(services, 5 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });

  test('come after the session is saved', async () => {
    const { services, store } = await pressStart(SINGLE_BLOCK, { checkinsOn: true });
    await pressButton('Skip');

    await advanceTime(services, 25 * MINUTE_MS);

    expect(screen.getByText('After your session')).toBeOnTheScreen();
    expect(store.getRecords('sessions')).toHaveLength(1);
  });

  test('do not follow a drift-off sit', async () => {
    const { services } = await pressStart(buildMeditatePreset({ durationMin: 10, fadeSec: 60 }), {
      checkinsOn: true,
    });
    await pressButton('Skip');

    await advanceTime(services, 10 * MINUTE_MS);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('offers the final break as a countdown', async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    await advanceTime(services, 25 * MINUTE_MS);

    await pressButton('Take a break (5 min)');

    expect(screen.getByRole('timer')).toHaveTextContent('05:00');
  });

  test("leads back to the mode's screen", async () => {
    const { services } = await pressStart(SINGLE_BLOCK);
    await advanceTime(services, 25 * MINUTE_MS);

    await pressButton('Done');

    expect(screen).toHavePathname('/focus');
  });
});
