import type NativePickerComponent from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { PlatformOSType } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../services/date-time-picker';

interface DateTimePickerLibraries {
  os: PlatformOSType;
  NativePicker: typeof NativePickerComponent;
  androidPicker: Pick<typeof DateTimePickerAndroid, 'open'>;
}

export function createDateTimePicker({
  os,
  NativePicker,
  androidPicker,
}: DateTimePickerLibraries): DateTimePicker {
  function CompactPicker(props: DateTimePickerProps): ReactElement {
    return (
      <NativePicker
        display="compact"
        mode={props.mode}
        accessibilityLabel={props.label}
        value={props.value}
        maximumDate={props.maximumDate}
        themeVariant={props.colorScheme}
        accentColor={props.accentColor}
        onValueChange={(_event, value) => props.onChange(value)}
      />
    );
  }

  function DialogPicker(props: DateTimePickerProps): ReactElement {
    return props.renderButton(() =>
      androidPicker.open({
        mode: props.mode,
        value: props.value,
        maximumDate: props.maximumDate,
        is24Hour: props.uses24HourClock,
        onValueChange: (_event, value) => props.onChange(value),
        onError: props.onError,
      }),
    );
  }

  return os === 'android' ? DialogPicker : CompactPicker;
}
