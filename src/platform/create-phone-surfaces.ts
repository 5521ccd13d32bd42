import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';
import notifee, * as NotifyKit from 'react-native-notify-kit';

import {
  TIMER_SURFACES_MODULE_NAME,
  type AndroidSurfacesModule,
  type IosSurfacesModule,
} from '../../modules/timer-surfaces/timer-surfaces-module';
import type { Services } from '../services/services';
import { createAndroidSurfaces } from './android-surfaces';
import { createIosSurfaces } from './ios-surfaces';
import { createSessionNotification } from './session-notification';

type SurfaceServices = Pick<Services, 'commandQueue' | 'sessionNotification' | 'surfaces'>;

export function createPhoneSurfaces({
  clock,
  device,
}: Pick<Services, 'clock' | 'device'>): SurfaceServices {
  const os = Platform.OS;
  const sessionNotification = createSessionNotification({ os, notifee, enums: NotifyKit });
  if (os === 'ios') {
    const nativeModule = requireNativeModule<IosSurfacesModule>(TIMER_SURFACES_MODULE_NAME);
    return { sessionNotification, ...createIosSurfaces(nativeModule, device) };
  }
  const nativeModule = requireNativeModule<AndroidSurfacesModule>(TIMER_SURFACES_MODULE_NAME);
  return {
    sessionNotification,
    ...createAndroidSurfaces({ nativeModule, appRegistry: AppRegistry, clock, device }),
  };
}
