import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { LayoutRectangle } from 'react-native';

import { Section } from '../layout/section';
import { Overlay } from '../overlays/overlay';
import { Text } from '../theme/text';
import { Button } from './button';
import { PressGuardRoot, PressGuardScope, PressGuardViewport } from './press-guard';

function advanceTimers(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function sendEvent(eventName: 'pressIn' | 'press' | 'accessibilityTap') {
  fireEvent(screen.getByRole('button'), eventName);
}

/** Unlike `fireEvent.press`, this respects the `pointerEvents` of the native view. */
function tapButton() {
  return userEvent.press(screen.getByRole('button'));
}

/** The event goes to the nearest view with a layout listener, at or above the element of `role`. */
function sendLayout(role: 'button' | 'header', changes: Partial<LayoutRectangle> = {}) {
  const layout = { x: 0, y: 0, width: 160, height: 48, ...changes };
  fireEvent(screen.getByRole(role), 'layout', { nativeEvent: { layout } });
}

const onPress = jest.fn();

function renderViewport() {
  render(
    <PressGuardViewport>
      <Text accessibilityRole="header">Today</Text>
      <Button label="Show more" onPress={onPress} />
    </PressGuardViewport>,
  );
  sendLayout('header', { height: 500 });
  advanceTimers(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
});

describe.each([
  [399, 0],
  [400, 1],
])('after %i ms a press calls the handler %i times', (delayMs, callCount) => {
  test('when the button has appeared', async () => {
    render(<Button label="Pause" onPress={onPress} />);

    advanceTimers(delayMs);
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  test('when the label has changed', async () => {
    render(<Button label="Pause" onPress={onPress} />);
    advanceTimers(1000);

    screen.rerender(<Button label="Resume" onPress={onPress} />);
    advanceTimers(delayMs);
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  test.each([
    ['the button has moved down', 'button', { y: 64 }],
    ['the button has moved sideways', 'button', { x: 24 }],
    ['the button has become wider', 'button', { width: 328 }],
    ['its section has moved', 'header', { y: 64 }],
  ] as const)('when %s', async (_change, role, changes) => {
    render(
      <Section title="Sound">
        <Button label="Save" onPress={onPress} />
      </Section>,
    );
    sendLayout(role);
    advanceTimers(1000);

    sendLayout(role, changes);
    advanceTimers(delayMs);
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  test('when its viewport has grown', async () => {
    renderViewport();

    sendLayout('header', { height: 560 });
    advanceTimers(delayMs);
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  test('when its scope was reset', async () => {
    const buildScope = (isFocused: boolean) => (
      <PressGuardScope resetKey={isFocused}>
        <Button label="Start" onPress={onPress} />
      </PressGuardScope>
    );
    render(buildScope(false));
    advanceTimers(1000);

    screen.rerender(buildScope(true));
    advanceTimers(delayMs);
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  test.each([
    [
      'closed',
      <Overlay key="overlay" isOpen={false} onClose={jest.fn()}>
        {null}
      </Overlay>,
    ],
    ['unmounted', null],
  ])('when an overlay has %s', async (_change, closedOverlay) => {
    const button = <Button label="Start" onPress={onPress} />;
    render(
      <PressGuardRoot>
        {button}
        <Overlay key="overlay" isOpen onClose={jest.fn()}>
          {null}
        </Overlay>
      </PressGuardRoot>,
    );
    advanceTimers(1000);

    screen.rerender(
      <PressGuardRoot>
        {button}
        {closedOverlay}
      </PressGuardRoot>,
    );
    advanceTimers(delayMs);
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });
});

test('ignores a release after the label has changed under the finger', () => {
  render(<Button label="Pause" onPress={onPress} />);
  advanceTimers(1000);
  sendEvent('pressIn');

  screen.rerender(<Button label="Resume" onPress={onPress} />);
  advanceTimers(1000);
  sendEvent('press');

  expect(onPress).not.toHaveBeenCalled();
});

describe('a button whose label has ticked under one actionId', () => {
  function buildButton(label: string) {
    return <Button label={label} actionId="keep" onPress={onPress} />;
  }

  test('accepts a press at once', async () => {
    render(buildButton('Keep 12 min'));
    advanceTimers(1000);

    screen.rerender(buildButton('Keep 13 min'));
    await tapButton();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts the release of an earlier press', () => {
    render(buildButton('Keep 12 min'));
    advanceTimers(1000);
    sendEvent('pressIn');

    screen.rerender(buildButton('Keep 13 min'));
    sendEvent('press');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test('accepts rapid presses of a button that keeps its label', async () => {
  render(<Button label="+5 min" onPress={onPress} />);
  advanceTimers(1000);

  await tapButton();
  screen.rerender(<Button label="+5 min" onPress={() => void onPress()} />);
  await tapButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  ['has become higher', { height: 72 }],
  ['has moved sideways by less than half of a touch target', { x: 23 }],
])('accepts a press of a button that %s', async (_change, changes) => {
  render(<Button label="Save" onPress={onPress} />);
  advanceTimers(1000);
  sendLayout('button');

  sendLayout('button', changes);
  await tapButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press in a viewport that has shrunk', async () => {
  renderViewport();

  sendLayout('header', { height: 440 });
  await tapButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts an activation by VoiceOver at once', () => {
  render(<Button label="Pause" onPress={onPress} />);

  sendEvent('accessibilityTap');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores an activation of a disabled button by VoiceOver', () => {
  render(<Button label="Pause" isDisabled onPress={onPress} />);

  sendEvent('accessibilityTap');

  expect(onPress).not.toHaveBeenCalled();
});

test('does not present a guarded button as disabled', () => {
  render(<Button label="Pause" onPress={onPress} />);

  expect(screen.getByRole('button')).toBeEnabled();
});
