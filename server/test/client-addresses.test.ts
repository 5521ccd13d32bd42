import { buildBatch } from './event-builders';
import { startTestServer, type TestServer } from './test-server';

let server: TestServer;

async function getStatuses(route: string, forwardedAddresses: string[]) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await server.get(route, { 'x-forwarded-for': address })).status);
  }
  return statuses;
}

const repeatAddress = (address: string) => [address, address, address];

describe('behind a trusted proxy', () => {
  beforeAll(async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' };
    server = await startTestServer({ environment });
  });
  afterAll(() => server.close());

  test('limits each client separately', async () => {
    const addresses = [...repeatAddress('192.0.2.1'), '192.0.2.2'];

    expect(await getStatuses('/v1/flags', addresses)).toEqual([200, 200, 429, 200]);
  });

  test('ignores the addresses that a client puts before its own', async () => {
    const addresses = [1, 2, 3].map((index) => `198.51.100.${index}, 192.0.2.3`);

    expect(await getStatuses('/v1/flags', addresses)).toEqual([200, 200, 429]);
  });

  test('shares one limit between routes, including unknown ones', async () => {
    await getStatuses('/unknown', repeatAddress('192.0.2.4'));

    expect(await getStatuses('/v1/ads', ['192.0.2.4'])).toEqual([429]);
  });

  test('tells a limited client when to retry', async () => {
    await getStatuses('/v1/flags', repeatAddress('192.0.2.5'));

    const response = await server.get('/v1/flags', { 'x-forwarded-for': '192.0.2.5' });

    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  });

  test('does not limit the health check', async () => {
    expect(await getStatuses('/healthz', repeatAddress('192.0.2.6'))).toEqual([200, 200, 200]);
  });

  test('logs no IP address', async () => {
    await getStatuses('/v1/flags?ip=192.0.2.7', repeatAddress('192.0.2.7'));
    await getStatuses('/192.0.2.8', ['192.0.2.8']);
    await server.post('/v1/events', buildBatch(1));
    await server.post('/v1/ads/reports', {});
    await server.stop();
    const output = server.getOutput();
    await server.restart();

    expect(output).toContain('/v1/ads/reports');
    expect(output).not.toMatch(/127\.0\.0\.1|192\.0\.2\./);
  });
});

describe('without a trusted proxy', () => {
  beforeAll(async () => {
    server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });
  });
  afterAll(() => server.close());

  test('ignores X-Forwarded-For', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

    expect(await getStatuses('/v1/flags', addresses)).toEqual([200, 200, 429]);
  });
});
