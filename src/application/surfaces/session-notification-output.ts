import { getStorageFault } from '../../domain/storage/storage-fault';
import {
  getSessionNotificationContent,
  type NotificationAction,
} from '../../domain/surfaces/session-notification-content';
import type { Notice } from '../../services/notifications';
import { refreshOutputs, type Core } from '../core';
import type { Observable } from '../runtime/observable';
import { addValueOutput } from './value-output';

const FAILURE_NOTICE_ID = 'action-failed';

const FAILURE_TITLES: Record<NotificationAction, string> = {
  pause: 'The timer is still running',
  resume: 'The timer is still paused',
  skipBreak: 'The break was not skipped',
  extend: 'No time was added',
};

function buildFailureNotice(action: NotificationAction, error: unknown): Notice {
  const body =
    getStorageFault(error) === 'disk-full'
      ? 'The change could not be saved. Free up some storage and try again.'
      : 'The change could not be saved. Open the app and try again.';
  return { id: FAILURE_NOTICE_ID, title: FAILURE_TITLES[action], body };
}

export function addSessionNotificationOutput(
  core: Core,
  isSessionUsingAudio: Observable<boolean>,
): void {
  const { services, store, sessionController, errorReporter } = core;
  const { clock, notifications, sessionNotification } = services;
  const reportError = (error: unknown): void =>
    errorReporter.reportError('session-notification', error);

  const requestRun = addValueOutput(core, {
    outputName: 'session-notification',
    getValue: () =>
      getSessionNotificationContent(
        store.getValue('activeSession'),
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
      await notifications.showNotice(buildFailureNotice(action, error));
    }
  }

  sessionNotification.setEventListener(async (action) => {
    if (action) await runAction(action).catch(reportError);
    await refreshOutputs(core);
  });
  store.subscribeToValue('activeSession', () => {
    notifications.dismissNotification(FAILURE_NOTICE_ID).catch(reportError);
  });
}
