import type { Core } from '../core';
import type { NotificationStatus } from '../outputs/notification-output';

/** Shows the system's permission prompt, unless it has been shown before. */
export async function requestNotificationsOnce({ store, services }: Core): Promise<void> {
  if (store.getValue('hasRequestedNotifications')) return;
  await services.notifications.requestAccess();
  await store.runTransaction((transaction) =>
    transaction.setValue('hasRequestedNotifications', true),
  );
}

/** Shows the prompt the first time, and the system's settings page afterwards. */
export function changeNotificationAccess(core: Core, status: NotificationStatus): Promise<void> {
  return status === 'unrequested'
    ? requestNotificationsOnce(core)
    : core.services.notifications.openSettings();
}
