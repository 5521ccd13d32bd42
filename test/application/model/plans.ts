import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import type { Preset } from '../../../src/domain/presets/preset';
import { PLAYBACK_PRESET } from '../../../src/domain/sound/playback';
import { buildBreathePreset, buildFocusPreset, buildMeditatePreset } from '../../builders/records';

export type PhaseKind =
  'work' | 'break' | 'settle' | 'meditate' | 'leadIn' | 'breathe' | 'playback';

interface Plan {
  preset: Preset;
  isFinalBreak?: boolean;
  /** Literal, so that the model does not depend on the app's timeline. */
  phases: [kind: PhaseKind, durationSec: number][];
}

function listFocusPhases(...durationsMin: number[]): Plan['phases'] {
  return durationsMin.map((durationMin, index) => [
    index % 2 === 0 ? 'work' : 'break',
    durationMin * 60,
  ]);
}

const FIVE_ROUNDS = buildFocusPreset({ workMin: 2, breakMin: 1, longBreakMin: 3, cycles: 5 });

export const PLANS = {
  pomodoro: { preset: DEFAULT_PRESETS.focus, phases: listFocusPhases(25, 5, 25, 5, 25, 5, 25) },
  fiveRounds: { preset: FIVE_ROUNDS, phases: listFocusPhases(2, 1, 2, 1, 2, 1, 2, 3, 2) },
  twoRounds: {
    preset: buildFocusPreset({ workMin: 1, breakMin: 10, cycles: 2 }),
    phases: listFocusPhases(1, 10, 1),
  },
  waitingRounds: {
    preset: buildFocusPreset({ workMin: 1, breakMin: 2, cycles: 3, waitsBetweenPhases: true }),
    phases: listFocusPhases(1, 2, 1, 2, 1),
  },
  openFocus: { preset: buildFocusPreset({ isOpenEnded: true }), phases: listFocusPhases(Infinity) },
  finalBreak: { preset: FIVE_ROUNDS, isFinalBreak: true, phases: [['break', 60]] },
  playback: { preset: PLAYBACK_PRESET, phases: [['playback', 900]] },
  countdownMeditation: {
    preset: buildMeditatePreset({ settleSec: 30, durationMin: 5, endBell: 'gong' }),
    phases: [
      ['settle', 30],
      ['meditate', 300],
    ],
  },
  meditationWithoutBells: {
    preset: buildMeditatePreset({
      settleSec: 30,
      durationMin: 2,
      startBell: 'none',
      endBell: 'none',
    }),
    phases: [
      ['settle', 30],
      ['meditate', 120],
    ],
  },
  openMeditation: {
    preset: buildMeditatePreset({ kind: 'open' }),
    phases: [['meditate', Infinity]],
  },
  boxBreathing: {
    preset: buildBreathePreset({ durationMin: 2 }),
    phases: [
      ['leadIn', 5],
      ['breathe', 128],
    ],
  },
  threeBreaths: {
    preset: buildBreathePreset({ durationMin: undefined, cycles: 3 }),
    phases: [
      ['leadIn', 5],
      ['breathe', 48],
    ],
  },
} satisfies Record<string, Plan>;

export type PlanName = keyof typeof PLANS;
