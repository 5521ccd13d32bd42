import { isDriftOff } from '../presets/preset';
import { AUTO_RESUME_WINDOW_MS, getTimeline, type ActiveSession } from '../session/active-session';
import { buildSchedule } from '../session/schedule';
import { isPractice, type Phase } from '../session/timeline';
import type { Settings } from '../settings/settings';
import type { Bell, BellChoice } from '../sound/bell';
import { MINUTE_MS, SECOND_MS } from '../time/units';

const ID_PREFIX = 'phase-end';
const ID_SEPARATOR = '_';
const PAUSE_ID_PART = 'paused';
const FALLBACK_ID_SUFFIX = '_fallback';

// An Android alarm needs this much lead time.
const PAUSE_NOTICE_DELAY_MS = 5 * SECOND_MS;

// The app has this long to confirm its own bell and cancel the fallback.
const FALLBACK_DELAY_MS = 5 * SECOND_MS;

// The system rejects a notification whose time passes while it is being scheduled.
const MIN_SCHEDULING_LEAD_MS = SECOND_MS;

// The app can reach a phase end a moment before the system delivers its notification.
const DELIVERY_GRACE_MS = MINUTE_MS;

/** The length of the longest sound file. Android stops the sound of a notification that is dismissed. */
export const MAX_ALERT_SOUND_SEC = 10;

export interface AlertText {
  title: string;
  body: string;
}

/**
 * A bell also vibrates, where the system allows it. `vibration` plays nothing. `silent` neither
 * vibrates nor wakes the screen.
 */
export type AlertSound = Bell | 'vibration' | 'silent';

export type BellSettings = Pick<Settings, 'phaseBell' | 'bellVolume'>;

export interface PhaseAlert extends AlertText {
  sound: AlertSound;
}

export interface PhaseNotification extends PhaseAlert {
  /**
   * Starts with `phase-end_<timestampMs>_`, where a fallback has the time of its phase end. Two
   * notifications with one id are identical.
   */
  id: string;
  timestampMs: number;
}

/** A `PhaseNotification` without its text. */
export interface PlannedNotification extends Omit<PhaseNotification, keyof AlertText> {
  /** Absent in the notice of a pause. */
  phaseEnd?: { session: ActiveSession; phase: Phase };
}

/** Returns the sound that marks the end of `phase`. */
export function getAlertSound(
  { preset }: ActiveSession,
  phase: Phase,
  settings: BellSettings,
): AlertSound {
  const getBellOrFallback = (bell: BellChoice, fallback: AlertSound): AlertSound =>
    bell === 'none' || settings.bellVolume === 0 ? fallback : bell;

  if (preset.mode !== 'meditate') return getBellOrFallback(settings.phaseBell, 'vibration');
  // The end of the settle-in needs no action, so a vibration would only disturb the meditation.
  if (!isPractice(phase)) return getBellOrFallback(preset.startBell, 'silent');
  return isDriftOff(preset) ? 'silent' : getBellOrFallback(preset.endBell, 'vibration');
}

/** The end of the lead-in or of playback has neither a notification nor a bell. */
export function hasAlert({ kind }: Phase): boolean {
  return kind !== 'leadIn' && kind !== 'playback';
}

/**
 * An interrupted app can be suspended at any moment, so both notices are scheduled at once. The
 * first is silent, and corrects a Live Activity that still counts down. The second sounds as the
 * session's end would have, once the session can no longer resume by itself.
 */
function planPauseNotices(session: ActiveSession, settings: BellSettings): PlannedNotification[] {
  const { interruptedAtMs } = session;
  const lastPhase = getTimeline(session).at(-1);
  if (interruptedAtMs === undefined || !lastPhase || !hasAlert(lastPhase)) return [];

  const buildNotice = (delayMs: number, sound: AlertSound): PlannedNotification => {
    const timestampMs = interruptedAtMs + delayMs;
    return {
      id: [ID_PREFIX, timestampMs, session.id, PAUSE_ID_PART, sound].join(ID_SEPARATOR),
      sound,
      timestampMs,
    };
  };
  return [
    buildNotice(PAUSE_NOTICE_DELAY_MS, 'silent'),
    buildNotice(AUTO_RESUME_WINDOW_MS, getAlertSound(session, lastPhase, settings)),
  ];
}

