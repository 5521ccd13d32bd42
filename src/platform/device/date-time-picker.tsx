import type NativePickerComponent from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { PlatformOSType } from 'react-native';

import { convertToLocalMs, findOccurrences, type LocalMs } from '../../domain/time/utc-offset';
import type { Clock } from '../../services/clock';
import type { DateTimePicker, DateTimePickerProps } from '../../services/date-time-picker';

interface DateTimePickerLibraries {
  os: PlatformOSType;
  clock: Clock;
  NativePicker: typeof NativePickerComponent;
  androidPicker: Pick<typeof DateTimePickerAndroid, 'open'>;
}

interface ValueProps {
  value: Date;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, value: Date) => void;
}

export function createDateTimePicker({
  os,
  clock,
  NativePicker,
  androidPicker,
}: DateTimePickerLibraries): DateTimePicker {
  function convertToDate(localMs: LocalMs): Date {
    return new Date(findOccurrences(localMs, clock).first.timestampMs);
  }

  /** The native pickers take and return instants, which they show in the system's time zone. */
  function getValueProps({ valueLocalMs, maxLocalMs, onChange }: DateTimePickerProps): ValueProps {
    return {
      value: convertToDate(valueLocalMs),
      maximumDate: maxLocalMs === undefined ? undefined : convertToDate(maxLocalMs),
      onValueChange: (_event, value) => onChange(convertToLocalMs(value.getTime(), clock)),
    };
  }

  function CompactPicker(props: DateTimePickerProps): ReactElement {
    return (
      <NativePicker
        display="compact"
        mode={props.mode}
        accessibilityLabel={props.label}
        themeVariant={props.colorScheme}
        accentColor={props.accentColor}
        {...getValueProps(props)}
      />
    );
  }

  function DialogPicker(props: DateTimePickerProps): ReactElement {
    return props.renderButton(() =>
      androidPicker.open({
        mode: props.mode,
        is24Hour: props.uses24HourClock,
        onError: props.onError,
        ...getValueProps(props),
      }),
    );
  }

  return os === 'android' ? DialogPicker : CompactPicker;
}
