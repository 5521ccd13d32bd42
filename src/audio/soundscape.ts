import { type Mix, SILENT_PLAN } from '../domain/sound/sound-plan';
import { SECOND_MS } from '../domain/time/units';
import type { Random } from './random';
import { createSoundPlayer } from './sound-player';
import type { SynthesisContext } from './synthesis-context';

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
