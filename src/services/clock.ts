export interface Clock {
  /** Wall-clock time. Unlike a monotonic clock, it advances while the phone sleeps. */
  getNowMs: () => number;
  /** Time since an arbitrary origin. It cannot be set, and it stops while the phone sleeps. */
  getMonotonicMs: () => number;
  /** The offset from UTC at `timestampMs` in the system's current time zone. East is positive. */
  getUtcOffsetMin: (timestampMs: number) => number;
  /** Returns a function that cancels the timer. In a suspended app a timer fires late or never. */
  startTimer: (delayMs: number, onTimeout: () => void) => () => void;
  /** Long work awaits this between its batches, so that the app can render and take touches. */
  yieldThread: () => Promise<void>;
}
