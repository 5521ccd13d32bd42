import { createFilter, type FilterOptions, FLAT_Q_DB } from '../graph/filter';
import type { Voice } from '../graph/voice';
import type { Random } from '../random';
import { NOISE_RATE_RANGE, playRateModulatedLoop } from './loop-playback';
import { createNoiseLoop } from './noise';

type NoiseColor = 'white' | 'pink' | 'brown';

const LOOP_SEC = 29;
const CORRELATION = 0.5;

/** A step of 6 dB every two octaves gives the 3 dB per octave of pink noise. */
const PINK_FILTERS = [80, 320, 1280, 5120].map((frequencyHz): FilterOptions => ({
  type: 'highshelf',
  frequencyHz,
  gainDb: -6,
}));
const INFRASOUND_FILTER: FilterOptions = { type: 'highpass', frequencyHz: 25, q: FLAT_Q_DB };

const SPECTRA: Record<NoiseColor, { rms: number; cutoffHz: number; filters: FilterOptions[] }> = {
  white: { rms: 0.043, cutoffHz: Infinity, filters: [] },
  pink: { rms: 0.43, cutoffHz: Infinity, filters: PINK_FILTERS },
  brown: { rms: 0.072, cutoffHz: 70, filters: [INFRASOUND_FILTER] },
};

export function playNoiseColor(voice: Voice, color: NoiseColor, random: Random): void {
  const { audioContext } = voice;
  const { rms, cutoffHz, filters } = SPECTRA[color];
  let destination = voice.output;
  for (const options of filters) destination = createFilter(audioContext, destination, options);
  const noise = { loopSec: LOOP_SEC, rms, cutoffHz, correlation: CORRELATION };
  const loop = createNoiseLoop(audioContext, noise, random);
  playRateModulatedLoop(voice, loop, destination, NOISE_RATE_RANGE, random);
}
