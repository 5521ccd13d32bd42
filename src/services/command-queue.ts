import type { QueuedCommand } from '../domain/session/command';

/** The commands that widgets and controls recorded, with or without JavaScript running. */
export interface CommandQueue {
  /** Returns the commands in the order that they were queued, and leaves them in the queue. */
  readCommands: () => Promise<QueuedCommand[]>;
  removeCommands: (commandIds: string[]) => Promise<void>;
  /** An app in the background is kept running until the listener's promise resolves. */
  setCommandListener: (listener: () => Promise<void>) => void;
}
