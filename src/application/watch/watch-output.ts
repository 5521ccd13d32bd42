import { buildWatchContext } from '../../domain/watch/watch-context';
import type { Core } from '../core';
import { receiveWatchSessions } from './receive-watch-sessions';

async function sendWatchContext({ services, storage, getDailySeconds }: Core): Promise<void> {
  await storage.loadHistory();
  const settings = storage.getValue('settings');
  const context = buildWatchContext({
    acknowledgedIds: storage.getValue('acknowledgedWatchIds'),
    dailySeconds: getDailySeconds(),
    presets: storage.getRecords('presets'),
    settings,
  });
  await services.watchLink.sendContext(JSON.stringify(context));
}

/** Stores the sessions that the watch sends, and keeps the watch's context current. */
export function addWatchOutput(core: Core): void {
  const { services, storage, outputs, isForeground } = core;
  // An output also runs after each session update, when the context is usually unchanged.
  let revision = 1;
  let sentRevision = 0;

  const requestContextRun = outputs.addOutput('watch-context', async () => {
    if (sentRevision === revision || !services.watchLink.hasWatchApp()) return;
    const startRevision = revision;
    await sendWatchContext(core);
    sentRevision = startRevision;
  });

  function invalidateContext(): void {
    revision++;
    requestContextRun();
  }

  const requestInboxRun = outputs.addOutput('watch-inbox', async () => {
    // The watch resends its outbox for each context, so a context for an invalid session would loop.
    if ((await receiveWatchSessions(core)) > 0) invalidateContext();
  });

  services.watchLink.setChangeListener((change) => {
    if (change === 'inbox') requestInboxRun();
    else invalidateContext();
  });
  storage.subscribeToTable('sessions', invalidateContext);
  storage.subscribeToTable('presets', invalidateContext);
  storage.subscribeToValue('settings', invalidateContext);
  // Opening the app recovers from any lost message or context.
  isForeground.subscribe(() => {
    if (isForeground.get()) invalidateContext();
  });
}
