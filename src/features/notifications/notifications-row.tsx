import type { ReactElement } from 'react';

import { changeNotificationAccess } from '../../application/notifications/notification-access';
import type { NotificationStatus } from '../../application/notifications/notification-output';
import { useApplication, useObservable } from '../../application/react/hooks';
import { LinkRow } from '../../ui/layout/row';
import { useAsyncAction } from '../feedback/use-async-action';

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

export function NotificationsRow(): ReactElement {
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
      error={errorMessage}
      onPress={() => runAction(() => changeNotificationAccess(application, status))}
    />
  );
}
