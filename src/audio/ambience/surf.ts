import { createFilter } from '../graph/filter';
import { createEventSequence, modulateParam } from '../graph/modulation';
import type { Voice } from '../graph/voice';
import { interpolateContour, interpolateLinear, type Range } from '../interpolation';
import { createSmoothNoise, type Random } from '../random';
import { playJitteredLoop } from './loop-playback';
import { createNoiseLoop, type NoiseOptions } from './noise';

/** What is heard between two waves. The drops are bubbles of foam. */
const SURF_NOISE: NoiseOptions = {
  loopSec: 23,
  rms: 0.0122,
  cutoffHz: 1150,
  correlation: 0.68,
  drops: {
    dropsPerSec: 180,
    variantCount: 60,
    frequencyHz: [2500, 7500],
    q: [2, 8],
    timeConstantSec: [0.0002, 0.0006],
    peakAmplitude: [0.006, 0.032],
  },
};

const WAVE_PERIOD_SEC: Range = [6.5, 9.5];
const WAVE_HEIGHT_DB: Range = [14, 22];
const WAVE_BRIGHTNESS: Range = [0.8, 1.25];

// A wave is a broad peak in the spectrum. It rolls in low, breaks a third of the way through, and
// moves up to the hiss of foam as it drains.
const WAVE_LEVELS = [0.1, 0.17, 0.36, 0.62, 1, 0.96, 0.88, 0.79, 0.68, 0.55, 0.39, 0.22, 0.1];
const WAVE_CENTERS_HZ = [900, 160, 130, 160, 420, 880, 1400, 2000, 2600, 3100, 3400, 3000, 900];
const WAVE_Q = 0.13;

const TURBULENCE_RANGE: Range = [0.92, 1.08];
const TURBULENCE_STEP_SEC = 0.35;
const LEVEL_POINTS_PER_SEC = 6;
const CENTER_POINTS_PER_SEC = 2;

interface Wave {
  durationSec: number;
  heightDb: number;
  brightness: number;
}

function createWave(random: Random): Wave {
  return {
    durationSec: interpolateLinear(WAVE_PERIOD_SEC, random()),
    heightDb: interpolateLinear(WAVE_HEIGHT_DB, random()),
    brightness: interpolateLinear(WAVE_BRIGHTNESS, random()),
  };
}

export function playSurf(voice: Voice, random: Random): void {
  const { audioContext, output } = voice;
  const waveFilter = createFilter(audioContext, output, { type: 'peaking', q: WAVE_Q });
  playJitteredLoop(voice, createNoiseLoop(audioContext, SURF_NOISE, random), waveFilter, random);

  const waves = createEventSequence(createWave, random);
  const getTurbulence = createSmoothNoise(TURBULENCE_RANGE, TURBULENCE_STEP_SEC, random);
  const getLevelDb = waves.createSignal(
    (wave, waveSec) => wave.heightDb * interpolateContour(WAVE_LEVELS, waveSec / wave.durationSec),
  );
  const getCenterHz = waves.createSignal(
    (wave, waveSec) =>
      wave.brightness * interpolateContour(WAVE_CENTERS_HZ, waveSec / wave.durationSec),
  );
  modulateParam(
    voice,
    waveFilter.gain,
    LEVEL_POINTS_PER_SEC,
    (elapsedSec) => getLevelDb(elapsedSec) * getTurbulence(elapsedSec),
  );
  modulateParam(voice, waveFilter.frequency, CENTER_POINTS_PER_SEC, getCenterHz);
}
