import type { SoundPlan, TimeSpan } from '../../domain/sound/sound-plan';
import { type ClockReading, convertToAudioSec } from '../graph/audio-clock';
import {
  applyVolume,
  createConstantEnvelope,
  type Envelope,
  multiplyEnvelopes,
} from '../graph/envelope';

export const MIX_FADE_SEC = 1;
const DRIFT_OFF_SEGMENT_COUNT = 24;

/** The level falls as the square of the remaining time, so the loudness falls about evenly. */
function getDriftOffEnvelope({ driftOff }: SoundPlan, clock: ClockReading): Envelope {
  if (!driftOff) return createConstantEnvelope(1);
  const durationMs = driftOff.endMs - driftOff.startMs;
  return Array.from({ length: DRIFT_OFF_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / DRIFT_OFF_SEGMENT_COUNT;
    const timeSec = convertToAudioSec(clock, driftOff.startMs + fraction * durationMs);
    return { timeSec, level: (1 - fraction) ** 2 };
  });
}

function getSpanEnvelope(span: TimeSpan, nextStartMs: number, clock: ClockReading): Envelope {
  const startSec = convertToAudioSec(clock, span.startMs);
  const endSec = convertToAudioSec(clock, span.endMs);
  const nextStartSec = convertToAudioSec(clock, nextStartMs);
  // When the next span follows closely, the fade starts early enough to end before it.
  const silentSec = Math.min(endSec + MIX_FADE_SEC, nextStartSec);
  const fadeSec = Math.min(MIX_FADE_SEC, (silentSec - startSec) / 2);
  // The mixer fades in a span that has started, from the level that is playing.
  const startLevel = span.startMs <= clock.nowMs ? 1 : 0;
  return [
    { timeSec: startSec, level: startLevel },
    { timeSec: startSec + fadeSec, level: 1 },
    { timeSec: silentSec - fadeSec, level: 1 },
    { timeSec: silentSec, level: 0 },
  ].filter(({ timeSec }) => Number.isFinite(timeSec));
}

export function getMixEnvelope(plan: SoundPlan, clock: ClockReading): Envelope {
  const spanEnvelope = plan.audibleSpans.flatMap((span, index, spans) =>
    getSpanEnvelope(span, spans[index + 1]?.startMs ?? Infinity, clock),
  );
  return multiplyEnvelopes(spanEnvelope, getDriftOffEnvelope(plan, clock));
}

export function getCueEnvelope(plan: SoundPlan, volume: number, clock: ClockReading): Envelope {
  return applyVolume(getDriftOffEnvelope(plan, clock), volume);
}

/** Returns whether the mix is audible now or will be later. */
export function isMixActive({ audibleSpans, driftOff }: SoundPlan, clock: ClockReading): boolean {
  const endMs = Math.min(audibleSpans.at(-1)?.endMs ?? -Infinity, driftOff?.endMs ?? Infinity);
  return clock.nowMs < endMs;
}
