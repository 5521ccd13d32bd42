export const ROUTES = {
  events: '/v1/events',
  flags: '/v1/flags',
  /** Takes `store` in the query string. */
  purchaseAvailability: '/v1/purchases/availability',
  verifyPurchase: '/v1/purchases/verify',
  adCatalog: '/v1/ads',
  /** A prefix: the video's file name follows it. */
  adVideos: '/v1/ads/videos/',
  adReports: '/v1/ads/reports',
  health: '/healthz',
} as const;

/** The largest request body that any route accepts. */
export const MAX_BODY_BYTES = 64 * 1024;
