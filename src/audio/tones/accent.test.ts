import { buildStems } from '../../../test/audio/playback';
import { renderMix, renderMixAfterFadeIn } from '../../../test/audio/render';
import { measureClickDb, measureToneDb } from '../../../test/audio/signal-analysis';

test('the bowl starts, decays and starts again without a click', async () => {
  const { left } = await renderMix(buildStems({ accent: { kind: 'bowl' } }), 50);

  expect(measureClickDb(left)).toBeLessThan(-70);
});

test('the chime plays notes of the C major pentatonic scale', async () => {
  const { left } = await renderMixAfterFadeIn({ accent: { kind: 'chime' } }, 3);

  const scaleDb = [523.25, 587.33, 659.26, 783.99, 880].map((hz) => measureToneDb(left, hz));
  const otherDb = [554.37, 622.25, 698.46, 739.99, 830.61].map((hz) => measureToneDb(left, hz));

  expect(Math.max(...scaleDb) - Math.max(...otherDb)).toBeGreaterThan(25);
});
