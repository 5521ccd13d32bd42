import { OfflineAudioContext } from 'node-web-audio-api';

import { createSeededRandom } from '../../src/audio/random';
import { createSoundPlayer } from '../../src/audio/sound-player';
import type { Bell } from '../../src/domain/sound/bell';
import type { Mix } from '../../src/domain/sound/mix-recipe';
import type { SoundPlan } from '../../src/domain/sound/sound-plan';
import { SECOND_MS } from '../../src/domain/time/units';
import { buildStems, scheduleBell, startSoundscape } from './playback';

// Jest's sandbox takes `ArrayBuffer` and `Float32Array` from different realms, which makes
// node-web-audio-api reject every value curve.
Object.assign(globalThis, { ArrayBuffer: new Float32Array().buffer.constructor });

export const SAMPLE_RATE = 48000;
const SEED = 1;
const FADE_IN_SEC = 2;

export interface Recording {
  left: Float32Array;
  right: Float32Array;
}

export function createOfflineContext(durationSec: number) {
  return new OfflineAudioContext(2, durationSec * SAMPLE_RATE, SAMPLE_RATE);
}

export async function renderContext(audioContext: OfflineAudioContext): Promise<Recording> {
  const buffer = await audioContext.startRendering();
  // The channel data is a view of native memory, which is freed with the buffer.
  return { left: buffer.getChannelData(0).slice(), right: buffer.getChannelData(1).slice() };
}

export function renderMix(mix: Mix, durationSec: number) {
  const audioContext = createOfflineContext(durationSec);
  startSoundscape(audioContext, mix, createSeededRandom(SEED));
  return renderContext(audioContext);
}

export async function renderMixAfterFadeIn(
  stems: Parameters<typeof buildStems>[0],
  durationSec: number,
): Promise<Recording> {
  const { left, right } = await renderMix(buildStems(stems), FADE_IN_SEC + durationSec);
  const startFrame = FADE_IN_SEC * SAMPLE_RATE;
  return { left: left.subarray(startFrame), right: right.subarray(startFrame) };
}

export function renderBell(bell: Bell, startTimeSec: number, durationSec: number) {
  const audioContext = createOfflineContext(durationSec);
  scheduleBell(audioContext, audioContext.destination, bell, startTimeSec);
  return renderContext(audioContext);
}

/**
 * Gives one player each plan at its time. Both clocks start at 0. The clock is stepped before
 * rendering, because `suspend` races with `startRendering` in node-web-audio-api.
 */
export function renderPlans(steps: [timeSec: number, SoundPlan][], durationSec: number) {
  const offlineContext = createOfflineContext(durationSec);
  let nowSec = 0;
  Object.defineProperty(offlineContext, 'currentTime', { get: () => nowSec });
  const player = createSoundPlayer({
    audioContext: offlineContext,
    getNowMs: () => nowSec * SECOND_MS,
    random: createSeededRandom(SEED),
  });
  for (const [timeSec, plan] of steps) {
    nowSec = timeSec;
    player.setPlan(plan);
  }
  return renderContext(offlineContext);
}
