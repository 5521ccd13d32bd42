import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { WatchLinkModule } from '../../modules/watch-link/watch-link-module';
import type { WatchLink } from '../services/watch-link';
import { createWatchLink } from './watch-link';

export function createPhoneWatchLink(): WatchLink {
  return createWatchLink(Platform.OS, () => requireNativeModule<WatchLinkModule>('WatchLink'));
}
