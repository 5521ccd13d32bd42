import { createVoice } from '../../src/audio/graph/voice';
import type { Random } from '../../src/audio/random';
import { createSoundPlayer } from '../../src/audio/sound-player';
import type { SynthesisContext, SynthesisNode } from '../../src/audio/synthesis-context';
import { scheduleNote } from '../../src/audio/tones/resonator';
import { BELL_TIMBRES } from '../../src/audio/tones/timbres';
import type { Bell } from '../../src/domain/sound/bell';
import type { Mix } from '../../src/domain/sound/mix-recipe';
import { SILENT_PLAN } from '../../src/domain/sound/sound-plan';
import { SECOND_MS } from '../../src/domain/time/units';

/** Every stem is off unless `stems` gives its kind, and at volume 100 unless it gives a volume. */
export function buildStems(stems: { [Stem in keyof Mix]?: Partial<Mix[Stem]> }): Mix {
  return {
    beat: { kind: 'off', band: 'theta', carrierHz: 200, vol: 100, ...stems.beat },
    ambience: { kind: 'off', vol: 100, ...stems.ambience },
    accent: { kind: 'off', rate: 'frequent', vol: 100, ...stems.accent },
  };
}

/** Plays `mix` to `audioContext.destination` until it is stopped. */
export function startSoundscape(
  audioContext: SynthesisContext,
  mix: Mix,
  random?: Random,
): { stop: () => void } {
  const getNowMs = (): number => audioContext.currentTime * SECOND_MS;
  const player = createSoundPlayer({ audioContext, getNowMs, random });
  player.setPlan({ ...SILENT_PLAN, mix, audibleSpans: [{ startMs: 0, endMs: Infinity }] });
  return { stop: () => player.setPlan(SILENT_PLAN) };
}

/** Strikes `bell` at full volume at `startTimeSec`, or at once if that time has passed. */
export function scheduleBell(
  audioContext: SynthesisContext,
  destinationNode: SynthesisNode,
  bell: Bell,
  startTimeSec: number,
): void {
  const voice = createVoice(audioContext, destinationNode, 1);
  const strikeSec = Math.max(startTimeSec, audioContext.currentTime);
  voice.stopAt(scheduleNote(voice, BELL_TIMBRES[bell], strikeSec));
}
