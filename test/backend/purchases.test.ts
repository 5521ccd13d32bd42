import { setUpPurchaseBackend } from '../../server/test/purchase-backend';
import { waitUntil } from '../../server/test/wait-until';
import type { Application } from '../../src/application/create-application';
import { MINUTE_MS } from '../../src/domain/time/units';
import { buildPurchase } from '../fakes/fake-iap';
import { createConnectedPhone } from './create-connected-phone';

const backend = setUpPurchaseBackend();

async function buyLifetime(
  store: 'apple' | 'google',
  purchaseToken: string,
  onDialogOpen?: () => unknown,
) {
  const phone = createConnectedPhone(store);
  const application = await phone.launchApp(backend.server.url);
  phone.iap.nextPurchaseToken = purchaseToken;
  phone.iap.onDialogOpen = onDialogOpen;
  await application.purchases.purchaseLifetime();
  // This waits behind the verification that the store's event started.
  await application.purchases.verifyPurchases();
  return { ...phone, application };
}

function getPurchaseState({ storage, purchases }: Application) {
  return { status: purchases.status.get(), lifetime: storage.getValue('entitlement').lifetime };
}

async function waitForStatusChange({ purchases }: Application, oldStatus: string) {
  await waitUntil(() => purchases.status.get() !== oldStatus);
}

describe.each([
  ['apple', () => backend.apple.createPurchase({ bundleId: 'com.example.other' })],
  ['google', () => backend.google.createPurchase({ packageName: 'com.example.other' })],
] as const)('%s', (store, createOtherAppPurchase) => {
  test('a valid purchase grants lifetime', async () => {
    const { application } = await buyLifetime(store, backend[store].createPurchase());

    expect(getPurchaseState(application)).toEqual({ status: 'verified', lifetime: true });
  });

  test.each([
    ['a forged purchase', () => backend[store].createForgedPurchase()],
    ['a purchase of another product', () => backend[store].createPurchase({ productId: 'tip' })],
    ['a purchase in another app', createOtherAppPurchase],
  ])('%s grants nothing', async (_description, createPurchase) => {
    const { application } = await buyLifetime(store, createPurchase());

    expect(getPurchaseState(application)).toEqual({ status: 'invalid', lifetime: false });
  });

  test('a restored purchase grants lifetime', async () => {
    const { iap, launchApp } = createConnectedPhone(store);
    const application = await launchApp(backend.server.url);
    iap.listedPurchases = [buildPurchase(backend[store].createPurchase())];

    await application.purchases.restorePurchases();

    expect(getPurchaseState(application)).toEqual({ status: 'verified', lifetime: true });
  });

  test('a refund removes lifetime at the next launch', async () => {
    const purchaseToken = backend[store].createPurchase();
    const { iap, launchApp } = await buyLifetime(store, purchaseToken);
    backend[store].refund(purchaseToken);
    iap.listedPurchases = [];

    const application = await launchApp(backend.server.url);
    await waitForStatusChange(application, 'none');

    expect(getPurchaseState(application)).toEqual({ status: 'revoked', lifetime: false });
  });

  test('rejected store credentials prevent a payment', async () => {
    backend[store].setFailure({ status: 401 });

    const { iap } = await buyLifetime(store, backend[store].createPurchase());

    expect(iap.listedPurchases).toEqual([]);
  });

  test('a store outage that starts during the payment grants nothing', async () => {
    const { application } = await buyLifetime(store, backend[store].createPurchase(), () =>
      backend[store].setFailure({ status: 503 }),
    );

    expect(getPurchaseState(application)).toEqual({ status: 'unavailable', lifetime: false });
  });

  test('a store outage does not remove lifetime', async () => {
    const { launchApp } = await buyLifetime(store, backend[store].createPurchase());
    backend[store].setFailure({ status: 503 });

    const application = await launchApp(backend.server.url);
    await waitForStatusChange(application, 'none');

    expect(getPurchaseState(application)).toEqual({ status: 'unavailable', lifetime: true });
  });

  test('a purchase during which the backend stops is verified by a later retry', async () => {
    const { application, services } = await buyLifetime(
      store,
      backend[store].createPurchase(),
      () => backend.server.stop(),
    );
    await backend.server.restart();

    services.clock.jumpTime(MINUTE_MS);
    await services.clock.advanceTime(0);
    await waitForStatusChange(application, 'unavailable');

    expect(getPurchaseState(application)).toEqual({ status: 'verified', lifetime: true });
  });
});

test('the app acknowledges a Google purchase that the server could not', async () => {
  const purchaseToken = backend.google.createPurchase();
  backend.google.setFailure({ status: 503 }, ':acknowledge');

  const { iap } = await buyLifetime('google', purchaseToken);

  expect(iap.finishedTransactions).toContainEqual({ purchaseToken, isConsumable: false });
});

describe('a pending purchase', () => {
  test('on Google Play grants nothing', async () => {
    const { application } = await buyLifetime(
      'google',
      backend.google.createPurchase({ purchaseState: 'PENDING' }),
    );

    expect(getPurchaseState(application)).toEqual({ status: 'pending', lifetime: false });
  });

  test('on Google Play grants lifetime once it is paid', async () => {
    const purchaseToken = backend.google.createPurchase({ purchaseState: 'PENDING' });
    const { application, iap } = await buyLifetime('google', purchaseToken);

    backend.google.completePayment(purchaseToken);
    iap.emitPurchase(buildPurchase(purchaseToken));
    await waitForStatusChange(application, 'pending');

    expect(getPurchaseState(application)).toEqual({ status: 'verified', lifetime: true });
  });

  test('on the App Store grants lifetime once it is approved', async () => {
    const { iap, launchApp } = createConnectedPhone('apple');
    const application = await launchApp(backend.server.url);
    iap.errorCodes.requestPurchase = 'deferred-payment';
    await application.purchases.purchaseLifetime();

    iap.emitPurchase(buildPurchase(backend.apple.createPurchase()));
    await waitForStatusChange(application, 'deferred');

    expect(getPurchaseState(application)).toEqual({ status: 'verified', lifetime: true });
  });
});
