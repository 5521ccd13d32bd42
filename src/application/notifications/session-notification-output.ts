import type { NotificationAction } from '../../domain/notifications/session-notification-content';
import { getStorageFault } from '../../domain/storage/storage-fault';
import type { Observable } from '../../primitives/observable';
import { getSessionNotificationContent } from '../../text/notifications/session-notification-text';
import { refreshOutputs, type Core } from '../core';
import { addValueOutput } from '../session/output-registry';
import { buildFailureNotice, FAILURE_NOTICE_ID } from './failure-notice';

export function addSessionNotificationOutput(
  core: Core,
  isSessionUsingAudio: Observable<boolean>,
): void {
  const { services, storage, sessionController, errorReporter } = core;
  const { clock, notifications, sessionNotification } = services;
  const reportError = errorReporter.createHandler('session-notification');

  const requestRun = addValueOutput(core, {
    outputName: 'session-notification',
    getValue: () =>
      getSessionNotificationContent(
        storage.getValue('activeSession'),
        clock.getNowMs(),
        isSessionUsingAudio.get(),
      ),
    publishValue: (content) => sessionNotification.setContent(content),
  });
  isSessionUsingAudio.subscribe(requestRun);

  async function runAction(action: NotificationAction): Promise<void> {
    try {
      await sessionController.dispatchAction({ type: action });
    } catch (error) {
      reportError(error);
      await notifications.showNotice(buildFailureNotice(action, getStorageFault(error)));
    }
  }

  sessionNotification.setEventListener(async (action) => {
    if (action) await runAction(action).catch(reportError);
    await refreshOutputs(core);
  });
  storage.subscribeToValue('activeSession', () => {
    notifications.dismissNotification(FAILURE_NOTICE_ID).catch(reportError);
  });
}
