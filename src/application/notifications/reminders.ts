import isEqual from 'fast-deep-equal';

import {
  isReminderId,
  parseReminderMode,
  planReminders,
} from '../../domain/notifications/plan-reminders';
import { MODES, type Mode } from '../../domain/session/session';
import { createObservable, type WritableObservable } from '../../primitives/observable';
import { hasPermission, type ReminderNotification } from '../../services/notifications';
import { getReminderText } from '../../text/notifications/reminder-text';
import type { Core } from '../core';
import { loadRecentSessions } from '../history/history-digest';

export function isAnyReminderOn({ storage }: Core): boolean {
  return MODES.some((mode) => storage.getValue('settings').reminders?.[mode]?.isOn);
}

/** Keeps the pending reminders up to date. Every launch plans them again, in the current time zone. */
export function addReminderOutput(core: Core): void {
  const { services, storage, outputs, localeKey } = core;
  const { clock, notifications } = services;
  // Empty at launch, because Android still lists the alarms that a force-stop has cancelled.
  let scheduledReminders: ReminderNotification[] = [];

  const requestRun = outputs.addOutput('reminders', async () => {
    const canRemind = isAnyReminderOn(core) && hasPermission(await notifications.getAccess());
    const recentSessions = canRemind ? await loadRecentSessions(core) : [];
    const pendingIds = (await notifications.listPendingIds()).filter(isReminderId);
    const displayedIds = (await notifications.listDisplayedIds()).filter(isReminderId);

    const { due, upcoming } = canRemind
      ? planReminders({
          settings: storage.getValue('settings'),
          sessions: recentSessions,
          activeSession: storage.getValue('activeSession'),
          nowMs: clock.getNowMs(),
          timeZone: clock,
        })
      : { due: [], upcoming: [] };
    const plannedIds = [...due, ...upcoming].map(({ id }) => id);
    const isObsolete = (id: string): boolean => !plannedIds.includes(id);
    const reminders = upcoming.map((reminder) => ({ ...reminder, ...getReminderText(reminder) }));
    const isUpToDate = (reminder: ReminderNotification): boolean =>
      pendingIds.includes(reminder.id) &&
      scheduledReminders.some((scheduled) => isEqual(scheduled, reminder));

    await Promise.all([
      ...pendingIds.filter(isObsolete).map((id) => notifications.cancelNotification(id)),
      ...displayedIds.filter(isObsolete).map((id) => notifications.dismissNotification(id)),
      ...reminders
        .filter((reminder) => !isUpToDate(reminder))
        .map((reminder) => notifications.scheduleReminder(reminder)),
    ]);
    scheduledReminders = reminders;
  });

  localeKey.subscribe(() => {
    scheduledReminders = [];
  });
  storage.subscribeToTable('sessions', () => {
    if (isAnyReminderOn(core)) requestRun();
  });
}

/** Holds the mode of a tapped reminder until a screen has opened it. The tap may launch the app. */
export function trackPressedReminder(core: Core): WritableObservable<Mode | undefined> {
  const { notifications } = core.services;
  const pressedMode = createObservable<Mode | undefined>(undefined);

  function handlePress(notificationId: string | undefined): void {
    if (notificationId !== undefined) pressedMode.set(parseReminderMode(notificationId));
  }

  notifications.setPressListener(handlePress);
  notifications
    .getInitialNotificationId()
    .then(handlePress, core.errorReporter.createHandler('reminders'));
  return pressedMode;
}
