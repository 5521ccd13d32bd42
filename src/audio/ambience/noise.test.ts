import { renderMixAfterFadeIn } from '../../../test/audio/render';
import { listLevelsDb, measureToneDb, sliceSeconds } from '../../../test/audio/signal-analysis';
import { listOctaveLevelsDb } from '../../../test/audio/spectrum';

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

test('pink noise has the same level in every octave, within 1.5 dB', async () => {
  const { left } = await renderMixAfterFadeIn({ ambience: { kind: 'pink' } }, 8);

  const levelsDb = listOctaveLevelsDb(left);

  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1.5);
});

test('white noise has no gap where its loop or its automation wraps', async () => {
  const { left } = await renderMixAfterFadeIn({ ambience: { kind: 'white' } }, 45);

  const levelsDb = listLevelsDb(left);

  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
});
