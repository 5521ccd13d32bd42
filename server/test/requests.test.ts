import { ROUTES } from '@focus-timer/contracts';
import * as fc from 'fast-check';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { buildBatch, buildEvent } from './event-builders';
import { startTestServer, type TestServer } from './test-server';
import { waitUntil } from './wait-until';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };
const VIDEO_REQUEST = 'GET /v1/ads/videos/tea.mp4';
const JSON_HEADER = 'Content-Type: application/json';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    environment: { RATE_LIMIT_PER_MINUTE: '10000', TRUSTED_PROXIES: '127.0.0.1' },
  });
  server.writeAds([{ id: 'tea', advertiser: 'Tea', title: 'Tea', videoFile: 'tea.mp4' }]);
});
afterAll(() => server.close());

const connectToServer = ({ url } = server) => connect(Number(new URL(url).port), '127.0.0.1');

/** Sends a request that fetch would reject or correct. Resolves to the status code. */
async function sendRawRequest(requestLine: string, header: string, body = '') {
  const socket = connectToServer();
  const headers = [
    'Host: localhost',
    'Connection: close',
    `Content-Length: ${body.length}`,
    header,
  ];
  socket.write([`${requestLine} HTTP/1.1`, ...headers, '', body].join('\r\n'), 'latin1');
  return Number((await text(socket)).split(' ')[1]);
}

test.each(['apple', 'google'])(
  'a purchase is unavailable without %s credentials',
  async (store) => {
    const response = await server.post('/v1/purchases/verify', { store, purchaseToken: 'token' });

    expect(await response.json()).toEqual({ result: 'unavailable' });
  },
);

test.each(['apple', 'google'])('reports no availability without %s credentials', async (store) => {
  const response = await server.get(`/v1/purchases/availability?store=${store}`);

  expect(await response.json()).toEqual({ isAvailable: false });
});

test('rejects an availability request for an unknown store', async () => {
  expect((await server.get('/v1/purchases/availability?store=other')).status).toBe(400);
});

describe('with a short REQUEST_TIMEOUT_MS', () => {
  // Shorter than Node's default interval between timeout checks.
  const TEST_TIMEOUT_MS = 20_000;
  let shortTimeoutServer: TestServer;

  beforeAll(async () => {
    shortTimeoutServer = await startTestServer({ environment: { REQUEST_TIMEOUT_MS: '200' } });
  });
  afterAll(() => shortTimeoutServer.close());

  test(
    'closes a request whose body is incomplete',
    async () => {
      const socket = connectToServer(shortTimeoutServer);
      const headers = ['Host: localhost', JSON_HEADER, 'Content-Length: 100'];

      socket.write(['POST /v1/events HTTP/1.1', ...headers, '', '{'].join('\r\n'));

      expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
    },
    TEST_TIMEOUT_MS,
  );
});

describe.each([ROUTES.events, ROUTES.verifyPurchase, ROUTES.adReports])('POST %s', (route) => {
  test.each([
    ['an empty body', JSON_HEADER, '', 400],
    ['truncated JSON', JSON_HEADER, '{"events":[', 400],
    ['invalid UTF-8', JSON_HEADER, '"\xff\xfe"', 400],
    ['deeply nested JSON', JSON_HEADER, '['.repeat(30_000) + ']'.repeat(30_000), 400],
    ['plain text', 'Content-Type: text/plain', 'Hello', 400],
    ['XML', 'Content-Type: application/xml', '<events/>', 415],
    ['a malformed content type', 'Content-Type: ;;/', '{}', 415],
  ])('rejects %s', async (_, header, body, expectedStatus) => {
    expect(await sendRawRequest(`POST ${route}`, header, body)).toBe(expectedStatus);
  });

  test('rejects arbitrary JSON', async () => {
    const property = fc.asyncProperty(fc.jsonValue(), async (body) => {
      expect((await server.post(route, body)).status).toBe(400);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  });
});

test('accepts a batch whatever one field of its event holds', async () => {
  const field = fc.constantFrom('id', 'name', 'occurredAt', 'properties');
  const isoTime = fc
    .date({ min: new Date('0000-01-01'), max: new Date('2400-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const value = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.uuid(), isoTime);

  const property = fc.asyncProperty(field, value, async (fieldName, fieldValue) => {
    const events = [{ ...buildEvent(), [fieldName]: fieldValue }];
    expect((await server.post('/v1/events', { ...buildBatch(0), events })).status).toBe(200);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['GET /%', 'Accept: */*', 400],
  ['GET /v1/ads/videos/%ED%A0%80', 'Accept: */*', 400],
  ['GET /v1/ads/videos/%00.mp4', 'Accept: */*', 404],
  ['GET /v1/ads/videos/', 'Accept: */*', 404],
  ['DELETE /v1/events', 'Accept: */*', 404],
  ['FETCH /v1/flags', 'Accept: */*', 400],
  ['POST /v1/events', 'Accept: */*', 400],
  ['POST /v1/events', 'Content-Length: -1', 400],
  ['GET /v1/flags?%', 'X-Forwarded-For: ,unknown,', 200],
  ['GET /v1/flags', 'X-Forwarded-For: fe80::1%eth0', 200],
  ['GET /v1/flags', 'X-Forwarded-For: ::ffff:192.0.2.1%a.b:c', 200],
  [VIDEO_REQUEST, 'Range: bytes=9-1', 416],
  [VIDEO_REQUEST, 'Range: pages', 200],
  [VIDEO_REQUEST, 'If-Match: "other"', 412],
  [VIDEO_REQUEST, 'If-Modified-Since: never', 200],
])('responds to %s with the header "%s" with %i', async (requestLine, header, expectedStatus) => {
  expect(await sendRawRequest(requestLine, header)).toBe(expectedStatus);
});

test('logs no server error when clients reset their connections', async () => {
  const sockets = Array.from({ length: 20 }, connectToServer);
  await Promise.all(sockets.map((socket) => once(socket, 'connect')));

  for (const socket of sockets) {
    socket.write('GET /v1/flags HTTP/1.1\r\nHost: localhost\r\n\r\n');
    socket.resetAndDestroy();
  }

  await server.get('/v1/ads');
  await waitUntil(() => server.getOutput().includes('"/v1/ads"'));
  expect(server.getOutput()).not.toContain('Internal server error');
});
