import type { ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useObservable } from '../../application/react/store-hooks';
import { Banner } from '../../ui/banner';
import { useAsyncAction } from '../feedback/use-async-action';

const MESSAGES = {
  denied: 'Notifications are off, so timer ends may be missed in the background.',
  inexact: 'Exact alarms are off, so timer ends may be late in the background.',
  failed: 'An alert could not be set, so a timer end may be missed in the background.',
};

export function NotificationBanner(): ReactElement | null {
  const { notificationStatus, services, sessionController } = useApplication();
  const status = useObservable(notificationStatus);
  const { runAction, errorMessage } = useAsyncAction(
    'notifications',
    'Open the Settings app, and allow notifications and alarms for Focus Timer.',
  );

  if (status === 'granted' || status === 'unrequested') return null;
  const action =
    status === 'failed'
      ? { label: 'Retry', onPress: sessionController.refreshSession }
      : { label: 'Turn on', onPress: () => runAction(() => services.notifications.openSettings()) };
  return <Banner icon="bell" message={errorMessage ?? MESSAGES[status]} action={action} />;
}
