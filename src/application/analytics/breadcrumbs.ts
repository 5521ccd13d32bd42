import { MAX_BREADCRUMB_COUNT, type Breadcrumb } from '../../services/analytics';
import type { Core } from '../core';
import { isAnalyticsAllowed } from './consent';

/** By the first segment of the route's path. */
const SCREEN_BREADCRUMBS = new Map<string | undefined, Breadcrumb>([
  ['focus', 'screen_focus'],
  ['meditate', 'screen_meditate'],
  ['breathe', 'screen_breathe'],
  ['history', 'screen_history'],
  ['sessions', 'screen_history'],
  ['settings', 'screen_settings'],
  ['session', 'screen_session'],
  ['check-in', 'screen_check_in'],
  ['mixer', 'screen_mixer'],
  ['presets', 'screen_presets'],
  ['badges', 'screen_badges'],
  ['export', 'screen_export'],
  ['import', 'screen_import'],
  ['backup', 'screen_backup'],
  ['restore', 'screen_backup'],
  ['store', 'screen_store'],
]);

/** The latest steps of this launch. They stay in memory unless a crash event includes them. */
export interface Breadcrumbs {
  addBreadcrumb: (breadcrumb: Breadcrumb) => void;
  /** Oldest first. */
  listBreadcrumbs: () => Breadcrumb[];
}

export function getScreenBreadcrumb(pathname: string): Breadcrumb {
  return SCREEN_BREADCRUMBS.get(pathname.split('/')[1]) ?? 'screen_other';
}

export function createBreadcrumbs({ storage, sessionController, isForeground }: Core): Breadcrumbs {
  let breadcrumbs: Breadcrumb[] = ['app_launched'];
  let wasPaused = false;

  function addBreadcrumb(breadcrumb: Breadcrumb): void {
    const lacksConsent = storage.loadStatus.get() === 'loaded' && !isAnalyticsAllowed(storage);
    breadcrumbs = lacksConsent ? [] : [...breadcrumbs, breadcrumb].slice(-MAX_BREADCRUMB_COUNT);
  }

  isForeground.subscribe(() =>
    addBreadcrumb(isForeground.get() ? 'app_foregrounded' : 'app_backgrounded'),
  );
  sessionController.subscribeToEvents((event) => {
    if (event.session.kind === 'playback') return;
    if (event.type === 'started') addBreadcrumb('session_started');
    else if (event.result.outcome === 'completed') addBreadcrumb('session_completed');
    else addBreadcrumb('session_ended');
  });
  storage.subscribeToValue('activeSession', () => {
    const status = storage.getValue('activeSession')?.status;
    if (status === 'paused' && !wasPaused) addBreadcrumb('session_paused');
    if (status === 'running' && wasPaused) addBreadcrumb('session_resumed');
    wasPaused = status === 'paused';
  });

  return { addBreadcrumb, listBreadcrumbs: () => breadcrumbs };
}
