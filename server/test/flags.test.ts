import { startTestServer, type TestServer } from './test-server';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const fetchFlags = async (): Promise<unknown> => (await server.get('/v1/flags')).json();

test('forbids caching', async () => {
  expect((await server.get('/v1/flags')).headers.get('cache-control')).toBe('no-store');
});

test('serves an edit of the file without a restart', async () => {
  server.writeFlags({ adFrequency: 5, badgeCopyVariant: 'encouraging' });

  expect(await fetchFlags()).toEqual({ adFrequency: 5, badgeCopyVariant: 'encouraging' });
});

test('responds with 503 while the file is invalid', async () => {
  server.writeFlags({ adFrequency: -1 });

  expect(await fetchFlags()).toMatchObject({
    statusCode: 503,
    message: 'The flags file is unavailable',
  });
});
