import { adSchema, videoFileNameSchema } from '@focus-timer/contracts';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { readJsonFile } from '../read-json-file';

const CATALOG_FILE_NAME = 'catalog.json';

const catalogEntrySchema = z.strictObject({
  ...adSchema.omit({ videoPath: true }).shape,
  videoFile: videoFileNameSchema,
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

const catalogFileSchema = z.object({
  ads: z
    .array(catalogEntrySchema)
    .refine((ads) => new Set(ads.map((ad) => ad.id)).size === ads.length, 'expected unique ids'),
});

interface AdDirectory {
  /** The catalog's entries whose video file exists. */
  entries: CatalogEntry[];
  missingVideoFiles: string[];
}

/** A directory without a catalog file has no ads. */
export async function readAdDirectory(adsDirectory: string): Promise<AdDirectory> {
  const fileNames = new Set(await readdir(adsDirectory));
  if (!fileNames.has(CATALOG_FILE_NAME)) return { entries: [], missingVideoFiles: [] };

  const { ads } = await readJsonFile(path.join(adsDirectory, CATALOG_FILE_NAME), catalogFileSchema);
  return {
    entries: ads.filter((ad) => fileNames.has(ad.videoFile)),
    missingVideoFiles: ads.map((ad) => ad.videoFile).filter((name) => !fileNames.has(name)),
  };
}
