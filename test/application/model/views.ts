import type { Storage } from '../../../src/application/storage/storage';
import { getProgress } from '../../../src/domain/session/progress';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { FakeServices } from '../../harness/fake-services';
import { FALLBACK_DELAY_MS, listPauseNoticeTimesMs } from './alert-model';
import { updateTimer, type AppModel } from './app-model';
import type { SessionModel } from './history-model';
import { countTime, getCurrentPhase, listPhaseEnds } from './timer-model';

// Each pair of functions describes one thing in the same terms, from the app and from the model.

export function readTimerView(storage: Storage, nowMs: number) {
  const session = storage.getValue('activeSession');
  if (!session) return undefined;
  const { remainingMs, isWaiting } = getProgress(session, nowMs);
  return { id: session.id, status: isWaiting ? 'waiting' : session.status, remainingMs };
}

export function getExpectedTimerView({ timer }: AppModel, nowMs: number) {
  if (!timer) return undefined;
  const countedTimer = countTime(timer, nowMs);
  const remainingMs = getCurrentPhase(countedTimer)?.remainingMs ?? 0;
  const status = countedTimer.status === 'waiting' ? 'waiting' : timer.status;
  return { id: timer.id, status, remainingMs };
}

/** Leaves out the fallback of a past or silent phase end, which the alert rule checks. */
export function readNotificationView({ notifications: { pending }, clock }: FakeServices) {
  const mayHaveFallback = (endAtMs: number) =>
    endAtMs <= clock.getNowMs() ||
    pending.some(({ timestampMs, sound }) => timestampMs === endAtMs && sound === 'silent');
  return pending
    .filter(
      ({ id, timestampMs }) =>
        !id.endsWith('_fallback') || !mayHaveFallback(timestampMs - FALLBACK_DELAY_MS),
    )
    .map(({ timestampMs, title }) => ({ timestampMs, isPauseNotice: title === 'Timer paused' }));
}

export function getExpectedNotificationView(model: AppModel, nowMs: number) {
  const { timer } = updateTimer(model, nowMs);
  return [
    ...listPhaseEnds(timer, nowMs).map(({ timestampMs }) => ({
      timestampMs,
      isPauseNotice: false,
    })),
    ...listPauseNoticeTimesMs(timer, nowMs).map((timestampMs) => ({
      timestampMs,
      isPauseNotice: true,
    })),
  ];
}

function sortById(sessions: SessionModel[]) {
  return sessions.sort((left, right) => (left.id < right.id ? -1 : 1));
}

export function readHistoryView(storage: Storage) {
  return sortById(
    storage.getRecords('sessions').map(({ id, mode, actualSec, status, note, ...session }) => ({
      id,
      mode,
      actualSec,
      status,
      note,
      utcOffsetMin: session.utcOffsetMin,
      startedAtMs: Date.parse(session.startedAt),
      endedAtMs: Date.parse(session.endedAt),
      updatedAtMs: Date.parse(session.updatedAt),
    })),
  );
}

export function getExpectedHistoryView({ history }: AppModel) {
  return sortById(Object.values(history));
}

export function readWatchStreakDays({ watchLink }: FakeServices) {
  return watchLink.sentContexts
    .at(-1)
    ?.streaks.flatMap(({ firstDay, lastDay }) =>
      Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index),
    );
}

export function getExpectedStreakDays({ history }: AppModel) {
  const days = Object.values(history)
    .filter(({ status }) => status === 'completed')
    .map(({ startedAtMs, utcOffsetMin }) =>
      Math.floor((startedAtMs + utcOffsetMin * MINUTE_MS) / DAY_MS),
    );
  return [...new Set(days)].sort((left, right) => left - right);
}
