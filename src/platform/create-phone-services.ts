// Installs `crypto.getRandomValues`, which uuid reads.
import 'react-native-get-random-values';

import * as Brightness from 'expo-brightness';
import * as ExpoDevice from 'expo-device';
import * as ExpoHaptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import notifee, * as NotifyKit from 'react-native-notify-kit';

import type { Services } from '../services/services';
import { createAppState } from './app-state';
import { createCrashHandler } from './crash-handler';
import { createPhoneAppearance } from './create-phone-appearance';
import { createPhoneAudio } from './create-phone-audio';
import { createPhoneBackendServices } from './create-phone-backend-services';
import { createPhoneDateTimePicker } from './create-phone-date-time-picker';
import { createPhoneSurfaces } from './create-phone-surfaces';
import { createPhoneTransfer } from './create-phone-transfer';
import { createPhoneWatchLink } from './create-phone-watch-link';
import { createDevice } from './device';
import { createDisplay } from './display';
import { createHaptics } from './haptics';
import { createNotifications } from './notifications';
import { createSqliteDatabase } from './sqlite-database';
import { createSystemClock } from './system-clock';

const DATABASE_NAME = 'focus-timer.db';

export function createPhoneServices(): Services {
  const os = Platform.OS;
  const clock = createSystemClock();
  const device = createDevice({
    expoDevice: ExpoDevice,
    localization: Localization,
    accessibilityInfo: AccessibilityInfo,
  });
  return {
    ...createPhoneBackendServices({ clock, device }),
    ...createPhoneSurfaces({ clock, device }),
    ...createPhoneTransfer(),
    appearance: createPhoneAppearance(),
    appState: createAppState(AppState),
    audio: createPhoneAudio(),
    clock,
    crashHandler: createCrashHandler(ErrorUtils, clock),
    database: createSqliteDatabase(() => openDatabaseAsync(DATABASE_NAME)),
    DateTimePicker: createPhoneDateTimePicker(),
    device,
    display: createDisplay({ os, brightness: Brightness, keepAwake: KeepAwake }),
    haptics: createHaptics(ExpoHaptics),
    notifications: createNotifications({ os, notifee, enums: NotifyKit, linking: Linking }),
    watchLink: createPhoneWatchLink(),
  };
}
