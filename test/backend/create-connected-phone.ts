import type { VerificationRequest } from '@focus-timer/contracts';

import { createAds } from '../../src/platform/backend/ads';
import { createAnalytics, createFeatureFlags } from '../../src/platform/backend/analytics';
import { createBackendClient } from '../../src/platform/backend/backend-client';
import { createBilling } from '../../src/platform/backend/purchases';
import { FakeIap } from '../fakes/fake-iap';
import { FakeVideoPlayer } from '../fakes/fake-video-player';
import { seedConsent } from '../harness/analytics-consent';
import { createFakeServices } from '../harness/fake-services';
import { launchApplication } from '../harness/launch-application';

/** A simulated phone whose billing, ads, analytics and flags are the real HTTP clients. */
export function createConnectedPhone(appStore: VerificationRequest['store'] = 'google') {
  const services = createFakeServices();
  const { clock, device } = services;
  const iap = new FakeIap();
  const videoUrls: string[] = [];
  const video = {
    createVideoPlayer: (videoUrl: string) => {
      videoUrls.push(videoUrl);
      return new FakeVideoPlayer();
    },
    VideoView: () => null,
  };

  async function launchApp(backendUrl: string) {
    await seedConsent(services);
    const backend = createBackendClient(backendUrl, clock);
    return launchApplication({
      ...services,
      ads: createAds({ video, linking: { openURL: jest.fn() }, backend, clock }),
      analytics: createAnalytics(backend, device),
      billing: createBilling({ appStore, iap, backend, device }),
      featureFlags: createFeatureFlags(backend),
    });
  }

  function hasLoggedError(expectedSource: string) {
    return device.loggedErrors.some(({ source }) => source === expectedSource);
  }

  return { services, iap, videoUrls, launchApp, hasLoggedError };
}
