import type { ReactElement } from 'react';

import { changeNotificationAccess } from '../../application/notifications/notification-access';
import type { NotificationStatus } from '../../application/notifications/notification-output';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { i18n } from '../../i18n/i18n';
import { Banner } from '../../ui/layout/banner';
import { LinkRow, type RowProps } from '../../ui/layout/row';
import { useAsyncAction } from '../feedback/use-async-action';

function describeNotificationsOff(): string {
  return i18n.t('Notifications are off, so timer ends may be missed in the background.');
}

const STATUS_MESSAGES = {
  unrequested: describeNotificationsOff,
  denied: describeNotificationsOff,
  soundOff: () =>
    i18n.t('Notification sounds are off, so timer ends may be silent in the background.'),
  lockScreenOff: () =>
    i18n.t('Lock Screen alerts are off, so timer ends may be missed while locked.'),
  batteryRestricted: () =>
    i18n.t('Battery use is restricted, so timer ends may be missed in the background.'),
  channelMuted: () => i18n.t('Some timer alerts are off or silent, so timer ends may be missed.'),
  inexact: () => i18n.t('Exact alarms are off, so timer ends may be late in the background.'),
  failed: () =>
    i18n.t('An alert could not be set, so a timer end may be missed in the background.'),
};

export function NotificationBanner(): ReactElement | null {
  const application = useApplication();
  const status = useObservable(application.notificationStatus);
  const session = useValue('activeSession');
  const { runAction, errorMessage } = useAsyncAction(
    'notifications',
    i18n.t('Settings could not be opened.'),
    i18n.t('Open the Settings app, and allow notifications and alarms for Focus Timer.'),
  );

  // A widget can start a session before the first Start has shown the prompt.
  if (status === 'granted' || (status === 'unrequested' && !session)) return null;
  const action =
    status === 'failed'
      ? { label: i18n.t('Try again'), onPress: application.sessionController.refreshSession }
      : {
          label:
            status === 'batteryRestricted'
              ? i18n.t('Change', {}, { comment: 'A verb: change a system setting' })
              : i18n.t('Turn on'),
          onPress: () => runAction(() => changeNotificationAccess(application, status)),
        };
  return <Banner icon="bell" message={errorMessage ?? STATUS_MESSAGES[status]()} action={action} />;
}

const STATUS_TEXTS: Record<NotificationStatus, () => { value: string; detail?: string }> = {
  granted: () => ({ value: i18n.t('On') }),
  unrequested: () => ({
    value: i18n.t('Allow', {}, { comment: 'A verb: allow notifications' }),
    detail: i18n.t('Hear timer ends while locked'),
  }),
  denied: () => ({
    value: i18n.t('Off'),
    detail: i18n.t('Turn them on to hear timer ends while locked'),
  }),
  soundOff: () => ({
    value: i18n.t('Silent (notifications)', {}, { message: 'Silent' }),
    detail: i18n.t('Turn on Sounds'),
  }),
  lockScreenOff: () => ({
    value: i18n.t('Partly off', {}, { comment: 'The status of notifications' }),
    detail: i18n.t('Turn on Lock Screen alerts'),
  }),
  batteryRestricted: () => ({
    value: i18n.t('Restricted', {}, { comment: 'The status of notifications' }),
    detail: i18n.t('Allow battery use in the background'),
  }),
  channelMuted: () => ({
    value: i18n.t('Partly off', {}, { comment: 'The status of notifications' }),
    detail: i18n.t('Turn on all timer alerts, with sound'),
  }),
  inexact: () => ({
    value: i18n.t('May be late', {}, { comment: 'The status of notifications' }),
    detail: i18n.t('Allow alarms and reminders'),
  }),
  failed: () => ({
    value: i18n.t('Not working', {}, { comment: 'The status of notifications' }),
    detail: i18n.t('Check the system settings'),
  }),
};

/** `detail` replaces the advice about timer ends. */
export function NotificationsRow(props: Pick<RowProps, 'detail'>): ReactElement {
  const application = useApplication();
  const status = useObservable(application.notificationStatus);
  const { runAction, errorMessage } = useAsyncAction(
    'notifications',
    i18n.t('Settings could not be opened.'),
    i18n.t('Open your device’s settings to change notifications.'),
  );

  return (
    <LinkRow
      label={i18n.t('Notifications')}
      {...STATUS_TEXTS[status]()}
      {...props}
      error={errorMessage}
      onPress={() => runAction(() => changeNotificationAccess(application, status))}
    />
  );
}
