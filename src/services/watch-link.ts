export interface WatchMessage {
  id: string;
  /** One session, not yet validated. */
  json: string;
}

export type WatchLinkChange = 'inbox' | 'watch';

/** The connection to the Apple Watch app. */
export interface WatchLink {
  /** True when the paired watch has the app, whether or not it is in range. */
  hasWatchApp: () => boolean;
  /** Returns the inbox, which native code fills with or without JavaScript running. */
  readMessages: () => Promise<WatchMessage[]>;
  removeMessages: (messageIds: string[]) => Promise<void>;
  /** Replaces any context that is still undelivered. Rejects without a watch app. */
  sendContext: (json: string) => Promise<void>;
  /** `watch` means that the paired watch, or the result of `hasWatchApp`, may have changed. */
  setChangeListener: (listener: (change: WatchLinkChange) => void) => void;
}
