import type { Core } from '../core';

/** Shows the system's permission prompt, unless it has been shown before. */
export async function requestNotificationsOnce({ store, services }: Core): Promise<void> {
  if (store.getValue('hasRequestedNotifications')) return;
  await services.notifications.requestAccess();
  await store.runTransaction((transaction) =>
    transaction.setValue('hasRequestedNotifications', true),
  );
}
