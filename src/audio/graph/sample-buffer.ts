import type { SynthesisBuffer, SynthesisContext } from '../synthesis-context';

export type Samples = Float32Array<ArrayBuffer>;

/** No channel may be a `subarray`: the phone's engine would copy its whole backing buffer. */
export function createSampleBuffer(
  audioContext: SynthesisContext,
  channels: [Samples] | [Samples, Samples],
): SynthesisBuffer {
  const { sampleRate } = audioContext;
  const buffer = audioContext.createBuffer(channels.length, channels[0].length, sampleRate);
  channels.forEach((samples, channelIndex) => buffer.copyToChannel(samples, channelIndex));
  return buffer;
}
