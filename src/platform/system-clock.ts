import { getSystemUtcOffsetMin } from '../domain/time/utc-offset';
import type { Clock } from '../services/clock';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getUtcOffsetMin: getSystemUtcOffsetMin,
    startTimer: (delayMs, onTimeout) => {
      const timerId = setTimeout(onTimeout, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
