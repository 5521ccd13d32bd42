import { requireNativeModule } from 'expo';
import { AppRegistry, Linking, Platform } from 'react-native';
import notifee, * as NotifyKit from 'react-native-notify-kit';

import {
  TIMER_SURFACES_MODULE_NAME,
  type AndroidSurfacesModule,
  type IosSurfacesModule,
} from '../../modules/timer-surfaces/timer-surfaces-module';
import type { Services } from '../services/services';
import { createAndroidSurfaces } from './android-surfaces';
import { createIosSurfaces } from './ios-surfaces';
import { createNotifications } from './notifications';
import { createSessionNotification } from './session-notification';

type SurfaceServices = Pick<
  Services,
  'commandQueue' | 'notifications' | 'sessionNotification' | 'surfaces'
>;

export function createPhoneSurfaces({
  clock,
  device,
}: Pick<Services, 'clock' | 'device'>): SurfaceServices {
  const os = Platform.OS;
  const libraries = { os, notifee, enums: NotifyKit, linking: Linking };
  const sessionNotification = createSessionNotification(libraries);
  if (os === 'ios') {
    const nativeModule = requireNativeModule<IosSurfacesModule>(TIMER_SURFACES_MODULE_NAME);
    return {
      notifications: createNotifications({
        ...libraries,
        isBackgroundRestricted: async () => false,
        hasRefusedPrompt: async () => false,
      }),
      sessionNotification,
      ...createIosSurfaces(nativeModule, device),
    };
  }
  const nativeModule = requireNativeModule<AndroidSurfacesModule>(TIMER_SURFACES_MODULE_NAME);
  return {
    notifications: createNotifications({
      ...libraries,
      isBackgroundRestricted: () => nativeModule.isBackgroundRestricted(),
      hasRefusedPrompt: () => nativeModule.hasRefusedPrompt(),
    }),
    sessionNotification,
    ...createAndroidSurfaces({ nativeModule, appRegistry: AppRegistry, clock, device }),
  };
}
