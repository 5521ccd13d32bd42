import { type Recording, SAMPLE_RATE } from './render';

// Reading a global is slow in Jest's sandbox, and these loops run millions of times.
const { abs, cos, hypot, log10, max, PI, round, sin, sqrt } = Math;

const LEVEL_BLOCK_SEC = 0.25;

function convertToDecibels(amplitude: number) {
  return 20 * log10(amplitude);
}

export function sliceSeconds(samples: Float32Array, startSec: number, endSec: number) {
  return samples.subarray(round(startSec * SAMPLE_RATE), round(endSec * SAMPLE_RATE));
}

/** Applies no filter, so `samples` must have little energy above half of `sampleRate`. */
export function downsampleSignal(samples: Float32Array, sampleRate: number) {
  const stride = SAMPLE_RATE / sampleRate;
  return new Float32Array(samples.length / stride).map((_, index) => samples[index * stride] ?? 0);
}

function getMeanProduct(first: Float32Array, second: Float32Array) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum / first.length;
}

export function measureRmsDb(samples: Float32Array) {
  return convertToDecibels(sqrt(getMeanProduct(samples, samples)));
}

export function measurePeak(samples: Float32Array) {
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

export function measureCrestDb(samples: Float32Array) {
  return convertToDecibels(measurePeak(samples)) - measureRmsDb(samples);
}

export function measureCorrelation({ left, right }: Recording) {
  const power = sqrt(getMeanProduct(left, left) * getMeanProduct(right, right));
  return getMeanProduct(left, right) / power;
}

function getDifferences(samples: Float32Array) {
  return samples.subarray(1).map((sample, index) => sample - (samples[index] ?? 0));
}

/** The peak of the third difference. A low tone stays under -70 dB unless it has a click. */
export function measureClickDb(samples: Float32Array) {
  return convertToDecibels(measurePeak(getDifferences(getDifferences(getDifferences(samples)))));
}

/** The amplitude of the component at `frequencyHz`, under a Hann window. */
export function measureToneDb(samples: Float32Array, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const windowedSample = sample * (1 - cos((2 * PI * index) / samples.length));
    const phase = (2 * PI * frequencyHz * index) / SAMPLE_RATE;
    real += windowedSample * cos(phase);
    imaginary += windowedSample * sin(phase);
  });
  return convertToDecibels((2 * hypot(real, imaginary)) / samples.length);
}

/** The frequency of a single tone, from its upward zero crossings. */
export function measureFrequencyHz(samples: Float32Array) {
  const crossings: number[] = [];
  samples.forEach((sample, index) => {
    if (sample >= 0 && (samples[index - 1] ?? 0) < 0) crossings.push(index);
  });
  return ((crossings.length - 1) * SAMPLE_RATE) / ((crossings.at(-1) ?? 0) - (crossings[0] ?? 0));
}

export function listLevelsDb(samples: Float32Array) {
  return Array.from({ length: samples.length / SAMPLE_RATE / LEVEL_BLOCK_SEC }, (_, index) =>
    measureRmsDb(sliceSeconds(samples, index * LEVEL_BLOCK_SEC, (index + 1) * LEVEL_BLOCK_SEC)),
  );
}

/** The distance between the 5th and the 95th percentile of the level. */
export function measureLevelRangeDb(samples: Float32Array) {
  const levelsDb = listLevelsDb(samples).sort((left, right) => left - right);
  const getPercentile = (fraction: number) => levelsDb[round(fraction * levelsDb.length)] ?? NaN;
  return getPercentile(0.95) - getPercentile(0.05);
}

/** The times at which the level rises above `loudDb` after having been below `quietDb`. */
export function listOnsetsSec(samples: Float32Array, quietDb: number, loudDb: number) {
  const onsetsSec: number[] = [];
  let isQuiet = true;
  listLevelsDb(samples).forEach((levelDb, index) => {
    if (isQuiet && levelDb > loudDb) onsetsSec.push(index * LEVEL_BLOCK_SEC);
    isQuiet = levelDb < quietDb || (isQuiet && levelDb <= loudDb);
  });
  return onsetsSec;
}

export function listIntervals(times: number[]) {
  return times.slice(1).map((time, index) => time - (times[index] ?? NaN));
}
