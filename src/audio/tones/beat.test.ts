import { renderMixAfterFadeIn } from '../../../test/audio/render';
import {
  measureClickDb,
  measureFrequencyHz,
  measureToneDb,
} from '../../../test/audio/signal-analysis';

test.each([
  { band: 'delta', carrierHz: 100, rightHz: 102 },
  { band: 'theta', carrierHz: 200, rightHz: 206 },
  { band: 'alpha', carrierHz: 317, rightHz: 327 },
  { band: 'gamma', carrierHz: 500, rightHz: 540 },
] as const)(
  '$band plays $carrierHz Hz left and $rightHz Hz right',
  async ({ rightHz, ...beat }) => {
    const { left, right } = await renderMixAfterFadeIn({ beat: { kind: 'binaural', ...beat } }, 2);

    expect(measureFrequencyHz(left)).toBeCloseTo(beat.carrierHz, 1);
    expect(measureFrequencyHz(right)).toBeCloseTo(rightHz, 1);
  },
);

test("a binaural beat keeps each ear's tone out of the other ear", async () => {
  const beat = { kind: 'binaural', band: 'theta', carrierHz: 200 } as const;

  const { left, right } = await renderMixAfterFadeIn({ beat }, 2);

  expect(measureToneDb(left, 200) - measureToneDb(left, 206)).toBeGreaterThan(60);
  expect(measureToneDb(right, 206) - measureToneDb(right, 200)).toBeGreaterThan(60);
});

test.each([174, 528, 963] as const)('the drone sounds at %d Hz', async (solfeggioHz) => {
  const { left } = await renderMixAfterFadeIn({ beat: { kind: 'solfeggio', solfeggioHz } }, 9);

  expect(measureFrequencyHz(left)).toBeCloseTo(solfeggioHz, 1);
});

test.each([174, 528, 963] as const)(
  'the drone at %d Hz loops without a click',
  async (solfeggioHz) => {
    const { left } = await renderMixAfterFadeIn({ beat: { kind: 'solfeggio', solfeggioHz } }, 2);

    expect(measureClickDb(left)).toBeLessThan(-70);
  },
);
