import { buildStems } from '../../../test/audio/playback';
import { type Recording, renderMix, renderMixAfterFadeIn } from '../../../test/audio/render';
import {
  downsampleSignal,
  listIntervals,
  listOnsetsSec,
  measureCorrelation,
  measureCrestDb,
  measureLevelRangeDb,
} from '../../../test/audio/signal-analysis';
import { listOctaveLevelsDb, measurePeakAutocorrelation } from '../../../test/audio/spectrum';

describe.each([
  { kind: 'rain', minCrestDb: 20, correlation: [0.25, 0.6], levelRangeDb: [1, 5] },
  { kind: 'surf', minCrestDb: 18, correlation: [0.5, 0.8], levelRangeDb: [10, 18] },
  { kind: 'wind', minCrestDb: 15, correlation: [0.5, 0.95], levelRangeDb: [7, 13] },
  { kind: 'thunder', minCrestDb: 20, correlation: [0.6, 0.95], levelRangeDb: [15, 30] },
] as const)('$kind', ({ kind, minCrestDb, correlation, levelRangeDb }) => {
  let recording: Recording;
  beforeAll(async () => {
    recording = await renderMixAfterFadeIn({ ambience: { kind } }, 60);
  });

  test(`peaks at least ${minCrestDb} dB above its mean level`, () => {
    expect(measureCrestDb(recording.left)).toBeGreaterThan(minCrestDb);
  });

  test(`has a left/right correlation of ${correlation.join(' to ')}`, () => {
    expect(measureCorrelation(recording)).toBeGreaterThan(correlation[0]);
    expect(measureCorrelation(recording)).toBeLessThan(correlation[1]);
  });

  test(`varies in level by ${levelRangeDb.join(' to ')} dB`, () => {
    expect(measureLevelRangeDb(recording.left)).toBeGreaterThan(levelRangeDb[0]);
    expect(measureLevelRangeDb(recording.left)).toBeLessThan(levelRangeDb[1]);
  });
});

test.each([
  { kind: 'rain', expectedDb: [-29, -20, -16, -12, -9, -7, -7, -7] },
  { kind: 'surf', expectedDb: [-20, -16, -10, -7, -6, -7, -9, -14] },
  { kind: 'wind', expectedDb: [-7, -7, -4, -11, -18, -24, -31, -36] },
  { kind: 'thunder', expectedDb: [-10, -5, -5, -7, -11, -16, -22, -35] },
] as const)('each octave of $kind is within 3 dB of its target', async ({ kind, expectedDb }) => {
  const { left } = await renderMixAfterFadeIn({ ambience: { kind } }, 40);

  const errorsDb = listOctaveLevelsDb(left).map((levelDb, index) =>
    Math.abs(levelDb - (expectedDb[index] ?? NaN)),
  );

  expect(Math.max(...errorsDb)).toBeLessThan(3);
});

describe('autocorrelation', () => {
  test('is 1 for a binaural beat, which is a loop', async () => {
    const { left } = await renderMixAfterFadeIn({ beat: { kind: 'binaural' } }, 3);

    expect(measurePeakAutocorrelation(left, 1)).toBeCloseTo(1);
  });

  // The longest buffer of either lasts 23 s.
  test.each(['rain', 'surf'] as const)('stays under 0.05 for %s', async (kind) => {
    const { left } = await renderMixAfterFadeIn({ ambience: { kind } }, 60);

    expect(measurePeakAutocorrelation(left, 27)).toBeLessThan(0.05);
  });

  test('stays under 0.05 between the rumbles of thunder', async () => {
    const { left } = await renderMixAfterFadeIn({ ambience: { kind: 'thunder' } }, 400);

    expect(measurePeakAutocorrelation(downsampleSignal(left, 1500), 290, 1500)).toBeLessThan(0.05);
  });
});

// An offline context delivers no event while it renders, which is what a JavaScript stall does.
describe('over 10 minutes without a refill', () => {
  test('surf swells every 6 to 10 seconds', async () => {
    const { left } = await renderMix(buildStems({ ambience: { kind: 'surf' } }), 600);

    const onsetsSec = listOnsetsSec(left, -34, -29.5);

    expect(onsetsSec.at(-1)).toBeGreaterThan(590);
    expect(Math.min(...listIntervals(onsetsSec))).toBeGreaterThanOrEqual(6);
    expect(Math.max(...listIntervals(onsetsSec))).toBeLessThanOrEqual(10);
  });

  test('thunder rumbles every 20 to 90 seconds', async () => {
    const { left } = await renderMix(buildStems({ ambience: { kind: 'thunder' } }), 600);

    const onsetsSec = listOnsetsSec(left, -41, -27);

    expect(onsetsSec.at(-1)).toBeGreaterThan(510);
    expect(Math.min(...listIntervals(onsetsSec))).toBeGreaterThanOrEqual(20);
    expect(Math.max(...listIntervals(onsetsSec))).toBeLessThanOrEqual(90);
  });
});
