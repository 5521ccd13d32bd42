import { fireEvent, screen } from 'expo-router/testing-library';

import type { Preset } from '../../src/domain/presets/preset';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { createFakeServices } from './fake-services';
import { seedDatabase } from './launch-application';
import { pressButton, renderApp, runAndFlush } from './render-app';

export function pressControl(role: 'radio' | 'switch' | 'tab', name: string) {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** Runs the timers of the controls, which do not use the application's clock. */
export function advanceUiTimers(durationMs: number) {
  return runAndFlush(() => jest.advanceTimersByTime(durationMs));
}

/** Keeps a finger on a button, by default for long enough to confirm a `HoldButton`. */
export async function holdButton(name: string, durationMs = 1500) {
  await runAndFlush(() => fireEvent(screen.getByRole('button', { name }), 'pressIn'));
  await advanceUiTimers(durationMs);
  const button = screen.queryByRole('button', { name });
  if (button) await runAndFlush(() => fireEvent(button, 'pressOut'));
}

export function typeText(label: string, text: string) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Finds a dial, a stepper or a slider. */
export function getAdjustable(name: string) {
  return screen.getByRole('adjustable', { name });
}

/** Changes a dial, a stepper or a slider as a screen reader does. */
export function adjustControl(name: string, actionName: 'increment' | 'decrement') {
  return runAndFlush(() =>
    fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function moveSlider(
  label: string,
  eventName: 'valueChange' | 'slidingComplete',
  value: number,
) {
  const slider = screen.getByTestId(`slider-${label}`, { includeHiddenElements: true });
  return runAndFlush(() => fireEvent(slider, eventName, value));
}

/** Opens the screen of the preset's mode and presses Start. */
export async function pressStart(
  preset: Preset,
  { checkinsOn = false, services = createFakeServices() } = {},
) {
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('setups', [{ id: preset.mode, preset }]);
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, checkinsOn });
  });
  const { storage } = await renderApp(services, `/${preset.mode}`);
  await pressButton('Start');
  return { services, storage };
}

export async function submitName(name: string) {
  await typeText('Name', name);
  await pressButton('Save');
}
