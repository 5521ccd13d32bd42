import type * as Brightness from 'expo-brightness';
import type * as KeepAwake from 'expo-keep-awake';
import type { PlatformOSType } from 'react-native';

import type { Display } from '../services/display';

const DIMMED_BRIGHTNESS = 0.05;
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
  let userBrightness: number | undefined;
  let isKeepAwakeActive = false;

  async function dimScreen(): Promise<void> {
    if (userBrightness !== undefined) return;
    userBrightness = await brightness.getBrightnessAsync();
    await brightness.setBrightnessAsync(Math.min(userBrightness, DIMMED_BRIGHTNESS));
  }

  async function restoreBrightness(): Promise<void> {
    if (userBrightness === undefined) return;
    // Android overrides the brightness of the activity alone. iOS changes the system's own.
    if (os === 'android') await brightness.restoreSystemBrightnessAsync();
    else await brightness.setBrightnessAsync(userBrightness);
    userBrightness = undefined;
  }

  return {
    setDimmed: (isDimmed) => (isDimmed ? dimScreen() : restoreBrightness()),
    setKeepAwake: async (isKeptAwake) => {
      if (isKeptAwake === isKeepAwakeActive) return;
      if (isKeptAwake) await keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      else await keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
      isKeepAwakeActive = isKeptAwake;
    },
  };
}
