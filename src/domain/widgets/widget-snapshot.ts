import type { DailySeconds } from '../history/daily-totals';
import type { DayRange } from '../history/local-day';
import { listStreaks } from '../history/streak';
import {
  getPhaseAlert,
  type BellSettings,
  type PhaseAlert,
} from '../notifications/phase-notifications';
import type { Preset } from '../presets/preset';
import { getTimeline, type ActiveSession } from '../session/active-session';
import { createActiveSession } from '../session/apply-command';
import type { Mode } from '../session/mode';
import { MIN_LOGGED_SEC } from '../session/outcome';
import { getProgress } from '../session/progress';
import { describeRound, isPractice, PHASE_LABELS, type Phase } from '../session/timeline';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { replaceUnpairedSurrogates } from '../text/format-text';
import { SECOND_MS } from '../time/units';

// A session that finishes without JavaScript can close the gap between the last two streaks.
const RECENT_STREAK_COUNT = 2;

/** All that native code knows of the app. It holds no current time, so it changes only on a write. */
export interface WidgetSnapshot {
  session?: WidgetSession;
  /** What a Start button runs. Without it, a widget only opens the app. */
  lastPlan?: WidgetPlan;
  /** Absent while the streak is hidden or the history has not loaded. */
  streakHistory?: StreakHistory;
}

export interface WidgetSession extends Pick<ActiveSession, 'anchorAtMs' | 'anchorElapsedMs'> {
  id: string;
  start: { timestampMs: number; utcOffsetMin: number };
  plan: WidgetPlan;
  isPaused: boolean;
}

interface WidgetPlan {
  mode: Mode;
  name: string;
  /** What the clock shows before Start. It is 0 for an open-ended sit. */
  firstPracticeSec: number;
  /** Whether a session that runs to its end is logged. */
  countsForStreak: boolean;
  phases: WidgetPhase[];
}

export interface WidgetPhase {
  label: string;
  detail: string;
  startMs: number;
  /** Absent in an open-ended sit, because JSON has no `Infinity`. */
  endMs?: number;
  alert: PhaseAlert;
}

interface StreakHistory {
  streaks: DayRange[];
  dayStartHour: number;
}

interface SnapshotInputs {
  settings?: BellSettings;
  activeSession?: ActiveSession;
  lastPreset?: Preset;
  history?: { dailySeconds: DailySeconds; dayStartHour: number };
}

function buildPhase(
  session: ActiveSession,
  phase: Phase,
  planName: string,
  settings: BellSettings,
): WidgetPhase {
  const { preset, kind } = session;
  const hasRounds = preset.mode === 'focus' && preset.cycles > 1 && kind !== 'finalBreak';
  return {
    label: PHASE_LABELS[phase.kind],
    detail: hasRounds ? describeRound(phase, preset) : planName,
    startMs: phase.startMs,
    endMs: phase.endMs === Infinity ? undefined : phase.endMs,
    alert: getPhaseAlert(session, phase, settings),
  };
}

function buildPlan(session: ActiveSession, settings: BellSettings): WidgetPlan {
  const name = replaceUnpairedSurrogates(session.preset.name);
  const timeline = getTimeline(session);
  const firstPracticeMs = timeline.find(isPractice)?.durationMs ?? 0;
  const { plannedSec = Infinity } = getProgress(session, session.anchorAtMs);
  return {
    mode: session.preset.mode,
    name,
    firstPracticeSec: firstPracticeMs === Infinity ? 0 : Math.ceil(firstPracticeMs / SECOND_MS),
    countsForStreak: session.kind === 'practice' && plannedSec >= MIN_LOGGED_SEC,
    phases: timeline.map((phase) => buildPhase(session, phase, name, settings)),
  };
}

/** A plan depends on none of the fields that tell one session of a preset from another. */
function buildPresetPlan(preset: Preset, settings: BellSettings): WidgetPlan {
  const sessionFields = { sessionId: preset.id, device: 'phone', utcOffsetMin: 0 } as const;
  return buildPlan(createActiveSession({ type: 'start', preset, ...sessionFields }, 0), settings);
}

export function buildWidgetSession(
  session: ActiveSession,
  settings: BellSettings = DEFAULT_SETTINGS,
): WidgetSession {
  return {
    id: session.id,
    start: { timestampMs: session.startedAtMs, utcOffsetMin: session.utcOffsetMin },
    plan: buildPlan(session, settings),
    isPaused: session.status === 'paused',
    anchorAtMs: session.anchorAtMs,
    anchorElapsedMs: session.anchorElapsedMs,
  };
}

export function buildWidgetSnapshot(inputs: SnapshotInputs): WidgetSnapshot {
  const { activeSession, lastPreset, history, settings = DEFAULT_SETTINGS } = inputs;
  return {
    session: activeSession && buildWidgetSession(activeSession, settings),
    lastPlan: lastPreset && buildPresetPlan(lastPreset, settings),
    streakHistory: history && {
      streaks: listStreaks(history.dailySeconds).slice(-RECENT_STREAK_COUNT),
      dayStartHour: history.dayStartHour,
    },
  };
}
