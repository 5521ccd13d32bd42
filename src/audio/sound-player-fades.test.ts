import { buildStems } from '../../test/audio/playback';
import { renderPlans } from '../../test/audio/render';
import {
  measureClickDb,
  measureFrequencyHz,
  measurePeak,
  measureToneDb,
  sliceSeconds,
} from '../../test/audio/signal-analysis';
import { buildPlan } from '../../test/audio/simulated-player';
import type { Mix } from '../domain/sound/mix-recipe';
import { type BellCue, SILENT_PLAN, type SoundPlan } from '../domain/sound/sound-plan';

const BEAT_AMPLITUDE = 0.08;
const GONG: BellCue = { id: 'end', bell: 'gong', startMs: 3000 };

function buildBeatPlan(fields: Partial<SoundPlan> = {}, beat: Partial<Mix['beat']> = {}) {
  return buildPlan({ mix: buildStems({ beat: { kind: 'binaural', ...beat } }), ...fields });
}

/** The beat's amplitude as a percentage of that at volume 100. */
function listBeatPercents(samples: Float32Array, timesSec: number[]) {
  return timesSec.map((timeSec) => {
    const peak = measurePeak(sliceSeconds(samples, timeSec - 0.0015, timeSec + 0.0015));
    return Math.round((100 * peak) / BEAT_AMPLITUDE);
  });
}

test('drift-off fades the mix to silence over its span', async () => {
  const plan = buildBeatPlan({ driftOff: { startMs: 4000, endMs: 12000 } });

  const { left } = await renderPlans([[0, plan]], 14);

  expect(listBeatPercents(left, [4, 6, 8, 10, 12, 13])).toEqual([100, 56, 25, 6, 0, 0]);
});

test('drift-off fades a bell too', async () => {
  const driftOff = { startMs: 0, endMs: 8000 };

  const fullOutput = await renderPlans([[0, buildPlan({ bellCues: [GONG] })]], 5);
  const fadedOutput = await renderPlans([[0, buildPlan({ bellCues: [GONG], driftOff })]], 5);

  const fullPeak = measurePeak(sliceSeconds(fullOutput.left, 3.99, 4.01));
  expect(measurePeak(sliceSeconds(fadedOutput.left, 3.99, 4.01)) / fullPeak).toBeCloseTo(0.25, 2);
});

test('nothing sounds when the plan is cleared after drift-off', async () => {
  const plan = buildBeatPlan({ bellCues: [GONG], driftOff: { startMs: 0, endMs: 4000 } });

  const { left } = await renderPlans(
    [
      [0, plan],
      [4, SILENT_PLAN],
    ],
    6,
  );

  expect(measurePeak(sliceSeconds(left, 4.01, 6))).toBe(0);
});

test('a break is silent', async () => {
  const audibleSpans = [
    { startMs: 0, endMs: 2000 },
    { startMs: 5000, endMs: 9000 },
  ];

  const { left } = await renderPlans([[0, buildBeatPlan({ audibleSpans })]], 7);

  expect(listBeatPercents(left, [2, 2.5, 3, 5, 5.5, 6])).toEqual([100, 50, 0, 0, 50, 100]);
});

test('a pause fades the mix out', async () => {
  const { left } = await renderPlans(
    [
      [0, buildBeatPlan()],
      [2, SILENT_PLAN],
    ],
    4,
  );

  expect(listBeatPercents(left, [2, 2.55, 3.5])).toEqual([100, 50, 0]);
});

test('a resume fades the mix in', async () => {
  const { left } = await renderPlans(
    [
      [0, buildBeatPlan()],
      [2, SILENT_PLAN],
      [4, buildBeatPlan()],
    ],
    6,
  );

  expect(listBeatPercents(left, [3.5, 4.55, 5.5])).toEqual([0, 50, 100]);
});

