import type { ComponentType, ReactElement } from 'react';

import type { LocalMs } from '../domain/time/utc-offset';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  valueLocalMs: LocalMs;
  maxLocalMs?: LocalMs;
  onChange: (localMs: LocalMs) => void;
  onError: (error: unknown) => void;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  uses24HourClock: boolean;
  /** Draws the current value, for a system whose picker is a dialog with no control of its own. */
  renderButton: (openDialog: () => void) => ReactElement;
}

/** The system's control for choosing a date or a time of day. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
