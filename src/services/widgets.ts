import type { QueuedCommand } from '../domain/session/command';
import type { WidgetSnapshot } from '../domain/widgets/widget-snapshot';

/** The widgets, with the Live Activity and the controls on iOS, and the tile on Android. */
export interface Widgets {
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}

/** The commands that widgets and controls recorded, with or without JavaScript running. */
export interface CommandQueue {
  /**
   * True on iOS, where native code shows a command's result and schedules its alerts. On Android a
   * command has no effect until it is stored.
   */
  isAppliedNatively: boolean;
  /** Returns the commands in the order that they were queued, and leaves them in the queue. */
  readCommands: () => Promise<QueuedCommand[]>;
  removeCommands: (commandIds: string[]) => Promise<void>;
  /** An app in the background is kept running until the listener's promise resolves. */
  setCommandListener: (listener: () => Promise<void>) => void;
}
