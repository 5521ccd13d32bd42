import type { Clock } from '../services/clock';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    // Subtraction gives 0 in UTC, where negation would give -0.
    getUtcOffsetMin: (timestampMs) => 0 - new Date(timestampMs).getTimezoneOffset(),
    startTimer: (delayMs, onTimeout) => {
      const timerId = setTimeout(onTimeout, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
