import fc from 'fast-check';

import {
  buildActiveSession,
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
  buildMix,
} from '../../../test/builders/records';
import { planNotifications } from '../notifications/phase-notifications';
import type { MeditatePreset, Preset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { applyCommand } from '../session/command';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/units';
import { getBreathToneVolume, planSessionSound } from './session-sound';
import { isPlanSilent, type Cue } from './sound-plan';

type CommandType = 'pause' | 'resume' | 'skipBreak' | 'extend';

const RAIN = buildMix({ ambience: { kind: 'rain', vol: 60 } });
const TWO_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });
const WITH_TONES = { ...DEFAULT_SETTINGS, breathTonesOn: true };

function buildRainSession(preset: Preset): ActiveSession {
  return { ...buildActiveSession(preset), mix: RAIN };
}

function buildMeditation(fields: Partial<MeditatePreset>) {
  const bells = { startBell: 'bowl', intervalBell: 'tingsha', endBell: 'gong' } as const;
  return buildActiveSession(buildMeditatePreset({ ...bells, durationMin: 10, ...fields }));
}

function applyCommandAtMinute(session: ActiveSession, type: CommandType, minute: number) {
  return applyCommand(session, { type, timestampMs: minute * MINUTE_MS }) ?? session;
}

function listTimesMs({ startMs, repeat }: Cue) {
  if (!repeat) return [startMs];
  const length = Math.ceil((repeat.endMs - startMs) / repeat.periodMs);
  return Array.from({ length }, (_, index) => startMs + index * repeat.periodMs);
}

/** Returns each bell as "name@minute". */
function listBells(session: ActiveSession, afterMs?: number) {
  return planSessionSound(session, DEFAULT_SETTINGS, afterMs).bellCues.flatMap((cue) =>
    listTimesMs(cue).map((timeMs) => `${cue.bell}@${timeMs / MINUTE_MS}`),
  );
}

describe('meditation', () => {
  test('rings the start bell after the settle-in', () => {
    expect(listBells(buildMeditation({ settleSec: 30 }))).toEqual(['bowl@0.5', 'gong@10.5']);
  });

  test('replaces the interval bell that falls on the end', () => {
    expect(listBells(buildMeditation({ intervalMin: 5 }))).toEqual([
      'bowl@0',
      'tingsha@5',
      'gong@10',
    ]);
  });

  test('leaves out a bell that is set to none', () => {
    expect(listBells(buildMeditation({ startBell: 'none' }))).toEqual(['gong@10']);
  });

  test('moves the remaining bells by the length of a pause', () => {
    const pausedSession = applyCommandAtMinute(buildMeditation({ intervalMin: 4 }), 'pause', 5);

    expect(listBells(applyCommandAtMinute(pausedSession, 'resume', 7))).toEqual([
      'tingsha@10',
      'gong@12',
    ]);
  });

  test('rings an interval bell at the former end of an extended meditation', () => {
    const extendedSession = applyCommandAtMinute(buildMeditation({ intervalMin: 5 }), 'extend', 6);

    expect(listBells(extendedSession)).toEqual(['tingsha@10', 'gong@15']);
  });

  test('leaves out the bells up to afterMs', () => {
    expect(listBells(buildMeditation({ intervalMin: 4 }), 4 * MINUTE_MS)).toEqual([
      'tingsha@8',
      'gong@10',
    ]);
  });

  test('repeats the interval bell of an open-ended meditation without an end bell', () => {
    const plan = planSessionSound(
      buildMeditation({ kind: 'open', intervalMin: 1 }),
      DEFAULT_SETTINGS,
    );

    expect(plan.bellCues).toMatchObject([
      { bell: 'bowl' },
      { bell: 'tingsha', startMs: 60_000, repeat: { periodMs: 60_000, endMs: Infinity } },
    ]);
  });

  test('plays the soundscape from the settle-in to the end without a gap', () => {
    const session = buildRainSession(buildMeditatePreset({ settleSec: 10, durationMin: 10 }));

    expect(planSessionSound(session, DEFAULT_SETTINGS).audibleSpans).toEqual([
      { startMs: 0, endMs: 610_000 },
    ]);
  });

  test('rings no end bell after a drift-off', () => {
    expect(listBells(buildMeditation({ fadeSec: 60 }))).toEqual(['bowl@0']);
  });

  test.each<[Partial<MeditatePreset>, unknown]>([
    [{ fadeSec: 60 }, { startMs: 540_000, endMs: 600_000 }],
    [
      { fadeSec: 600, durationMin: 1, settleSec: 10 },
      { startMs: 10_000, endMs: 70_000 },
    ],
    [{ fadeSec: 60, kind: 'open' }, undefined],
  ])('with %j drifts off over %j', (fields, expectedSpan) => {
    expect(planSessionSound(buildMeditation(fields), DEFAULT_SETTINGS).driftOff).toEqual(
      expectedSpan,
    );
  });
});

