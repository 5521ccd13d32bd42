import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/date-time-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes "2026-06-15" or "21:05". Like the system's picker, it never reports an invalid value. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { value, minimumDate, maximumDate } = props;
  const pattern = PATTERNS[props.mode];

  function handleChangeText(text: string): void {
    const date = parse(text, pattern, value);
    const isInRange = date >= (minimumDate ?? date) && date <= (maximumDate ?? date);
    if (text.length === pattern.length && isValid(date) && isInRange) props.onChange(date);
  }

  return (
    <TextInput
      aria-label={props.label}
      defaultValue={format(value, pattern)}
      onChangeText={handleChangeText}
      style={{ width: 120, height: 48, fontSize: 17, textAlign: 'right', color: props.accentColor }}
    />
  );
}
