import fastifyStatic from '@fastify/static';
import { type Ad, adReportSchema, ROUTES } from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { HttpError, parseInput, requireAvailable } from '../http/http-error';
import { type CatalogEntry, readAdDirectory } from './read-ad-directory';

export async function registerAdRoutes(
  app: FastifyInstance,
  adsDirectory: string,
  database: Database,
): Promise<void> {
  await app.register(fastifyStatic, { root: adsDirectory, serve: false, maxAge: '1h' });

  // The directory is read on each request, so that adding or withdrawing an ad needs no restart.
  async function readEntries(): Promise<CatalogEntry[]> {
    const { entries, missingVideoFiles } = await requireAvailable(
      'The ad catalog',
      readAdDirectory(adsDirectory),
    );
    if (missingVideoFiles.length > 0) {
      app.log.warn({ missingVideoFiles }, 'Skipped ads whose video file is missing');
    }
    return entries;
  }

  app.get(ROUTES.adCatalog, async (_request, reply) => {
    // A CDN that caches the videos would otherwise also keep listing a withdrawn ad.
    reply.header('cache-control', 'no-store');
    return { ads: (await readEntries()).map(convertToAd) };
  });

  app.get<{ Params: { fileName: string } }>(
    `${ROUTES.adVideos}:fileName`,
    async (request, reply) => {
      const entry = (await readEntries()).find((ad) => ad.videoFile === request.params.fileName);
      if (!entry) throw new HttpError(404, 'The video is not in the ad catalog');
      return reply.sendFile(entry.videoFile);
    },
  );

  app.post(ROUTES.adReports, async (request, reply) => {
    const { adId, reason } = parseInput(adReportSchema, request.body);
    await database.query({
      text: 'INSERT INTO ad_reports (ad_id, reason) VALUES ($1, $2)',
      values: [adId, reason],
    });
    return reply.code(204).send();
  });
}

function convertToAd({ videoFile, ...fields }: CatalogEntry): Ad {
  return { ...fields, videoPath: `${ROUTES.adVideos}${videoFile}` };
}
