import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { formatDay } from '../../../src/text/time/format-day';
import { buildFocusPreset } from '../../builders/records';
import type { FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { pressStart, typeText } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, suspendApp } from '../../harness/render-app';

const ONE_ROUND = buildFocusPreset({ workMin: 25, cycles: 1 });
const TWO_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });
const WAITING_ROUNDS = buildFocusPreset({ ...TWO_ROUNDS, waitsBetweenPhases: true });
const DEEP_WORK = buildFocusPreset({ workMin: 90, cycles: 1 });

/** Relaunches the app, and returns the completed minutes of each day. Tests start at 09:00. */
async function readDailyMinutes(services: FakeServices) {
  screen.unmount();
  const dailySeconds = (await launchApplication(services)).getDailySeconds();
  return Object.fromEntries(
    [...dailySeconds].map(([day, totalSec]) => [formatDay(day, 'iso'), totalSec / 60]),
  );
}

describe('a meeting after 75 of 90 minutes', () => {
  async function pressEndForMeeting() {
    const { services } = await pressStart(DEEP_WORK);
    await suspendApp(services, 75 * MINUTE_MS);
    await pressButton('End');
    return services;
  }

  test.each([
    [['Keep 1 h 15 min'], { '2026-06-15': 75 }],
    [['End as abandoned'], {}],
    [['End as abandoned', 'Keep 1 h 15 min'], { '2026-06-15': 75 }],
  ])('ended with %j counts %j', async (buttonNames, expectedMinutes) => {
    const services = await pressEndForMeeting();

    for (const name of buttonNames) await pressButton(name);

    expect(await readDailyMinutes(services)).toEqual(expectedMinutes);
  });
});

test('a late return from a break counts only the time at the desk', async () => {
  const { services } = await pressStart(WAITING_ROUNDS);
  await suspendApp(services, 25 * MINUTE_MS);
  await pressButton('Start break');
  await suspendApp(services, 19 * MINUTE_MS);

  await pressButton('Start round 2');
  await suspendApp(services, 10 * MINUTE_MS);
  await pressButton('End');
  await pressButton('Keep 35 min');

  expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 35 });
});

describe('flow past the bell', () => {
  test('counts until Take break', async () => {
    const { services } = await pressStart(TWO_ROUNDS);
    await suspendApp(services, 28 * MINUTE_MS);

    await pressButton('Keep working');
    await suspendApp(services, 9 * MINUTE_MS);
    await pressButton('Take break');
    await suspendApp(services, 30 * MINUTE_MS);

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 62 });
  });

  test('is shown on Keep working while the timer waits', async () => {
    const { services } = await pressStart(WAITING_ROUNDS);
    await suspendApp(services, 25 * MINUTE_MS);

    await advanceTime(services, 12 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Keep working' })).toHaveTextContent(/\+12 min$/);
  });

  test('of the last round is added on the summary', async () => {
    const { services } = await pressStart(ONE_ROUND);
    await suspendApp(services, 25 * MINUTE_MS);
    await advanceTime(services, 12 * MINUTE_MS);

    await pressButton('Add 12 min since the bell');

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 37 });
  });

  test('of the last round is added only once', async () => {
    const { services } = await pressStart(ONE_ROUND);
    await suspendApp(services, 37 * MINUTE_MS);

    await pressButton('Add 12 min since the bell');

    expect(screen.queryByRole('button', { name: /since the bell/ })).toBeNull();
  });
});

describe('a forgotten timer', () => {
  test('in open-ended Focus counts the entered minutes', async () => {
    const { services } = await pressStart(buildFocusPreset({ isOpenEnded: true }));
    await suspendApp(services, 24 * HOUR_MS);

    await pressButton('End');
    await typeText('Minutes', '50');
    await pressButton('End session');

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 50 });
  });

  test('that was paused overnight counts the entered minutes for the day before Resume', async () => {
    const { services } = await pressStart(buildFocusPreset({ isOpenEnded: true }));
    await suspendApp(services, 9 * HOUR_MS);
    await pressButton('Pause');
    await suspendApp(services, 15 * HOUR_MS);

    await pressButton('Resume');
    await typeText('Minutes', '50');
    await pressButton('Keep and resume');
    await suspendApp(services, 20 * MINUTE_MS);
    await pressButton('End');
    await pressButton('End session');

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 50, '2026-06-16': 20 });
  });

  test('after Keep working counts the entered minutes and the next round', async () => {
    const { services } = await pressStart(TWO_ROUNDS);
    await suspendApp(services, 26 * MINUTE_MS);
    await pressButton('Keep working');
    await suspendApp(services, 5 * HOUR_MS);

    await pressButton('Take break');
    await typeText('Minutes', '40');
    await pressButton('Start break');
    await suspendApp(services, 30 * MINUTE_MS);

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 65 });
  });
});

describe('an overnight pause after 40 of 90 minutes', () => {
  async function relaunchNextDay() {
    const { services } = await pressStart(DEEP_WORK);
    await suspendApp(services, 40 * MINUTE_MS);
    await pressButton('Pause');
    screen.unmount();
    services.clock.jumpTime(24 * HOUR_MS);
    await renderApp(services);
    return services;
  }

  test('is kept for the day before with one tap', async () => {
    const services = await relaunchNextDay();

    await pressButton('Keep 40 min');

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 40 });
  });

  test('is not followed by the offer of a break', async () => {
    await relaunchNextDay();

    await pressButton('Keep 40 min');

    expect(screen.queryByRole('button', { name: /^Take a break/ })).toBeNull();
  });

  test('counts each part for its own day after Resume', async () => {
    const services = await relaunchNextDay();

    await pressButton('Resume');
    await suspendApp(services, 50 * MINUTE_MS);

    expect(await readDailyMinutes(services)).toEqual({ '2026-06-15': 40, '2026-06-16': 50 });
  });
});
