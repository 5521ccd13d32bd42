// The subset of Web Audio that synthesis uses. Every engine's context satisfies these types. They
// omit the oscillator and the panner, which the phone's engine renders wrongly: see docs/sound.md.

export interface SynthesisParam {
  value: number;
  /** Absent on the phone's engine, whose filters always update once per block. */
  automationRate?: 'a-rate' | 'k-rate';
  setValueAtTime(value: number, timeSec: number): unknown;
  linearRampToValueAtTime(value: number, endSec: number): unknown;
  setTargetAtTime(target: number, startSec: number, timeConstantSec: number): unknown;
  setValueCurveAtTime(values: Float32Array, startSec: number, durationSec: number): unknown;
  cancelAndHoldAtTime(timeSec: number): unknown;
  cancelScheduledValues(timeSec: number): unknown;
}

export interface SynthesisNode {
  connect(destination: SynthesisNode): unknown;
  disconnect(): void;
}

export interface SynthesisGain extends SynthesisNode {
  readonly gain: SynthesisParam;
}

export interface SynthesisFilter extends SynthesisNode {
  type: BiquadFilterType;
  readonly frequency: SynthesisParam;
  readonly Q: SynthesisParam;
  readonly gain: SynthesisParam;
}

export interface SynthesisBuffer {
  readonly duration: number;
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

export interface SynthesisSource extends SynthesisNode {
  buffer: SynthesisBuffer | null;
  loop: boolean;
  readonly playbackRate: SynthesisParam;
  /** The standard name of the handler. */
  onended?: ((event: never) => unknown) | null;
  /** Its name on the phone's engine. */
  onEnded?: ((event: never) => unknown) | null;
  start(timeSec: number): void;
  stop(timeSec: number): void;
}

export interface SynthesisContext {
  readonly sampleRate: number;
  readonly currentTime: number;
  readonly destination: SynthesisNode;
  createGain(): SynthesisGain;
  createBiquadFilter(): SynthesisFilter;
  createBufferSource(): SynthesisSource;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SynthesisBuffer;
}