describe('a new plan with the same mix, whose span starts now', () => {
  const nextPlan = buildBeatPlan({ audibleSpans: [{ startMs: 4000, endMs: 60_000 }] });

  test('keeps the level', async () => {
    const { left } = await renderPlans(
      [
        [0, buildBeatPlan()],
        [4, nextPlan],
      ],
      6,
    );

    expect(listBeatPercents(left, [4, 4.1, 4.3, 4.6, 5])).toEqual([100, 100, 100, 100, 100]);
  });

  test('fades in from the level that a drift-off has reached', async () => {
    const driftOff = { startMs: 2000, endMs: 6100 };

    const { left } = await renderPlans(
      [
        [0, buildBeatPlan({ driftOff })],
        [4, nextPlan],
      ],
      6,
    );

    expect(listBeatPercents(left, [4.05, 4.3, 4.55, 4.8])).toEqual([25, 50, 75, 100]);
  });

  test('fades in from silence after a break', async () => {
    const audibleSpans = [
      { startMs: 0, endMs: 2000 },
      { startMs: 30_000, endMs: 60_000 },
    ];

    const { left } = await renderPlans(
      [
        [0, buildBeatPlan({ audibleSpans })],
        [4, nextPlan],
      ],
      6,
    );

    expect(listBeatPercents(left, [4, 4.55, 5.05])).toEqual([0, 50, 100]);
  });
});

test('removing the mix from a running plan mutes it within a tenth of a second', async () => {
  const { left } = await renderPlans(
    [
      [0, buildBeatPlan()],
      [2, buildPlan({})],
    ],
    3,
  );

  expect(listBeatPercents(left, [2, 2.105])).toEqual([100, 0]);
});

test('a volume change applies at once', async () => {
  const { left } = await renderPlans(
    [
      [0, buildBeatPlan()],
      [2, buildBeatPlan({}, { vol: 50 })],
    ],
    3,
  );

  expect(listBeatPercents(left, [2, 2.35])).toEqual([100, 35]);
});

test.each([
  { change: 'a pause', plan: SILENT_PLAN },
  { change: 'muting', plan: buildPlan({}) },
  { change: 'a volume change', plan: buildBeatPlan({}, { vol: 20 }) },
  { change: 'a carrier change', plan: buildBeatPlan({}, { carrierHz: 333 }) },
])('$change makes no click, even in the middle of a fade', async ({ plan }) => {
  const { left } = await renderPlans(
    [
      [0, buildBeatPlan()],
      [0.51, plan],
      [0.63, buildBeatPlan()],
      [2.2, plan],
    ],
    4,
  );

  expect(measureClickDb(left)).toBeLessThan(-70);
});

test('a ringing bell is not changed by clearing the plan', async () => {
  const plan = buildPlan({ bellCues: [GONG] });

  const keptOutput = await renderPlans([[0, plan]], 6);
  const clearedOutput = await renderPlans(
    [
      [0, plan],
      [3.5, SILENT_PLAN],
    ],
    6,
  );

  expect(measurePeak(sliceSeconds(clearedOutput.left, 5, 6))).toBe(
    measurePeak(sliceSeconds(keptOutput.left, 5, 6)),
  );
});

test('a change of the bell volume applies to a pending bell', async () => {
  const plan = buildPlan({ bellCues: [GONG] });

  const fullOutput = await renderPlans([[0, plan]], 4);
  const loweredOutput = await renderPlans(
    [
      [0, plan],
      [1, { ...plan, bellVolume: 50 }],
    ],
    4,
  );

  expect(measureToneDb(loweredOutput.left, 400) - measureToneDb(fullOutput.left, 400)).toBeCloseTo(
    -9,
    0,
  );
});

test.each([
  { kind: 'inhale', frequencyHz: 392 },
  { kind: 'secondInhale', frequencyHz: 523.25 },
  { kind: 'hold', frequencyHz: 329.63 },
  { kind: 'exhale', frequencyHz: 261.63 },
] as const)('the $kind tone sounds at $frequencyHz Hz', async ({ kind, frequencyHz }) => {
  const breathToneCues = [{ id: 'step', kind, startMs: 100, durationMs: 4000 }];

  const { left } = await renderPlans([[0, buildPlan({ breathToneCues })]], 2);

  expect(measureFrequencyHz(sliceSeconds(left, 0.5, 2))).toBeCloseTo(frequencyHz, 1);
});
