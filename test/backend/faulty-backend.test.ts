import { startMockServer, type MockResponse } from '../../server/test/mock-server';
import { waitUntil } from '../../server/test/wait-until';
import { loadAd, watchRewardedAd } from '../../src/application/ads/ad-player';
import { trackEvent } from '../../src/application/analytics/event-sender';
import { buildPurchase } from '../fakes/fake-iap';
import { seedDatabase } from '../harness/launch-application';
import { completeSession } from '../harness/launch-with-session';
import { createConnectedPhone } from './create-connected-phone';

const REQUEST_TIMEOUT_MS = 15_000;
const LIFETIME = {
  lifetime: true,
  purchaseToken: 'stored',
  lastVerifiedAt: '2026-01-01T00:00:00.000Z',
};
const CACHED_FLAGS = { adFrequency: 5, badgeCopyVariant: 'encouraging' } as const;
const EXPORT_EVENT = { name: 'export_done', properties: { format: 'csv' } } as const;
const INVALID_BODY = {
  result: true,
  adFrequency: -1,
  badgeCopyVariant: 7,
  acceptedCount: 'all',
  ads: [{ id: 'tea', advertiser: 'Tea', title: 'Tea', videoPath: '@other.example/tea.mp4' }],
};

const openServers: { close: () => Promise<void> }[] = [];
afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

async function startBackend(response: MockResponse | 'closed') {
  const requestHeads: string[] = [];
  const server = await startMockServer(({ url, rawHeaders }) => {
    requestHeads.push([url, ...rawHeaders].join(' '));
    return response === 'closed' ? 'timeout' : response;
  });
  if (response === 'closed') await server.close();
  else openServers.push(server);
  return { url: server.url, requestHeads };
}

describe.each<[string, MockResponse | 'closed']>([
  ['rejects connections', 'closed'],
  ['never responds', 'timeout'],
  ['responds with an empty body', { status: 200 }],
  ['responds with null', { status: 200, body: null }],
  ['responds with invalid values', { status: 200, body: INVALID_BODY }],
  ['responds with "verified" and HTTP 500', { status: 500, body: { result: 'verified' } }],
  ['responds with "revoked" and HTTP 429', { status: 429, body: { result: 'revoked' } }],
])('a backend that %s', (_description, response) => {
  let phone: ReturnType<typeof createConnectedPhone>;
  let backendUrl: string;

  beforeEach(async () => {
    phone = createConnectedPhone();
    backendUrl = (await startBackend(response)).url;
  });

  async function waitForFailure(source: string) {
    if (response === 'timeout') await phone.services.clock.advanceTime(REQUEST_TIMEOUT_MS);
    await waitUntil(() => phone.hasLoggedError(source));
  }

  test('does not keep a session from being logged', async () => {
    const application = await phone.launchApp(backendUrl);

    await completeSession(application, phone.services);

    expect(application.storage.getRecords('sessions')).toMatchObject([{ status: 'completed' }]);
  });

  test('does not remove lifetime', async () => {
    await seedDatabase(phone.services, (transaction) =>
      transaction.setValue('entitlement', LIFETIME),
    );

    const { storage } = await phone.launchApp(backendUrl);
    await waitForFailure('purchases');

    expect(storage.getValue('entitlement')).toEqual(LIFETIME);
  });

  test('prevents a payment', async () => {
    const { purchases } = await phone.launchApp(backendUrl);

    await Promise.all([purchases.purchaseLifetime(), waitForFailure('purchases')]);

    expect(phone.iap.listedPurchases).toEqual([]);
  });

  test('does not grant lifetime', async () => {
    phone.iap.listedPurchases = [buildPurchase('token')];

    const { storage } = await phone.launchApp(backendUrl);
    await waitForFailure('purchases');

    expect(storage.getValue('entitlement')).toEqual({ lifetime: false });
  });

  test('leaves the cached flags', async () => {
    await seedDatabase(phone.services, (transaction) =>
      transaction.setValue('flags', CACHED_FLAGS),
    );

    const { storage } = await phone.launchApp(backendUrl);
    await waitForFailure('flags');

    expect(storage.getValue('flags')).toEqual(CACHED_FLAGS);
  });

  test('has no video', async () => {
    const application = await phone.launchApp(backendUrl);

    const [outcome] = await Promise.all([
      watchRewardedAd(application, () => false),
      waitForFailure('ads'),
    ]);

    expect(outcome).toBe('unavailable');
  });

  test('leaves events in the queue', async () => {
    const application = await phone.launchApp(backendUrl);

    await trackEvent(application, EXPORT_EVENT);
    await waitForFailure('analytics');

    expect(application.storage.getValue('eventQueue')?.events).toMatchObject([EXPORT_EVENT]);
  });
});

test('a batch that is rejected with HTTP 400 is dropped, so that it cannot block the queue', async () => {
  const { launchApp, hasLoggedError } = createConnectedPhone();
  const application = await launchApp((await startBackend({ status: 400 })).url);

  await trackEvent(application, EXPORT_EVENT);
  await waitUntil(() => hasLoggedError('analytics'));

  expect(application.storage.getValue('eventQueue')?.events).toEqual([]);
});

test('requests for flags and ads carry no install id', async () => {
  const { url, requestHeads } = await startBackend({ status: 503 });
  const { services, launchApp } = createConnectedPhone();
  await seedDatabase(services, (transaction) =>
    transaction.setValue('eventQueue', { installId: 'install-id', events: [] }),
  );

  await loadAd(await launchApp(url));
  await waitUntil(() => requestHeads.length === 2);

  expect(requestHeads.join()).not.toContain('install-id');
});
