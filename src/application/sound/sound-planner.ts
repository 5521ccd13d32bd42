import { getTimestampMs, type ActiveSession } from '../../domain/session/active-session';
import { getProgress } from '../../domain/session/progress';
import { planPhaseBell, planSessionSound } from '../../domain/sound/session-sound';
import {
  delayBell,
  isPlanSilent,
  SILENT_PLAN,
  type SoundPlan,
} from '../../domain/sound/sound-plan';
import { SECOND_MS } from '../../domain/time/units';
import type { Core } from '../core';

/** How early a bell replaces a phase end's notification. An Android alarm needs 5 s of lead time. */
export const BELL_LEAD_MS = 12 * SECOND_MS;

/** A command that is replayed later than this makes no sound of its own. */
export const MAX_COMMAND_AGE_MS = 10 * SECOND_MS;

// Closer to the phase end, the notification could fire while it is being replaced.
const MIN_HANDOVER_LEAD_MS = 3 * SECOND_MS;

interface SessionSound {
  plan: SoundPlan;
  /** True when `plan` continues while the phone is locked. */
  playsInBackground: boolean;
  /** `Infinity` when no phase end is ahead. */
  phaseEndMs: number;
}

const NO_SOUND: SessionSound = {
  plan: SILENT_PLAN,
  playsInBackground: false,
  phaseEndMs: Infinity,
};

/** Returns a function that decides what the active session plays from now on. */
export function createSoundPlanner(core: Core): () => SessionSound {
  const { services, storage, isForeground, sessionController } = core;
  const { audio, clock } = services;
  let plannedAnchorAtMs: number | undefined;
  // A cue up to this instant has rung, or a notification has replaced it.
  let handledUntilMs = -Infinity;
  let commandDelayMs = 0;
  let plannedPhaseEndMs: number | undefined;

  function planBackgroundSound(session: ActiveSession, nowMs: number): SoundPlan {
    const isNewCommand =
      session.anchorAtMs !== plannedAnchorAtMs && nowMs - session.anchorAtMs < MAX_COMMAND_AGE_MS;
    plannedAnchorAtMs = session.anchorAtMs;

    if (isNewCommand) {
      handledUntilMs = -Infinity;
      commandDelayMs = nowMs - session.anchorAtMs;
    } else if (!audio.isDeviceHeld()) {
      // In the background, both systems let sound start only in response to the user's command.
      if (!isForeground.get()) return SILENT_PLAN;
      handledUntilMs = nowMs;
    }
    // The wall clock can have been set back.
    const afterMs = Math.min(handledUntilMs, nowMs);
    const plan = planSessionSound(session, storage.getValue('settings'), afterMs);
    // A widget's Start can wait seconds for the app to launch, and its start bell must still ring.
    return delayBell(plan, session.startedAtMs, commandDelayMs);
  }

  function planForegroundBell(session: ActiveSession, phaseEndMs: number): SoundPlan {
    const remainingMs = phaseEndMs - clock.getNowMs();
    const ringsBell =
      remainingMs < MIN_HANDOVER_LEAD_MS
        ? plannedPhaseEndMs === phaseEndMs && audio.isDeviceHeld()
        : remainingMs <= BELL_LEAD_MS && isForeground.get();
    plannedPhaseEndMs = ringsBell ? phaseEndMs : undefined;
    return ringsBell
      ? planPhaseBell(session, storage.getValue('settings'), phaseEndMs)
      : SILENT_PLAN;
  }

  return () => {
    const nowMs = clock.getNowMs();
    const session = sessionController.audibleSession.get();
    if (session?.status !== 'running') {
      plannedAnchorAtMs = undefined;
      return NO_SOUND;
    }
    const { phase, isOver } = getProgress(session, nowMs);
    if (isOver) return NO_SOUND;

    const phaseEndMs = getTimestampMs(session, phase.endMs);
    const plan = planBackgroundSound(session, nowMs);
    if (!isPlanSilent(plan)) {
      plannedPhaseEndMs = phaseEndMs;
      return { plan, playsInBackground: true, phaseEndMs };
    }
    const { bellCues, bellVolume } = planForegroundBell(session, phaseEndMs);
    return { plan: { ...plan, bellCues, bellVolume }, playsInBackground: false, phaseEndMs };
  };
}
