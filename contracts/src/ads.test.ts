import { adSchema } from './ads';

const AD = {
  id: 'tea',
  advertiser: 'Example Tea',
  title: 'Loose-leaf tea',
  videoPath: '/v1/ads/videos/tea.mp4',
  linkUrl: 'https://example.com/tea',
};

test('accepts an ad with a video on the backend and an HTTPS link', () => {
  expect(adSchema.parse(AD)).toEqual(AD);
});

test.each([
  { videoPath: 'https://example.com/tea.mp4' },
  { videoPath: '/v1/ads/videos/../tea.mp4' },
  { linkUrl: 'http://example.com/tea' },
  { linkUrl: 'tel:5550100' },
])('rejects an ad with %j', (fields) => {
  expect(adSchema.safeParse({ ...AD, ...fields }).success).toBe(false);
});
