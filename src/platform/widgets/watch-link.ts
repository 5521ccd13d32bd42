import type { PlatformOSType } from 'react-native';

import type { WatchLinkModule } from '../../../modules/watch-link/watch-link-module';
import type { WatchLink } from '../../services/watch-link';

/** There is no watch app for Android. */
const NO_WATCH_LINK: WatchLink = {
  hasWatchApp: () => false,
  readMessages: async () => [],
  removeMessages: async () => {},
  sendContext: () => Promise.reject(new Error('this platform has no watch app')),
  setChangeListener: () => {},
};

export function createWatchLink(os: PlatformOSType, loadModule: () => WatchLinkModule): WatchLink {
  if (os !== 'ios') return NO_WATCH_LINK;
  const nativeModule = loadModule();
  let subscription: { remove: () => void } | undefined;
  return {
    hasWatchApp: () => nativeModule.hasWatchApp(),
    readMessages: async () => {
      const jsonById = await nativeModule.readMessages();
      return Object.entries(jsonById).map(([id, json]) => ({ id, json }));
    },
    removeMessages: (messageIds) => nativeModule.removeMessages(messageIds),
    sendContext: (json) => nativeModule.sendContext(json),
    setChangeListener: (listener) => {
      subscription?.remove();
      subscription = nativeModule.addListener('onChange', ({ change }) => listener(change));
    },
  };
}
