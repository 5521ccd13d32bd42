import { SECOND_MS } from '../../domain/time/units';
import type { SynthesisContext } from '../synthesis-context';

/** Sound is scheduled this far ahead, so it stays right while JavaScript stalls for 10 minutes. */
export const LOOKAHEAD_SEC = 630;

/** The time that a scheduling call is given to reach the audio thread. */
const SCHEDULING_LATENCY_SEC = 0.05;

export function getEarliestStartSec(audioContext: SynthesisContext): number {
  return audioContext.currentTime + SCHEDULING_LATENCY_SEC;
}

/** The wall clock and the audio clock, read at one instant. */
export interface ClockReading {
  nowMs: number;
  nowSec: number;
}

export function convertToAudioSec(clock: ClockReading, wallClockMs: number): number {
  return clock.nowSec + (wallClockMs - clock.nowMs) / SECOND_MS;
}
