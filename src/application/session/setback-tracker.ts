import { SECOND_MS } from '../../domain/time/units';
import type { Clock } from '../../services/clock';

// A smaller difference is drift between the two clocks.
const MIN_SETBACK_MS = SECOND_MS;

export interface SetbackTracker {
  /** Returns how far the wall clock was set back since `resetSetback`. Call it before an update. */
  measureSetbackMs: (hasQueuedCommands: boolean) => number;
  /** Call it once the update is stored. */
  resetSetback: () => void;
}

/** Sleep increases the wall clock's lead over the monotonic clock. Only a setback decreases it. */
export function createSetbackTracker(clock: Clock): SetbackTracker {
  const getLeadMs = (): number => Math.round(clock.getNowMs() - clock.getMonotonicMs());
  let previousLeadMs = getLeadMs();
  let setbackMs = 0;
  let hasEarlierCommands = false;

  return {
    measureSetbackMs: (hasQueuedCommands) => {
      const leadMs = getLeadMs();
      const decreaseMs = previousLeadMs - leadMs;
      // A command from before the setback has a timestamp that fits only the uncorrected session.
      if (decreaseMs >= MIN_SETBACK_MS && !hasEarlierCommands) setbackMs += decreaseMs;
      previousLeadMs = leadMs;
      hasEarlierCommands = hasQueuedCommands;
      return setbackMs;
    },
    resetSetback: () => {
      setbackMs = 0;
      hasEarlierCommands = false;
    },
  };
}
