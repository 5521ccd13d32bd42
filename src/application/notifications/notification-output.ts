import {
  findCommittedBellAtMs,
  haveSameTimestamp,
  isAwaitingDelivery,
  isFallbackFor,
  isPauseNotice,
  listStaleAlertIds,
  planNotifications,
} from '../../domain/notifications/phase-notifications';
import { isReminderId } from '../../domain/notifications/plan-reminders';
import { createObservable, type Observable } from '../../primitives/observable';
import { hasPermission, type NotificationAccess } from '../../services/notifications';
import { addAlertText } from '../../text/notifications/alert-text';
import type { Core } from '../core';
import type { Sound } from '../sound/sound-output';

/** `failed` means that the system rejected a request. */
export type NotificationStatus = NotificationAccess | 'failed';

export function addNotificationOutput(
  { services, storage, outputs, isForeground, sessionController, localeKey }: Core,
  { imminentBellAtMs, rungBellAtMs }: Sound,
): Observable<NotificationStatus> {
  const { clock, notifications } = services;
  // No warning shows before the system has responded.
  const status = createObservable<NotificationStatus>('granted');
  // Android cancels the alarms of an app that is force-stopped, and they are still listed as
  // pending. Each launch therefore schedules them again, and so does a change of the locale.
  let scheduledLocaleKey: string | undefined;

  async function reconcileNotifications(access: NotificationAccess): Promise<void> {
    const pendingIds = (await notifications.listPendingIds()).filter((id) => !isReminderId(id));
    const nowMs = clock.getNowMs();
    const plannedNotifications = planNotifications(
      storage.getValue('activeSession'),
      storage.getValue('settings'),
      nowMs,
      imminentBellAtMs.get() ?? findCommittedBellAtMs(pendingIds, nowMs),
    );
    const plannedIds = plannedNotifications.map(({ id }) => id);
    // An unsaved session may lack a widget's command, whose notifications native code has set.
    // Only a phase end that both agree on can then change, such as its sound for the app's bell.
    const isSaved = !sessionController.isSavePending.get();
    const canChange = (id: string): boolean =>
      isSaved ||
      [plannedIds, pendingIds].every((ids) =>
        ids.some((otherId) => haveSameTimestamp(id, otherId)),
      );
    const plannedLocaleKey = localeKey.get();
    const scheduledIds = scheduledLocaleKey === plannedLocaleKey ? pendingIds : [];
    const unscheduledNotifications = hasPermission(access)
      ? plannedNotifications.filter(({ id }) => !scheduledIds.includes(id) && canChange(id))
      : [];
    const obsoleteIds = pendingIds
      .filter((id) => !plannedIds.includes(id))
      .filter((id) =>
        isAwaitingDelivery(id, nowMs) ? isFallbackFor(id, rungBellAtMs.get()) : canChange(id),
      );

    // All requests start at once, so that locking the phone cannot suspend the app between two.
    await Promise.all([
      ...unscheduledNotifications.map((notification) =>
        notifications.scheduleNotification(addAlertText(notification)),
      ),
      ...obsoleteIds.map((id) => notifications.cancelNotification(id)),
    ]);
    if (hasPermission(access) && isSaved) scheduledLocaleKey = plannedLocaleKey;
  }

  const requestRun = outputs.addOutput('notifications', async () => {
    try {
      const access = await notifications.getAccess();
      await reconcileNotifications(access);
      status.set(access);
    } catch (error) {
      status.set('failed');
      throw error;
    }
  });
  imminentBellAtMs.subscribe(requestRun);
  rungBellAtMs.subscribe(requestRun);

  let channelLocaleKey: string | undefined;
  outputs.addOutput('notification-channels', async () => {
    if (channelLocaleKey === localeKey.get()) return;
    channelLocaleKey = localeKey.get();
    await notifications.renameChannels();
  });

  // Android drops the new notifications of an app that has about 50 on display.
  outputs.addOutput('stale-alerts', async () => {
    const displayedIds = await notifications.listDisplayedIds();
    const staleIds = listStaleAlertIds(displayedIds, clock.getNowMs(), isForeground.get());
    const isInterrupted = storage.getValue('activeSession')?.interruptedAtMs !== undefined;
    if (!isInterrupted) staleIds.push(...displayedIds.filter(isPauseNotice));
    await Promise.all(staleIds.map((id) => notifications.dismissNotification(id)));
  });

  return status;
}
