import { modulateParam } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import { interpolateLinear, type Range } from '../interpolation';
import { createSmoothNoise, type Random } from '../random';
import type { SynthesisBuffer, SynthesisNode } from '../synthesis-context';

const RATE_MODULATION_POINTS_PER_SEC = 1;
const RATE_MODULATION_STEP_SEC = 3;
const JITTER_POINTS_PER_SEC = 40;
const JITTER_INTERVAL_SEC: Range = [0.25, 0.6];
const JITTER_RATE_RANGE: Range = [0.85, 1.15];

/** Narrow enough that the color of noise stays the same. */
export const NOISE_RATE_RANGE: Range = [0.9, 0.98];
/** Each pass of a loop plays its drops at another pitch and in another rhythm. */
export const DROP_RATE_RANGE: Range = [0.8, 1.2];

/** Plays `loop` at a rate that glides within `rateRange`, so no two passes are alike. */
export function playRateModulatedLoop(
  voice: Voice,
  loop: SynthesisBuffer,
  destination: SynthesisNode,
  rateRange: Range,
  random: Random,
): void {
  const { playbackRate } = voice.playLoop(loop, destination);
  const getRate = createSmoothNoise(rateRange, RATE_MODULATION_STEP_SEC, random);
  modulateParam(voice, playbackRate, RATE_MODULATION_POINTS_PER_SEC, getRate);
}

/**
 * Plays `loop` at rate 1, which needs no resampling, and shifts it by a few milliseconds twice a
 * second, so that it has no fixed period. It suits noise that a moving filter or drops disguise.
 */
export function playJitteredLoop(
  voice: Voice,
  loop: SynthesisBuffer,
  destination: SynthesisNode,
  random: Random,
): void {
  const { playbackRate } = voice.playLoop(loop, destination);
  let nextJitterSec = 0;
  modulateParam(voice, playbackRate, JITTER_POINTS_PER_SEC, (elapsedSec) => {
    if (elapsedSec < nextJitterSec) return 1;
    nextJitterSec += interpolateLinear(JITTER_INTERVAL_SEC, random());
    return interpolateLinear(JITTER_RATE_RANGE, random());
  });
}
