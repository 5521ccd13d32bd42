import type { VideoPlayerEvents } from 'expo-video';
import { EventEmitter } from 'node:events';

import type { AdVideoPlayer } from '../../src/platform/backend/ad-playback';

/** expo-video's player. Like a native shared object, it throws once it has been released. */
export class FakeVideoPlayer implements AdVideoPlayer {
  allowsExternalPlayback = true;
  audioMixingMode: AdVideoPlayer['audioMixingMode'] = 'auto';
  duration = 20;
  muted = false;
  timeUpdateEventInterval = 0;
  isPlaying = false;
  isReleased = false;
  private readonly emitter = new EventEmitter();

  play() {
    this.assertNotReleased();
    this.isPlaying = true;
  }

  pause() {
    this.assertNotReleased();
    this.isPlaying = false;
  }

  release() {
    this.assertNotReleased();
    this.isReleased = true;
  }

  addListener: AdVideoPlayer['addListener'] = (eventName, listener) => {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  };

  emitEvent<Name extends keyof VideoPlayerEvents>(
    eventName: Name,
    ...payload: Parameters<VideoPlayerEvents[Name]>
  ) {
    this.emitter.emit(eventName, ...payload);
  }

  emitTimeUpdate(currentTime: number) {
    if (this.timeUpdateEventInterval === 0) return;
    this.emitEvent('timeUpdate', {
      currentTime,
      bufferedPosition: currentTime,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
    });
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('the player was already released');
  }
}
