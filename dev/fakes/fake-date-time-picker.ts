import { createElement, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { LocalMs } from '../../src/domain/time/utc-offset';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/date-time-picker';

function formatParts(localMs: LocalMs): { date: string; time: string } {
  const isoText = new Date(localMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Like the system's picker, it yields no invalid value and none after `maxLocalMs`. */
function parseText(
  text: string,
  { mode, valueLocalMs, maxLocalMs = Infinity }: DateTimePickerProps,
): LocalMs | undefined {
  const parts = formatParts(valueLocalMs);
  if (text.length !== parts[mode].length) return undefined;
  parts[mode] = text;
  const localMs = Date.parse(`${parts.date}T${parts.time}Z`);
  return localMs <= maxLocalMs ? localMs : undefined;
}

/**
 * Returns a text input that takes "2026-06-15" or "21:05". Tests pass the host component's name,
 * because those that run in plain Node cannot import React Native.
 */
export function createFakeDateTimePicker(
  textInput: ComponentType<TextInputProps> | 'TextInput',
): DateTimePicker {
  return function FakeDateTimePicker(props) {
    const valueText = formatParts(props.valueLocalMs)[props.mode];
    return createElement<TextInputProps>(textInput, {
      // The input is uncontrolled so that it accepts partial text. A new value remounts it.
      key: valueText,
      'aria-label': props.label,
      defaultValue: valueText,
      style: { width: 120, height: 48, fontSize: 17, textAlign: 'right', color: props.accentColor },
      onChangeText: (text) => {
        const localMs = parseText(text, props);
        if (localMs !== undefined) props.onChange(localMs);
      },
    });
  };
}