describe('focus with a soundscape', () => {
  test('keeps breaks silent', () => {
    expect(planSessionSound(buildRainSession(TWO_ROUNDS), DEFAULT_SETTINGS).audibleSpans).toEqual([
      { startMs: 0, endMs: 25 * MINUTE_MS },
      { startMs: 30 * MINUTE_MS, endMs: 55 * MINUTE_MS },
    ]);
  });

  test('rings no bell for a skipped break', () => {
    const skippedSession = applyCommandAtMinute(buildRainSession(TWO_ROUNDS), 'skipBreak', 27);

    expect(listBells(skippedSession)).toEqual(['bowl@52']);
  });

  test('has a bell at the time of each notification, after any commands', () => {
    const commandType = fc.constantFrom<CommandType>('pause', 'resume', 'skipBreak', 'extend');
    const commands = fc.array(fc.tuple(commandType, fc.integer({ min: 0, max: 14 })));
    const property = fc.property(commands, (steps) => {
      let session = buildRainSession(buildFocusPreset({ cycles: 6, longBreakMin: 15 }));
      let minute = 0;
      for (const [type, delayMin] of steps) {
        minute += delayMin;
        session = applyCommandAtMinute(session, type, minute);
      }
      const nowMs = minute * MINUTE_MS;

      const { bellCues } = planSessionSound(session, DEFAULT_SETTINGS, nowMs);

      expect(bellCues.map(({ startMs }) => startMs)).toEqual(
        planNotifications(session, DEFAULT_SETTINGS, nowMs).map(({ timestampMs }) => timestampMs),
      );
    });

    fc.assert(property, { seed: 3 });
  });
});

describe('breath tones', () => {
  test.each<[Partial<Settings>, number]>([
    [{ bellVolume: 55 }, 55],
    [{ bellVolume: 0 }, 20],
    [{ bellVolume: 0, breathToneVolume: 70 }, 70],
  ])('with %j have the volume %i', (changes, expectedVolume) => {
    expect(getBreathToneVolume({ ...DEFAULT_SETTINGS, ...changes })).toBe(expectedVolume);
  });

  test('mark each step of a physiological sigh', () => {
    const sigh = { inhale: 2, secondInhale: 1, hold1: 0, exhale: 6, hold2: 0 };
    const preset = buildBreathePreset({ ...sigh, durationMin: undefined, cycles: 2 });

    const { breathToneCues } = planSessionSound(buildActiveSession(preset), WITH_TONES);

    expect(breathToneCues.map((cue) => [cue.kind, listTimesMs(cue)])).toEqual([
      ['inhale', [5000, 14_000]],
      ['secondInhale', [7000, 16_000]],
      ['exhale', [8000, 17_000]],
    ]);
  });

  test('stop at the end of a session that is shorter than its breath loop', () => {
    const pattern = { inhale: 2, hold1: 0, exhale: 1, hold2: 0, accelerates: true };
    const preset = buildBreathePreset({ ...pattern, durationMin: undefined, cycles: 2 });

    const { breathToneCues } = planSessionSound(buildActiveSession(preset), WITH_TONES);

    expect(breathToneCues.flatMap(listTimesMs)).toEqual([5000, 7000, 8000, 10_000]);
  });
});

test.each<[string, ActiveSession]>([
  ['focus without a soundscape', buildActiveSession(TWO_ROUNDS)],
  ['focus with a muted soundscape', { ...buildRainSession(TWO_ROUNDS), isSoundscapeMuted: true }],
  ['a paused session', applyCommandAtMinute(buildRainSession(TWO_ROUNDS), 'pause', 1)],
  ['the final break', { ...buildRainSession(TWO_ROUNDS), kind: 'finalBreak' as const }],
  ['breathwork without tones', buildActiveSession(buildBreathePreset())],
  ['a meditation without bells', buildMeditation({ startBell: 'none', endBell: 'none' })],
])('%s needs no audio', (_description, session) => {
  expect(isPlanSilent(planSessionSound(session, DEFAULT_SETTINGS))).toBe(true);
});

test('a meditation at bell volume 0 needs no audio', () => {
  const plan = planSessionSound(buildMeditation({}), { ...DEFAULT_SETTINGS, bellVolume: 0 });

  expect(isPlanSilent(plan)).toBe(true);
});
