import { MEDITATE_MINUTES_RANGE } from '../presets/preset';
import { getOutcome, type Outcome } from './outcome';
import type { Progress } from './progress';

/** What the End dialog says and offers. */
interface EndOptions {
  outcome: Outcome;
  /** The number of finished rounds that the user may keep as a completed session, or 0. */
  keepableRoundCount: number;
  /** True for an open-ended sit so long that the timer was probably forgotten. */
  needsRealLength: boolean;
}

export function getEndOptions({ actualSec, plannedSec, finishedRoundCount }: Progress): EndOptions {
  const outcome = getOutcome(actualSec, plannedSec);
  return {
    outcome,
    keepableRoundCount: outcome === 'abandoned' ? finishedRoundCount : 0,
    needsRealLength: plannedSec === undefined && actualSec > MEDITATE_MINUTES_RANGE.max * 60,
  };
}
