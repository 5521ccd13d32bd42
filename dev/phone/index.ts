import { createPhoneServices } from '../../src/platform/create-phone-services';
import { registerApp } from '../../src/register-app';
import { FakeAds } from '../fakes/fake-ads';
import { FakeAnalytics } from '../fakes/fake-analytics';
import { FakeBilling } from '../fakes/fake-billing';
import { FakeFeatureFlags } from '../fakes/fake-feature-flags';
import { SampleAdVideo } from '../fakes/sample-ad-video';

const phoneServices = createPhoneServices();

registerApp({
  ...phoneServices,
  ads: new FakeAds(phoneServices.clock, SampleAdVideo),
  analytics: new FakeAnalytics(),
  billing: new FakeBilling(),
  featureFlags: new FakeFeatureFlags(),
});
