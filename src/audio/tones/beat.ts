import type { Mix } from '../../domain/sound/sound-plan';
import { STEM_DEFAULTS } from '../../domain/sound/stems';
import { createSampleBuffer } from '../graph/sample-buffer';
import type { Voice } from '../graph/voice';
import { createToneLoop, generateSine } from './tone-loop';

const BEAT_HZ_BY_BAND = { alpha: 10, theta: 6, delta: 2, gamma: 40 };
const BINAURAL_AMPLITUDE = 0.08;

/**
 * The named frequency, with an octave below and above for warmth. A faint detuned copy in each ear
 * makes the level drift slowly, at a different rate on each side.
 */
const DRONE_TONES = [
  { ratio: 1, detuneHz: 0, leftAmplitude: 0.05, rightAmplitude: 0.05 },
  { ratio: 1, detuneHz: 0.11, leftAmplitude: 0.009, rightAmplitude: 0 },
  { ratio: 1, detuneHz: -0.17, leftAmplitude: 0, rightAmplitude: 0.009 },
  { ratio: 0.5, detuneHz: 0, leftAmplitude: 0.02, rightAmplitude: 0.02 },
  { ratio: 2, detuneHz: 0, leftAmplitude: 0.004, rightAmplitude: 0.004 },
];

/** One second of a whole-number frequency loops without a seam. */
function playBinauralBeat(voice: Voice, beat: Mix['beat']): void {
  const { carrierHz, band = STEM_DEFAULTS.beat.band } = beat;
  const { audioContext, output } = voice;
  const rightHz = carrierHz + BEAT_HZ_BY_BAND[band];
  const left = generateSine(audioContext.sampleRate, carrierHz, BINAURAL_AMPLITUDE);
  const right = generateSine(audioContext.sampleRate, rightHz, BINAURAL_AMPLITUDE);
  voice.playLoop(createSampleBuffer(audioContext, left, right), output);
}

function playDrone(voice: Voice, beat: Mix['beat']): void {
  const { solfeggioHz = STEM_DEFAULTS.beat.solfeggioHz } = beat;
  for (const { ratio, detuneHz, ...amplitudes } of DRONE_TONES) {
    const tone = { frequencyHz: solfeggioHz * ratio + detuneHz, ...amplitudes };
    voice.playLoop(createToneLoop(voice.audioContext, tone), voice.output);
  }
}

export function playBeat(voice: Voice, beat: Mix['beat']): void {
  if (beat.kind === 'binaural') playBinauralBeat(voice, beat);
  else playDrone(voice, beat);
}
