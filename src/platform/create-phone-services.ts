// Installs `crypto.getRandomValues`, which uuid reads.
import 'react-native-get-random-values';

import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as DocumentPicker from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';
import * as Brightness from 'expo-brightness';
import Constants from 'expo-constants';
import * as ExpoDevice from 'expo-device';
import * as ExpoHaptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import * as SQLite from 'expo-sqlite';
import * as SystemUi from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import * as QuickBase64 from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

import type { WatchLinkModule } from '../../modules/watch-link/watch-link-module';
import type { Services } from '../services/services';
import { createPhoneAudio } from './audio/create-phone-audio';
import { createPhoneBackendServices } from './backend/create-phone-backend-services';
import { createAbout } from './device/about';
import { createAppState } from './device/app-state';
import { createAppearance } from './device/appearance';
import { createCrashHandler } from './device/crash-handler';
import { createDateTimePicker } from './device/date-time-picker';
import { createDevice } from './device/device';
import { createDisplay } from './device/display';
import { createHaptics } from './device/haptics';
import { createSystemClock } from './device/system-clock';
import { createCipher } from './storage/cipher';
import { createFiles } from './storage/files';
import { createSqliteStorage } from './storage/sqlite-storage';
import { createPhoneWidgets } from './widgets/create-phone-widgets';
import { createWatchLink } from './widgets/watch-link';

/** A service that takes more than one factory call has a `create-phone-*.ts` file of its own. */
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
    ...createPhoneWidgets({ clock, device }),
    ...createSqliteStorage({ sqlite: SQLite, fs: BlobUtil.fs, base64: QuickBase64 }),
    about: createAbout({ constants: Constants, linking: Linking }),
    appearance: createAppearance({ appearance: Appearance, systemUi: SystemUi }),
    appState: createAppState(AppState),
    audio: createPhoneAudio({ clock }),
    cipher: createCipher(QuickCrypto),
    clock,
    crashHandler: createCrashHandler(ErrorUtils, clock),
    DateTimePicker: createDateTimePicker({
      clock,
      os,
      NativePicker,
      androidPicker: DateTimePickerAndroid,
    }),
    device,
    display: createDisplay({ os, brightness: Brightness, keepAwake: KeepAwake }),
    files: createFiles({
      clock,
      device,
      fs: BlobUtil.fs,
      base64: QuickBase64,
      documentPicker: DocumentPicker,
      localization: Localization,
      print: Print,
      sharing: Sharing,
    }),
    haptics: createHaptics(ExpoHaptics),
    watchLink: createWatchLink(os, () => requireNativeModule<WatchLinkModule>('WatchLink')),
  };
}
