import { isDriftOff } from '../presets/preset';
import { getTimeline, getTimestampMs, type ActiveSession } from '../session/active-session';
import type { SessionResult } from '../session/session-result';
import { isBreak } from '../session/timeline';
import { BREATH_TONE_VOLUME_RANGE, type Settings } from '../settings/settings';
import { SECOND_MS } from '../time/units';
import type { BellChoice } from './bell';
import { listBellCues, listBreathToneCues } from './session-cues';
import { SILENT_PLAN, type SoundPlan, type TimeSpan } from './sound-plan';
import { isMixSilent } from './stems';

type SoundSettings = Pick<
  Settings,
  'phaseBell' | 'bellVolume' | 'ringsWhenSilenced' | 'breathTonesOn' | 'breathToneVolume'
>;

/** Breaks are silent. Phases that touch share one span, so that nothing fades between them. */
function listAudibleSpans(session: ActiveSession, afterMs: number): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const phase of getTimeline(session)) {
    if (isBreak(phase)) continue;
    const startMs = getTimestampMs(session, phase.startMs);
    const endMs = getTimestampMs(session, phase.endMs);
    const previousSpan = spans.at(-1);
    if (previousSpan?.endMs === startMs) previousSpan.endMs = endMs;
    else spans.push({ startMs, endMs });
  }
  return spans.filter(({ endMs }) => endMs > Math.max(afterMs, session.anchorAtMs));
}

function getDriftOffSpan(session: ActiveSession): TimeSpan | undefined {
  const { preset } = session;
  const sit = getTimeline(session).at(-1);
  if (!sit || preset.mode !== 'meditate' || !isDriftOff(preset)) return undefined;
  const endMs = getTimestampMs(session, sit.endMs);
  return { startMs: endMs - Math.min(preset.fadeSec * SECOND_MS, sit.durationMs), endMs };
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
  if (session.status !== 'running') return SILENT_PLAN;

  const { phaseBell, bellVolume, ringsWhenSilenced } = settings;
  const playsMix = !session.isSoundscapeMuted && hasSoundscape(session);
  const playsTones = !session.isSoundscapeMuted && hasBreathTones(session, settings);
  const holdsDevice =
    playsMix || playsTones || session.preset.mode === 'meditate' || ringsWhenSilenced;
  return {
    mix: playsMix ? session.mix : undefined,
    // Spans without a mix stop the soundscape sooner than a pause, which matters on the speaker.
    audibleSpans: listAudibleSpans(session, afterMs),
    driftOff: getDriftOffSpan(session),
    bellCues: holdsDevice && bellVolume > 0 ? listBellCues(session, phaseBell, afterMs) : [],
    breathToneCues: playsTones ? listBreathToneCues(session, afterMs) : [],
    bellVolume,
    breathToneVolume: getBreathToneVolume(settings),
  };
}

/** Returns a plan with only the bell, if any, that marks the phase end at `phaseEndMs`. */
export function planPhaseBell(
  session: ActiveSession,
  { phaseBell, bellVolume }: SoundSettings,
  phaseEndMs: number,
): SoundPlan {
  if (bellVolume === 0) return SILENT_PLAN;
  const bellCues = listBellCues(session, phaseBell, -Infinity).filter(
    ({ startMs }) => startMs === phaseEndMs,
  );
  return { ...SILENT_PLAN, bellCues, bellVolume };
}

/** An open-ended sit has no scheduled end, so its end bell rings when the user ends it. */
export function getManualEndBell({ preset, actualSec }: SessionResult): BellChoice {
  const isOpenSit = preset.mode === 'meditate' && preset.kind === 'open';
  return isOpenSit && actualSec > 0 ? preset.endBell : 'none';
}
