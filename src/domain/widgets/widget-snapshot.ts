import { getDayIndex } from '../history/local-day';
import { countCurrentStreakDays, type RecentStreaks } from '../history/streak';
import {
  getAlertSound,
  hasAlert,
  type BellSettings,
  type PhaseAlert,
} from '../notifications/phase-notifications';
import type { Preset } from '../presets/preset';
import { getTimeline, type ActiveSession } from '../session/active-session';
import { createActiveSession } from '../session/command';
import { getProgress, MIN_LOGGED_SEC } from '../session/progress';
import type { Mode } from '../session/session';
import { isPractice } from '../session/timeline';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getSoundSource } from '../sound/playback';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import {
  findCurrentEntry,
  listSessionEntries,
  type WidgetEntry,
  type WidgetText,
} from './widget-entry';

/** The state that native code reads. It contains no current time, so it changes only on a write. */
export interface WidgetSnapshot {
  session?: WidgetSession;
  /** Only the Live Activity shows it, so that widgets and controls can start a timer meanwhile. */
  playback?: WidgetEntry;
  /** What a Start button runs. Without it, a widget only opens the app. */
  lastPlan?: WidgetPlan;
  /** Absent while the streak is hidden or not yet known. */
  streakHistory?: RecentStreaks;
}

interface WidgetSession extends Pick<ActiveSession, 'anchorAtMs' | 'anchorElapsedMs'> {
  id: string;
  start: { timestampMs: number; utcOffsetMin: number };
  plan: WidgetPlan;
  isPaused: boolean;
  /** For Android. Swift derives them from `plan`, because it applies commands without JavaScript. */
  entries: WidgetEntry[];
}

interface WidgetPlan {
  mode: Mode;
  name: string;
  /** What the clock shows before Start. It is 0 for an open-ended phase. */
  firstPracticeSec: number;
  /** Whether a session that runs to its end is logged. */
  countsForStreak: boolean;
  phases: WidgetPhase[];
}

interface WidgetPhase {
  label: string;
  detail: string;
  startMs: number;
  /** Absent in an open-ended phase, because JSON has no `Infinity`. */
  endMs?: number;
  alert?: PhaseAlert;
  /** Set when the session waits for `resume` before this phase, and shown during that wait. */
  waitLabel?: string;
}

interface SnapshotInputs {
  settings?: BellSettings;
  activeSession?: ActiveSession;
  lastPreset?: Preset;
  /** The label that a session of `lastPreset` would get. */
  lastLabel?: string;
  streakHistory?: RecentStreaks;
}

function buildPlan(session: ActiveSession, settings: BellSettings, text: WidgetText): WidgetPlan {
  const timeline = getTimeline(session);
  const firstPhase = timeline.find(isPractice);
  const firstPracticeMs = firstPhase && firstPhase.end !== 'open' ? firstPhase.durationMs : 0;
  const { plannedSec = Infinity } = getProgress(session, session.anchorAtMs);
  return {
    mode: session.preset.mode,
    name: text.getPlanName(session),
    firstPracticeSec: Math.ceil(firstPracticeMs / SECOND_MS),
    countsForStreak: session.kind === 'practice' && plannedSec >= MIN_LOGGED_SEC,
    phases: timeline.map((phase) => ({
      label: text.getPhaseTitle(session, phase),
      detail: text.getPhaseDetail(session, phase),
      startMs: phase.startMs,
      endMs: phase.end === 'open' ? undefined : phase.endMs,
      alert: hasAlert(phase)
        ? { ...text.getAlertText(session, phase), sound: getAlertSound(session, phase, settings) }
        : undefined,
      waitLabel: timeline[phase.index - 1]?.end === 'hold' ? text.getWaitTitle(phase) : undefined,
    })),
  };
}

/** A plan depends on no field of a session but its preset and its label. */
function buildPresetPlan(
  preset: Preset,
  label: string | undefined,
  settings: BellSettings,
  text: WidgetText,
): WidgetPlan {
  const sessionFields = { sessionId: preset.id, device: 'phone', utcOffsetMin: 0 } as const;
  return buildPlan(
    createActiveSession({ type: 'start', preset, label, ...sessionFields }, 0),
    settings,
    text,
  );
}

function buildWidgetSession(
  session: ActiveSession,
  settings: BellSettings,
  text: WidgetText,
): WidgetSession {
  return {
    id: session.id,
    start: { timestampMs: session.startedAtMs, utcOffsetMin: session.utcOffsetMin },
    plan: buildPlan(session, settings, text),
    isPaused: session.status === 'paused',
    anchorAtMs: session.anchorAtMs,
    anchorElapsedMs: session.anchorElapsedMs,
    entries: listSessionEntries(session, text),
  };
}

function buildPlaybackEntry(session: ActiveSession, text: WidgetText): WidgetEntry | undefined {
  const [entry] = listSessionEntries(session, text);
  return entry && { ...entry, mode: getSoundSource(session).mode };
}

export function buildWidgetSnapshot(inputs: SnapshotInputs, text: WidgetText): WidgetSnapshot {
  const {
    activeSession,
    lastPreset,
    lastLabel,
    streakHistory,
    settings = DEFAULT_SETTINGS,
  } = inputs;
  return {
    ...(activeSession?.kind === 'playback'
      ? { playback: buildPlaybackEntry(activeSession, text) }
      : { session: activeSession && buildWidgetSession(activeSession, settings, text) }),
    lastPlan: lastPreset && buildPresetPlan(lastPreset, lastLabel, settings, text),
    streakHistory,
  };
}

function getIdleEntry(
  { lastPlan, streakHistory }: WidgetSnapshot,
  nowMs: number,
  utcOffsetMin: number,
  text: WidgetText,
): WidgetEntry | undefined {
  if (!lastPlan) return undefined;
  const { streaks = [], dayStartHour = 0 } = streakHistory ?? {};
  const today = getDayIndex(nowMs, utcOffsetMin, dayStartHour);
  const dayCount = countCurrentStreakDays(streaks, today);
  const nextDayAtMs = (today + 1) * DAY_MS + dayStartHour * HOUR_MS - utcOffsetMin * MINUTE_MS;
  return {
    mode: lastPlan.mode,
    title: lastPlan.name,
    detail: text.getIdleDetail(dayCount),
    command: 'start',
    stoppedClockSec: lastPlan.firstPracticeSec,
    expiresAtMs: dayCount > 0 ? nextDayAtMs : undefined,
  };
}

/** Returns the entry at `nowMs`, then each one that follows it without a command. */
export function listWidgetEntries(
  snapshot: WidgetSnapshot,
  nowMs: number,
  utcOffsetMin: number,
  text: WidgetText,
): WidgetEntry[] {
  const sessionEntry = findCurrentEntry(snapshot.session?.entries ?? [], nowMs);
  const entry = sessionEntry ?? getIdleEntry(snapshot, nowMs, utcOffsetMin, text);
  if (!entry) return [];
  if (entry.expiresAtMs === undefined) return [entry];
  return [entry, ...listWidgetEntries(snapshot, entry.expiresAtMs, utcOffsetMin, text)];
}
