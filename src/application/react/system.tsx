import { useEffect, useState, type ReactElement } from 'react';

import type { Clock } from '../../services/clock';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import type { ColorScheme } from '../../services/device';
import { useApplication, useObservable } from './hooks';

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

/** Undefined until the system has responded. It is queried again at each app state change. */
export function useHasScreenReader(): boolean | undefined {
  const application = useApplication();
  const isForeground = useObservable(application.isForeground);
  const [hasScreenReader, setHasScreenReader] = useState<boolean>();
  useEffect(() => {
    application.services.device
      .isScreenReaderEnabled()
      .then(setHasScreenReader)
      .catch(application.errorReporter.createHandler('session'));
  }, [application, isForeground]);
  return hasScreenReader;
}

/** Applies the theme to the views that the system draws, such as the keyboard and the pickers. */
export function useSystemTheme(colorScheme: ColorScheme, backgroundColor: string): void {
  const { services, errorReporter } = useApplication();
  useEffect(() => {
    services.appearance
      .applyTheme(colorScheme, backgroundColor)
      .catch(errorReporter.createHandler('appearance'));
  }, [services, errorReporter, colorScheme, backgroundColor]);
}

export function DateTimePicker(props: Omit<DateTimePickerProps, 'uses24HourClock'>): ReactElement {
  const { services } = useApplication();
  return <services.DateTimePicker {...props} uses24HourClock={useLocale().uses24HourClock} />;
}
