import type { VideoPlayer, VideoPlayerEvents } from 'expo-video';

import type { AdListeners, AdPlayback } from '../../services/ads';
import type { Clock } from '../../services/clock';

const STALL_TIMEOUT_MS = 10_000;
const TIME_UPDATE_INTERVAL_SEC = 0.25;

export type AdVideoPlayer = Pick<
  VideoPlayer,
  | 'allowsExternalPlayback'
  | 'audioMixingMode'
  | 'duration'
  | 'muted'
  | 'pause'
  | 'play'
  | 'release'
  | 'timeUpdateEventInterval'
> & {
  addListener: <Name extends keyof VideoPlayerEvents>(
    eventName: Name,
    listener: VideoPlayerEvents[Name],
  ) => { remove: () => void };
};

/** Takes ownership of `player`, and releases it on `close`. */
export function startAdPlayback(
  player: AdVideoPlayer,
  clock: Clock,
  { onReward, onFail, onProgress }: AdListeners,
): Omit<AdPlayback, 'Video'> {
  let state: 'active' | 'stopped' | 'closed' = 'active';
  let positionSec = 0;
  let cancelStallTimer: (() => void) | undefined;

  const subscriptions = [
    // Android repeats the same time while the video is buffering.
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (currentTime <= positionSec) return;
      positionSec = currentTime;
      if (cancelStallTimer) restartStallTimer();
      if (player.duration > 0) onProgress(Math.min(1, currentTime / player.duration));
    }),
    // Android emits this whenever the player is in its ended state, even if it played nothing.
    player.addListener('playToEnd', () => {
      if (positionSec === 0) return;
      stopPlayback();
      onProgress(1);
      onReward();
    }),
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') failPlayback(new Error(`ad video failed: ${error?.message}`));
    }),
  ];

  function stopStallTimer(): void {
    cancelStallTimer?.();
    cancelStallTimer = undefined;
  }

  function restartStallTimer(): void {
    stopStallTimer();
    cancelStallTimer = clock.startTimer(STALL_TIMEOUT_MS, () =>
      failPlayback(new Error(`ad video stalled at ${positionSec} s for ${STALL_TIMEOUT_MS} ms`)),
    );
  }

  function setPaused(isPaused: boolean): void {
    if (state !== 'active') return;
    if (isPaused) {
      player.pause();
      stopStallTimer();
    } else {
      player.play();
      restartStallTimer();
    }
  }

  function stopPlayback(): void {
    setPaused(true);
    state = 'stopped';
    for (const subscription of subscriptions) subscription.remove();
  }

  function failPlayback(error: Error): void {
    stopPlayback();
    onFail(error);
  }

  // The audio session is shared on iOS, and the user's music must keep playing.
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.allowsExternalPlayback = false;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  setPaused(false);

  return {
    setPaused,
    setMuted: (isMuted) => {
      if (state === 'active') player.muted = isMuted;
    },
    close: () => {
      if (state === 'closed') return;
      if (state === 'active') stopPlayback();
      state = 'closed';
      player.release();
    },
  };
}
