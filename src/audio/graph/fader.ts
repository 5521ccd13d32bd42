import type { SynthesisContext, SynthesisGain } from '../synthesis-context';
import { getEarliestStartSec } from './audio-clock';
import { createConstantEnvelope, type Envelope, getEnvelopeLevel } from './envelope';

// The phone's engine keeps 64 events per parameter. Later points are set by a later call.
const MAX_RAMP_COUNT = 32;
const ANCHOR_MARGIN_SEC = 0.0001;

interface Fader {
  node: SynthesisGain;
  /** Glides from the current level onto `envelope`, and returns the time at which it arrives. */
  followEnvelope(envelope: Envelope, transitionSec: number): number;
}

/** A gain whose automation can be replaced at any time without a jump. */
export function createFader(audioContext: SynthesisContext, initialLevel: number): Fader {
  const node = audioContext.createGain();
  node.gain.value = initialLevel;
  let scheduledEnvelope = createConstantEnvelope(initialLevel);

  function followEnvelope(envelope: Envelope, transitionSec: number): number {
    const startSec = getEarliestStartSec(audioContext);
    const startLevel = getEnvelopeLevel(scheduledEnvelope, startSec);
    const arrivalSec = startSec + transitionSec;
    const ramps = [
      { timeSec: arrivalSec, level: getEnvelopeLevel(envelope, arrivalSec) },
      ...envelope.filter(({ timeSec }) => timeSec > arrivalSec),
    ].slice(0, MAX_RAMP_COUNT);

    // Repeated calls at one audio time share an anchor, so they do not fill the event queue.
    if (scheduledEnvelope[0]?.timeSec !== startSec) {
      node.gain.cancelAndHoldAtTime(startSec);
      // A ramp starts at the previous event, so without this anchor the level would jump.
      node.gain.linearRampToValueAtTime(startLevel, startSec);
    }
    node.gain.cancelScheduledValues(startSec + ANCHOR_MARGIN_SEC);
    for (const { timeSec, level } of ramps) node.gain.linearRampToValueAtTime(level, timeSec);

    scheduledEnvelope = [{ timeSec: startSec, level: startLevel }, ...ramps];
    return arrivalSec;
  }

  return { node, followEnvelope };
}
