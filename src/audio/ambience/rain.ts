import { createFilter, FLAT_Q_DB } from '../graph/filter';
import { modulateParam } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import type { Range } from '../interpolation';
import { createSmoothNoise, type Random } from '../random';
import { createDropLoop, type DropOptions } from './drops';
import { DROP_RATE_RANGE, playJitteredLoop, playRateModulatedLoop } from './loop-playback';
import { createNoiseLoop, type NoiseOptions } from './noise';

/** Drops too distant to tell apart. */
const RAIN_NOISE: NoiseOptions = { loopSec: 13, rms: 0.027, cutoffHz: 2500, correlation: 0.7 };

const SMALL_DROPS: DropOptions = {
  loopSec: 11,
  dropsPerSec: 260,
  variantCount: 110,
  frequencyHz: [2000, 9500],
  q: [1, 5],
  timeConstantSec: [0.0003, 0.0009],
  peakAmplitude: [0.048, 0.22],
};

const LARGE_DROPS: DropOptions = {
  loopSec: 17,
  dropsPerSec: 20,
  variantCount: 85,
  frequencyHz: [700, 5500],
  q: [1.5, 16],
  timeConstantSec: [0.0008, 0.003],
  peakAmplitude: [0.09, 0.35],
};

const INTENSITY_DB_RANGE: Range = [-1.8, 1.8];
const INTENSITY_STEP_SEC = 8;
const INTENSITY_POINTS_PER_SEC = 1;

export function playRain(voice: Voice, random: Random): void {
  const { audioContext, output } = voice;
  const intensity = createFilter(audioContext, output, { type: 'highshelf', frequencyHz: 400 });
  const getIntensityDb = createSmoothNoise(INTENSITY_DB_RANGE, INTENSITY_STEP_SEC, random);
  modulateParam(voice, intensity.gain, INTENSITY_POINTS_PER_SEC, getIntensityDb);

  const highpass = createFilter(audioContext, intensity, {
    type: 'highpass',
    frequencyHz: 120,
    q: FLAT_Q_DB,
  });
  playJitteredLoop(voice, createNoiseLoop(audioContext, RAIN_NOISE, random), highpass, random);
  for (const drops of [SMALL_DROPS, LARGE_DROPS]) {
    const loop = createDropLoop(audioContext, drops, random);
    playRateModulatedLoop(voice, loop, intensity, DROP_RATE_RANGE, random);
  }
}
