import type { DailySeconds } from '../domain/history/daily-totals';
import { createObservable, type Observable } from '../primitives/observable';
import type { Services } from '../services/services';
import { createErrorReporter, type ErrorReporter } from './error-reporter';
import { trackDailySeconds } from './history/history-stats';
import { trackLocale, type LocaleKey } from './locale';
import { createOutputRegistry, type OutputRegistry } from './session/output-registry';
import { createSessionController, type SessionController } from './session/session-controller';
import type { SessionDependencies } from './session/write-session-update';
import { createStorage, type Storage } from './storage/storage';

/** The dependencies of every use case and output. */
export interface Core {
  services: Services;
  storage: Storage;
  errorReporter: ErrorReporter;
  sessionController: SessionController;
  outputs: OutputRegistry;
  isForeground: Observable<boolean>;
  localeKey: LocaleKey;
  /** The history must be loaded. */
  getDailySeconds: () => DailySeconds;
}

function subscribeToRefreshTriggers(core: Core): void {
  const { services, storage, sessionController, isForeground, localeKey } = core;
  isForeground.subscribe(localeKey.refreshLocale);
  // A background task has no app state change.
  sessionController.subscribeToUpdates(localeKey.refreshLocale);

  const refreshSession = (): void => void sessionController.refreshSession();
  isForeground.subscribe(() => void loadCore(core));
  // A permission prompt or Control Center can change what the outputs read from the system.
  services.appState.setInactiveListener(refreshSession);
  storage.subscribeToValue('settings', refreshSession);
  // Any write retries a failed load, and the stored session must then resume too.
  storage.loadStatus.subscribe(() => {
    if (storage.loadStatus.get() === 'loaded') void loadCore(core);
  });
  // Any use case retries a failed load of the history. The outputs that needed it must run again.
  storage.historyStatus.subscribe(() => {
    if (storage.historyStatus.get() === 'loaded') refreshSession();
  });
}

export function createCore(
  services: Services,
  getWidgetStart: SessionDependencies['getWidgetStart'],
): Core {
  const localeKey = trackLocale(services.device);
  const errorReporter = createErrorReporter(services.device);
  const storage = createStorage(services.database, errorReporter.createHandler('storage'));
  const getDailySeconds = trackDailySeconds(storage);
  const dependencies = { services, storage, getWidgetStart };
  const sessionController = createSessionController(dependencies, errorReporter);
  const outputs = createOutputRegistry(sessionController, errorReporter);
  const isForeground = createObservable(services.appState.isForeground());
  services.appState.setChangeListener(isForeground.set);

  const core = {
    services,
    storage,
    errorReporter,
    sessionController,
    outputs,
    isForeground,
    localeKey,
    getDailySeconds,
  };
  subscribeToRefreshTriggers(core);
  return core;
}

/**
 * Loads the stored data and resumes the stored session. Call it again to retry a failed load.
 * In the background, the history is left to the outputs that need it.
 */
export async function loadCore(core: Core): Promise<void> {
  const { storage, sessionController, errorReporter, isForeground } = core;
  await sessionController.refreshSession();
  if (storage.loadStatus.get() !== 'loaded' || !isForeground.get()) return;
  await storage.loadHistory().catch(errorReporter.createHandler('history'));
}

/** Resolves when every output matches the session. Android may stop a background task after it. */
export async function refreshOutputs(core: Core): Promise<void> {
  await loadCore(core);
  await core.outputs.waitUntilIdle();
}

/**
 * The listener runs once the storage has loaded in the foreground, and at each return to it.
 * It does not run for a launch that only handles a notification or a widget.
 */
export function subscribeToAppOpen({ storage, isForeground }: Core, listener: () => void): void {
  function notifyIfOpen(): void {
    if (isForeground.get() && storage.loadStatus.get() === 'loaded') listener();
  }

  storage.loadStatus.subscribe(notifyIfOpen);
  isForeground.subscribe(notifyIfOpen);
}
