import type { SynthesisBuffer, SynthesisContext } from '../synthesis-context';

export type Samples = Float32Array<ArrayBuffer>;
export type StereoSamples = [left: Samples, right: Samples];

/** Neither channel may be a `subarray`: the phone's engine would copy its whole backing buffer. */
export function createSampleBuffer(
  audioContext: SynthesisContext,
  left: Samples,
  right: Samples,
): SynthesisBuffer {
  const buffer = audioContext.createBuffer(2, left.length, audioContext.sampleRate);
  buffer.copyToChannel(left, 0);
  buffer.copyToChannel(right, 1);
  return buffer;
}

/** The phone's engine converts a loop's length to seconds and back, and can lose the last frame. */
export function isExactLoopLength(frameCount: number, sampleRate: number): boolean {
  return (frameCount / sampleRate) * sampleRate === frameCount;
}
