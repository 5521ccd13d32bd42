import { createFilter, FLAT_Q_DB } from '../graph/filter';
import type { Voice } from '../graph/voice';
import type { Random, Range } from '../random';
import type { SynthesisNode } from '../synthesis-context';
import { createNoiseLoops, type NoiseOptions, playWanderingLoop } from './noise';

const CORRELATION = 0.5;
/** Nothing masks a repetition in steady noise, so these loops wander instead of slipping. */
const RATE_RANGE: Range = [0.9, 0.98];

const WHITE: NoiseOptions = { rms: 0.032, cutoffHz: Infinity };
const PINK: NoiseOptions = { rms: 0.35, cutoffHz: Infinity };
const BROWN: NoiseOptions = { rms: 0.056, cutoffHz: 70 };

/** A 6 dB step every two octaves gives the 3 dB per octave of pink noise. */
const PINK_SHELF_FREQUENCIES_HZ = [80, 320, 1280, 5120];
const PINK_SHELF_GAIN_DB = -6;
const INFRASOUND_LIMIT_HZ = 25;

function playSteadyNoise(
  voice: Voice,
  options: NoiseOptions,
  destination: SynthesisNode,
  random: Random,
): void {
  const stereoOptions = { ...options, correlation: CORRELATION };
  for (const loop of createNoiseLoops(voice.audioContext, stereoOptions, random)) {
    playWanderingLoop(voice, loop, destination, RATE_RANGE, random);
  }
}

export function playWhiteNoise(voice: Voice, random: Random): void {
  playSteadyNoise(voice, WHITE, voice.output, random);
}

export function playPinkNoise(voice: Voice, random: Random): void {
  let destination = voice.output;
  for (const frequencyHz of PINK_SHELF_FREQUENCIES_HZ) {
    destination = createFilter(voice.audioContext, destination, {
      type: 'highshelf',
      frequencyHz,
      gainDb: PINK_SHELF_GAIN_DB,
    });
  }
  playSteadyNoise(voice, PINK, destination, random);
}

export function playBrownNoise(voice: Voice, random: Random): void {
  const highpass = createFilter(voice.audioContext, voice.output, {
    type: 'highpass',
    frequencyHz: INFRASOUND_LIMIT_HZ,
    q: FLAT_Q_DB,
  });
  playSteadyNoise(voice, BROWN, highpass, random);
}
