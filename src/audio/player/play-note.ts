import { startAudioTimer } from '../graph/ended-event';
import { type Envelope, getEnvelopeLevel } from '../graph/envelope';
import type { Voice, VoiceFactory } from '../graph/voice';
import { scheduleNote } from '../tones/resonator';
import type { Timbre } from '../tones/timbres';

/** Schedules a note that stops by itself, and that `voice.fadeOut` can stop sooner. */
export function playNote(
  addVoice: VoiceFactory,
  timbre: Timbre,
  startSec: number,
  envelope: Envelope,
): Voice {
  const voice = addVoice(getEnvelopeLevel(envelope, startSec));
  const endSec = scheduleNote(voice, timbre, startSec);
  voice.setEnvelope(envelope);
  // A voice takes one stop time, so it gets this one only when it has come.
  startAudioTimer(voice.audioContext, endSec, () => voice.stopAt(endSec));
  return voice;
}
