import { buildStems, scheduleBell, startSoundscape } from '../../../test/audio/playback';
import {
  createOfflineContext,
  renderContext,
  renderMix,
  renderMixAfterFadeIn,
} from '../../../test/audio/render';
import { measurePeak, measureRmsDb } from '../../../test/audio/signal-analysis';
import { AMBIENCE_KINDS } from '../../domain/sound/mix-recipe';
import { createSeededRandom } from '../random';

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
