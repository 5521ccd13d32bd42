import type * as Brightness from 'expo-brightness';
import type * as KeepAwake from 'expo-keep-awake';
import type { PlatformOSType } from 'react-native';

import type { Display } from '../../services/device';

const IOS_DIMMED_BRIGHTNESS = 0.05;
// Android's scale is linear. On it, 0.05 would brighten the screen in a dark room.
const ANDROID_DIMMED_BRIGHTNESS = 0.01;
const KEEP_AWAKE_TAG = 'breathwork';

interface DisplayLibraries {
  os: PlatformOSType;
  brightness: Pick<
    typeof Brightness,
    'getBrightnessAsync' | 'setBrightnessAsync' | 'restoreSystemBrightnessAsync'
  >;
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
}

export function createDisplay({ os, brightness, keepAwake }: DisplayLibraries): Display {
  let userBrightness = 1;
  let isDimmed = false;
  let isKeepAwakeActive = false;

  // iOS changes the system's own brightness, so the user's value must be kept.
  async function setIosDimmed(shouldDim: boolean): Promise<void> {
    if (shouldDim) userBrightness = await brightness.getBrightnessAsync();
    await brightness.setBrightnessAsync(
      shouldDim ? Math.min(userBrightness, IOS_DIMMED_BRIGHTNESS) : userBrightness,
    );
  }

  // Android overrides the activity's brightness alone. An adaptive brightness cannot be read.
  async function setAndroidDimmed(shouldDim: boolean): Promise<void> {
    if (shouldDim) await brightness.setBrightnessAsync(ANDROID_DIMMED_BRIGHTNESS);
    else await brightness.restoreSystemBrightnessAsync();
  }

  return {
    setDimmed: async (shouldDim) => {
      if (shouldDim === isDimmed) return;
      await (os === 'android' ? setAndroidDimmed(shouldDim) : setIosDimmed(shouldDim));
      isDimmed = shouldDim;
    },
    setKeepAwake: async (isKeptAwake) => {
      if (isKeptAwake === isKeepAwakeActive) return;
      if (isKeptAwake) await keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      else await keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
      isKeepAwakeActive = isKeptAwake;
    },
  };
}
