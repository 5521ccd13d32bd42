import { buildSchedule, findScheduledPhase } from '../../domain/session/schedule';
import { buildWidgetSnapshot, type WidgetSnapshot } from '../../domain/widgets/widget-snapshot';
import type { Observable } from '../../primitives/observable';
import { WIDGET_TEXT } from '../../text/widgets/widget-text';
import { refreshOutputs, type Core } from '../core';
import { getRecentStreaks } from '../history/history-digest';
import { buildFailureNotice } from '../notifications/failure-notice';
import type { NotificationStatus } from '../notifications/notification-output';
import { addValueOutput } from '../session/output-registry';

function getSnapshot(core: Core, notificationStatus: NotificationStatus): WidgetSnapshot {
  const { storage } = core;
  const settings = storage.getValue('settings');
  // A widget cannot ask for the notification permission, so its session would end without an alert.
  const canStart =
    storage.getValue('hasRequestedNotifications') && notificationStatus !== 'unrequested';
  return buildWidgetSnapshot(
    {
      settings,
      activeSession: storage.getValue('activeSession'),
      lastLabel: storage.getValue('selectedLabels')[storage.getValue('lastPreset').mode],
      lastPreset: canStart ? storage.getValue('lastPreset') : undefined,
      // A session never waits for the history. An unknown streak follows in a second snapshot.
      streakHistory: settings.streakHidden ? undefined : getRecentStreaks(core),
    },
    WIDGET_TEXT,
  );
}

function getPhaseIndex({ storage, services }: Core): number | undefined {
  const session = storage.getValue('activeSession');
  return session && findScheduledPhase(buildSchedule(session), services.clock.getNowMs())?.index;
}

async function replayCommands(core: Core): Promise<void> {
  const { services, sessionController, errorReporter } = core;
  await refreshOutputs(core);
  const failedCommand = sessionController.getFailedCommands().at(-1);
  // A command that native code has applied is in effect, and stays queued until a write succeeds.
  if (!failedCommand || services.commandQueue.isAppliedNatively) return;
  await services.notifications
    .showNotice(buildFailureNotice(failedCommand.type, sessionController.saveFault.get()))
    .catch(errorReporter.createHandler('widgets'));
}

export function addWidgetsOutput(
  core: Core,
  notificationStatus: Observable<NotificationStatus>,
): void {
  const { services, storage } = core;
  const requestRun = addValueOutput(core, {
    outputName: 'widgets',
    // A Live Activity shows the next phase only when the snapshot is published again.
    getValue: () => ({
      snapshot: getSnapshot(core, notificationStatus.get()),
      phaseIndex: getPhaseIndex(core),
    }),
    publishValue: ({ snapshot }) => services.widgets.publishSnapshot(snapshot),
  });
  notificationStatus.subscribe(requestRun);
  storage.historyStatus.subscribe(requestRun);
  storage.subscribeToTable('sessions', requestRun);
  storage.subscribeToValue('lastPreset', requestRun);
  storage.subscribeToValue('selectedLabels', requestRun);
  storage.subscribeToValue('hasRequestedNotifications', requestRun);
  services.commandQueue.setCommandListener(() => replayCommands(core));
}
