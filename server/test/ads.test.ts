import { startTestServer, type TestServer } from './test-server';

const TEA_AD = { id: 'tea', advertiser: 'Example Tea', title: 'Green tea', videoFile: 'tea.mp4' };
const VIDEO_PATH = '/v1/ads/videos/tea.mp4';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.writeAds([TEA_AD], '0123456789'));
afterAll(() => server.close());

const getJson = async (route: string): Promise<unknown> => (await server.get(route)).json();

test('forbids caching of the catalog', async () => {
  expect((await server.get('/v1/ads')).headers.get('cache-control')).toBe('no-store');
});

describe('ad catalog', () => {
  test('lists each ad with the path of its video', async () => {
    expect(await getJson('/v1/ads')).toEqual({
      ads: [{ id: 'tea', advertiser: 'Example Tea', title: 'Green tea', videoPath: VIDEO_PATH }],
    });
  });

  test('lists nothing when the catalog is empty', async () => {
    server.writeAds([]);

    expect(await getJson('/v1/ads')).toEqual({ ads: [] });
  });

  test('omits an ad whose video file is missing', async () => {
    const ads = [{ ...TEA_AD, id: 'coffee', videoFile: 'coffee.mp4' }, TEA_AD];
    server.directory.writeFile('catalog.json', JSON.stringify({ ads }));

    expect(await getJson('/v1/ads')).toMatchObject({ ads: [{ id: 'tea' }] });
  });

  test('reads a catalog that starts with a byte-order mark', async () => {
    server.directory.writeFile('catalog.json', `\ufeff${JSON.stringify({ ads: [TEA_AD] })}`);

    expect(await getJson('/v1/ads')).toMatchObject({ ads: [{ id: 'tea' }] });
  });

  test('responds with 503 while the catalog is not UTF-8', async () => {
    const json = JSON.stringify({ ads: [{ ...TEA_AD, advertiser: 'Café' }] });
    server.directory.writeFile('catalog.json', Buffer.from(json, 'latin1'));

    expect((await server.get('/v1/ads')).status).toBe(503);
  });

  test('responds with 503 while two ads share an id', async () => {
    server.writeAds([TEA_AD, TEA_AD]);

    expect((await server.get('/v1/ads')).status).toBe(503);
  });
});

describe('ad video', () => {
  test('serves the whole file as MP4', async () => {
    const response = await server.get(VIDEO_PATH);

    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(await response.text()).toBe('0123456789');
  });

  test.each([
    ['bytes=0-1', 'bytes 0-1/10', '01'],
    ['bytes=6-', 'bytes 6-9/10', '6789'],
    ['bytes=-3', 'bytes 7-9/10', '789'],
  ])('serves the range %s', async (range, expectedContentRange, expectedBody) => {
    const response = await server.get(VIDEO_PATH, { range });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(expectedContentRange);
    expect(await response.text()).toBe(expectedBody);
  });

  test('responds with 416 to a range past the end', async () => {
    const response = await server.get(VIDEO_PATH, { range: 'bytes=10-' });

    expect(response.status).toBe(416);
    expect(response.headers.get('content-range')).toBe('bytes */10');
  });

  test('stops serving the video of a withdrawn ad', async () => {
    server.writeAds([]);

    expect((await server.get(VIDEO_PATH)).status).toBe(404);
  });

  test.each(['catalog.json', '..%2Ftea.mp4'])('does not serve the file %s', async (fileName) => {
    expect((await server.get(`/v1/ads/videos/${fileName}`)).status).toBe(404);
  });
});

describe('ad report', () => {
  test('stores the ad and the reason', async () => {
    await server.post('/v1/ads/reports', { adId: 'tea', reason: 'misleading' });

    expect(await server.database.query('SELECT ad_id, reason FROM ad_reports')).toEqual([
      { ad_id: 'tea', reason: 'misleading' },
    ]);
  });

  test('rejects free text as the reason', async () => {
    const response = await server.post('/v1/ads/reports', { adId: 'tea', reason: 'Too loud' });

    expect(response.status).toBe(400);
  });
});
