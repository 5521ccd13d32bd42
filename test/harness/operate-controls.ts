import { fireEvent, screen } from 'expo-router/testing-library';

import { runAndFlush } from './render-app';

export function pressControl(role: 'radio' | 'switch' | 'tab', name: string) {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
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
