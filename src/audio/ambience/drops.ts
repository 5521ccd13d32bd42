import { createSampleBuffer, type Samples, type StereoSamples } from '../graph/sample-buffer';
import { interpolateExponential, interpolateLinear, type Range } from '../interpolation';
import type { Random } from '../random';
import type { SynthesisBuffer, SynthesisContext } from '../synthesis-context';

/** A drop is cut after this many time constants, 43 dB below its peak. */
const TIME_CONSTANT_COUNT = 5;
const MAX_INTERAURAL_DELAY_SEC = 0.0005;
const FAR_EAR_GAIN_RANGE: Range = [1, 0.25];

export interface DropOptions {
  dropsPerSec: number;
  /** The number of different drops that are synthesized. */
  variantCount: number;
  /** The resonance of the surface that is hit. */
  frequencyHz: Range;
  /** A low value gives a splat, and a high value gives a pitched drip. */
  q: Range;
  timeConstantSec: Range;
  peakAmplitude: Range;
}

interface Drop {
  nearEar: Samples;
  farEar: Samples;
  delayFrameCount: number;
}

/** A decaying burst of noise through a two-pole resonator. */
function synthesizeDrop(sampleRate: number, options: DropOptions, random: Random): Drop {
  const frequencyHz = interpolateExponential(options.frequencyHz, random());
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / sampleRate;
  // Squaring the fraction makes pitched drops and loud drops the rare ones.
  const q = interpolateExponential(options.q, random() ** 2);
  const peakAmplitude = interpolateExponential(options.peakAmplitude, random() ** 2);
  const radius = Math.exp(-radiansPerFrame / (2 * q));
  const firstFeedback = 2 * radius * Math.cos(radiansPerFrame);
  const secondFeedback = radius ** 2;
  const decayFrameCount = interpolateExponential(options.timeConstantSec, random()) * sampleRate;
  const decayPerFrame = Math.exp(-1 / decayFrameCount);

  const frameCount = Math.ceil(TIME_CONSTANT_COUNT * Math.max(decayFrameCount, 1 / (1 - radius)));
  const nearEar = new Float32Array(frameCount);
  let burstLevel = 1;
  let previous = 0;
  let beforePrevious = 0;
  let peakPower = 0;
  for (let index = 0; index < frameCount; index++) {
    const input = burstLevel * (random() - 0.5);
    const state = input + firstFeedback * previous - secondFeedback * beforePrevious;
    const sample = state - beforePrevious;
    nearEar[index] = sample;
    if (sample * sample > peakPower) peakPower = sample * sample;
    beforePrevious = previous;
    previous = state;
    burstLevel *= decayPerFrame;
  }

  const azimuthFraction = random();
  const nearGain = peakAmplitude / Math.sqrt(peakPower);
  const farGain = nearGain * interpolateLinear(FAR_EAR_GAIN_RANGE, azimuthFraction);
  const farEar = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    const sample = nearEar[index] ?? 0;
    nearEar[index] = sample * nearGain;
    farEar[index] = sample * farGain;
  }
  const delayFrameCount = Math.round(azimuthFraction * MAX_INTERAURAL_DELAY_SEC * sampleRate);
  return { nearEar, farEar, delayFrameCount };
}

/** Calls `writeDrop` for each ear of each drop, at random times and from random directions. */
function scatterDrops(
  [left, right]: StereoSamples,
  sampleRate: number,
  options: DropOptions,
  random: Random,
  writeDrop: (channel: Samples, drop: Samples, offset: number) => void,
): void {
  const { dropsPerSec, variantCount } = options;
  const copyCount = Math.round(((left.length / sampleRate) * dropsPerSec) / variantCount);
  for (let variantIndex = 0; variantIndex < variantCount; variantIndex++) {
    const { nearEar, farEar, delayFrameCount } = synthesizeDrop(sampleRate, options, random);
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      const offset = Math.floor(random() * (left.length - nearEar.length - delayFrameCount));
      const isOnLeft = random() < 0.5;
      writeDrop(isOnLeft ? left : right, nearEar, offset);
      writeDrop(isOnLeft ? right : left, farEar, offset + delayFrameCount);
    }
  }
}

/** Mixes drops into `samples`, in place. */
export function addDrops(
  samples: StereoSamples,
  sampleRate: number,
  options: DropOptions,
  random: Random,
): void {
  scatterDrops(samples, sampleRate, options, random, (channel, drop, offset) => {
    const frameCount = drop.length;
    for (let index = 0; index < frameCount; index++) {
      channel[offset + index] = (channel[offset + index] ?? 0) + (drop[index] ?? 0);
    }
  });
}

/** Returns a stereo loop of drops alone. `loopSec` is a whole number. */
export function createDropLoop(
  audioContext: SynthesisContext,
  loopSec: number,
  options: DropOptions,
  random: Random,
): SynthesisBuffer {
  const { sampleRate } = audioContext;
  const left = new Float32Array(loopSec * sampleRate);
  const right = new Float32Array(left.length);
  // A copy overwrites any drop under it. That is inaudible, and much faster than adding.
  scatterDrops([left, right], sampleRate, options, random, (channel, drop, offset) =>
    channel.set(drop, offset),
  );
  return createSampleBuffer(audioContext, left, right);
}
