import { savePreset } from '../../../src/application/presets/presets';
import { saveMix } from '../../../src/application/sound/mixes';
import { deleteAllData } from '../../../src/application/transfer/user-data';
import { HOUR_MS } from '../../../src/domain/time/units';
import { buildBreathePreset, buildFocusPreset, buildMix } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithConsent } from '../../harness/analytics-consent';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData } from '../../harness/launch-with-data';

const THREE_PRESETS = [buildFocusPreset(), buildFocusPreset(), buildFocusPreset()];
const THREE_MIXES = ['Rain', 'Surf', 'Wind'].map((name) => buildMix({ name }));

const launchAtLimits = () => launchWithData({ presets: THREE_PRESETS, mixes: THREE_MIXES });

async function launchWithLifetime() {
  const application = await launchAtLimits();
  await application.purchases.purchaseLifetime();
  await flushPromises();
  return application;
}

describe('a free user with three focus presets and three mixes', () => {
  test('cannot save a fourth focus preset', async () => {
    await expect(savePreset(await launchAtLimits(), buildFocusPreset())).rejects.toThrow(
      'free limit',
    );
  });

  test('can save a preset of another mode', async () => {
    await expect(savePreset(await launchAtLimits(), buildBreathePreset())).resolves.toBeUndefined();
  });

  test('cannot save a fourth mix', async () => {
    await expect(saveMix(await launchAtLimits(), { mode: 'focus' }, 'Storm')).rejects.toThrow(
      'free limit',
    );
  });

  test('can replace a mix', async () => {
    await expect(
      saveMix(await launchAtLimits(), { mode: 'focus' }, 'rain'),
    ).resolves.toBeUndefined();
  });
});

describe('lifetime', () => {
  test('lifts the limit on mixes', async () => {
    await expect(
      saveMix(await launchWithLifetime(), { mode: 'focus' }, 'Storm'),
    ).resolves.toBeUndefined();
  });

  test('survives a launch without the store', async () => {
    const { services } = await launchWithLifetime();
    services.billing.isStoreReachable = false;

    const { storage } = await launchApplication(services);

    expect(storage.getValue('entitlement').lifetime).toBe(true);
  });

  test('survives "Delete all data"', async () => {
    const application = await launchWithLifetime();

    await deleteAllData(application);

    expect(application.storage.getValue('entitlement').lifetime).toBe(true);
  });

  test.each([
    [true, 23],
    [false, 24],
  ])('is %s after a refund and %i hours in the background', async (expected, hourCount) => {
    const { services, storage } = await launchWithLifetime();
    services.billing.verificationStatus = 'revoked';

    services.appState.setForeground(false);
    services.clock.jumpTime(hourCount * HOUR_MS);
    services.appState.setForeground(true);
    await flushPromises();

    expect(storage.getValue('entitlement').lifetime).toBe(expected);
  });
});

describe('after a downgrade with four presets', () => {
  const fourthPreset = buildFocusPreset({ name: 'Fourth' });

  async function launchAfterRefund() {
    const application = await launchWithLifetime();
    await savePreset(application, fourthPreset);
    application.services.billing.verificationStatus = 'revoked';
    return launchApplication(application.services);
  }

  test('the presets are kept', async () => {
    const { storage } = await launchAfterRefund();

    expect(storage.getRecords('presets').filter(({ builtIn }) => !builtIn)).toHaveLength(4);
  });

  test('a preset can be edited', async () => {
    const application = await launchAfterRefund();

    await savePreset(application, { ...fourthPreset, name: 'Edited' });

    expect(application.storage.getRecord('presets', fourthPreset.id)?.name).toBe('Edited');
  });

  test('a new preset is blocked', async () => {
    await expect(savePreset(await launchAfterRefund(), buildFocusPreset())).rejects.toThrow(
      'free limit',
    );
  });
});

describe('a purchase that awaits approval', () => {
  async function requestApproval() {
    const application = await launchWithData();
    application.services.billing.dialogResult = 'deferred';
    await application.purchases.purchaseLifetime();
    return application;
  }

  test('stays deferred while the store lists nothing', async () => {
    const { purchases } = await requestApproval();

    await purchases.verifyPurchases();

    expect(purchases.status.get()).toBe('deferred');
  });

  test('grants lifetime when the store delivers it', async () => {
    const { services, storage } = await requestApproval();

    services.billing.deliverPurchase();
    await flushPromises();

    expect(storage.getValue('entitlement').lifetime).toBe(true);
  });
});

test('a full disk stops a purchase before the payment', async () => {
  const { services, purchases } = await launchWithData();
  services.database.isDiskFull = true;

  await expect(purchases.purchaseLifetime()).rejects.toThrow('disk is full');

  expect(services.billing.isOwned).toBe(false);
});

test('a purchase that a full disk could not store is granted at the next launch', async () => {
  const { services } = await launchWithData();
  services.database.isDiskFull = true;
  services.billing.deliverPurchase();
  await flushPromises();
  services.database.isDiskFull = false;

  const { storage } = await launchApplication(services);

  expect(storage.getValue('entitlement').lifetime).toBe(true);
});

describe('purchase_done', () => {
  test('is sent once for a purchase that is verified at later launches', async () => {
    const { services, purchases } = await launchWithConsent();
    services.billing.verificationStatus = 'unavailable';
    await purchases.purchaseLifetime();
    await flushPromises();
    services.billing.verificationStatus = 'verified';

    await launchApplication(services);
    await launchApplication(services);

    expect(services.analytics.events).toMatchObject([{ name: 'purchase_done' }]);
  });

  test('is not sent for a purchase that is restored after a cancelled payment', async () => {
    const { services, purchases } = await launchWithConsent();
    services.billing.dialogResult = 'cancelled';
    await purchases.purchaseLifetime();
    services.billing.isOwned = true;

    await purchases.restorePurchases();
    await flushPromises();

    expect(services.analytics.events).toEqual([]);
  });
});
