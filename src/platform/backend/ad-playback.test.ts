import { FakeClock } from '../../../test/fakes/fake-clock';
import { FakeVideoPlayer } from '../../../test/fakes/fake-video-player';
import { startAdPlayback } from './ad-playback';

function startVideo() {
  const clock = new FakeClock();
  const player = new FakeVideoPlayer();
  const outcomes: string[] = [];
  const onProgress = jest.fn();
  const playback = startAdPlayback(player, clock, {
    onReward: () => outcomes.push('reward'),
    onFail: () => outcomes.push('failure'),
    onProgress,
  });
  return { clock, player, playback, outcomes, onProgress };
}

test('starts playing muted', () => {
  expect(startVideo().player).toMatchObject({ isPlaying: true, muted: true });
});

test("leaves the user's music playing", () => {
  expect(startVideo().player.audioMixingMode).toBe('mixWithOthers');
});

test('reports 5 of 20 seconds as a quarter', () => {
  const { player, onProgress } = startVideo();

  player.emitTimeUpdate(5);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('rewards once when the end is reported twice', () => {
  const { player, outcomes } = startVideo();
  player.emitTimeUpdate(19.9);

  player.emitEvent('playToEnd');
  player.emitEvent('playToEnd');

  expect(outcomes).toEqual(['reward']);
});

test('does not reward the end of a video that never played', () => {
  const { player, outcomes } = startVideo();

  player.emitEvent('playToEnd');

  expect(outcomes).toEqual([]);
});

test('reports nothing after it was closed', async () => {
  const { clock, player, playback, outcomes } = startVideo();
  player.emitTimeUpdate(19.9);

  playback.close();
  player.emitEvent('playToEnd');
  await clock.advanceTime(60_000);

  expect(outcomes).toEqual([]);
});

test('fails on a player error', () => {
  const { player, outcomes } = startVideo();

  player.emitEvent('statusChange', { status: 'error', error: { message: 'HTTP 404' } });

  expect(outcomes).toEqual(['failure']);
});

test.each([
  [5, ['failure']],
  [6, []],
])(
  '11 seconds after second 5, a video at second %i has reported %j',
  async (positionSec, expected) => {
    const { clock, player, outcomes } = startVideo();
    player.emitTimeUpdate(5);

    await clock.advanceTime(9000);
    player.emitTimeUpdate(positionSec);
    await clock.advanceTime(2000);

    expect(outcomes).toEqual(expected);
  },
);

test('a paused video does not count as stalled', async () => {
  const { clock, player, playback, outcomes } = startVideo();

  playback.setPaused(true);
  player.emitTimeUpdate(5);
  await clock.advanceTime(60_000);

  expect(outcomes).toEqual([]);
});

test('releases the player once when it is closed twice', () => {
  const { player, playback } = startVideo();

  playback.close();
  playback.close();

  expect(player.isReleased).toBe(true);
});

test('does not play after it was closed', () => {
  const { player, playback } = startVideo();

  playback.close();
  playback.setPaused(false);

  expect(player.isPlaying).toBe(false);
});
