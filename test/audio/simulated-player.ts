import { createSeededRandom } from '../../src/audio/random';
import { createSoundPlayer } from '../../src/audio/sound-player';
import { SILENT_PLAN, type SoundPlan } from '../../src/domain/sound/sound-plan';
import { SECOND_MS } from '../../src/domain/time/units';
import { createSimulatedContext } from './simulated-context';

/** A plan that is audible from time 0 without an end, with cues at full volume. */
export function buildPlan(fields: Partial<SoundPlan>): SoundPlan {
  const audibleSpans = [{ startMs: 0, endMs: Infinity }];
  return { ...SILENT_PLAN, audibleSpans, bellVolume: 100, breathToneVolume: 100, ...fields };
}

/**
 * Both clocks start at 0. The audio clock runs fast by `driftPpm` parts per million, and a reading
 * of it is up to `jitterMs` old.
 */
export function createSimulatedPlayer({ driftPpm = 0, jitterMs = 0 } = {}) {
  const audioContext = createSimulatedContext();
  const random = createSeededRandom(1);
  const convertToWallMs = (audioSec: number) => (audioSec * SECOND_MS) / (1 + driftPpm / 1e6);
  const idleTimesSec: number[] = [];
  let wallClockOffsetMs = 0;
  const player = createSoundPlayer({
    audioContext,
    getNowMs: () =>
      Math.round(convertToWallMs(audioContext.currentTime) + jitterMs * random()) +
      wallClockOffsetMs,
    onIdle: () => idleTimesSec.push(audioContext.currentTime),
    random,
  });
  return {
    audioContext,
    player,
    idleTimesSec,
    /** Moves the wall clock alone, as a stall of the audio clock does. */
    shiftWallClock: (durationMs: number) => {
      wallClockOffsetMs += durationMs;
    },
    /** Wall-clock times, without any shift. */
    listStrikeTimesMs: () =>
      audioContext.listStrikeTimesSec().map((timeSec) => Math.round(convertToWallMs(timeSec))),
  };
}
