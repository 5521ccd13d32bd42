import { SECOND_MS } from '../../domain/time/units';
import type { ClockReading } from '../graph/audio-clock';
import type { SynthesisContext } from '../synthesis-context';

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
