import { createSampleBuffer } from '../graph/sample-buffer';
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
    // The phone's engine converts the length to seconds and back, then rounds it down.
    const keepsLastFrame = (frameCount / sampleRate) * sampleRate === frameCount;
    if (frameCount >= MIN_FRAME_COUNT && errorHz <= MAX_FREQUENCY_ERROR_HZ && keepsLastFrame) {
      return { cycleCount, frameCount };
    }
  }
}

/** Returns a seamless loop of `tone`. Playing it costs a fraction of what an oscillator does. */
export function createToneLoop(audioContext: SynthesisContext, tone: Tone): SynthesisBuffer {
  const { frequencyHz, leftAmplitude, rightAmplitude, rightPhaseRad = 0 } = tone;
  const { cycleCount, frameCount } = findLoopSize(frequencyHz, audioContext.sampleRate);
  const radiansPerFrame = (2 * Math.PI * cycleCount) / frameCount;
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    left[index] = leftAmplitude * Math.sin(radiansPerFrame * index);
    right[index] = rightAmplitude * Math.sin(radiansPerFrame * index + rightPhaseRad);
  }
  return createSampleBuffer(audioContext, [left, right]);
}
