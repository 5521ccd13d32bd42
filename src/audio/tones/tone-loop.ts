import { createSampleBuffer, isExactLoopLength, type Samples } from '../graph/sample-buffer';
import type { SynthesisBuffer, SynthesisContext } from '../synthesis-context';

const MAX_FREQUENCY_ERROR_HZ = 0.02;
const MIN_FRAME_COUNT = 512;

/** A stereo sine wave. */
export interface Tone {
  frequencyHz: number;
  leftAmplitude: number;
  rightAmplitude: number;
  rightPhaseRad?: number;
}

export function generateSine(
  frameCount: number,
  cycleCount: number,
  amplitude: number,
  phaseRad = 0,
): Samples {
  const { PI, sin } = Math;
  const radiansPerFrame = (2 * PI * cycleCount) / frameCount;
  const samples = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    samples[index] = amplitude * sin(radiansPerFrame * index + phaseRad);
  }
  return samples;
}

/** Finds the shortest loop that holds a whole number of cycles of about `frequencyHz`. */
function findLoopSize(
  frequencyHz: number,
  sampleRate: number,
): { cycleCount: number; frameCount: number } {
  if (!Number.isFinite(frequencyHz) || frequencyHz <= 0) {
    throw new RangeError(`frequencyHz must be a positive number, received ${frequencyHz}`);
  }
  for (let cycleCount = 1; ; cycleCount++) {
    const frameCount = Math.round((cycleCount * sampleRate) / frequencyHz);
    const errorHz = Math.abs((cycleCount * sampleRate) / frameCount - frequencyHz);
    const isAccurate =
      errorHz <= MAX_FREQUENCY_ERROR_HZ && isExactLoopLength(frameCount, sampleRate);
    if (frameCount >= MIN_FRAME_COUNT && isAccurate) {
      return { cycleCount, frameCount };
    }
  }
}

/** Returns a seamless loop of `tone`. Playing it costs a fraction of what an oscillator does. */
export function createToneLoop(audioContext: SynthesisContext, tone: Tone): SynthesisBuffer {
  const { frequencyHz, leftAmplitude, rightAmplitude, rightPhaseRad } = tone;
  const { cycleCount, frameCount } = findLoopSize(frequencyHz, audioContext.sampleRate);
  const left = generateSine(frameCount, cycleCount, leftAmplitude);
  const right = generateSine(frameCount, cycleCount, rightAmplitude, rightPhaseRad);
  return createSampleBuffer(audioContext, left, right);
}
