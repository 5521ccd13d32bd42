import type { Bell } from '../domain/sound/bell';
import { createVoice } from './graph/voice';
import type { SynthesisContext, SynthesisNode } from './synthesis-context';
import { scheduleNote } from './tones/resonator';
import { BELL_TIMBRES } from './tones/timbres';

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
