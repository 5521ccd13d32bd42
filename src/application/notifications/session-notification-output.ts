import type { NotificationAction } from '../../domain/notifications/session-notification-content';
import { getStorageFault } from '../../domain/storage/storage-fault';
import { i18n } from '../../i18n/i18n';
import type { Observable } from '../../primitives/observable';
import type { Notice } from '../../services/notifications';
import { getSessionNotificationContent } from '../../text/notifications/session-notification-text';
import { refreshOutputs, type Core } from '../core';
import { addValueOutput } from '../session/output-registry';

const FAILURE_NOTICE_ID = 'action-failed';

const FAILURE_TITLES: Record<NotificationAction, () => string> = {
  pause: () => i18n.t('The timer is still running'),
  resume: () => i18n.t('The timer is still paused'),
  skipBreak: () => i18n.t('The break was not skipped'),
  extend: () => i18n.t('No time was added'),
  takeBreak: () => i18n.t('The break did not start'),
  stopPlayback: () => i18n.t('The sound has stopped'),
};

function buildFailureNotice(action: NotificationAction, error: unknown): Notice {
  const body =
    getStorageFault(error) === 'disk-full'
      ? i18n.t('The change could not be saved. Free up some storage and try again.')
      : i18n.t('The change could not be saved. Open the app and try again.');
  return { id: FAILURE_NOTICE_ID, title: FAILURE_TITLES[action](), body };
}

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
      await notifications.showNotice(buildFailureNotice(action, error));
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
