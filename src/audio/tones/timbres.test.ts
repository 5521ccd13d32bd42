import { scheduleBell } from '../../../test/audio/playback';
import { renderBell, renderPlans } from '../../../test/audio/render';
import {
  measureClickDb,
  measurePeak,
  measureToneDb,
  sliceSeconds,
} from '../../../test/audio/signal-analysis';
import { createSimulatedContext } from '../../../test/audio/simulated-context';
import { buildPlan } from '../../../test/audio/simulated-player';
import { BELLS } from '../../domain/sound/bell';

test.each([
  { bell: 'bowl', partialsHz: [318, 894, 1644, 2569, 3647] },
  { bell: 'gong', partialsHz: [105.5, 287, 400, 487, 514, 952] },
  { bell: 'tingsha', partialsHz: [2983, 6891, 9456, 12260] },
  { bell: 'woodblock', partialsHz: [1355, 2425, 3076, 4011] },
] as const)('the $bell has partials at $partialsHz Hz', async ({ bell, partialsHz }) => {
  const { left } = await renderBell(bell, 0, 0.5);

  const prominencesDb = partialsHz.map(
    (frequencyHz) => measureToneDb(left, frequencyHz) - measureToneDb(left, 0.88 * frequencyHz),
  );

  expect(Math.min(...prominencesDb)).toBeGreaterThan(30);
});

test.each([
  { bell: 'bowl', frequencyHz: 318, t60Sec: 36 },
  { bell: 'bowl', frequencyHz: 1644, t60Sec: 20 },
  { bell: 'bowl', frequencyHz: 3647, t60Sec: 5.4 },
  { bell: 'gong', frequencyHz: 951.6, t60Sec: 14 },
  { bell: 'tingsha', frequencyHz: 6891, t60Sec: 1.7 },
  { bell: 'woodblock', frequencyHz: 1355, t60Sec: 0.52 },
] as const)(
  'the $frequencyHz Hz partial of the $bell decays at 60 dB in $t60Sec s',
  async ({ bell, frequencyHz, t60Sec }) => {
    const { left } = await renderBell(bell, 0, Math.ceil(0.6 * t60Sec));

    const earlyDb = measureToneDb(sliceSeconds(left, 0.2 * t60Sec, 0.3 * t60Sec), frequencyHz);
    const lateDb = measureToneDb(sliceSeconds(left, 0.5 * t60Sec, 0.6 * t60Sec), frequencyHz);

    expect(earlyDb - lateDb).toBeCloseTo(18, 0);
  },
);

test('the lowest partial of the bowl beats at 2.2 Hz', async () => {
  const { left } = await renderBell('bowl', 0, 4);

  expect(measureToneDb(left, 320.2) - measureToneDb(left, 318)).toBeCloseTo(-9.5, 0);
});

test.each(BELLS)('the %s sounds from its start time and not before', async (bell) => {
  const { left } = await renderBell(bell, 0.7013, 1);

  expect(measurePeak(sliceSeconds(left, 0, 0.701))).toBe(0);
  expect(measurePeak(sliceSeconds(left, 0.701, 0.711))).toBeGreaterThan(0.03);
});

test('the gong starts, rings and stops without a click', async () => {
  const { left } = await renderBell('gong', 0.7013, 28);

  expect(measureClickDb(left)).toBeLessThan(-70);
});

test.each(BELLS)('the %s disconnects all its nodes when it ends', (bell) => {
  const audioContext = createSimulatedContext();

  scheduleBell(audioContext, audioContext.destination, bell, 1);
  audioContext.advanceTime(45);

  expect(audioContext.countLiveNodes()).toBe(0);
});

test('strikes a ringing bowl again at the level of its first strike', async () => {
  const bellCues = [{ id: 'end', bell: 'bowl', startMs: 1000, strikeCount: 2 } as const];

  const { left } = await renderPlans([[0, buildPlan({ bellCues })]], 7);

  expect(measureToneDb(sliceSeconds(left, 6.1, 6.9), 1644)).toBeCloseTo(
    measureToneDb(sliceSeconds(left, 1.1, 1.9), 1644),
    1,
  );
});
