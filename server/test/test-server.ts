import { DEFAULT_FLAGS } from '@focus-timer/contracts';

import type { CatalogEntry } from '../src/ads/read-ad-directory';
import { buildNodeCommand, startServerProcess } from './server-process';
import { createTemporaryDatabase } from './temporary-database';
import { createTemporaryDirectory } from './temporary-directory';

const STORE_MOCK_COMMAND = buildNodeCommand('server/test/main-with-store-mocks.ts');

interface TestServerOptions {
  /** Settings, as in docs/server.md. */
  environment?: Record<string, string>;
  /** Results of `startAppleMock` and `startGoogleMock`. A store that is left out has no credentials. */
  stores?: { environment: Record<string, string> }[];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server with a database, a flags file and an ad directory of its own. */
export async function startTestServer({ environment, stores = [] }: TestServerOptions = {}) {
  const database = await createTemporaryDatabase();
  const directory = createTemporaryDirectory();
  const writeFlags = (flags: unknown) => directory.writeFile('flags.json', JSON.stringify(flags));
  const command = stores.length > 0 ? STORE_MOCK_COMMAND : undefined;
  const settings = {
    DATABASE_URL: database.url,
    FLAGS_FILE: writeFlags(DEFAULT_FLAGS),
    ADS_DIRECTORY: directory.path,
    ...Object.fromEntries(stores.flatMap((store) => Object.entries(store.environment))),
    ...environment,
  };

  async function removeData() {
    await database.drop();
    directory.remove();
  }

  let serverProcess = await startServerProcess(settings, command).catch(async (error) => {
    await removeData();
    throw error;
  });
  const { url, port } = serverProcess;

  return {
    url,
    database,
    directory,
    writeFlags,
    /** Replaces the catalog, and writes `videoContent` to each entry's video file. */
    writeAds(ads: CatalogEntry[], videoContent: string | Buffer = '0123456789') {
      for (const ad of ads) directory.writeFile(ad.videoFile, videoContent);
      directory.writeFile('catalog.json', JSON.stringify({ ads }));
    },
    get: (route: string, headers?: Record<string, string>) => fetch(url + route, { headers }),
    post: (route: string, body: unknown) => postJson(url + route, body),
    /** The log of the current process. */
    getOutput: () => serverProcess.getOutput(),
    /** Stops the process and keeps the data. Resolves to the exit code. */
    stop: (signal?: NodeJS.Signals) => serverProcess.stop(signal),
    /** Stops the process if it is running, and starts another on the same port. */
    async restart() {
      await serverProcess.stop();
      serverProcess = await startServerProcess({ ...settings, PORT: port }, command);
    },
    async close() {
      await serverProcess.stop('SIGKILL');
      await removeData();
    },
  };
}

export function postJson(url: string, body: unknown) {
  const headers = { 'content-type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}
