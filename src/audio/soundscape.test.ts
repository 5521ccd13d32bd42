import { buildStems } from '../../test/audio/build-stems';
import {
  createOfflineContext,
  type Recording,
  renderContext,
  renderMix,
} from '../../test/audio/render';
import { createSeededRandom } from '../../test/audio/seeded-random';
import {
  listIntervals,
  listLevelsDb,
  listOnsetsSec,
  measureClickDb,
  measureCorrelation,
  measureCrestDb,
  measureFrequencyHz,
  measureLevelRangeDb,
  measurePeak,
  measureRmsDb,
  measureToneDb,
  sliceSeconds,
} from '../../test/audio/signal-analysis';
import { listOctaveLevelsDb, measurePeakAutocorrelation } from '../../test/audio/spectrum';
import { AMBIENCE_KINDS } from '../domain/sound/mix-recipe';
import { scheduleBell } from './bell';
import { startSoundscape } from './soundscape';

const FADE_IN_SEC = 2;

async function renderMixAfterFadeIn(
  stems: Parameters<typeof buildStems>[0],
  durationSec: number,
): Promise<Recording> {
  const endSec = FADE_IN_SEC + durationSec;
  const { left, right } = await renderMix(buildStems(stems), endSec);
  return {
    left: sliceSeconds(left, FADE_IN_SEC, endSec),
    right: sliceSeconds(right, FADE_IN_SEC, endSec),
  };
}

describe('beat', () => {
  test.each([
    { band: 'delta', carrierHz: 100, rightHz: 102 },
    { band: 'theta', carrierHz: 200, rightHz: 206 },
    { band: 'alpha', carrierHz: 317, rightHz: 327 },
    { band: 'gamma', carrierHz: 500, rightHz: 540 },
  ] as const)(
    '$band plays $carrierHz Hz left and $rightHz Hz right',
    async ({ rightHz, ...beat }) => {
      const { left, right } = await renderMixAfterFadeIn(
        { beat: { kind: 'binaural', ...beat } },
        2,
      );

      expect(measureFrequencyHz(left)).toBeCloseTo(beat.carrierHz, 1);
      expect(measureFrequencyHz(right)).toBeCloseTo(rightHz, 1);
    },
  );

  test("keeps each ear's tone out of the other ear", async () => {
    const beat = { kind: 'binaural', band: 'theta', carrierHz: 200 } as const;

    const { left, right } = await renderMixAfterFadeIn({ beat }, 2);

    expect(measureToneDb(left, 200) - measureToneDb(left, 206)).toBeGreaterThan(60);
    expect(measureToneDb(right, 206) - measureToneDb(right, 200)).toBeGreaterThan(60);
  });

  test.each([174, 528, 963] as const)('the drone sounds at %d Hz', async (solfeggioHz) => {
    const { left } = await renderMixAfterFadeIn({ beat: { kind: 'solfeggio', solfeggioHz } }, 9);

    expect(measureFrequencyHz(left)).toBeCloseTo(solfeggioHz, 1);
  });
});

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

describe('noise colors', () => {
  test.each([
    { kind: 'white', slopeDb: 0 },
    { kind: 'pink', slopeDb: -3 },
    { kind: 'brown', slopeDb: -6 },
  ] as const)('$kind noise changes by $slopeDb dB per octave', async ({ kind, slopeDb }) => {
    const { left } = await renderMixAfterFadeIn({ ambience: { kind } }, 8);
    const blocks = Array.from({ length: 400 }, (_, index) =>
      sliceSeconds(left, index / 50, (index + 1) / 50),
    );

    const fourOctaveSumDb = blocks.reduce(
      (sum, block) => sum + measureToneDb(block, 4000) - measureToneDb(block, 250),
      0,
    );

    expect(fourOctaveSumDb / blocks.length / 4).toBeCloseTo(slopeDb, 0);
  });

  test('white noise has no gap where its loop or its automation wraps', async () => {
    const { left } = await renderMixAfterFadeIn({ ambience: { kind: 'white' } }, 45);

    const levelsDb = listLevelsDb(left);

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
  });
});

describe('accent', () => {
  test('strikes a ringing bowl again without a click', async () => {
    const { left } = await renderMix(buildStems({ accent: { kind: 'bowl' } }), 50);

    expect(measureClickDb(left)).toBeLessThan(-70);
  });

  test('the chime plays notes of the C major pentatonic scale', async () => {
    const { left } = await renderMixAfterFadeIn({ accent: { kind: 'chime' } }, 3);

    const scaleDb = [523.25, 587.33, 659.26, 783.99, 880].map((hz) => measureToneDb(left, hz));
    const otherDb = [554.37, 622.25, 698.46, 739.99, 830.61].map((hz) => measureToneDb(left, hz));

    expect(Math.max(...scaleDb) - Math.max(...otherDb)).toBeGreaterThan(25);
  });
});

describe('level', () => {
  test('the steady ambiences are within 6 dB of each other', async () => {
    const kinds = AMBIENCE_KINDS.filter((kind) => kind !== 'thunder');

    const recordings = await Promise.all(
      kinds.map((kind) => renderMixAfterFadeIn({ ambience: { kind } }, 24)),
    );

    const levelsDb = recordings.map(({ left }) => measureRmsDb(left));
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(6);
  });

  test.each(AMBIENCE_KINDS)('%s, both other stems and a gong do not clip', async (kind) => {
    const audioContext = createOfflineContext(12);
    const mix = buildStems({
      beat: { kind: 'solfeggio' },
      ambience: { kind },
      accent: { kind: 'bowl' },
    });

    startSoundscape(audioContext, mix, createSeededRandom(1));
    scheduleBell(audioContext, audioContext.destination, 'gong', 2);
    scheduleBell(audioContext, audioContext.destination, 'gong', 6);

    expect(measurePeak((await renderContext(audioContext)).left)).toBeLessThan(0.8);
  });

  test('a stem at volume 0 is silent', async () => {
    const { left } = await renderMix(buildStems({ ambience: { kind: 'rain', vol: 0 } }), 2);

    expect(measurePeak(left)).toBe(0);
  });
});
