import type { Mix } from '../../domain/sound/mix-recipe';
import { getEarliestStartSec } from '../graph/audio-clock';
import { createFilter, FLAT_Q_DB } from '../graph/filter';
import type { Voice } from '../graph/voice';
import { interpolateLinear, type Range } from '../interpolation';
import { type Random, shuffleItems } from '../random';
import { createResonator, type Resonator } from './resonator';
import type { Timbre } from './timbres';
import type { SineComponent } from './tone-loop';

type Accent = Mix['accent'];

/** Soon enough for the mixer's preview, and after the mix has faded in. */
const FIRST_ACCENT_DELAY_SEC = 2;
const VELOCITY_RANGE: Range = [0.55, 1];

/** Lower and softer than the bowl bell, so that it is not mistaken for an interval bell. */
const BOWL_TIMBRE: Timbre = {
  baseHz: 212,
  amplitude: 0.15,
  attackSec: 0.03,
  partials: [
    { ratio: 1, levelDb: -2, t60Sec: 22, beatHz: 1.1 },
    { ratio: 2.81, levelDb: 0, t60Sec: 22, beatHz: 2.9 },
    { ratio: 5.17, levelDb: -7, t60Sec: 11 },
    { ratio: 8.08, levelDb: -14, t60Sec: 11, beatHz: 4.3 },
  ],
};

/** The modes of a tube that hangs freely. */
const CHIME_WAVEFORM: SineComponent[] = [
  { ratio: 1, levelDb: 0 },
  { ratio: 2.8, levelDb: -11 },
  { ratio: 5.4, levelDb: -22 },
];
const CHIME_TIMBRE: Omit<Timbre, 'baseHz'> = {
  amplitude: 0.073,
  attackSec: 0.01,
  partials: [{ ratio: 1, levelDb: 0, t60Sec: 8, waveform: CHIME_WAVEFORM }],
};
/** The C major pentatonic scale. */
const CHIME_NOTES = [
  { baseHz: 523.25, pan: -0.5 },
  { baseHz: 587.33, pan: 0.25 },
  { baseHz: 659.26, pan: -0.25 },
  { baseHz: 783.99, pan: 0.5 },
  { baseHz: 880, pan: 0 },
];
const MAX_PHRASE_NOTE_COUNT = 3;
const NOTE_INTERVAL_SEC: Range = [0.4, 0.8];
/** One lowpass sweep over a phrase makes the overtones of all five resonators decay first. */
const DAMPING_CUTOFFS_HZ = Float32Array.of(7500, 5000, 3000, 1900, 1300, 1000);
const DAMPING_DURATION_SEC = 5;
/** The cutoff jumps up while the resonators are still silent. */
const DAMPING_LEAD_SEC = 0.02;

interface Instrument {
  /** Each is longer than a strike stays audible. */
  intervalsSec: Record<Accent['rate'], Range>;
  scheduleAccent(timeSec: number): void;
}

function strikeResonator(resonator: Resonator, timeSec: number, random: Random): void {
  resonator.scheduleStrike(timeSec, interpolateLinear(VELOCITY_RANGE, random()));
}

function createBowl(voice: Voice, random: Random): Instrument {
  const resonator = createResonator(voice, BOWL_TIMBRE);
  return {
    intervalsSec: { sparse: [100, 170], medium: [50, 85], frequent: [28, 42] },
    scheduleAccent: (timeSec) => strikeResonator(resonator, timeSec, random),
  };
}

function createChime(voice: Voice, random: Random): Instrument {
  const damping = createFilter(voice.audioContext, voice.output, { type: 'lowpass', q: FLAT_Q_DB });
  const resonators = CHIME_NOTES.map((note) =>
    createResonator({ ...voice, output: damping }, { ...CHIME_TIMBRE, ...note }),
  );
  return {
    intervalsSec: { sparse: [60, 110], medium: [30, 55], frequent: [14, 26] },
    scheduleAccent(timeSec) {
      const sweepStartSec = timeSec - DAMPING_LEAD_SEC;
      damping.frequency.setValueCurveAtTime(
        DAMPING_CUTOFFS_HZ,
        sweepStartSec,
        DAMPING_DURATION_SEC,
      );
      const noteCount = 1 + Math.floor(random() * MAX_PHRASE_NOTE_COUNT);
      let noteSec = timeSec;
      for (const resonator of shuffleItems(resonators, random).slice(0, noteCount)) {
        strikeResonator(resonator, noteSec, random);
        noteSec += interpolateLinear(NOTE_INTERVAL_SEC, random());
      }
    },
  };
}

export function playAccent(voice: Voice, { kind, rate }: Accent, random: Random): void {
  const { audioContext } = voice;
  let nextAccentSec = audioContext.currentTime + FIRST_ACCENT_DELAY_SEC;
  const createInstrument = kind === 'bowl' ? createBowl : createChime;
  const instrument = createInstrument(voice, random);
  voice.addScheduler((untilSec) => {
    while (nextAccentSec < untilSec) {
      const wasMissed = nextAccentSec < getEarliestStartSec(audioContext);
      if (!wasMissed) instrument.scheduleAccent(nextAccentSec);
      nextAccentSec += interpolateLinear(instrument.intervalsSec[rate], random());
    }
  });
}
