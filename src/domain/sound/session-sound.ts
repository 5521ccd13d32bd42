import { isDriftOff, type Preset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { buildSchedule, type ScheduledPhase } from '../session/schedule';
import { isBreak } from '../session/timeline';
import { BREATH_TONE_VOLUME_RANGE, type Settings } from '../settings/settings';
import { HOUR_MS, SECOND_MS } from '../time/units';
import { isMixSilent } from './mix-recipe';
import { listBellCues, listBreathToneCues } from './session-cues';
import { isInAudibleSpan, SILENT_PLAN, type SoundPlan, type TimeSpan } from './sound-plan';

export type SoundSettings = Pick<
  Settings,
  | 'phaseBell'
  | 'bellVolume'
  | 'playsInBreaks'
  | 'ringsWhenSilenced'
  | 'breathTonesOn'
  | 'breathToneVolume'
>;

/** With `playsInBreaks`, the soundscape lasts this long into a wait. Then the user has probably left. */
const MAX_WAIT_SOUND_MS = HOUR_MS;

function listAudiblePhases(schedule: ScheduledPhase[], settings: SoundSettings): ScheduledPhase[] {
  if (!settings.playsInBreaks) return schedule.filter((phase) => !isBreak(phase));
  return schedule.map((phase) =>
    phase.end === 'hold' ? { ...phase, endAtMs: phase.endAtMs + MAX_WAIT_SOUND_MS } : phase,
  );
}

/** Phases that touch share one span, so that nothing fades between them. */
function listAudibleSpans(phases: ScheduledPhase[], afterMs: number): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const { startAtMs, endAtMs } of phases) {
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

function hasSoundscape(
  { mix, kind }: ActiveSession,
  { playsInBreaks = false }: SoundSettings,
): boolean {
  return (kind !== 'finalBreak' || playsInBreaks) && !isMixSilent(mix);
}

function hasBreathTones({ preset }: ActiveSession, { breathTonesOn }: SoundSettings): boolean {
  return breathTonesOn && preset.mode === 'breathe';
}

/** The soundscape and breath tones are continuous. Unlike bells, they can be muted. */
export function hasContinuousSound(session: ActiveSession, settings: SoundSettings): boolean {
  return hasSoundscape(session, settings) || hasBreathTones(session, settings);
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
  const playsMix = !session.isSoundscapeMuted && hasSoundscape(session, settings);
  const playsTones = !session.isSoundscapeMuted && hasBreathTones(session, settings);
  const holdsDevice =
    playsMix || playsTones || session.preset.mode === 'meditate' || ringsWhenSilenced;
  return {
    mix: playsMix ? session.mix : undefined,
    // Spans without a mix stop the soundscape sooner than a pause, which matters on the speaker.
    audibleSpans: listAudibleSpans(listAudiblePhases(schedule, settings), afterMs),
    driftOff: getDriftOffSpan(schedule, session.preset),
    bellCues: holdsDevice ? listBellCues(session, settings, afterMs) : [],
    breathToneCues: playsTones ? listBreathToneCues(session, afterMs) : [],
    bellVolume,
    breathToneVolume: getBreathToneVolume(settings),
  };
}

export function isSoundscapeDue(
  session: ActiveSession,
  settings: SoundSettings,
  nowMs: number,
): boolean {
  const plan = planSessionSound(session, settings);
  return plan.mix !== undefined && isInAudibleSpan(plan, nowMs);
}
