import { createFilter, type FilterOptions } from '../graph/filter';
import { createEventSequence, modulateParam } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import {
  getSmoothStep,
  interpolateExponential,
  interpolateLinear,
  type Range,
} from '../interpolation';
import { createSmoothNoise, type Random } from '../random';
import { DROP_RATE_RANGE, playRateModulatedLoop } from './loop-playback';
import { createNoiseLoop, type NoiseOptions } from './noise';

const RAIN_FILTER: FilterOptions = { type: 'bandpass', frequencyHz: 1300, q: 0.7 };
const FAINT_RAIN: NoiseOptions = {
  loopSec: 19,
  rms: 0.008,
  cutoffHz: 900,
  correlation: 0.75,
  drops: {
    dropsPerSec: 90,
    variantCount: 70,
    frequencyHz: [1800, 4400],
    q: [4.5, 9],
    timeConstantSec: [0.0005, 0.002],
    peakAmplitude: [0.009, 0.065],
  },
};

const RUMBLE_INTERVAL_SEC: Range = [22, 88];
const RUMBLE_ATTACK_SEC: Range = [0.3, 1.5];
const RUMBLE_DECAY_SEC: Range = [13, 19];
/** High, because `RAIN_FILTER` leaves little of the low frequencies. */
const RUMBLE_GAIN: Range = [350, 440];
/** A nearer strike is louder, brighter and more sudden. */
const RUMBLE_START_CUTOFF_HZ: Range = [540, 700];
const RUMBLE_END_CUTOFF_HZ = 150;
const ROLL_RANGE: Range = [0.3, 1];
const ROLL_STEP_SEC = 0.3;
const GAIN_POINTS_PER_SEC = 10;
const CUTOFF_POINTS_PER_SEC = 2;
/** Only rain until the first rumble, which comes soon enough for the mixer's preview. */
const INITIAL_SILENCE = { durationSec: 5, gain: 0, attackSec: 1, decaySec: 1, startCutoffHz: 600 };

interface Rumble {
  durationSec: number;
  gain: number;
  attackSec: number;
  decaySec: number;
  startCutoffHz: number;
}

function createRumble(random: Random, previousRumble?: Rumble): Rumble {
  if (!previousRumble) return INITIAL_SILENCE;
  const proximity = random();
  return {
    durationSec: interpolateLinear(RUMBLE_INTERVAL_SEC, random()),
    gain: interpolateLinear(RUMBLE_GAIN, proximity),
    attackSec: interpolateLinear(RUMBLE_ATTACK_SEC, 1 - proximity),
    decaySec: interpolateLinear(RUMBLE_DECAY_SEC, random()),
    startCutoffHz: interpolateLinear(RUMBLE_START_CUTOFF_HZ, proximity),
  };
}

function convertToDecibels(gain: number): number {
  return 20 * Math.log10(gain);
}

/** A rumble is a shelf that amplifies the rain's low frequencies, so both share one source. */
export function playThunder(voice: Voice, random: Random): void {
  const { audioContext, output } = voice;
  const rumbleFilter = createFilter(audioContext, output, { type: 'lowshelf' });
  const rainFilter = createFilter(audioContext, rumbleFilter, RAIN_FILTER);
  const loop = createNoiseLoop(audioContext, FAINT_RAIN, random);
  playRateModulatedLoop(voice, loop, rainFilter, DROP_RATE_RANGE, random);

  const rumbles = createEventSequence(createRumble, random);
  const getRoll = createSmoothNoise(ROLL_RANGE, ROLL_STEP_SEC, random);
  const getGain = rumbles.createSignal(({ gain, attackSec, decaySec }, rumbleSec) => {
    if (rumbleSec >= decaySec) return 0;
    return gain * getSmoothStep(rumbleSec / attackSec) * (1 - rumbleSec / decaySec) ** 2;
  });
  const getCutoffHz = rumbles.createSignal(({ decaySec, startCutoffHz }, rumbleSec) => {
    if (rumbleSec >= decaySec) return RUMBLE_END_CUTOFF_HZ;
    return interpolateExponential([startCutoffHz, RUMBLE_END_CUTOFF_HZ], rumbleSec / decaySec);
  });
  modulateParam(voice, rumbleFilter.gain, GAIN_POINTS_PER_SEC, (elapsedSec) => {
    const gain = getGain(elapsedSec);
    return gain === 0 ? 0 : convertToDecibels(1 + gain * getRoll(elapsedSec));
  });
  modulateParam(voice, rumbleFilter.frequency, CUTOFF_POINTS_PER_SEC, getCutoffHz);
}
