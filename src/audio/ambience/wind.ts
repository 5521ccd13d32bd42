import { createFilter } from '../graph/filter';
import { createEventSequence, modulateParam, type Signal } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import {
  getSmoothStep,
  interpolateExponential,
  interpolateLinear,
  type Range,
} from '../interpolation';
import { createSmoothNoise, type Random } from '../random';
import type { SynthesisNode } from '../synthesis-context';
import { playJitteredLoop } from './loop-playback';
import { createNoiseLoop, type NoiseOptions } from './noise';

const WIND_NOISE: NoiseOptions = { loopSec: 23, rms: 0.125, cutoffHz: 210, correlation: 0.7 };

/** From the output to the source. Each frequency rises with the wind speed. */
const FILTERS = [
  // Two narrow resonances give the wind its pitch.
  { type: 'peaking', q: 7, gainDb: 10, rangeHz: [170, 340] },
  { type: 'peaking', q: 12, gainDb: 9, rangeHz: [430, 900] },
  // The shelf restores the high frequencies that the bandpass filter attenuates.
  { type: 'highshelf', gainDb: 9.5, rangeHz: [2700, 1700] },
  { type: 'bandpass', q: 0.45, rangeHz: [60, 160] },
] as const;

const GUST_DURATION_SEC: Range = [7, 17];
const GUST_PEAK_FRACTION: Range = [0.3, 0.55];
const LULL_SPEED: Range = [0, 0.3];
const PEAK_SPEED: Range = [0.6, 1];
const GAIN_RANGE: Range = [0.26, 1];
const BUFFETING_RANGE: Range = [0.85, 1.15];
const BUFFETING_STEP_SEC = 0.7;
const GAIN_POINTS_PER_SEC = 3;
const FILTER_POINTS_PER_SEC = 1;

interface Gust {
  durationSec: number;
  peakSec: number;
  /** Wind speeds, from 0 to 1. */
  rise: Range;
  fall: Range;
}

function createGust(random: Random, previousGust?: Gust): Gust {
  const startSpeed = previousGust?.fall[1] ?? interpolateLinear(LULL_SPEED, random());
  const peakSpeed = interpolateLinear(PEAK_SPEED, random());
  const endSpeed = interpolateLinear(LULL_SPEED, random());
  const durationSec = interpolateLinear(GUST_DURATION_SEC, random());
  const peakSec = durationSec * interpolateLinear(GUST_PEAK_FRACTION, random());
  return { durationSec, peakSec, rise: [startSpeed, peakSpeed], fall: [peakSpeed, endSpeed] };
}

/** Returns a function that maps the wind speed, from calm to the strongest gust, onto a range. */
function createWindSpeed(random: Random): (range: Range) => Signal {
  const gusts = createEventSequence(createGust, random);
  return (range) =>
    gusts.createSignal(({ durationSec, peakSec, rise, fall }, gustSec) => {
      const speed =
        gustSec < peakSec
          ? interpolateLinear(rise, getSmoothStep(gustSec / peakSec))
          : interpolateLinear(fall, getSmoothStep((gustSec - peakSec) / (durationSec - peakSec)));
      return interpolateExponential(range, speed);
    });
}

export function playWind(voice: Voice, random: Random): void {
  const { audioContext } = voice;
  const mapWindSpeed = createWindSpeed(random);

  const level = audioContext.createGain();
  level.connect(voice.output);
  const getGain = mapWindSpeed(GAIN_RANGE);
  const getBuffeting = createSmoothNoise(BUFFETING_RANGE, BUFFETING_STEP_SEC, random);
  modulateParam(
    voice,
    level.gain,
    GAIN_POINTS_PER_SEC,
    (elapsedSec) => getGain(elapsedSec) * getBuffeting(elapsedSec),
  );

  let destination: SynthesisNode = level;
  for (const { rangeHz, ...options } of FILTERS) {
    const filter = createFilter(audioContext, destination, options);
    modulateParam(voice, filter.frequency, FILTER_POINTS_PER_SEC, mapWindSpeed(rangeHz));
    destination = filter;
  }
  const loop = createNoiseLoop(audioContext, WIND_NOISE, random);
  playJitteredLoop(voice, loop, destination, random);
}