/**
 * `bellAtMs` is a phase end at which the app rings the bell itself. Its notification is silent, and
 * a fallback sounds a few seconds later unless the app cancels it once the bell has rung.
 */
export function planNotifications(
  session: ActiveSession | undefined,
  settings: BellSettings,
  nowMs: number,
  bellAtMs?: number,
): PlannedNotification[] {
  if (!session) return [];
  const phaseEndNotifications = buildSchedule(session)
    .filter(hasAlert)
    .filter(({ end, endAtMs }) => end !== 'open' && endAtMs > nowMs)
    .flatMap((phase): PlannedNotification[] => {
      const { endAtMs, index } = phase;
      const buildNotification = (sound: AlertSound): PlannedNotification => {
        const id = [ID_PREFIX, endAtMs, session.id, index, sound].join(ID_SEPARATOR);
        return { id, timestampMs: endAtMs, sound, phaseEnd: { session, phase } };
      };
      const notification = buildNotification(getAlertSound(session, phase, settings));
      if (endAtMs !== bellAtMs) return [notification];
      const fallbackId = notification.id + FALLBACK_ID_SUFFIX;
      const fallback = {
        ...notification,
        id: fallbackId,
        timestampMs: endAtMs + FALLBACK_DELAY_MS,
      };
      return [fallback, buildNotification('silent')];
    });
  const pauseNotices = planPauseNotices(session, settings).filter(
    ({ timestampMs }) => timestampMs > nowMs,
  );
  return [...phaseEndNotifications, ...pauseNotices];
}

function parseTimestampMs(notificationId: string): number {
  return Number(notificationId.split(ID_SEPARATOR)[1]);
}

export function haveSameTimestamp(leftId: string, rightId: string): boolean {
  return parseTimestampMs(leftId) === parseTimestampMs(rightId);
}

export function isFallbackFor(notificationId: string, bellAtMs: number | undefined): boolean {
  return (
    notificationId.endsWith(FALLBACK_ID_SUFFIX) && parseTimestampMs(notificationId) === bellAtMs
  );
}

/** Returns the phase end, if any, that has a fallback and is too near to get its sound back. */
export function findCommittedBellAtMs(pendingIds: string[], nowMs: number): number | undefined {
  return pendingIds
    .filter((id) => id.endsWith(FALLBACK_ID_SUFFIX))
    .map(parseTimestampMs)
    .find((bellAtMs) => nowMs < bellAtMs && bellAtMs < nowMs + MIN_SCHEDULING_LEAD_MS);
}

/** Cancelling a notification whose phase has only just ended would lose its alert. */
export function isAwaitingDelivery(notificationId: string, nowMs: number): boolean {
  const overdueMs = nowMs - parseTimestampMs(notificationId);
  return overdueMs >= 0 && overdueMs < DELIVERY_GRACE_MS;
}

export function isPauseNotice(notificationId: string): boolean {
  return notificationId.split(ID_SEPARATOR).includes(PAUSE_ID_PART);
}

/** The system displays only the latest alert, until the user opens the app. */
export function listStaleAlertIds(
  displayedIds: string[],
  nowMs: number,
  isForeground: boolean,
): string[] {
  const alertIds = displayedIds.filter((id) => id.startsWith(ID_PREFIX));
  // An alert from before the clock was set back can have a later timestamp than the one that sounds.
  const getAgeMs = (id: string): number => Math.abs(nowMs - parseTimestampMs(id));
  const minAgeMs = Math.min(...alertIds.map(getAgeMs));
  if (isForeground && minAgeMs >= MAX_ALERT_SOUND_SEC * SECOND_MS) return alertIds;
  return alertIds.filter((id) => getAgeMs(id) > minAgeMs);
}
