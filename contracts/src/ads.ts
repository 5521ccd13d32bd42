import { z } from 'zod';

import { ROUTES } from './routes';

const VIDEO_FILE_NAME_PATTERN = '[A-Za-z0-9][\\w.-]{0,79}\\.mp4';

export const videoFileNameSchema = z.string().regex(new RegExp(`^${VIDEO_FILE_NAME_PATTERN}$`));

const adIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const adSchema = z.object({
  id: adIdSchema,
  advertiser: z.string().min(1).max(60),
  /** One line that describes the ad. */
  title: z.string().min(1).max(120),
  /** Appended to the backend's base URL. The app never loads a video from another host. */
  videoPath: z.string().regex(new RegExp(`^${ROUTES.adVideos}${VIDEO_FILE_NAME_PATTERN}$`)),
  linkUrl: z
    .url({ protocol: /^https$/ })
    .max(2000)
    .optional(),
});
export type Ad = z.infer<typeof adSchema>;

/** An empty list means that no ad is available. */
export const adCatalogSchema = z.object({ ads: z.array(adSchema) });

const AD_REPORT_REASONS = ['inappropriate', 'misleading', 'broken', 'other'] as const;

export const adReportSchema = z.object({ adId: adIdSchema, reason: z.enum(AD_REPORT_REASONS) });
export type AdReport = z.infer<typeof adReportSchema>;
