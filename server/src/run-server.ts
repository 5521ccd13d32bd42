import { loadConfig } from './config/load-config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { startRetention } from './database/retention';
import { describeError } from './describe-error';
import { closeApp } from './http/close-app';
import { createApp } from './http/create-app';
import { registerRoutes } from './http/register-routes';
import { createVerifiers, type StoreTransports } from './purchases/create-verifiers';

/** Serves until SIGINT or SIGTERM, then exits the process. */
export async function runServer(storeTransports: StoreTransports): Promise<never> {
  try {
    await serveUntilSignal(storeTransports);
    process.exit(0);
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

async function serveUntilSignal(storeTransports: StoreTransports): Promise<void> {
  const config = await loadConfig(process.env);
  const app = await createApp(config);
  await migrateDatabase(config, app.log);
  const database = createDatabase(config, app.log);
  await registerRoutes(app, config, database, createVerifiers(config, storeTransports));

  const signalPromise = waitForSignal();
  await app.listen({
    host: config.HOST,
    port: config.PORT,
    listenTextResolver: (address) => `Listening on port ${address.split(':').at(-1)}`,
  });
  const stopRetention = startRetention(database, config.EVENT_RETENTION_DAYS, app.log);

  app.log.info(`Received ${await signalPromise}, shutting down`);
  await Promise.all([closeApp(app), stopRetention()]);
  await database.close();
}

// The listeners stay registered: on Ctrl-C both the terminal and npm send SIGINT.
function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
