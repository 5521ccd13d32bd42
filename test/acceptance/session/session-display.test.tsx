import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { buildBreathePreset, buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { advanceUiTimers, pressControl, pressStart } from '../../harness/operate-controls';
import { advanceTime, pressButton, runAndFlush } from '../../harness/render-app';

const HAPTIC_PRESET = buildBreathePreset({ guidance: 'haptic' });

describe('haptic guidance', () => {
  test.each(['Back', /^Mixer/])('keeps the screen after %s awake and undimmed', async (button) => {
    const { services } = await pressStart(HAPTIC_PRESET);

    await pressButton(button);

    expect(services.display).toMatchObject({ isKeptAwake: true, isDimmed: false });
  });

  test('dims the session screen when the user returns to it', async () => {
    const { services } = await pressStart(HAPTIC_PRESET);
    await pressButton('Back');

    await pressButton('Return to session');

    expect(services.display.isDimmed).toBe(true);
  });

  test('dims a session screen that a link opens over the mixer', async () => {
    const { services } = await pressStart(HAPTIC_PRESET);
    await pressButton(/^Mixer/);

    await runAndFlush(() => router.push('/session'));

    expect(services.display.isDimmed).toBe(true);
  });
});

/** The status bar that was mounted last sets the style. */
function getStatusBarStyle(): unknown {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.style;
}

describe('in the light theme', () => {
  test.each([
    ['visual', '#1E2630'],
    ['haptic', '#EEF0F2'],
  ] as const)('%s guidance draws the phase word in %s', async (guidance, expectedColor) => {
    await pressStart(buildBreathePreset({ guidance }));

    expect(screen.getByRole('header', { name: 'Get ready' })).toHaveStyle({ color: expectedColor });
  });

  test('haptic guidance has a light status bar', async () => {
    await pressStart(buildBreathePreset({ guidance: 'haptic' }));

    expect(getStatusBarStyle()).toBe('light');
  });

  test('the mixer above haptic guidance has a dark status bar', async () => {
    await pressStart(buildBreathePreset({ guidance: 'haptic' }));

    await pressButton(/^Mixer/);

    expect(getStatusBarStyle()).toBe('dark');
  });
});

test.each([
  [400, 72],
  [140, 28],
  [64, 52],
])('a height of %d dp for the figure sets the time in size %d', async (height, expectedSize) => {
  await pressStart(buildFocusPreset());

  fireEvent(screen.getByRole('timer'), 'layout', { nativeEvent: { layout: { height } } });

  const style = screen.getByRole('timer').props.style as StyleProp<TextStyle>;
  expect(StyleSheet.flatten(style).fontSize).toBeCloseTo(expectedSize);
});

describe('Keep screen on', () => {
  async function openSessionWithSetting() {
    const { services } = await pressStart(buildFocusPreset());
    await pressButton('Back');
    await pressControl('tab', 'Settings');
    await pressControl('switch', 'Keep screen on');
    await pressButton('Open the running session');
    return services;
  }

  test('keeps the session screen awake', async () => {
    const { display } = await openSessionWithSetting();

    expect(display.isKeptAwake).toBe(true);
  });

  test('lets the summary sleep', async () => {
    const { display } = await openSessionWithSetting();

    await pressButton('End');
    await pressButton('End session');

    expect(display.isKeptAwake).toBe(false);
  });
});

describe('the controls', () => {
  /** Waits for the press guard first, which blocks a control that has just appeared. */
  async function canTouchPause() {
    await advanceUiTimers(1000);
    const style = screen.getByRole('button', { name: 'Pause' }).props.style as StyleProp<TextStyle>;
    return StyleSheet.flatten(style).pointerEvents !== 'none';
  }

  test.each([
    ['a meditation', 4999, true, buildMeditatePreset()],
    ['a meditation', 5000, false, buildMeditatePreset()],
    ['Focus', 5000, true, buildFocusPreset()],
  ])('of %s can be touched after %i ms: %s', async (_name, delayMs, expected, preset) => {
    const { services } = await pressStart(preset);

    await advanceTime(services, delayMs);

    expect(await canTouchPause()).toBe(expected);
  });

  test('return after a tap', async () => {
    const { services } = await pressStart(buildMeditatePreset());
    await advanceTime(services, 5000);

    await runAndFlush(() =>
      fireEvent(screen.getByTestId('running-session'), 'startShouldSetResponderCapture'),
    );

    expect(await canTouchPause()).toBe(true);
  });

  test('stay for a screen reader', async () => {
    const services = createFakeServices();
    services.device.hasScreenReader = true;
    await pressStart(buildMeditatePreset(), { services });

    await advanceTime(services, 5000);

    expect(await canTouchPause()).toBe(true);
  });
});

test('a meditation can hide its digits', async () => {
  await pressStart(buildMeditatePreset());

  await pressButton('Hide the time');

  expect(screen.queryByRole('timer')).toBeNull();
});
