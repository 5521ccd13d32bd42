import { requireNativeModule } from 'expo';
import { AppRegistry, Linking, Platform } from 'react-native';
import notifee, * as NotifyKit from 'react-native-notify-kit';

import {
  TIMER_WIDGETS_MODULE_NAME,
  type AndroidWidgetsModule,
  type IosWidgetsModule,
} from '../../../modules/timer-widgets/timer-widgets-module';
import type { Services } from '../../services/services';
import { createNotificationEvents } from '../notifications/notification-events';
import { createNotifications } from '../notifications/notifications';
import { createSessionNotification } from '../notifications/session-notification';
import { createAndroidWidgets } from './android-widgets';
import { createIosWidgets } from './ios-widgets';

type WidgetServices = Pick<
  Services,
  'commandQueue' | 'notifications' | 'sessionNotification' | 'widgets'
>;

export function createPhoneWidgets({
  clock,
  device,
}: Pick<Services, 'clock' | 'device'>): WidgetServices {
  const os = Platform.OS;
  const addEventListener = createNotificationEvents(notifee);
  const libraries = { os, notifee, addEventListener, enums: NotifyKit, linking: Linking };
  const sessionNotification = createSessionNotification(libraries);
  if (os === 'ios') {
    const nativeModule = requireNativeModule<IosWidgetsModule>(TIMER_WIDGETS_MODULE_NAME);
    return {
      notifications: createNotifications({
        ...libraries,
        isBackgroundRestricted: async () => false,
        hasDeniedPrompt: async () => false,
      }),
      sessionNotification,
      ...createIosWidgets(nativeModule, device),
    };
  }
  const nativeModule = requireNativeModule<AndroidWidgetsModule>(TIMER_WIDGETS_MODULE_NAME);
  return {
    notifications: createNotifications({
      ...libraries,
      isBackgroundRestricted: () => nativeModule.isBackgroundRestricted(),
      hasDeniedPrompt: () => nativeModule.hasDeniedPrompt(),
    }),
    sessionNotification,
    ...createAndroidWidgets({ nativeModule, appRegistry: AppRegistry, clock, device }),
  };
}
