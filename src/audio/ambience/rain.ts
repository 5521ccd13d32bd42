import { createFilter, type FilterOptions } from '../graph/filter';
import { modulateParam } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import type { Range } from '../interpolation';
import { createSmoothNoise, type Random } from '../random';
import { createDropLoop, type DropOptions } from './drops';
import { DROP_RATE_RANGE, playJitteredLoop, playRateModulatedLoop } from './loop-playback';
import { createNoiseLoop, type NoiseOptions } from './noise';

/** The noise stands for drops too distant to tell apart. */
const DENSE_RAIN: NoiseOptions = {
  loopSec: 13,
  rms: 0.0108,
  cutoffHz: 2500,
  correlation: 0.7,
  drops: {
    dropsPerSec: 180,
    variantCount: 110,
    frequencyHz: [2000, 9500],
    q: [1, 5],
    timeConstantSec: [0.0003, 0.0009],
    peakAmplitude: [0.019, 0.088],
  },
};

const LARGE_DROP_LOOP_SEC = 17;
const LARGE_DROPS: DropOptions = {
  dropsPerSec: 20,
  variantCount: 85,
  frequencyHz: [700, 5500],
  q: [1.5, 16],
  timeConstantSec: [0.0008, 0.003],
  peakAmplitude: [0.036, 0.14],
};

/** One shelf varies the level and leaves out the lowest octaves, which rain lacks. */
const INTENSITY_FILTER: FilterOptions = { type: 'highshelf', frequencyHz: 120 };
const INTENSITY_DB_RANGE: Range = [6.2, 9.8];
const INTENSITY_STEP_SEC = 8;
const INTENSITY_POINTS_PER_SEC = 1;

export function playRain(voice: Voice, random: Random): void {
  const { audioContext, output } = voice;
  const intensity = createFilter(audioContext, output, INTENSITY_FILTER);
  const getIntensityDb = createSmoothNoise(INTENSITY_DB_RANGE, INTENSITY_STEP_SEC, random);
  modulateParam(voice, intensity.gain, INTENSITY_POINTS_PER_SEC, getIntensityDb);

  playJitteredLoop(voice, createNoiseLoop(audioContext, DENSE_RAIN, random), intensity, random);
  const dropLoop = createDropLoop(audioContext, LARGE_DROP_LOOP_SEC, LARGE_DROPS, random);
  playRateModulatedLoop(voice, dropLoop, intensity, DROP_RATE_RANGE, random);
}
