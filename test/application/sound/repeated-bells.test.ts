import { buildMeditatePreset } from '../../builders/records';
import { launchWithSound } from '../../harness/launch-with-sound';

const MEDITATION = buildMeditatePreset({
  settleSec: 20,
  durationMin: 1,
  startBell: 'gong',
  startStrikeCount: 2,
  endBell: 'bowl',
  endStrikeCount: 3,
});

test('rings every strike on a locked phone, and sounds no notification', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  await app.setForeground(false);

  await app.advanceToSecond(100);

  expect(app.listAlerts()).toEqual({ bells: [20, 24, 80, 85, 90], notifications: [] });
});

test.each([
  [79, [85]],
  [82, []],
])('a kill at second %i leaves the sounding notifications %j', async (second, expectedSeconds) => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  await app.setForeground(false);
  await app.advanceToSecond(second);

  app.services.clock.jumpTime(60_000);

  expect(app.listAlerts().notifications).toEqual(expectedSeconds);
});

test('repeats no strike after a pause between two strikes', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  await app.advanceToSecond(21);

  await app.dispatchAction({ type: 'pause' });
  await app.dispatchAction({ type: 'resume' });
  await app.advanceToSecond(40);

  expect(app.listAlerts()).toEqual({ bells: [20, 24], notifications: [] });
});

test('rings every strike when the user ends an open-ended meditation', async () => {
  const app = await launchWithSound();
  await app.startSession({ ...MEDITATION, kind: 'open', settleSec: 0, startBell: 'none' });
  await app.advanceToSecond(70);

  await app.dispatchAction({ type: 'end' });
  await app.advanceToSecond(90);

  expect(app.listAlerts()).toEqual({ bells: [70, 75, 80], notifications: [] });
});
