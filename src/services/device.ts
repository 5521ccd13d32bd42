export interface Device {
  kind: 'phone' | 'tablet';
  /** The locale's first day of the week: 0 is Sunday and 6 is Saturday. */
  getFirstWeekday: () => number;
  uses24HourClock: () => boolean;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Returns a version 4 uuid made from secure random bytes. */
  createUuid: () => string;
  /** Writes to the system log, which stays on the device. */
  logError: (source: string, error: unknown) => void;
}
