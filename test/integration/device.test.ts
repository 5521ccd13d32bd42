import { DeviceType } from 'expo-device';
import { ImpactFeedbackStyle } from 'expo-haptics';
import type { Locale } from 'expo-localization';
import { EventEmitter } from 'node:events';
import type { AppStateStatus } from 'react-native';

import { createApplication } from '../../src/application/create-application';
import { startSession } from '../../src/application/session/start-session';
import { HOUR_MS } from '../../src/domain/time/units';
import { createAppState } from '../../src/platform/device/app-state';
import { createDevice } from '../../src/platform/device/device';
import { createDisplay } from '../../src/platform/device/display';
import { createHaptics } from '../../src/platform/device/haptics';
import { createSystemClock, createZoneFormatter } from '../../src/platform/device/system-clock';
import { buildBreathePreset, buildFocusPreset } from '../builders/records';
import { START_MS } from '../fakes/fake-clock';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices } from '../harness/fake-services';
import { launchApplication } from '../harness/launch-application';

const LEAD_IN_MS = 5000;
const HAPTIC_PRESET = buildBreathePreset({ inhale: 1, guidance: 'haptic' });
const TWO_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });

afterEach(() => jest.useRealTimers());

test('an inhale plays three rising impacts', async () => {
  const services = createFakeServices();
  const impactAsync = jest.fn(async () => {});
  const haptics = createHaptics({ ImpactFeedbackStyle, impactAsync });
  await startSession(await launchApplication({ ...services, haptics }), { preset: HAPTIC_PRESET });

  await services.clock.advanceTime(LEAD_IN_MS + 999);

  expect(impactAsync.mock.calls).toEqual([['light'], ['medium'], ['heavy']]);
});

test.each<[AppStateStatus[], number]>([
  [[], 0.05],
  [['inactive'], 0.8],
  [['inactive', 'active'], 0.05],
  [['inactive', 'background'], 0.8],
])('after the iOS app states %j, haptic guidance has brightness %d', async (states, expected) => {
  const system = new EventEmitter();
  const appState = {
    currentState: 'active' as AppStateStatus,
    addEventListener: system.on.bind(system),
  };
  let brightness = 0.8;
  const services = {
    ...createFakeServices(),
    appState: createAppState(appState),
    display: createDisplay({
      os: 'ios',
      brightness: {
        getBrightnessAsync: async () => brightness,
        setBrightnessAsync: async (value) => void (brightness = value),
        restoreSystemBrightnessAsync: jest.fn(),
      },
      keepAwake: { activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() },
    }),
  };
  const application = await launchApplication(services);
  await startSession(application, { preset: HAPTIC_PRESET });
  application.isSessionScreenFocused.set(true);
  await services.clock.advanceTime(2 * LEAD_IN_MS);

  for (const state of states) {
    appState.currentState = state;
    system.emit('change', state);
    await flushPromises();
  }

  expect(brightness).toBe(expected);
});

test("alerts use the first of the phone's languages that the app has", async () => {
  const services = createFakeServices();
  const device = createDevice({
    expoDevice: { deviceType: DeviceType.PHONE, DeviceType },
    localization: {
      getLocales: () => [{ languageTag: 'fr-CH' } as Locale, { languageTag: 'ja-JP' } as Locale],
      getCalendars: () => [
        { firstWeekday: null, calendar: null, timeZone: null, uses24hourClock: null },
      ],
    },
    accessibilityInfo: { isScreenReaderEnabled: async () => false },
  });

  await startSession(await launchApplication({ ...services, device }), { preset: TWO_ROUNDS });
  await flushPromises();

  expect(services.notifications.pending[0]?.body).toContain('5分');
});

test("the system clock finishes a session, with the offset of the phone's new time zone", async () => {
  jest.useFakeTimers({ now: START_MS });
  let timeZone = 'America/New_York';
  const clock = createSystemClock(() => createZoneFormatter(timeZone));
  const application = createApplication({ ...createFakeServices(), clock });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  timeZone = 'Asia/Tokyo';
  jest.setSystemTime(START_MS + 14 * HOUR_MS);

  await startSession(application, { preset: TWO_ROUNDS });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(application.storage.getRecords('sessions')).toMatchObject([
    { actualSec: 3000, utcOffsetMin: 540 },
  ]);
});
