import type { Core } from '../core';
import type { NotificationStatus } from './notification-output';

/**
 * The system decides whether its prompt appears. `hasRequestedNotifications` cannot, because a
 * device restore brings it back without the permission.
 */
export async function requestNotificationAccess(core: Core): Promise<void> {
  const { storage, services, sessionController } = core;
  await services.notifications.requestAccess();
  await sessionController.refreshSession();
  if (storage.getValue('hasRequestedNotifications')) return;
  await storage.saveValue('hasRequestedNotifications', true);
}

/** Shows the prompt the first time, and the system's settings page afterwards. */
export function changeNotificationAccess(core: Core, status: NotificationStatus): Promise<void> {
  return status === 'unrequested'
    ? requestNotificationAccess(core)
    : core.services.notifications.openSettings();
}
