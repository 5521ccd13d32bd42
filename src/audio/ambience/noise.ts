import { modulateParam } from '../graph/modulation';
import { createSampleBuffer, type Samples } from '../graph/sample-buffer';
import type { Voice } from '../graph/voice';
import { createSmoothNoise, interpolateLinear, type Random, type Range } from '../random';
import type { SynthesisBuffer, SynthesisContext, SynthesisNode } from '../synthesis-context';

const CENTER_LOOP_SEC = 7;
const SIDE_LOOP_SEC = 5;
const INT32_RMS = 2 ** 31 / Math.sqrt(3);
const SEAM_CORRECTION_FRAME_COUNT = 2048;

const WANDER_POINTS_PER_SEC = 1;
const WANDER_STEP_SEC = 3;
const SLIP_POINTS_PER_SEC = 20;
const SLIP_INTERVAL_SEC: Range = [0.5, 1.5];
const SLIP_RATE_RANGE: Range = [0.88, 1.12];

export interface NoiseOptions {
  rms: number;
  /** The spectrum is flat below this frequency, and falls by 6 dB per octave above it. */
  cutoffHz: number;
}

function generateNoise(
  sampleRate: number,
  durationSec: number,
  { rms, cutoffHz }: NoiseOptions,
  random: Random,
): Samples {
  const frameCount = durationSec * sampleRate;
  const samples = new Float32Array(frameCount);
  const pole = Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
  const inputGain = (rms * Math.sqrt(1 - pole ** 2)) / INT32_RMS;
  // An inline xorshift generator: without a JIT compiler, a call per sample doubles the time.
  let state = (random() * 2 ** 32) | 1;
  let value = 0;
  for (let index = 0; index < frameCount; index++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    value = pole * value + inputGain * state;
    samples[index] = value;
  }
  // The filter's tail continues at the start, so the loop has no seam.
  for (let index = 0; index < SEAM_CORRECTION_FRAME_COUNT; index++) {
    value *= pole;
    samples[index] = (samples[index] ?? 0) + value;
  }
  return samples;
}

/**
 * Returns two loops of different lengths, to be played together: one that both ears share, and one
 * that differs between them. `correlation` is the share of the power in the first.
 */
export function createNoiseLoops(
  audioContext: SynthesisContext,
  { rms, cutoffHz, correlation }: NoiseOptions & { correlation: number },
  random: Random,
): SynthesisBuffer[] {
  const generateShare = (durationSec: number, powerShare: number): Samples => {
    const options = { rms: rms * Math.sqrt(powerShare), cutoffHz };
    return generateNoise(audioContext.sampleRate, durationSec, options, random);
  };
  const center = generateShare(CENTER_LOOP_SEC, correlation);
  const left = generateShare(SIDE_LOOP_SEC, 1 - correlation);
  // Reversed noise has the same spectrum, and is not correlated with the original.
  const right = left.slice().reverse();
  return [
    createSampleBuffer(audioContext, [center]),
    createSampleBuffer(audioContext, [left, right]),
  ];
}

/** Plays `loop` at a rate that glides within `rateRange`, so no two passes are alike. */
export function playWanderingLoop(
  voice: Voice,
  loop: SynthesisBuffer,
  destination: SynthesisNode,
  rateRange: Range,
  random: Random,
): void {
  const { playbackRate } = voice.playLoop(loop, destination);
  const getFraction = createSmoothNoise(random, WANDER_STEP_SEC);
  modulateParam(voice, playbackRate, WANDER_POINTS_PER_SEC, (elapsedSec) =>
    interpolateLinear(rateRange, getFraction(elapsedSec)),
  );
}

/**
 * Plays each loop at rate 1, which needs no resampling, and shifts it by a few milliseconds about
 * once a second, so that the loops have no period. It suits noise under a moving filter.
 */
export function playSlippingLoops(
  voice: Voice,
  loops: SynthesisBuffer[],
  destination: SynthesisNode,
  random: Random,
): void {
  for (const loop of loops) {
    const { playbackRate } = voice.playLoop(loop, destination);
    let nextSlipSec = 0;
    modulateParam(voice, playbackRate, SLIP_POINTS_PER_SEC, (elapsedSec) => {
      if (elapsedSec < nextSlipSec) return 1;
      nextSlipSec += interpolateLinear(SLIP_INTERVAL_SEC, random());
      return interpolateLinear(SLIP_RATE_RANGE, random());
    });
  }
}
