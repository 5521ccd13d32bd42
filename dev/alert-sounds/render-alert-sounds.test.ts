import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { measurePeak } from '../../test/audio/signal-analysis';
import { BELLS } from '../../src/domain/sound/bell';
import {
  FILE_SOUNDS,
  getSoundPath,
  renderAlertSound,
  SOUND_DIRECTORY,
  WAV_HEADER_BYTES,
} from './render-alert-sounds';

function decodeSamples(wav: Buffer) {
  const data = wav.subarray(WAV_HEADER_BYTES);
  return Float32Array.from(
    { length: data.length / 2 },
    (_value, index) => data.readInt16LE(2 * index) / 32_768,
  );
}

test.each(FILE_SOUNDS)('the %s file matches what `npm run render:alerts` writes', async (sound) => {
  const storedWav = readFileSync(getSoundPath(sound));

  const renderedWav = await renderAlertSound(sound);

  const renderedSamples = decodeSamples(renderedWav);
  const errors = decodeSamples(storedWav).map((sample, index) => sample - renderedSamples[index]!);
  expect(storedWav.subarray(0, WAV_HEADER_BYTES)).toEqual(
    renderedWav.subarray(0, WAV_HEADER_BYTES),
  );
  // Processors round differently.
  expect(measurePeak(errors)).toBeLessThan(0.001);
});

test.each(BELLS)('the %s file peaks between -9 and -1 dBFS', (bell) => {
  const peakDb = 20 * Math.log10(measurePeak(decodeSamples(readFileSync(getSoundPath(bell)))));

  expect(peakDb).toBeGreaterThan(-9);
  expect(peakDb).toBeLessThan(-1);
});

test.each(BELLS)('the %s file ends without a click', (bell) => {
  const samples = decodeSamples(readFileSync(getSoundPath(bell)));

  expect(measurePeak(samples.slice(-50))).toBeLessThan(0.001);
});

test('the vibration file is silent', () => {
  expect(measurePeak(decodeSamples(readFileSync(getSoundPath('vibration'))))).toBe(0);
});

test('the files take at most 600 KB in all', () => {
  const sizes = readdirSync(SOUND_DIRECTORY).map(
    (name) => statSync(path.join(SOUND_DIRECTORY, name)).size,
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(600_000);
});
