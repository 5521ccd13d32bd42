import type { ReactElement } from 'react';

import type { Clock } from '../../services/clock';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { useApplication } from './application-context';

// The only services that a screen uses without a use case.

/** For effects, event handlers and initial state. A render takes the time from `useSelector`. */
export function useClock(): Clock {
  return useApplication().services.clock;
}

interface Locale {
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

export function useLocale(): Locale {
  const { device } = useApplication().services;
  return { uses24HourClock: device.uses24HourClock(), firstWeekday: device.getFirstWeekday() };
}

export function DateTimePicker(props: Omit<DateTimePickerProps, 'uses24HourClock'>): ReactElement {
  const { services } = useApplication();
  return <services.DateTimePicker {...props} uses24HourClock={useLocale().uses24HourClock} />;
}
