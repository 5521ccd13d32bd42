import type { About } from './about';
import type { Ads } from './ads';
import type { Analytics, FeatureFlags } from './analytics';
import type { Audio } from './audio';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Database, DatabaseFile } from './database';
import type { DateTimePicker } from './date-time-picker';
import type { Appearance, AppState, CrashHandler, Device, Display, Haptics } from './device';
import type { Files } from './files';
import type { Notifications, SessionNotification } from './notifications';
import type { Billing } from './purchases';
import type { WatchLink } from './watch-link';
import type { CommandQueue, Widgets } from './widgets';

/** Everything outside the app. Each entry point passes in its own implementations. */
export interface Services {
  about: About;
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
