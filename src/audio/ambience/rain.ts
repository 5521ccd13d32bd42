import { createFilter, FLAT_Q_DB } from '../graph/filter';
import { modulateParam } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import { createSmoothNoise, interpolateLinear, type Random, type Range } from '../random';
import { createDropLoop, type DropOptions } from './drops';
import { createNoiseLoops, playSlippingLoops, playWanderingLoop } from './noise';

/** Drops too distant to tell apart. */
const DISTANT_RAIN = { rms: 0.02, cutoffHz: 1800, correlation: 0.62 };

const SMALL_DROPS: DropOptions = {
  loopSec: 11,
  dropsPerSec: 260,
  variantCount: 110,
  frequencyHz: [1500, 8000],
  q: [1, 5],
  timeConstantSec: [0.0003, 0.0009],
  peakAmplitude: [0.025, 0.13],
};

const LARGE_DROPS: DropOptions = {
  loopSec: 17,
  dropsPerSec: 20,
  variantCount: 85,
  frequencyHz: [700, 4500],
  q: [1.5, 16],
  timeConstantSec: [0.0008, 0.003],
  peakAmplitude: [0.06, 0.26],
};

/** Each pass of a loop plays its drops at another pitch and in another rhythm. */
export const DROP_RATE_RANGE: Range = [0.75, 1.15];

const INTENSITY_DB_RANGE: Range = [-1.8, 1.8];
const INTENSITY_STEP_SEC = 8;
const INTENSITY_POINTS_PER_SEC = 1;

export function playRain(voice: Voice, random: Random): void {
  const { audioContext, output } = voice;
  const intensity = createFilter(audioContext, output, { type: 'highshelf', frequencyHz: 400 });
  const getIntensity = createSmoothNoise(random, INTENSITY_STEP_SEC);
  modulateParam(voice, intensity.gain, INTENSITY_POINTS_PER_SEC, (elapsedSec) =>
    interpolateLinear(INTENSITY_DB_RANGE, getIntensity(elapsedSec)),
  );

  const highpass = createFilter(audioContext, intensity, {
    type: 'highpass',
    frequencyHz: 120,
    q: FLAT_Q_DB,
  });
  playSlippingLoops(voice, createNoiseLoops(audioContext, DISTANT_RAIN, random), highpass, random);
  for (const drops of [SMALL_DROPS, LARGE_DROPS]) {
    const loop = createDropLoop(audioContext, drops, random);
    playWanderingLoop(voice, loop, intensity, DROP_RATE_RANGE, random);
  }
}
