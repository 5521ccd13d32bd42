import { getProgress } from '../../domain/session/progress';
import { buildSurfaceSnapshot, type SurfaceSnapshot } from '../../domain/surfaces/surface-snapshot';
import type { Core } from '../core';
import type { NotificationStatus } from '../outputs/notification-output';
import type { Observable } from '../runtime/observable';
import { addValueOutput } from './value-output';

function getSnapshot(
  { store, getDailySeconds }: Core,
  notificationStatus: NotificationStatus,
): SurfaceSnapshot {
  const settings = store.getValue('settings');
  const { streakHidden, dayStartHour } = settings;
  // A session never waits for the history. The streak follows in a second snapshot.
  const hasStreak = !streakHidden && store.historyStatus.get() === 'loaded';
  // A widget cannot ask for the notification permission, so its session would end without an alert.
  const canStart =
    store.getValue('hasRequestedNotifications') && notificationStatus !== 'unrequested';
  return buildSurfaceSnapshot({
    settings,
    activeSession: store.getValue('activeSession'),
    lastPreset: canStart ? store.getValue('lastPreset') : undefined,
    history: hasStreak ? { dailySeconds: getDailySeconds(), dayStartHour } : undefined,
  });
}

function getPhaseIndex({ store, services }: Core): number | undefined {
  const session = store.getValue('activeSession');
  return session && getProgress(session, services.clock.getNowMs()).phase.index;
}

export function addSurfacesOutput(
  core: Core,
  notificationStatus: Observable<NotificationStatus>,
): void {
  const { services, store } = core;
  const requestRun = addValueOutput(core, {
    outputName: 'surfaces',
    // A Live Activity shows the next phase only when the snapshot is published again.
    getValue: () => ({
      snapshot: getSnapshot(core, notificationStatus.get()),
      phaseIndex: getPhaseIndex(core),
    }),
    publishValue: ({ snapshot }) => services.surfaces.publishSnapshot(snapshot),
  });
  notificationStatus.subscribe(requestRun);
  store.historyStatus.subscribe(requestRun);
  store.subscribeToTable('sessions', requestRun);
  store.subscribeToValue('lastPreset', requestRun);
  store.subscribeToValue('hasRequestedNotifications', requestRun);
}
