import * as ExpoDevice from 'expo-device';
import * as Localization from 'expo-localization';

import { createDevice } from '../../src/platform/device/device';
import type { Device } from '../../src/services/device';

/** In a browser, expo-localization reports no clock format and no first weekday, so Intl does. */
export function createBrowserDevice(): Device {
  const locale = new Intl.Locale(navigator.language);
  return {
    ...createDevice({
      expoDevice: ExpoDevice,
      localization: Localization,
      // react-native-web always reports a screen reader.
      accessibilityInfo: { isScreenReaderEnabled: async () => false },
    }),
    // Intl counts Sunday as 7.
    getFirstWeekday: () => locale.getWeekInfo().firstDay % 7,
    uses24HourClock: () => locale.getHourCycles()[0] === 'h23',
  };
}
