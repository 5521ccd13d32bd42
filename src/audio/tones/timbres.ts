import type { BreathStepKind } from '../../domain/breath/breath-steps';
import { listStrikeOffsetsMs, type Bell } from '../../domain/sound/bell';
import type { BellCue, BreathToneCue } from '../../domain/sound/sound-plan';
import { SECOND_MS } from '../../domain/time/units';
import type { SineComponent } from './tone-loop';

export interface TimbrePartial {
  /** The frequency as a multiple of `baseHz`. */
  ratio: number;
  /** At the strike, relative to the other partials. */
  levelDb: number;
  /** The time in which the partial decays by 60 dB. */
  t60Sec: number;
  /** The rate at which the level pulses, as it does in an instrument that is not symmetric. */
  beatHz?: number;
  /** Sine waves that decay together and share one source. One sine wave by default. */
  waveform?: SineComponent[];
}

export interface Timbre {
  baseHz: number;
  /** The sum of the partials' amplitudes. */
  amplitude: number;
  attackSec: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
  partials: TimbrePartial[];
  /** When a note strikes the instrument, from the note's start. The default is once, at 0. */
  strikeOffsetsSec?: number[];
}

export const BELL_TIMBRES: Record<Bell, Timbre> = {
  bowl: {
    baseHz: 318,
    amplitude: 0.36,
    attackSec: 0.008,
    partials: [
      { ratio: 1, levelDb: -9, t60Sec: 36, beatHz: 2.2 },
      { ratio: 2.81, levelDb: 0, t60Sec: 28, beatHz: 5.6 },
      { ratio: 5.17, levelDb: -2, t60Sec: 20 },
      { ratio: 8.08, levelDb: -4, t60Sec: 10, beatHz: 6.7 },
      { ratio: 11.47, levelDb: -19, t60Sec: 5.4 },
    ],
  },
  gong: {
    baseHz: 105.5,
    amplitude: 0.42,
    attackSec: 0.025,
    partials: [
      { ratio: 1, levelDb: -5, t60Sec: 22, beatHz: 0.3 },
      { ratio: 2.72, levelDb: -6, t60Sec: 12, beatHz: 1.9 },
      { ratio: 3.79, levelDb: -2, t60Sec: 11, beatHz: 2.6 },
      { ratio: 4.62, levelDb: -3, t60Sec: 14, beatHz: 14 },
      { ratio: 4.87, levelDb: -5, t60Sec: 14, beatHz: 13 },
      { ratio: 9.02, levelDb: 0, t60Sec: 14, beatHz: 5.5 },
    ],
  },
  tingsha: {
    baseHz: 2983,
    amplitude: 0.3,
    attackSec: 0.002,
    partials: [
      { ratio: 1, levelDb: 0, t60Sec: 5.3, beatHz: 1 },
      { ratio: 2.31, levelDb: -3, t60Sec: 1.7 },
      { ratio: 3.17, levelDb: -5, t60Sec: 0.4 },
      { ratio: 4.11, levelDb: -7, t60Sec: 0.3 },
    ],
  },
  woodblock: {
    baseHz: 1355,
    amplitude: 0.42,
    attackSec: 0.001,
    partials: [
      // The wood stops within a tenth of a second. The second entry is the room's reverberation.
      { ratio: 1, levelDb: -3, t60Sec: 0.09 },
      { ratio: 1, levelDb: -10, t60Sec: 0.52 },
      { ratio: 1.79, levelDb: -25, t60Sec: 0.35 },
      { ratio: 2.27, levelDb: -21, t60Sec: 0.35 },
      { ratio: 2.96, levelDb: -24, t60Sec: 0.35 },
    ],
  },
};

export function getBellTimbre(cue: Pick<BellCue, 'bell' | 'strikeCount'>): Timbre {
  const strikeOffsetsSec = listStrikeOffsetsMs(cue).map((offsetMs) => offsetMs / SECOND_MS);
  return { ...BELL_TIMBRES[cue.bell], strikeOffsetsSec };
}

/** The notes of a C major chord: high for breathing in, low for breathing out. */
const BREATH_NOTES: Record<BreathStepKind, Pick<Timbre, 'baseHz' | 'amplitude'>> = {
  inhale: { baseHz: 392, amplitude: 0.16 },
  secondInhale: { baseHz: 523.25, amplitude: 0.13 },
  hold: { baseHz: 329.63, amplitude: 0.08 },
  exhale: { baseHz: 261.63, amplitude: 0.18 },
};
const BREATH_ATTACK_SEC = 0.12;
const BREATH_T60_PER_STEP = 1.5;
const MAX_BREATH_T60_SEC = 8;

export function getBreathTimbre({ kind, durationMs }: BreathToneCue): Timbre {
  const t60Sec = Math.min(MAX_BREATH_T60_SEC, (BREATH_T60_PER_STEP * durationMs) / SECOND_MS);
  return {
    ...BREATH_NOTES[kind],
    attackSec: BREATH_ATTACK_SEC,
    partials: [
      { ratio: 1, levelDb: 0, t60Sec },
      { ratio: 2, levelDb: -13, t60Sec },
      { ratio: 3, levelDb: -25, t60Sec },
    ],
  };
}
