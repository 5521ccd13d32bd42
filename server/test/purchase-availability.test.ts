import { availabilityResponseSchema } from '@focus-timer/contracts';

import { buildGoogleError } from './google-mock';
import { setUpPurchaseBackend } from './purchase-backend';

const backend = setUpPurchaseBackend();

async function fetchAvailability(store: string, testServer = backend.server) {
  const response = await testServer.get(`/v1/purchases/availability?store=${store}`);
  return availabilityResponseSchema.parse(await response.json()).isAvailable;
}

describe.each(['apple', 'google'] as const)('%s', (store) => {
  test('purchases are available while the store accepts the credentials', async () => {
    expect(await fetchAvailability(store)).toBe(true);
  });

  test.each([401, 503])('purchases are unavailable on HTTP %i from the store', async (status) => {
    backend[store].setFailure({ status });

    expect(await fetchAvailability(store)).toBe(false);
  });
});

describe('a store that never responds', () => {
  const shortTimeoutBackend = setUpPurchaseBackend({ STORE_TIMEOUT_MS: '1500' });

  test.each(['apple', 'google'] as const)('makes purchases unavailable: %s', async (store) => {
    shortTimeoutBackend[store].setFailure('timeout');

    expect(await fetchAvailability(store, shortTimeoutBackend.server)).toBe(false);
  });
});

describe('App Store', () => {
  test('purchases are available while only Sandbox accepts the key', async () => {
    backend.apple.setFailure({ status: 401 }, 'Production');

    expect(await fetchAvailability('apple')).toBe(true);
  });

  test('purchases are unavailable during an outage of Production alone', async () => {
    backend.apple.setFailure({ status: 503 }, 'Production');

    expect(await fetchAvailability('apple')).toBe(false);
  });

  test.each([
    [400, 4000006],
    [404, 4040010],
  ])('purchases are available on HTTP %i with the error %i', async (status, errorCode) => {
    backend.apple.setFailure({ status, body: { errorCode } });

    expect(await fetchAvailability('apple')).toBe(true);
  });
});

describe('Google Play', () => {
  test.each([
    [400, 'invalidValue', true],
    [404, 'notFound', true],
    [403, 'userInsufficientPermission', false],
    [404, 'applicationNotFound', false],
  ])('on HTTP %i with the reason %s, isAvailable is %s', async (status, reason, expected) => {
    backend.google.setFailure(buildGoogleError(status, reason), '/tokens/nonexistent');

    expect(await fetchAvailability('google')).toBe(expected);
  });
});
