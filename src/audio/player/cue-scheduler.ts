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
import { playNote } from '../tones/resonator';
import type { Timbre } from '../tones/timbres';

/** A cue that is at most this late still plays, as a start bell does once the device has opened. */
const MAX_LATENESS_MS = 2 * SECOND_MS;
/** The same limit for a note that was scheduled, and was held back by a stalled audio clock. */
const MAX_PENDING_LATENESS_MS = 15 * SECOND_MS;
const MAX_TIMING_ERROR_SEC = 0.002;
/** Clock drift is corrected only for a note this near, because a correction rebuilds the note. */
const CORRECTION_WINDOW_SEC = 15;
const CANCEL_FADE_SEC = 0.001;

interface Occurrence<CueType extends Cue> {
  cue: CueType;
  /** Zero-based, counted from the cue's `startMs`. */
  index: number;
  timeMs: number;
}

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

/** Returns the first `maxCount` occurrences of `cue` at or after `fromMs`. */
function listOccurrences<CueType extends Cue>(
  cue: CueType,
  fromMs: number,
  maxCount: number,
): Occurrence<CueType>[] {
  const { startMs, repeat } = cue;
  if (!repeat) return startMs >= fromMs ? [{ cue, index: 0, timeMs: startMs }] : [];
  const firstIndex = Math.max(0, Math.ceil((fromMs - startMs) / repeat.periodMs));
  return Array.from({ length: maxCount }, (_, offset) => {
    const index = firstIndex + offset;
    return { cue, index, timeMs: startMs + index * repeat.periodMs };
  }).filter(({ timeMs }) => timeMs < repeat.endMs);
}

function isSameOccurrence(left: Occurrence<Cue>, right: Occurrence<Cue>): boolean {
  return left.cue.id === right.cue.id && left.index === right.index;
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

  function selectUpcomingNotes(plannedNotes: PlannedNote<CueType>[], nowMs: number): void {
    for (const note of plannedNotes) {
      // An extension at the last instant, or a clock change, has moved it into the future.
      const wasPostponed = hasPlayed(note) && note.timeMs > nowMs + MAX_LATENESS_MS;
      if (wasPostponed) lastPlayedIndexById.set(note.cue.id, note.index - 1);
    }
    // A session is cleared at the time of its end bell, so a due note outlives its plan.
    const dueNotes = pendingNotes
      .filter(({ timeMs }) => timeMs <= nowMs && nowMs - timeMs <= MAX_PENDING_LATENESS_MS)
      .filter((dueNote) => !plannedNotes.some((note) => isSameOccurrence(note, dueNote)));
    const notes = [...plannedNotes, ...dueNotes].sort((left, right) => left.timeMs - right.timeMs);
    // Overdue notes would all sound at once, so only the latest is kept.
    const latestDueMs = notes.findLast(({ timeMs }) => timeMs <= nowMs)?.timeMs ?? nowMs;
    upcomingNotes = notes
      .filter((note) => note.timeMs >= latestDueMs && !hasPlayed(note))
      .slice(0, maxPendingCount);
  }

  function canReuseNote(
    pendingNote: PendingNote<CueType>,
    note: PlannedNote<CueType>,
    startSec: number,
  ): boolean {
    if (!isSameOccurrence(pendingNote, note)) return false;
    const isSameTimbre =
      JSON.stringify(getTimbre(pendingNote.cue)) === JSON.stringify(getTimbre(note.cue));
    const isOnTime = Math.abs(pendingNote.startSec - startSec) <= MAX_TIMING_ERROR_SEC;
    const remainingSec = Math.min(pendingNote.startSec, startSec) - audioContext.currentTime;
    const canCorrectLater =
      pendingNote.timeMs === note.timeMs && remainingSec > CORRECTION_WINDOW_SEC;
    return isSameTimbre && (isOnTime || canCorrectLater);
  }

  function scheduleUpcomingNotes(clock: ClockReading): void {
    const notes = upcomingNotes
      .filter(({ timeMs }) => timeMs <= clock.nowMs + LOOKAHEAD_SEC * SECOND_MS)
      .map((note) => {
        const plannedSec = convertToAudioSec(clock, note.timeMs);
        const reusedNote = pendingNotes.find((pendingNote) =>
          canReuseNote(pendingNote, note, plannedSec),
        );
        return { note, plannedSec, reusedNote };
      });
    // Cancelling comes first, because a stale note could start while a new one is being built.
    for (const pendingNote of pendingNotes) {
      if (!notes.some(({ reusedNote }) => reusedNote === pendingNote))
        pendingNote.voice.fadeOut(CANCEL_FADE_SEC);
    }
    pendingNotes = notes.map(({ note, plannedSec, reusedNote }) => {
      if (reusedNote) {
        reusedNote.voice.setEnvelope(note.envelope);
        return { ...reusedNote, ...note };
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
