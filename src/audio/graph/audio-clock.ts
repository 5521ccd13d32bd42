import { SECOND_MS } from '../../domain/time/units';
import type { SynthesisContext } from '../synthesis-context';

/** Sound is scheduled this far ahead, so it stays right while JavaScript stalls for 10 minutes. */
export const LOOKAHEAD_SEC = 630;

/** The time that a scheduling call is given to reach the audio thread. */
const SCHEDULING_LATENCY_SEC = 0.05;

export function getEarliestStartSec(audioContext: SynthesisContext): number {
  return audioContext.currentTime + SCHEDULING_LATENCY_SEC;
}

export interface ClockReading {
  nowMs: number;
  /** The audio clock minus the wall clock. */
  offsetSec: number;
}

export function convertToAudioSec(clock: ClockReading, wallClockMs: number): number {
  return wallClockMs / SECOND_MS + clock.offsetSec;
}

/** The audio clock advances one device buffer at a time. A larger error is a stall or a jump. */
const MAX_JITTER_SEC = 0.3;

interface ClockTracker {
  /** Keeps the last offset between the clocks, so that jitter does not move pending notes. */
  readClocks(): ClockReading;
  /** Makes the next reading measure the offset again, which corrects drift. */
  resetOffset(): void;
}

export function createClockTracker(
  audioContext: SynthesisContext,
  getNowMs: () => number,
): ClockTracker {
  let offsetSec: number | undefined;
  return {
    readClocks() {
      const nowMs = getNowMs();
      const measuredOffsetSec = audioContext.currentTime - nowMs / SECOND_MS;
      if (offsetSec === undefined || Math.abs(measuredOffsetSec - offsetSec) > MAX_JITTER_SEC) {
        offsetSec = measuredOffsetSec;
      }
      return { nowMs, offsetSec };
    },
    resetOffset() {
      offsetSec = undefined;
    },
  };
}
