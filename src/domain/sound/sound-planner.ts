import { AUTO_RESUME_WINDOW_MS, type ActiveSession } from '../session/active-session';
import { buildSchedule, findScheduledPhase } from '../session/schedule';
import { SECOND_MS } from '../time/units';
import { listBellCues } from './session-cues';
import { isSoundscapeDue, planSessionSound, type SoundSettings } from './session-sound';
import { isPlanSilent, SILENT_PLAN, type SoundPlan } from './sound-plan';

/** How early a bell replaces a phase end's notification. An Android alarm needs 5 s of lead time. */
export const BELL_LEAD_MS = 12 * SECOND_MS;

/** A command that is replayed later than this makes no sound of its own. */
export const MAX_COMMAND_AGE_MS = 10 * SECOND_MS;

// Closer to the phase end, the notification could fire while it is being replaced.
const MIN_BELL_LEAD_MS = 3 * SECOND_MS;

export interface PlannerInput {
  session: ActiveSession | undefined;
  settings: SoundSettings;
  nowMs: number;
  isForeground: boolean;
  isDeviceHeld: boolean;
}

/** Where playback began: at a command, or later, when the audio device was opened again. */
interface PlaybackStart {
  /** Identifies the session's last command. */
  anchorAtMs: number;
  /** A cue up to this instant has rung, or a notification has replaced it. */
  skippedUntilMs: number;
  /** The time from the last command to its first plan. */
  commandDelayMs: number;
}

/** What one call of `planSound` passes to the next. It is empty at first. */
export interface PlannerState {
  playbackStart?: PlaybackStart;
  /** The phase end up to which the last plan held the audio device. */
  heldUntilMs?: number;
  /** Set when an audio interruption silenced the last plan. */
  interruptedAtMs?: number;
}

export interface PlannedSound {
  plan: SoundPlan;
  /** True when `plan` continues while the phone is locked. */
  playsInBackground: boolean;
  /** Undefined when no phase end is ahead. */
  phaseEndAtMs?: number;
  state: PlannerState;
}

/** Returns undefined when playback cannot start. */
function getPlaybackStart(
  { playbackStart: previousStart, interruptedAtMs = -Infinity }: PlannerState,
  { anchorAtMs }: ActiveSession,
  { nowMs, isForeground, isDeviceHeld }: PlannerInput,
): PlaybackStart | undefined {
  const commandAgeMs = nowMs - anchorAtMs;
  if (anchorAtMs !== previousStart?.anchorAtMs && commandAgeMs < MAX_COMMAND_AGE_MS) {
    return { anchorAtMs, skippedUntilMs: -Infinity, commandDelayMs: commandAgeMs };
  }
  const start = { skippedUntilMs: -Infinity, commandDelayMs: 0, ...previousStart, anchorAtMs };
  if (isDeviceHeld) return start;
  // In the background, both systems let sound start only after a command or a short interruption.
  const canOpenDevice = isForeground || nowMs - interruptedAtMs < AUTO_RESUME_WINDOW_MS;
  return canOpenDevice ? { ...start, skippedUntilMs: nowMs } : undefined;
}

function planBackgroundSound(
  { skippedUntilMs, commandDelayMs }: PlaybackStart,
  session: ActiveSession,
  { settings, nowMs }: PlannerInput,
): SoundPlan {
  // The wall clock can have been set back.
  const plan = planSessionSound(session, settings, Math.min(skippedUntilMs, nowMs));
  // A widget's Start can wait seconds for the app to launch, and its start bell must still ring.
  const bellCues = plan.bellCues.map((cue) =>
    cue.startMs === session.startedAtMs ? { ...cue, startMs: cue.startMs + commandDelayMs } : cue,
  );
  return { ...plan, bellCues };
}

/** Whether a session without background sound holds the device for the bell at `endAtMs`. */
function ringsForegroundBell(
  { heldUntilMs }: PlannerState,
  endAtMs: number,
  { nowMs, isForeground, isDeviceHeld }: PlannerInput,
): boolean {
  const remainingMs = endAtMs - nowMs;
  if (remainingMs < MIN_BELL_LEAD_MS) return heldUntilMs === endAtMs && isDeviceHeld;
  return remainingMs <= BELL_LEAD_MS && isForeground;
}

/** A wait cannot pause for a call, so it continues the soundscape and never starts it. */
function playsThroughWait(
  session: ActiveSession,
  { settings, nowMs, isDeviceHeld }: PlannerInput,
): boolean {
  return isDeviceHeld && isSoundscapeDue(session, settings, nowMs);
}

/** Decides what the active session plays from `input.nowMs` on. */
export function planSound(state: PlannerState, input: PlannerInput): PlannedSound {
  const { session, settings, nowMs } = input;
  const phase = session && findScheduledPhase(buildSchedule(session), nowMs);
  if (!session || (!phase && !playsThroughWait(session, input))) {
    const interruptedAtMs = session?.interruptedAtMs;
    return { plan: SILENT_PLAN, playsInBackground: false, state: { interruptedAtMs } };
  }

  const endAtMs = phase?.endAtMs ?? Infinity;
  const playbackStart = getPlaybackStart(state, session, input);
  const plan = playbackStart ? planBackgroundSound(playbackStart, session, input) : SILENT_PLAN;
  const playsInBackground = !isPlanSilent(plan);
  const ringsOneBell = !playsInBackground && ringsForegroundBell(state, endAtMs, input);
  const bellCues = ringsOneBell
    ? listBellCues(session, settings, nowMs).filter(({ startMs }) => startMs === endAtMs)
    : plan.bellCues;
  return {
    plan: { ...plan, bellCues, bellVolume: settings.bellVolume },
    playsInBackground,
    phaseEndAtMs: endAtMs === Infinity ? undefined : endAtMs,
    state: {
      playbackStart: playbackStart ?? state.playbackStart,
      heldUntilMs: playsInBackground || ringsOneBell ? endAtMs : undefined,
    },
  };
}
