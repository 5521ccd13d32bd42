import { SAMPLE_RATE } from './render';

// Reading a global is slow in Jest's sandbox, and these loops run millions of times.
const { ceil, cos, log10, log2, max, PI, round, sin, SQRT2 } = Math;

const OCTAVE_CENTERS_HZ = [63, 125, 250, 500, 1000, 2000, 4000, 8000];
const MIN_LAG_SEC = 0.5;

/** A Stockham FFT of `size` points, a power of two. Real and imaginary parts alternate. */
function computeFft(samples: ArrayLike<number>, size: number) {
  let input = new Float64Array(2 * size);
  let output = new Float64Array(2 * size);
  for (let index = 0; index < samples.length; index++) input[2 * index] = samples[index] ?? 0;
  for (let stride = 2; stride <= size; stride *= 2) {
    for (let offset = 0; offset < size; offset += stride) {
      const twiddleReal = cos((PI * offset) / size);
      const twiddleImaginary = -sin((PI * offset) / size);
      for (let index = offset; index < offset + stride; index += 2) {
        const real = (input[index] ?? 0) - (input[index + size] ?? 0);
        const imaginary = (input[index + 1] ?? 0) - (input[index + size + 1] ?? 0);
        output[index + offset] = (input[index] ?? 0) + (input[index + size] ?? 0);
        output[index + offset + 1] = (input[index + 1] ?? 0) + (input[index + size + 1] ?? 0);
        output[index + offset + stride] = real * twiddleReal - imaginary * twiddleImaginary;
        output[index + offset + stride + 1] = real * twiddleImaginary + imaginary * twiddleReal;
      }
    }
    [input, output] = [output, input];
  }
  return input;
}

/** `samples` is padded with zeros to at least `minSize`. */
function computePowerSpectrum(samples: Float32Array, minSize: number) {
  const size = 2 ** ceil(log2(minSize));
  const bins = computeFft(samples, size);
  return new Float64Array(size).map(
    (_, index) => (bins[2 * index] ?? 0) ** 2 + (bins[2 * index + 1] ?? 0) ** 2,
  );
}

/** The power in each octave from 63 Hz to 8 kHz, relative to the whole audible range. */
export function listOctaveLevelsDb(samples: Float32Array) {
  const powers = computePowerSpectrum(samples, samples.length);
  const binHz = SAMPLE_RATE / powers.length;
  const sumPower = (lowHz: number, highHz: number) =>
    powers
      .subarray(round(lowHz / binHz), round(highHz / binHz))
      .reduce((sum, power) => sum + power);
  const totalPower = sumPower(22, SAMPLE_RATE / 2);
  return OCTAVE_CENTERS_HZ.map(
    (centerHz) => 10 * log10(sumPower(centerHz / SQRT2, centerHz * SQRT2) / totalPower),
  );
}

/** The peak at lags from 0.5 s to `maxLagSec`. A loop of such a length gives 1. */
export function measurePeakAutocorrelation(
  samples: Float32Array,
  maxLagSec: number,
  sampleRate = SAMPLE_RATE,
) {
  const maxLag = maxLagSec * sampleRate;
  const powers = computePowerSpectrum(samples, samples.length + maxLag);
  const productSums = computeFft(powers, powers.length);
  const getMeanProduct = (lag: number) => (productSums[2 * lag] ?? 0) / (samples.length - lag);
  let peak = 0;
  for (let lag = MIN_LAG_SEC * sampleRate; lag <= maxLag; lag++) {
    peak = max(peak, getMeanProduct(lag));
  }
  return peak / getMeanProduct(0);
}
