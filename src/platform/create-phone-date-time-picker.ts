import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePicker } from '../services/date-time-picker';
import { createDateTimePicker } from './date-time-picker';

export function createPhoneDateTimePicker(): DateTimePicker {
  return createDateTimePicker({
    os: Platform.OS,
    NativePicker,
    androidPicker: DateTimePickerAndroid,
  });
}
