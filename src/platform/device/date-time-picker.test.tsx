import type NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Button } from 'react-native';

import { FakeClock } from '../../../test/fakes/fake-clock';
import { createDateTimePicker } from './date-time-picker';

// The system is in Tokyo, while `Date` is still in New York.
const VALUE = new Date('2026-06-15T12:00+09:00');
const MAXIMUM_DATE = new Date('2026-06-20T23:59+09:00');
const PICKED_DATE = new Date('2026-06-01T07:30+09:00');
const PICKED_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 540 } };

function renderPicker(os: 'ios' | 'android') {
  const shownPickers: ComponentProps<typeof NativePicker>[] = [];
  const showPicker = (props: ComponentProps<typeof NativePicker>) => {
    shownPickers.push(props);
    return null;
  };
  const onChange = jest.fn();
  const clock = new FakeClock();
  clock.setTimeZone('Asia/Tokyo');
  const DateTimePicker = createDateTimePicker({
    os,
    clock,
    NativePicker: showPicker,
    androidPicker: { open: showPicker },
  });
  render(
    <DateTimePicker
      mode="date"
      label="From"
      valueLocalMs={Date.parse('2026-06-15T12:00Z')}
      maxLocalMs={Date.parse('2026-06-20T23:59Z')}
      onChange={onChange}
      onError={jest.fn()}
      colorScheme="dark"
      accentColor="#72CFC4"
      uses24HourClock
      renderButton={(openDialog) => <Button title="Jun 15" onPress={openDialog} />}
    />,
  );
  return { shownPickers, onChange };
}

describe('on iOS', () => {
  test("shows the compact picker in the app's theme", () => {
    expect(renderPicker('ios').shownPickers).toMatchObject([
      { display: 'compact', value: VALUE, maximumDate: MAXIMUM_DATE, themeVariant: 'dark' },
    ]);
  });

  test('reports the picked date as the picker showed it', () => {
    const { shownPickers, onChange } = renderPicker('ios');

    shownPickers[0]?.onValueChange?.(PICKED_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(Date.parse('2026-06-01T07:30Z'));
  });
});

describe('on Android', () => {
  test('opens no dialog before a press', () => {
    expect(renderPicker('android').shownPickers).toEqual([]);
  });

  test('opens the dialog on the current value', () => {
    const { shownPickers } = renderPicker('android');

    fireEvent.press(screen.getByRole('button'));

    expect(shownPickers).toMatchObject([
      { mode: 'date', value: VALUE, maximumDate: MAXIMUM_DATE, is24Hour: true },
    ]);
  });

  test('reports the picked date as the picker showed it', () => {
    const { shownPickers, onChange } = renderPicker('android');
    fireEvent.press(screen.getByRole('button'));

    shownPickers[0]?.onValueChange?.(PICKED_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(Date.parse('2026-06-01T07:30Z'));
  });
});
