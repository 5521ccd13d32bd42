import { HOUR_MS, SECOND_MS } from '../domain/time/units';
import type { Clock } from '../services/clock';

const FIRST_DELAY_MS = 15 * SECOND_MS;
const MAX_DELAY_MS = HOUR_MS;

interface RetryTimer {
  /** Replaces any scheduled retry. Each call doubles the delay of the next one. */
  scheduleRetry: () => void;
  /** Cancels any scheduled retry, and returns to the first delay. */
  resetBackoff: () => void;
  isScheduled: () => boolean;
}

export function createRetryTimer(clock: Clock, onRetry: () => void): RetryTimer {
  let delayMs = FIRST_DELAY_MS;
  let cancelTimer: (() => void) | undefined;

  return {
    scheduleRetry: () => {
      cancelTimer?.();
      cancelTimer = clock.startTimer(delayMs, () => {
        cancelTimer = undefined;
        onRetry();
      });
      delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
    },
    resetBackoff: () => {
      cancelTimer?.();
      cancelTimer = undefined;
      delayMs = FIRST_DELAY_MS;
    },
    isScheduled: () => cancelTimer !== undefined,
  };
}
