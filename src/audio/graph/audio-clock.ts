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
