import { STEM_DEFAULTS, type Mix } from '../../domain/sound/mix-recipe';
import { createSampleBuffer } from '../graph/sample-buffer';
import type { Voice } from '../graph/voice';
import { createToneLoop, generateWave, type SineComponent } from './tone-loop';

const BEAT_HZ_BY_BAND = { alpha: 10, theta: 6, delta: 2, gamma: 40 };
const BINAURAL_AMPLITUDE = 0.08;

/** The named frequency, with the octaves below and above it. */
const DRONE_WAVEFORM: SineComponent[] = [
  { ratio: 0.5, levelDb: -8 },
  { ratio: 1, levelDb: 0 },
  { ratio: 2, levelDb: -22 },
];

/** A faint detuned tone in each ear makes the level drift slowly, at a different rate per side. */
const DRONE_TONES = [
  { detuneHz: 0, leftAmplitude: 0.05, rightAmplitude: 0.05, waveform: DRONE_WAVEFORM },
  { detuneHz: 0.11, leftAmplitude: 0.009, rightAmplitude: 0 },
  { detuneHz: -0.17, leftAmplitude: 0, rightAmplitude: 0.009 },
];

/** One second of a whole-number frequency loops without a seam. */
function playBinauralBeat(voice: Voice, beat: Mix['beat']): void {
  const { carrierHz, band = STEM_DEFAULTS.beat.band } = beat;
  const { audioContext, output } = voice;
  const rightHz = carrierHz + BEAT_HZ_BY_BAND[band];
  const left = generateWave(audioContext.sampleRate, carrierHz, BINAURAL_AMPLITUDE);
  const right = generateWave(audioContext.sampleRate, rightHz, BINAURAL_AMPLITUDE);
  voice.playLoop(createSampleBuffer(audioContext, left, right), output);
}

function playDrone(voice: Voice, beat: Mix['beat']): void {
  const { solfeggioHz = STEM_DEFAULTS.beat.solfeggioHz } = beat;
  for (const { detuneHz, ...options } of DRONE_TONES) {
    const tone = { frequencyHz: solfeggioHz + detuneHz, ...options };
    voice.playLoop(createToneLoop(voice.audioContext, tone), voice.output);
  }
}

export function playBeat(voice: Voice, beat: Mix['beat']): void {
  if (beat.kind === 'binaural') playBinauralBeat(voice, beat);
  else playDrone(voice, beat);
}
