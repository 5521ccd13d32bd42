import { buildBreathLoop } from '../breath/breath-steps';
import { hasAlert } from '../notifications/phase-notifications';
import { isDriftOff, type MeditatePreset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { buildSchedule, type ScheduledPhase } from '../session/schedule';
import type { SessionResult } from '../session/session-result';
import { isPractice } from '../session/timeline';
import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/units';
import type { BellChoice, BellRing } from './bell';
import { getIntervalKind, listRingingTimedBells } from './meditation-bells';
import type { BellCue, BreathToneCue, Cue } from './sound-plan';

type ChosenBell = Cue & BellRing;

/** Removes the occurrences up to `afterMs`, and the cues that have no later one. */
function removePastOccurrences<CueType extends Cue>(cues: CueType[], afterMs: number): CueType[] {
  return cues.flatMap((cue) => {
    if (!cue.repeat) return cue.startMs > afterMs ? [cue] : [];
    const { periodMs, endMs } = cue.repeat;
    const pastCount = Math.max(0, Math.floor((afterMs - cue.startMs) / periodMs) + 1);
    const startMs = cue.startMs + pastCount * periodMs;
    // The player counts an id's occurrences from `startMs`, so a shortened series needs its own id.
    return startMs < endMs ? [{ ...cue, id: `${cue.id}:${pastCount}`, startMs }] : [];
  });
}

function removeRungBells<CueType extends Cue>(
  cues: CueType[],
  { anchorAtMs, anchorElapsedMs }: ActiveSession,
  afterMs: number,
): CueType[] {
  // A bell at the anchor has rung before the command, unless that command was the start.
  return removePastOccurrences(cues, anchorElapsedMs > 0 ? Math.max(afterMs, anchorAtMs) : afterMs);
}

function listStartAndIntervalBells(
  sessionId: string,
  preset: MeditatePreset,
  { startAtMs, endAtMs, durationMs }: ScheduledPhase,
): ChosenBell[] {
  const { startBell, startStrikeCount, intervalBell, intervalMin = Infinity } = preset;
  const bells: ChosenBell[] = [
    {
      id: `${sessionId}:start`,
      bell: startBell,
      strikeCount: startStrikeCount,
      startMs: startAtMs,
    },
    ...listRingingTimedBells(preset, durationMs / MINUTE_MS).map(({ offsetMin, bell }) => ({
      id: `${sessionId}:timed:${offsetMin}`,
      bell,
      startMs: startAtMs + offsetMin * MINUTE_MS,
    })),
  ];
  if (getIntervalKind(preset) === 'periodic') {
    const periodMs = intervalMin * MINUTE_MS;
    bells.push({
      id: `${sessionId}:interval`,
      bell: intervalBell,
      startMs: startAtMs + periodMs,
      repeat: { periodMs, endMs: endAtMs },
    });
  }
  return bells;
}

function listMeditationBells(
  sessionId: string,
  preset: MeditatePreset,
  phase: ScheduledPhase,
): ChosenBell[] {
  const bells = listStartAndIntervalBells(sessionId, preset, phase);
  if (phase.end === 'open' || isDriftOff(preset)) return bells;
  const { endBell: bell, endStrikeCount: strikeCount } = preset;
  return [...bells, { id: `${sessionId}:end`, bell, strikeCount, startMs: phase.endAtMs }];
}

function listChosenBells(session: ActiveSession, bell: BellChoice): ChosenBell[] {
  const { id, preset } = session;
  const schedule = buildSchedule(session);
  if (preset.mode === 'meditate') {
    return schedule.filter(isPractice).flatMap((phase) => listMeditationBells(id, preset, phase));
  }
  return schedule
    .filter((phase) => hasAlert(phase) && phase.end !== 'open')
    .map(({ index, endAtMs }) => ({ id: `${id}:phase:${index}`, bell, startMs: endAtMs }));
}

export function listBellCues(
  session: ActiveSession,
  { phaseBell, bellVolume }: Pick<Settings, 'phaseBell' | 'bellVolume'>,
  afterMs: number,
): BellCue[] {
  const cues = listChosenBells(session, phaseBell).filter(
    (cue): cue is BellCue => cue.bell !== 'none' && bellVolume > 0,
  );
  return removeRungBells(cues, session, afterMs);
}

/** Returns the first start or interval bell after `afterMs`. Its id is unique to that occurrence. */
export function findNextMeditationBell(
  session: ActiveSession,
  afterMs: number,
): ChosenBell | undefined {
  const phase = buildSchedule(session).find(isPractice);
  if (session.preset.mode !== 'meditate' || !phase) return undefined;
  const bells = listStartAndIntervalBells(session.id, session.preset, phase);
  return removeRungBells(bells, session, afterMs).sort(
    (left, right) => left.startMs - right.startMs,
  )[0];
}

/** Returns the bell that ends a meditation: at a countdown's end, or at an open-ended one's End. */
export function getEndRing({
  preset,
  actualSec,
  hasEndedAtBell,
}: SessionResult): BellRing | undefined {
  if (preset.mode !== 'meditate' || isDriftOff(preset)) return undefined;
  const ringsBell = preset.kind === 'open' ? actualSec > 0 : hasEndedAtBell;
  return ringsBell ? { bell: preset.endBell, strikeCount: preset.endStrikeCount } : undefined;
}

/** Returns the end bell unless the sound plan has rung it. */
export function getManualEndRing(result: SessionResult): BellRing | undefined {
  return result.hasEndedAtBell ? undefined : getEndRing(result);
}

export function listBreathToneCues(session: ActiveSession, afterMs: number): BreathToneCue[] {
  const phase = buildSchedule(session).find(isPractice);
  if (session.preset.mode !== 'breathe' || !phase) return [];
  const loop = buildBreathLoop(session.preset);
  const cues = loop.steps.map(({ kind, startMs, endMs }, index) => ({
    id: `${session.id}:breath:${index}`,
    kind,
    startMs: phase.startAtMs + startMs,
    durationMs: endMs - startMs,
    repeat: { periodMs: loop.durationMs, endMs: phase.endAtMs },
  }));
  // A step that starts exactly at the last command keeps its tone.
  return removePastOccurrences(cues, Math.max(afterMs, session.anchorAtMs - 1));
}
