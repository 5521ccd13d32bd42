import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createElement, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../../src/services/date-time-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Like the system's picker, it yields no invalid value and none after `maximumDate`. */
function parseText(
  text: string,
  { mode, value, maximumDate }: DateTimePickerProps,
): Date | undefined {
  if (text.length !== PATTERNS[mode].length) return undefined;
  const date = parseISO(
    mode === 'date' ? `${text}T12:00` : `${format(value, PATTERNS.date)}T${text}`,
  );
  return date <= (maximumDate ?? date) ? date : undefined;
}

/**
 * Returns a text input that takes "2026-06-15" or "21:05". Tests pass the host component's name,
 * because those that run in plain Node cannot import React Native.
 */
export function createFakeDateTimePicker(
  textInput: ComponentType<TextInputProps> | 'TextInput',
): DateTimePicker {
  return function FakeDateTimePicker(props) {
    const valueText = format(props.value, PATTERNS[props.mode]);
    return createElement<TextInputProps>(textInput, {
      // The input is uncontrolled so that it accepts partial text. A new value remounts it.
      key: valueText,
      'aria-label': props.label,
      defaultValue: valueText,
      style: { width: 120, height: 48, fontSize: 17, textAlign: 'right', color: props.accentColor },
      onChangeText: (text) => {
        const date = parseText(text, props);
        if (date) props.onChange(date);
      },
    });
  };
}
