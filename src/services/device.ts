import type { PulseIntensity } from '../domain/breath/haptic-pulses';

export interface Device {
  kind: 'phone' | 'tablet';
  /** BCP 47 tags in the user's order of preference. A language chosen for this app comes first. */
  getLanguageTags: () => string[];
  /** The locale's first day of the week: 0 is Sunday and 6 is Saturday. */
  getFirstWeekday: () => number;
  uses24HourClock: () => boolean;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Returns a version 4 uuid made from secure random bytes. */
  createUuid: () => string;
  /** Writes to the system log, which stays on the device. */
  logError: (source: string, error: unknown) => void;
}

export interface AppState {
  /** True while the app is on screen, also when it is inactive. */
  isForeground: () => boolean;
  setChangeListener: (listener: (isForeground: boolean) => void) => void;
  /** True on iOS under Control Center or a system prompt, and just before the background. */
  isInactive: () => boolean;
  /** `listener` is called when `isInactive` changes. */
  setInactiveListener: (listener: () => void) => void;
}

export type ColorScheme = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Colors what the system draws: the keyboard, pickers and the window behind the screens. */
  applyTheme: (colorScheme: ColorScheme, backgroundColor: string) => Promise<void>;
}

/** Both functions are idempotent. */
export interface Display {
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
  /** `false` restores the brightness that the user had. */
  setDimmed: (isDimmed: boolean) => Promise<void>;
}

export interface Haptics {
  /** `strength` is the user's setting from 0 to 3. At 0 nothing plays. */
  playPulse: (intensity: PulseIntensity, strength: number) => Promise<void>;
}

export type CrashListener = (error: unknown, isFatal: boolean) => Promise<void>;

export interface CrashHandler {
  /** The listener runs for each uncaught error. A fatal error ends the process after it settles. */
  setCrashListener: (listener: CrashListener) => void;
}
