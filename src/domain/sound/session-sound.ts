import { buildBreathLoop } from '../breath/breath-steps';
import { hasAlert } from '../notifications/phase-notifications';
import { isDriftOff, type MeditatePreset, type Preset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { buildSchedule, type ScheduledPhase } from '../session/schedule';
import type { SessionResult } from '../session/session-result';
import { isBreak, isPractice } from '../session/timeline';
import { BREATH_TONE_VOLUME_RANGE, type Settings } from '../settings/settings';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import type { BellChoice } from './bell';
import { isMixSilent } from './mix-recipe';
import {
  SILENT_PLAN,
  type BellCue,
  type BreathToneCue,
  type Cue,
  type SoundPlan,
  type TimeSpan,
} from './sound-plan';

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
  // A bell at the anchor has rung before the command, unless that command was the start.
  const rungUntilMs = session.anchorElapsedMs > 0 ? Math.max(afterMs, session.anchorAtMs) : afterMs;
  return removePastOccurrences(cues, rungUntilMs);
}

function listBreathToneCues(session: ActiveSession, afterMs: number): BreathToneCue[] {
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

export type SoundSettings = Pick<
  Settings,
  'phaseBell' | 'bellVolume' | 'ringsWhenSilenced' | 'breathTonesOn' | 'breathToneVolume'
>;

/** Breaks are silent. Phases that touch share one span, so that nothing fades between them. */
function listAudibleSpans(schedule: ScheduledPhase[], afterMs: number): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const { startAtMs, endAtMs } of schedule.filter((phase) => !isBreak(phase))) {
    const previousSpan = spans.at(-1);
    if (previousSpan?.endMs === startAtMs) previousSpan.endMs = endAtMs;
    else spans.push({ startMs: startAtMs, endMs: endAtMs });
  }
  return spans.filter(({ endMs }) => endMs > afterMs);
}

function getDriftOffSpan(schedule: ScheduledPhase[], preset: Preset): TimeSpan | undefined {
  const lastPhase = schedule.at(-1);
  if (!lastPhase || preset.mode !== 'meditate' || !isDriftOff(preset)) return undefined;
  const { startAtMs, endAtMs } = lastPhase;
  return { startMs: Math.max(startAtMs, endAtMs - preset.fadeSec * SECOND_MS), endMs: endAtMs };
}

export function getBreathToneVolume({ breathToneVolume, bellVolume }: SoundSettings): number {
  return breathToneVolume ?? Math.max(bellVolume, BREATH_TONE_VOLUME_RANGE.min);
}

function hasSoundscape({ mix, kind }: ActiveSession): boolean {
  return kind !== 'finalBreak' && !isMixSilent(mix);
}

function hasBreathTones({ preset }: ActiveSession, { breathTonesOn }: SoundSettings): boolean {
  return breathTonesOn && preset.mode === 'breathe';
}

/** The soundscape and breath tones are continuous. Unlike bells, they can be muted. */
export function hasContinuousSound(session: ActiveSession, settings: SoundSettings): boolean {
  return hasSoundscape(session) || hasBreathTones(session, settings);
}

/**
 * Returns the sound that a session plays after `afterMs`, also while the phone is locked.
 * Without `ringsWhenSilenced`, phase bells alone do not hold the audio device, because a
 * notification can replace each of them.
 */
export function planSessionSound(
  session: ActiveSession,
  settings: SoundSettings,
  afterMs = -Infinity,
): SoundPlan {
  const schedule = buildSchedule(session);
  if (schedule.length === 0) return SILENT_PLAN;

  const { bellVolume, ringsWhenSilenced } = settings;
  const playsMix = !session.isSoundscapeMuted && hasSoundscape(session);
  const playsTones = !session.isSoundscapeMuted && hasBreathTones(session, settings);
  const holdsDevice =
    playsMix || playsTones || session.preset.mode === 'meditate' || ringsWhenSilenced;
  return {
    mix: playsMix ? session.mix : undefined,
    // Spans without a mix stop the soundscape sooner than a pause, which matters on the speaker.
    audibleSpans: listAudibleSpans(schedule, afterMs),
    driftOff: getDriftOffSpan(schedule, session.preset),
    bellCues: holdsDevice ? listBellCues(session, settings, afterMs) : [],
    breathToneCues: playsTones ? listBreathToneCues(session, afterMs) : [],
    bellVolume,
    breathToneVolume: getBreathToneVolume(settings),
  };
}

/** An open-ended meditation has no scheduled end, so its end bell rings when the user ends it. */
export function getManualEndBell({ preset, actualSec }: SessionResult): BellChoice {
  const isOpenMeditation = preset.mode === 'meditate' && preset.kind === 'open';
  return isOpenMeditation && actualSec > 0 ? preset.endBell : 'none';
}
