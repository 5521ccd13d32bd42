import { FakeDevice } from '../../../test/fakes/fake-device';
import { buildPurchase, FakeIap } from '../../../test/fakes/fake-iap';
import { createBilling } from './purchases';

function createStoreBilling(result = 'verified') {
  const iap = new FakeIap();
  const postJson = jest.fn(async () => ({ result }));
  const billing = createBilling({
    appStore: 'google',
    iap,
    backend: { getUrl: jest.fn(), getJson: async () => ({ isAvailable: true }), postJson },
    device: new FakeDevice(),
  });
  const onPurchase = jest.fn();
  billing.setPurchaseListener(onPurchase);
  return { iap, billing, postJson, onPurchase };
}

test('returns the price as the store formats it', async () => {
  expect(await createStoreBilling().billing.getLocalizedPrice()).toBe('14,99 €');
});

test('rejects a price request when the store lacks the product', async () => {
  const { iap, billing } = createStoreBilling();
  iap.products = [];

  await expect(billing.getLocalizedPrice()).rejects.toThrow('no product "focus_timer_lifetime"');
});

describe('after the store has dropped the connection', () => {
  async function createDisconnectedBilling() {
    const { iap, billing } = createStoreBilling();
    await billing.verify();
    iap.isConnected = false;
    return billing;
  }

  test('the price loads', async () => {
    const billing = await createDisconnectedBilling();

    expect(await billing.getLocalizedPrice()).toBe('14,99 €');
  });

  test('a verification lists the purchases', async () => {
    const billing = await createDisconnectedBilling();

    expect(await billing.verify()).toEqual({ status: 'none' });
  });
});

describe('while the store cannot list purchases', () => {
  test('a purchase that was just paid for is verified', async () => {
    const { iap, billing } = createStoreBilling();
    iap.errorCodes.getAvailablePurchases = 'service-error';

    expect(await billing.purchaseLifetime()).toEqual({
      status: 'verified',
      purchaseToken: 'token',
    });
  });

  test('a verification without a known token rejects instead of finding no purchase', async () => {
    const { iap, billing } = createStoreBilling();
    iap.errorCodes.getAvailablePurchases = 'service-error';

    await expect(billing.verify()).rejects.toThrow('service-error');
  });
});

test('finds the refund of a stored token while the store rejects the connection', async () => {
  const { iap, billing } = createStoreBilling('revoked');
  iap.initConnection = async () => false;

  expect(await billing.verify('stored')).toEqual({ status: 'revoked', purchaseToken: 'stored' });
});

test.each([
  ['iOS', buildPurchase('paid')],
  ['Android', [buildPurchase('paid')]],
])(
  "verifies the result of the %s payment dialog before the store's event",
  async (_platform, result) => {
    const { iap, billing } = createStoreBilling();
    iap.requestPurchase = async () => result;

    expect(await billing.purchaseLifetime()).toEqual({ status: 'verified', purchaseToken: 'paid' });
  },
);

test('finishes a verified purchase once, without consuming it', async () => {
  const { iap, billing } = createStoreBilling();

  await billing.purchaseLifetime();

  expect(iap.finishedTransactions).toEqual([{ purchaseToken: 'token', isConsumable: false }]);
});

test.each(['pending', 'invalid', 'unavailable'])(
  'does not finish a purchase that is %s',
  async (result) => {
    const { iap, billing } = createStoreBilling(result);

    await billing.purchaseLifetime();

    expect(iap.finishedTransactions).toEqual([]);
  },
);

test('a purchase is verified even when finishing it fails', async () => {
  const { iap, billing } = createStoreBilling();
  iap.errorCodes.finishTransaction = 'service-error';

  expect(await billing.purchaseLifetime()).toEqual({ status: 'verified', purchaseToken: 'token' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'deferred'],
] as const)('the purchase error %s is the status %s', async (code, status) => {
  const { iap, billing } = createStoreBilling();
  iap.errorCodes.requestPurchase = code;

  expect(await billing.purchaseLifetime()).toEqual({ status });
});

test('buying a product that is already owned verifies the earlier purchase', async () => {
  const { iap, billing } = createStoreBilling();
  iap.listedPurchases = [buildPurchase('earlier')];
  iap.errorCodes.requestPurchase = 'already-owned';

  expect(await billing.purchaseLifetime()).toEqual({
    status: 'verified',
    purchaseToken: 'earlier',
  });
});

test('any other purchase error rejects', async () => {
  const { iap, billing } = createStoreBilling();
  iap.errorCodes.requestPurchase = 'network-error';

  await expect(billing.purchaseLifetime()).rejects.toThrow('network-error');
});

test('a restore that could not synchronize rejects instead of finding no purchase', async () => {
  const { iap, billing } = createStoreBilling();
  iap.errorCodes.restorePurchases = 'sync-error';

  await expect(billing.restore()).rejects.toThrow('sync-error');
});

test('sends no request for an account without the lifetime product', async () => {
  const { iap, billing, postJson } = createStoreBilling();
  iap.listedPurchases = [buildPurchase('token', 'tip')];

  await billing.verify();

  expect(postJson).not.toHaveBeenCalled();
});

test('verifies a stored token that the store no longer lists', async () => {
  const { billing } = createStoreBilling('revoked');

  expect(await billing.verify('stored')).toEqual({ status: 'revoked', purchaseToken: 'stored' });
});

test('notifies the listener of a delivered purchase', () => {
  const { iap, onPurchase } = createStoreBilling();

  iap.emitPurchase(buildPurchase('delivered'));

  expect(onPurchase).toHaveBeenCalledTimes(1);
});

test('verifies a delivered purchase that the store does not list yet', async () => {
  const { iap, billing } = createStoreBilling();

  iap.emitPurchase(buildPurchase('delivered'));

  expect(await billing.verify()).toEqual({ status: 'verified', purchaseToken: 'delivered' });
});
