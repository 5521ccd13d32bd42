import { createSampleBuffer, isExactLoopLength, type Samples } from '../graph/sample-buffer';
import type { SynthesisBuffer, SynthesisContext } from '../synthesis-context';

const MAX_FREQUENCY_ERROR_HZ = 0.02;
const MIN_FRAME_COUNT = 512;

/** A sine wave whose frequency and level are relative to those of its tone. */
export interface SineComponent {
  ratio: number;
  levelDb: number;
}

const PURE_SINE: SineComponent[] = [{ ratio: 1, levelDb: 0 }];

/** A periodic stereo wave. */
export interface Tone {
  frequencyHz: number;
  leftAmplitude: number;
  rightAmplitude: number;
  rightPhaseRad?: number;
  /** One sine wave by default. Ratios with small denominators keep the loop short. */
  waveform?: SineComponent[];
}

export function generateWave(
  frameCount: number,
  cycleCount: number,
  amplitude: number,
  waveform = PURE_SINE,
  phaseRad = 0,
): Samples {
  const { PI, sin } = Math;
  const samples = new Float32Array(frameCount);
  for (const { ratio, levelDb } of waveform) {
    const radiansPerFrame = (2 * PI * cycleCount * ratio) / frameCount;
    const gain = amplitude * 10 ** (levelDb / 20);
    for (let index = 0; index < frameCount; index++) {
      samples[index] = (samples[index] ?? 0) + gain * sin(radiansPerFrame * index + phaseRad);
    }
  }
  return samples;
}

/** Finds the shortest loop that holds a whole number of cycles of each sine wave of a tone. */
function findLoopSize(
  { frequencyHz, waveform = PURE_SINE }: Tone,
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
    const isSeamless = waveform.every(({ ratio }) => Number.isInteger(cycleCount * ratio));
    if (frameCount >= MIN_FRAME_COUNT && isAccurate && isSeamless) {
      return { cycleCount, frameCount };
    }
  }
}

/** Returns a seamless loop of `tone`. Playing it costs a fraction of what an oscillator does. */
export function createToneLoop(audioContext: SynthesisContext, tone: Tone): SynthesisBuffer {
  const { leftAmplitude, rightAmplitude, rightPhaseRad, waveform } = tone;
  const { cycleCount, frameCount } = findLoopSize(tone, audioContext.sampleRate);
  const left = generateWave(frameCount, cycleCount, leftAmplitude, waveform);
  const right = generateWave(frameCount, cycleCount, rightAmplitude, waveform, rightPhaseRad);
  return createSampleBuffer(audioContext, left, right);
}
