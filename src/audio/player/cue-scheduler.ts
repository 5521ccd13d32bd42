import type { Cue } from '../../domain/sound/sound-plan';
import { SECOND_MS } from '../../domain/time/units';
import {
  type ClockReading,
  convertToAudioSec,
  getEarliestStartSec,
  LOOKAHEAD_SEC,
} from '../graph/audio-clock';
import type { Envelope } from '../graph/envelope';
import type { Voice, VoiceFactory } from '../graph/voice';
import type { SynthesisContext } from '../synthesis-context';
import type { Timbre } from '../tones/timbres';
import { isSameOccurrence, listOccurrences, type Occurrence } from './cue-occurrences';
import { playNote } from './play-note';

/** A cue that is at most this late still plays, as a start bell does once the device has opened. */
const MAX_LATENESS_MS = 2 * SECOND_MS;
/** The same limit for a note that was scheduled, and was held back by a stalled audio clock. */
const MAX_PENDING_LATENESS_MS = 15 * SECOND_MS;
const MAX_TIMING_ERROR_SEC = 0.002;
/** Clock drift is corrected only for a note this near, because a correction rebuilds the note. */
const CORRECTION_WINDOW_SEC = 15;
const CANCEL_FADE_SEC = 0.001;

type PlannedNote<CueType extends Cue> = Occurrence<CueType> & { envelope: Envelope };
type PendingNote<CueType extends Cue> = PlannedNote<CueType> & { voice: Voice; startSec: number };

interface CueSchedulerOptions<CueType extends Cue> {
  audioContext: SynthesisContext;
  addVoice: VoiceFactory;
  getTimbre: (cue: CueType) => Timbre;
  maxPendingCount: number;
}

interface CueScheduler<CueType extends Cue> {
  /** Makes the pending notes match the next occurrences of `cues`. */
  setCues(cues: CueType[], envelope: Envelope, clock: ClockReading): void;
  hasUpcomingCue(): boolean;
}

export function createCueScheduler<CueType extends Cue>(
  options: CueSchedulerOptions<CueType>,
): CueScheduler<CueType> {
  const { audioContext, addVoice, getTimbre, maxPendingCount } = options;
  const lastPlayedIndexById = new Map<string, number>();
  let upcomingNotes: PlannedNote<CueType>[] = [];
  let pendingNotes: PendingNote<CueType>[] = [];

  /** A note counts as played once it is too late to cancel it. */
  function recordPlayedNotes(): void {
    const earliestSec = getEarliestStartSec(audioContext);
    for (const { cue, index, startSec } of pendingNotes) {
      if (startSec <= earliestSec) lastPlayedIndexById.set(cue.id, index);
    }
    pendingNotes = pendingNotes.filter(({ startSec }) => startSec > earliestSec);
  }

  function hasPlayed({ cue, index }: Occurrence<CueType>): boolean {
    return index <= (lastPlayedIndexById.get(cue.id) ?? -1);
  }

  function selectUpcomingNotes(planned: PlannedNote<CueType>[], nowMs: number): void {
    for (const note of planned) {
      // An extension at the last instant, or a clock change, has moved it into the future.
      const wasPostponed = hasPlayed(note) && note.timeMs > nowMs + MAX_LATENESS_MS;
      if (wasPostponed) lastPlayedIndexById.set(note.cue.id, note.index - 1);
    }
    // A session is cleared at the time of its end bell, so a due note outlives its plan.
    const dueNotes = pendingNotes
      .filter(({ timeMs }) => timeMs <= nowMs && nowMs - timeMs <= MAX_PENDING_LATENESS_MS)
      .filter((dueNote) => !planned.some((note) => isSameOccurrence(note, dueNote)));
    const notes = [...planned, ...dueNotes].sort((left, right) => left.timeMs - right.timeMs);
    // Overdue notes would all sound at once, so only the latest is kept.
    const latestDueMs = notes.findLast(({ timeMs }) => timeMs <= nowMs)?.timeMs ?? nowMs;
    upcomingNotes = notes
      .filter((note) => note.timeMs >= latestDueMs && !hasPlayed(note))
      .slice(0, maxPendingCount);
  }

  function canReuseNote(
    pending: PendingNote<CueType>,
    note: PlannedNote<CueType>,
    startSec: number,
  ): boolean {
    if (!isSameOccurrence(pending, note)) return false;
    const isSameTimbre =
      JSON.stringify(getTimbre(pending.cue)) === JSON.stringify(getTimbre(note.cue));
    const isOnTime = Math.abs(pending.startSec - startSec) <= MAX_TIMING_ERROR_SEC;
    const remainingSec = Math.min(pending.startSec, startSec) - audioContext.currentTime;
    const canCorrectLater = pending.timeMs === note.timeMs && remainingSec > CORRECTION_WINDOW_SEC;
    return isSameTimbre && (isOnTime || canCorrectLater);
  }

  function scheduleUpcomingNotes(clock: ClockReading): void {
    const notes = upcomingNotes
      .filter(({ timeMs }) => timeMs <= clock.nowMs + LOOKAHEAD_SEC * SECOND_MS)
      .map((note) => {
        const plannedSec = convertToAudioSec(clock, note.timeMs);
        const reused = pendingNotes.find((pending) => canReuseNote(pending, note, plannedSec));
        return { note, plannedSec, reused };
      });
    // Cancelling comes first, because a stale note could start while a new one is being built.
    for (const pending of pendingNotes) {
      if (!notes.some(({ reused }) => reused === pending)) pending.voice.fadeOut(CANCEL_FADE_SEC);
    }
    pendingNotes = notes.map(({ note, plannedSec, reused }) => {
      if (reused) {
        reused.voice.setEnvelope(note.envelope);
        return { ...reused, ...note };
      }
      const startSec = Math.max(plannedSec, getEarliestStartSec(audioContext));
      const voice = playNote(addVoice, getTimbre(note.cue), startSec, note.envelope);
      return { ...note, voice, startSec };
    });
  }

  return {
    setCues(cues, envelope, clock) {
      const plannedNotes = cues
        .flatMap((cue) => listOccurrences(cue, clock.nowMs - MAX_LATENESS_MS, maxPendingCount + 1))
        .map((occurrence) => ({ ...occurrence, envelope }));
      recordPlayedNotes();
      selectUpcomingNotes(plannedNotes, clock.nowMs);
      scheduleUpcomingNotes(clock);
    },
    hasUpcomingCue: () => upcomingNotes.length > 0,
  };
}
