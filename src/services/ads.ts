import type { Ad, AdReport } from '@focus-timer/contracts';
import type { ComponentType } from 'react';

export type { Ad, AdReport };

/** At most one of `onReward` and `onFail` runs, once. No listener runs after `close`. */
export interface AdListeners {
  /** The video was played to its end. */
  onReward: () => void;
  /** The video could not be played, or it stalled. */
  onFail: (error: unknown) => void;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** After `close`, every method does nothing. */
export interface AdPlayback {
  /** Draws the video, and fills its parent. */
  Video: ComponentType;
  setMuted: (isMuted: boolean) => void;
  setPaused: (isPaused: boolean) => void;
  close: () => void;
}

export interface Ads {
  /** Resolves to undefined when the backend has no ad. */
  load: () => Promise<Ad | undefined>;
  /** Starts the video, muted. */
  show: (ad: Ad, listeners: AdListeners) => AdPlayback;
  sendReport: (report: AdReport) => Promise<void>;
  openLink: (linkUrl: string) => Promise<void>;
}
