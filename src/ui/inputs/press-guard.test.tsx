import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Section } from '../layout/section';
import { Overlay } from '../overlays/overlay';
import { Button } from './button';
import { PressGuardRoot, PressGuardScope } from './press-guard';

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
function sendLayout(role: 'button' | 'header', layout: { y: number; height: number }) {
  fireEvent(screen.getByRole(role), 'layout', { nativeEvent: { layout } });
}

const onPress = jest.fn();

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
    ['the button', 'button'],
    ['its section', 'header'],
  ] as const)('when %s has moved', async (_viewName, role) => {
    render(
      <Section title="Sound">
        <Button label="Save" onPress={onPress} />
      </Section>,
    );
    sendLayout(role, { y: 0, height: 48 });
    advanceTimers(1000);

    sendLayout(role, { y: 64, height: 48 });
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

test('accepts a press of a button that has grown without moving', async () => {
  render(<Button label="Save" onPress={onPress} />);
  advanceTimers(1000);
  sendLayout('button', { y: 64, height: 48 });

  sendLayout('button', { y: 64, height: 72 });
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
