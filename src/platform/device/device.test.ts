import { DeviceType } from 'expo-device';
import { Weekday, type Locale } from 'expo-localization';
import { z } from 'zod';

import { createDevice } from './device';

function buildDevice(deviceType: DeviceType | null, firstWeekday: Weekday | null = null) {
  return createDevice({
    expoDevice: { deviceType, DeviceType },
    localization: {
      getLocales: () => [{ languageTag: 'fr-CH' } as Locale, { languageTag: 'de-CH' } as Locale],
      getCalendars: () => [{ firstWeekday, calendar: null, timeZone: null, uses24hourClock: null }],
    },
    accessibilityInfo: { isScreenReaderEnabled: async () => false },
  });
}

test.each([
  [DeviceType.TABLET, 'tablet'],
  [DeviceType.PHONE, 'phone'],
  [null, 'phone'],
])('reports device type %s as a %s', (deviceType, expectedKind) => {
  expect(buildDevice(deviceType).kind).toBe(expectedKind);
});

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 0],
])('converts the first weekday %s to %i', (firstWeekday, expectedWeekday) => {
  expect(buildDevice(DeviceType.PHONE, firstWeekday).getFirstWeekday()).toBe(expectedWeekday);
});

test('lists the language tags in the order of preference', () => {
  expect(buildDevice(DeviceType.PHONE).getLanguageTags()).toEqual(['fr-CH', 'de-CH']);
});

test('creates a version 4 uuid', () => {
  expect(z.uuidv4().safeParse(buildDevice(DeviceType.PHONE).createUuid()).success).toBe(true);
});
