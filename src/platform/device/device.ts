import type * as ExpoDevice from 'expo-device';
import type * as Localization from 'expo-localization';
import type { AccessibilityInfoStatic } from 'react-native';
import { v4 as createUuidV4 } from 'uuid';

import type { Device } from '../../services/device';

interface DeviceLibraries {
  expoDevice: Pick<typeof ExpoDevice, 'deviceType' | 'DeviceType'>;
  localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>;
  accessibilityInfo: Pick<AccessibilityInfoStatic, 'isScreenReaderEnabled'>;
}

export function createDevice({
  expoDevice,
  localization,
  accessibilityInfo,
}: DeviceLibraries): Device {
  return {
    kind: expoDevice.deviceType === expoDevice.DeviceType.TABLET ? 'tablet' : 'phone',
    getLanguageTags: () => localization.getLocales().map(({ languageTag }) => languageTag),
    // expo-localization counts from 1 for Sunday.
    getFirstWeekday: () => (localization.getCalendars()[0].firstWeekday ?? 1) - 1,
    uses24HourClock: () => localization.getCalendars()[0].uses24hourClock ?? false,
    isScreenReaderEnabled: () => accessibilityInfo.isScreenReaderEnabled(),
    createUuid: () => createUuidV4(),
    // eslint-disable-next-line translation/no-literal-text -- only logged
    logError: (source, error) => console.warn(`${source} failed:`, error),
  };
}
