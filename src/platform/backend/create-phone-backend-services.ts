import * as ExpoIap from 'expo-iap';
import * as ExpoVideo from 'expo-video';
import { Linking, Platform } from 'react-native';

import release from '../../../release.json';
import type { Services } from '../../services/services';
import { createAds } from './ads';
import { createAnalytics, createFeatureFlags } from './analytics';
import { createBackendClient } from './backend-client';
import { createBilling } from './purchases';

type BackendServices = Pick<Services, 'ads' | 'analytics' | 'billing' | 'featureFlags'>;

export function createPhoneBackendServices({
  clock,
  device,
}: Pick<Services, 'clock' | 'device'>): BackendServices {
  const backend = createBackendClient(release.backendUrl, clock);
  const appStore = Platform.OS === 'ios' ? 'apple' : 'google';
  return {
    ads: createAds({ video: ExpoVideo, linking: Linking, backend, clock }),
    analytics: createAnalytics(backend, device),
    billing: createBilling({ appStore, iap: ExpoIap, backend, device }),
    featureFlags: createFeatureFlags(backend),
  };
}
