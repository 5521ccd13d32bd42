import type { Ads } from './ads';
import type { Analytics } from './analytics';
import type { AppState } from './app-state';
import type { Appearance } from './appearance';
import type { Audio } from './audio';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { CommandQueue } from './command-queue';
import type { CrashHandler } from './crash-handler';
import type { Database, DatabaseFile } from './database';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { Display } from './display';
import type { FeatureFlags } from './feature-flags';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Notifications } from './notifications';
import type { SessionNotification } from './session-notification';
import type { WatchLink } from './watch-link';
import type { Widgets } from './widgets';

/** Everything outside the app. Each entry point passes in its own implementations. */
export interface Services {
  ads: Ads;
  analytics: Analytics;
  appearance: Appearance;
  appState: AppState;
  audio: Audio;
  billing: Billing;
  cipher: Cipher;
  clock: Clock;
  commandQueue: CommandQueue;
  crashHandler: CrashHandler;
  database: Database;
  databaseFile: DatabaseFile;
  DateTimePicker: DateTimePicker;
  device: Device;
  display: Display;
  featureFlags: FeatureFlags;
  files: Files;
  haptics: Haptics;
  notifications: Notifications;
  sessionNotification: SessionNotification;
  widgets: Widgets;
  watchLink: WatchLink;
}
