import * as SystemUi from 'expo-system-ui';
import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../services/appearance';
import { createAppearance } from './appearance';

export function createPhoneAppearance(): Appearance {
  return createAppearance({ appearance: NativeAppearance, systemUi: SystemUi });
}
