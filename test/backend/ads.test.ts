import { startTestServer, type TestServer } from '../../server/test/test-server';
import { waitUntil } from '../../server/test/wait-until';
import { watchRewardedAd } from '../../src/application/ads/ad-player';
import { createConnectedPhone } from './create-connected-phone';

const TEA_AD = {
  id: 'tea',
  advertiser: 'Example Tea',
  title: 'Loose-leaf tea',
  videoFile: 'tea.mp4',
};

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test("the player's URL serves the catalog's video, also from a backendUrl that ends in a slash", async () => {
  server.writeAds([TEA_AD], 'video bytes');
  const { launchApp, videoUrls } = createConnectedPhone();

  void watchRewardedAd(await launchApp(`${server.url}/`), () => false);
  await waitUntil(() => videoUrls.length > 0);

  expect(await (await fetch(videoUrls[0]!)).text()).toBe('video bytes');
});

test('an empty catalog has no video', async () => {
  server.writeAds([]);
  const { services } = await createConnectedPhone().launchApp(server.url);

  expect(await services.ads.load()).toBeUndefined();
});

test('a report is stored', async () => {
  server.writeAds([TEA_AD]);
  const { services } = await createConnectedPhone().launchApp(server.url);

  await services.ads.sendReport({ adId: 'tea', reason: 'misleading' });

  expect(await server.database.query('SELECT ad_id, reason FROM ad_reports')).toEqual([
    { ad_id: 'tea', reason: 'misleading' },
  ]);
});
