import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Modal } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { pressStart, typeText } from '../../harness/operate-controls';
import { advanceTime, pressButton, suspendApp } from '../../harness/render-app';

const ONE_ROUND = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });
const FOUR_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 4 });

function listOpenModals() {
  return screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
}

describe('End', () => {
  test.each([
    [0.5, /nothing will be logged/],
    [10, /^Keep 10 min$/],
    [23, /23 min as a completed session/],
  ])('after %d of 25 minutes says %s', async (minuteCount, expectedMessage) => {
    const { services } = await pressStart(ONE_ROUND);
    await advanceTime(services, minuteCount * MINUTE_MS);

    await pressButton('End');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    [0.5, ['Discard session']],
    [95, ['Discard session', 'Discard']],
  ])('after %d minutes discards the session with %j', async (minuteCount, buttonNames) => {
    const { services, storage } = await pressStart(FOUR_ROUNDS);
    await suspendApp(services, minuteCount * MINUTE_MS);

    await pressButton('End');
    for (const name of buttonNames) await pressButton(name);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(storage.getRecords('sessions')).toEqual([]);
  });

  test('can keep the session after a cancelled Discard', async () => {
    const { services, storage } = await pressStart(ONE_ROUND);
    await suspendApp(services, 10 * MINUTE_MS);
    await pressButton('End');
    await pressButton('Discard session');

    await pressButton('Cancel');
    await pressButton('Keep 10 min');

    expect(storage.getRecords('sessions')).toMatchObject([{ status: 'completed', actualSec: 600 }]);
  });

  test('asks only for the last round of a forgotten timer', async () => {
    const { services } = await pressStart(FOUR_ROUNDS);
    await suspendApp(services, 86 * MINUTE_MS);
    await pressButton('Keep working');
    await suspendApp(services, 9 * HOUR_MS);

    await pressButton('End');

    expect(screen.getByText(/Earlier rounds add 50 min/)).toBeOnTheScreen();
  });

  test('keeps its native modal when a meditation passes 240 minutes behind it', async () => {
    const { services } = await pressStart(buildMeditatePreset({ kind: 'open' }));
    await pressButton('End');
    const [modal] = listOpenModals();

    await suspendApp(services, 9 * HOUR_MS);

    expect(listOpenModals().map((openModal) => openModal === modal)).toEqual([true]);
  });

  test('logs the entered length of a meditation whose timer was left running', async () => {
    const { services, storage } = await pressStart(buildMeditatePreset({ kind: 'open' }));
    await suspendApp(services, 9 * HOUR_MS);

    await pressButton('End');
    await typeText('Minutes', '35');
    await pressButton('End session');

    expect(storage.getRecords('sessions')).toMatchObject([
      { status: 'completed', actualSec: 2100 },
    ]);
  });
});

describe('the summary', () => {
  test("shows an edited length in today's total", async () => {
    const { services } = await pressStart(FOUR_ROUNDS);
    await suspendApp(services, 115 * MINUTE_MS);

    await pressButton('Edit length');
    await typeText('Minutes', '80');
    await pressButton('Save');

    expect(screen.getByText('1 h 20 min today')).toBeOnTheScreen();
  });

  test.each(['Save', 'Close'])('stores a note on %s', async (buttonName) => {
    const { services, storage } = await pressStart(ONE_ROUND);
    await suspendApp(services, 25 * MINUTE_MS);

    await pressButton('Add a note');
    await typeText('Note', 'Fixed the parser');
    await pressButton(buttonName);

    expect(storage.getRecords('sessions')).toMatchObject([{ note: 'Fixed the parser' }]);
  });

  test('offers the final break as a countdown', async () => {
    const { services } = await pressStart(ONE_ROUND);
    await advanceTime(services, 25 * MINUTE_MS);

    await pressButton('Take a break (5 min)');

    expect(screen.getByRole('timer')).toHaveTextContent('05:00');
  });

  test('is not announced after a drift-off meditation', async () => {
    const { services } = await pressStart(buildMeditatePreset({ durationMin: 10, fadeSec: 60 }));
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await advanceTime(services, 10 * MINUTE_MS);

    expect(announceSpy).not.toHaveBeenCalled();
  });

  test("returns to the mode's screen", async () => {
    const { services } = await pressStart(ONE_ROUND);
    await advanceTime(services, 25 * MINUTE_MS);

    await pressButton('Done');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Focus');
  });
});
