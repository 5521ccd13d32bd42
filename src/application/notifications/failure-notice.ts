import type { NotificationAction } from '../../domain/notifications/session-notification-content';
import type { QueuedCommand } from '../../domain/session/command';
import type { StorageFault } from '../../domain/storage/storage-fault';
import { i18n } from '../../i18n/i18n';
import type { Notice } from '../../services/notifications';

export const FAILURE_NOTICE_ID = 'action-failed';

type FailedActionType = NotificationAction | QueuedCommand['type'];

const FAILURE_TITLES: Record<FailedActionType, () => string> = {
  start: () => i18n.t('The session did not start'),
  pause: () => i18n.t('The timer is still running'),
  resume: () => i18n.t('The timer is still paused'),
  skipBreak: () => i18n.t('The break was not skipped'),
  extend: () => i18n.t('No time was added'),
  takeBreak: () => i18n.t('The break did not start'),
  stopPlayback: () => i18n.t('The sound has stopped'),
};

/** The notice for a notification's or a widget's button whose action could not be stored. */
export function buildFailureNotice(
  actionType: FailedActionType,
  fault: StorageFault | undefined,
): Notice {
  const body =
    fault === 'disk-full'
      ? i18n.t('The change could not be saved. Free up some storage and try again.')
      : i18n.t('The change could not be saved. Open the app and try again.');
  return { id: FAILURE_NOTICE_ID, title: FAILURE_TITLES[actionType](), body };
}
