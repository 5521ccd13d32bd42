import type { ReactElement } from 'react';

import { changeNotificationAccess } from '../../application/notifications/notification-access';
import type { NotificationStatus } from '../../application/notifications/notification-output';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { Banner } from '../../ui/layout/banner';
import { LinkRow, type RowProps } from '../../ui/layout/row';
import { useAsyncAction } from '../feedback/use-async-action';

const OFF_MESSAGE = 'Notifications are off, so timer ends may be missed in the background.';
const STATUS_MESSAGES = {
  unrequested: OFF_MESSAGE,
  denied: OFF_MESSAGE,
  soundOff: 'Notification sounds are off, so timer ends may be silent in the background.',
  lockScreenOff: 'Lock Screen alerts are off, so timer ends may be missed while locked.',
  batteryRestricted: 'Battery use is restricted, so timer ends may be missed in the background.',
  channelMuted: 'Some timer alerts are off or silent, so timer ends may be missed.',
  inexact: 'Exact alarms are off, so timer ends may be late in the background.',
  failed: 'An alert could not be set, so a timer end may be missed in the background.',
};

export function NotificationBanner(): ReactElement | null {
  const application = useApplication();
  const status = useObservable(application.notificationStatus);
  const session = useValue('activeSession');
  const { runAction, errorMessage } = useAsyncAction(
    'notifications',
    'Settings could not be opened.',
    'Open the Settings app, and allow notifications and alarms for Focus Timer.',
  );

  // A widget can start a session before the first Start has shown the prompt.
  if (status === 'granted' || (status === 'unrequested' && !session)) return null;
  const action =
    status === 'failed'
      ? { label: 'Try again', onPress: application.sessionController.refreshSession }
      : {
          label: status === 'batteryRestricted' ? 'Change' : 'Turn on',
          onPress: () => runAction(() => changeNotificationAccess(application, status)),
        };
  return <Banner icon="bell" message={errorMessage ?? STATUS_MESSAGES[status]} action={action} />;
}

const STATUS_TEXTS: Record<NotificationStatus, { value: string; detail?: string }> = {
  granted: { value: 'On' },
  unrequested: { value: 'Allow', detail: 'Hear timer ends while locked' },
  denied: { value: 'Off', detail: 'Turn them on to hear timer ends while locked' },
  soundOff: { value: 'Silent', detail: 'Turn on Sounds' },
  lockScreenOff: { value: 'Partly off', detail: 'Turn on Lock Screen alerts' },
  batteryRestricted: { value: 'Restricted', detail: 'Allow battery use in the background' },
  channelMuted: { value: 'Partly off', detail: 'Turn on all timer alerts, with sound' },
  inexact: { value: 'May be late', detail: 'Allow alarms and reminders' },
  failed: { value: 'Not working', detail: 'Check the system settings' },
};

/** `detail` replaces the advice about timer ends. */
export function NotificationsRow(props: Pick<RowProps, 'detail'>): ReactElement {
  const application = useApplication();
  const status = useObservable(application.notificationStatus);
  const { runAction, errorMessage } = useAsyncAction(
    'notifications',
    'Settings could not be opened.',
    'Open your device’s settings to change notifications.',
  );

  return (
    <LinkRow
      label="Notifications"
      {...STATUS_TEXTS[status]}
      {...props}
      error={errorMessage}
      onPress={() => runAction(() => changeNotificationAccess(application, status))}
    />
  );
}
