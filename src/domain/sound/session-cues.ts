import { buildBreathLoop } from '../breath/breath-steps';
import { isDriftOff, type MeditatePreset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { buildSchedule, type ScheduledPhase } from '../session/schedule';
import { isPractice } from '../session/timeline';
import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/units';
import type { BellChoice } from './bell';
import type { BellCue, BreathToneCue, Cue } from './sound-plan';

interface ChosenBell extends Cue {
  bell: BellChoice;
}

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

function listMeditationBells(
  sessionId: string,
  preset: MeditatePreset,
  { startAtMs, endAtMs, end }: ScheduledPhase,
): ChosenBell[] {
  const bells: ChosenBell[] = [
    { id: `${sessionId}:start`, bell: preset.startBell, startMs: startAtMs },
  ];
  if (preset.intervalMin !== undefined) {
    const periodMs = preset.intervalMin * MINUTE_MS;
    bells.push({
      id: `${sessionId}:interval`,
      bell: preset.intervalBell,
      startMs: startAtMs + periodMs,
      repeat: { periodMs, endMs: endAtMs },
    });
  }
  if (end !== 'open' && !isDriftOff(preset)) {
    bells.push({ id: `${sessionId}:end`, bell: preset.endBell, startMs: endAtMs });
  }
  return bells;
}

function listChosenBells(session: ActiveSession, bell: BellChoice): ChosenBell[] {
  const { id, preset } = session;
  const schedule = buildSchedule(session);
  if (preset.mode === 'meditate') {
    return schedule.filter(isPractice).flatMap((phase) => listMeditationBells(id, preset, phase));
  }
  return schedule
    .filter(({ end }) => end !== 'open')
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
  // A bell at the anchor has rung before the command, unless that command was the start.
  const rungUntilMs = session.anchorElapsedMs > 0 ? Math.max(afterMs, session.anchorAtMs) : afterMs;
  return removePastOccurrences(cues, rungUntilMs);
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
