import type { Mix } from '../../domain/sound/sound-plan';
import type { Voice } from '../graph/voice';
import { createToneLoop, type Tone } from './tone-loop';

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

function listBeatTones({
  kind,
  carrierHz,
  band = 'alpha',
  solfeggioHz = 528,
}: Mix['beat']): Tone[] {
  if (kind === 'solfeggio') {
    return DRONE_TONES.map(({ ratio, detuneHz, ...amplitudes }) => ({
      frequencyHz: solfeggioHz * ratio + detuneHz,
      ...amplitudes,
    }));
  }
  const rightHz = carrierHz + BEAT_HZ_BY_BAND[band];
  return [
    { frequencyHz: carrierHz, leftAmplitude: BINAURAL_AMPLITUDE, rightAmplitude: 0 },
    { frequencyHz: rightHz, leftAmplitude: 0, rightAmplitude: BINAURAL_AMPLITUDE },
  ];
}

export function playBeat(voice: Voice, beat: Mix['beat']): void {
  for (const tone of listBeatTones(beat)) {
    voice.playLoop(createToneLoop(voice.audioContext, tone), voice.output);
  }
}
