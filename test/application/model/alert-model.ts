import type {
  AlertSound,
  BellSettings,
} from '../../../src/domain/notifications/phase-notifications';
import { AUTO_RESUME_WINDOW_MS } from './action-model';
import { PLANS, type PhaseKind } from './plans';
import { listPhaseEnds, type TimerModel } from './timer-model';

// The alert rules, stated a second time without the app's code.

/** A notification sounds this long after a phase end whose bell the app could not ring. */
export const FALLBACK_DELAY_MS = 5000;

function getChosenSound(timer: TimerModel, kind: PhaseKind, settings: BellSettings): AlertSound {
  const { preset } = PLANS[timer.planName];
  const meditationBellName = kind === 'settle' ? 'startBell' : 'endBell';
  const bell = preset.mode === 'meditate' ? preset[meditationBellName] : settings.phaseBell;
  if (bell !== 'none' && settings.bellVolume > 0) return bell;
  return kind === 'settle' ? 'silent' : 'vibration';
}

/** Returns the alert that the user chose for each phase end after `nowMs`. */
export function listChosenAlerts(
  timer: TimerModel | undefined,
  settings: BellSettings,
  nowMs: number,
) {
  if (!timer) return [];
  return listPhaseEnds(timer, nowMs).map(({ kind, timestampMs }) => ({
    timestampMs,
    sound: getChosenSound(timer, kind, settings),
  }));
}

/** Returns when the user is told that an interruption has stopped the timer. */
export function listPauseNoticeTimesMs(timer: TimerModel | undefined, nowMs: number) {
  if (timer?.interruptedAtMs === undefined || timer.planName === 'playback') return [];
  return [timer.interruptedAtMs + 5000, timer.interruptedAtMs + AUTO_RESUME_WINDOW_MS].filter(
    (timestampMs) => timestampMs > nowMs,
  );
}
