import { fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../harness/fake-services';
import { adjustControl, getAdjustable, pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp, runAndFlush } from '../../harness/render-app';

async function selectOption(pickerName: string, optionName: string) {
  await pressButton(pickerName);
  await pressControl('radio', optionName);
}

// fireGestureHandler always ends its gesture, so it cannot hold a button.
function setLongPressState(buttonName: string, oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId(buttonName);
  return runAndFlush(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
}

function advanceRepeatInterval() {
  return runAndFlush(() => jest.advanceTimersByTime(90));
}

describe('Focus', () => {
  test('shows the values of the selected preset', async () => {
    await renderApp(createFakeServices());

    await selectOption('Preset', 'Deep Work');

    expect(getAdjustable('Work dial')).toHaveAccessibilityValue({ text: '90 minutes' });
  });

  test('marks a changed preset as edited', async () => {
    await renderApp(createFakeServices());

    await pressButton('Increase Rounds');

    expect(screen.getByRole('button', { name: 'Preset' })).toHaveAccessibilityValue({
      text: 'Pomodoro (edited)',
    });
  });

  test('keeps a change after a relaunch', async () => {
    const services = createFakeServices();
    await renderApp(services);
    await pressButton('Decrease Break');

    screen.unmount();
    await renderApp(services);

    expect(getAdjustable('Break')).toHaveAccessibilityValue({ text: '4 min' });
  });

  test('adds 15 minutes for a quarter turn of the dial', async () => {
    await renderApp(createFakeServices());

    // The dial is 400 dp wide in the test window.
    await runAndFlush(() => {
      fireGestureHandler(getByGestureTestId('Work dial'), [
        { state: State.BEGAN, x: 200, y: 20 },
        { state: State.ACTIVE, x: 200, y: 20, translationX: 0, translationY: 0 },
        { state: State.ACTIVE, x: 380, y: 200, translationX: 180, translationY: 180 },
      ]);
      jest.runAllTicks();
    });

    expect(getAdjustable('Work')).toHaveAccessibilityValue({ text: '40 min' });
  });

  test('lets a screen reader turn the dial', async () => {
    await renderApp(createFakeServices());

    await adjustControl('Work dial', 'increment');

    expect(getAdjustable('Work')).toHaveAccessibilityValue({ text: '26 min' });
  });

  test('repeats a step from a long press until the release', async () => {
    await renderApp(createFakeServices());

    await setLongPressState('Increase Work', State.BEGAN, State.ACTIVE);
    await advanceRepeatInterval();
    await advanceRepeatInterval();
    await setLongPressState('Increase Work', State.ACTIVE, State.END);
    await advanceRepeatInterval();

    expect(getAdjustable('Work')).toHaveAccessibilityValue({ text: '28 min' });
  });

  test('offers a long break of three times the break', async () => {
    await renderApp(createFakeServices());
    await pressButton('Options');

    await pressControl('switch', 'Longer fourth break');

    expect(getAdjustable('Long break')).toHaveAccessibilityValue({ text: '15 min' });
  });

  test('shows a failed write beside the stored value', async () => {
    const services = createFakeServices();
    await renderApp(services);
    services.database.isDiskFull = true;

    await pressButton('Increase Work');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(getAdjustable('Work')).toHaveAccessibilityValue({ text: '25 min' });
  });
});

describe('Meditate', () => {
  test('has no length for an open-ended meditation', async () => {
    await renderApp(createFakeServices(), '/meditate');

    await pressControl('radio', 'Open-ended');

    expect(screen.queryByRole('adjustable', { name: /Length/ })).toBeNull();
  });

  test('gives an open-ended preset 10 minutes when it becomes a countdown', async () => {
    await renderApp(createFakeServices(), '/meditate');
    await selectOption('Preset', 'Open Sit');

    await pressControl('radio', 'Countdown');

    expect(getAdjustable('Length')).toHaveAccessibilityValue({ text: '10 min' });
  });

  test('summarizes the chosen strikes and set times in the Bells row', async () => {
    await renderApp(createFakeServices(), '/meditate');
    await pressButton('Bells');

    for (const radio of screen.getAllByRole('radio', { name: '3' })) {
      await runAndFlush(() => fireEvent.press(radio));
    }
    await pressControl('radio', 'Set times');
    await pressButton('Add a bell');
    await pressButton('Increase Time');

    expect(screen.getByText('Bowl × 3, at 6 min')).toBeOnTheScreen();
  });

  test('removes a set time', async () => {
    await renderApp(createFakeServices(), '/meditate');
    await selectOption('Bells', 'Set times');
    await pressButton('Add a bell');

    await pressButton('Remove bell');

    expect(screen.queryByRole('button', { name: 'At 5 min' })).toBeNull();
  });

  test('shows a dot on the dial for each interval bell', async () => {
    await renderApp(createFakeServices(), '/meditate');

    await selectOption('Preset', 'Interval Sit');

    expect(screen.getAllByTestId('dial-mark')).toHaveLength(3);
  });

  test('turns the interval bells off', async () => {
    await renderApp(createFakeServices(), '/meditate');
    await selectOption('Preset', 'Interval Sit');

    await selectOption('Bells', 'Off');

    expect(screen.queryByText(/every 5 min/)).toBeNull();
  });
});

describe('Breathe', () => {
  test('says when people use a built-in pattern', async () => {
    await renderApp(createFakeServices(), '/breathe');

    await pressButton('Pattern');

    expect(screen.getByRole('radio', { name: '4-7-8 Relax' })).toHaveTextContent(/In the evening/);
  });

  test('shows a caution for cyclic alertness', async () => {
    await renderApp(createFakeServices(), '/breathe');

    await selectOption('Pattern', 'Cyclic Alertness');

    expect(screen.getByText(/stop if you feel dizzy/)).toBeOnTheScreen();
  });

  test('says that three breaths of 19 seconds will not be logged', async () => {
    await renderApp(createFakeServices(), '/breathe');
    await selectOption('Pattern', '4-7-8 Relax');

    await pressButton('Decrease Breaths');

    expect(screen.getByText(/will not be logged/)).toBeOnTheScreen();
  });

  test('says that three minutes of box breathing run 3 min 12 s', async () => {
    await renderApp(createFakeServices(), '/breathe');

    await pressButton('Decrease Length');

    expect(screen.getByText('Runs 3 min 12 s')).toBeOnTheScreen();
  });

  test('steps a phase by half a second', async () => {
    await renderApp(createFakeServices(), '/breathe');
    await pressButton('Steps');

    await pressButton('Increase Exhale');
    await pressButton('Done');

    expect(screen.getByLabelText('Exhale 4.5 seconds')).toBeOnTheScreen();
  });

  test('says that haptics are off when haptic guidance is chosen', async () => {
    await renderApp(createFakeServices(), '/settings');
    await pressControl('radio', 'Off');
    await pressControl('tab', 'Breathe');

    await selectOption('Guidance', 'Haptic');
    await pressButton('Done');

    expect(screen.getByText(/Haptics are off/)).toBeOnTheScreen();
  });
});
