import type { Mode, Session } from '../domain/session/session';
import {
  createObservable,
  type Observable,
  type WritableObservable,
} from '../primitives/observable';
import type { Services } from '../services/services';
import { createAdPlayer, type AdPlayer } from './ads/ad-player';
import { createInterstitials, type Interstitials } from './ads/interstitials';
import { createBreadcrumbs, type Breadcrumbs } from './analytics/breadcrumbs';
import { refreshFlagsAtLaunch, startAnalytics } from './analytics/start-analytics';
import { addDisplayOutput, addHapticsOutput } from './breath/guidance-outputs';
import { addVibrationOutput } from './breath/vibration-output';
import { createCore, loadCore, type Core } from './core';
import { addHistoryDigestOutput } from './history/history-digest';
import { createSessionDeletion, type SessionDeletion } from './history/session-deletion';
import {
  addNotificationOutput,
  type NotificationStatus,
} from './notifications/notification-output';
import { addReminderOutput, trackPressedReminder } from './notifications/reminders';
import { addSessionNotificationOutput } from './notifications/session-notification-output';
import { getWidgetStart } from './presets/setups';
import { createPurchases, type Purchases } from './purchases/purchases';
import { stopPlaybackAfterLongPause, stopStalePlaybackAtLaunch } from './sound/playback';
import { addSoundOutput, type Sound } from './sound/sound-output';
import { deleteTemporaryFiles, SHARED_FILE_LIFETIME_MS } from './transfer/files';
import { addWatchOutput } from './watch/watch-sync';
import { addWidgetsOutput } from './widgets/widgets-output';

export interface Application extends Core {
  notificationStatus: Observable<NotificationStatus>;
  pressedReminderMode: WritableObservable<Mode | undefined>;
  isSessionScreenFocused: WritableObservable<boolean>;
  sound: Sound;
  sessionDeletion: SessionDeletion;
  /** The session that was added manually, while History confirms it. */
  lastAddedSession: WritableObservable<Session | undefined>;
  purchases: Purchases;
  adPlayer: AdPlayer;
  interstitials: Interstitials;
  breadcrumbs: Breadcrumbs;
}

/** Runs outside React, because Android delivers actions to an app that has no screen mounted. */
export function createApplication(services: Services): Application {
  const core = createCore(services, getWidgetStart);

  stopStalePlaybackAtLaunch(core);
  stopPlaybackAfterLongPause(core);
  const sound = addSoundOutput(core);
  const notificationStatus = addNotificationOutput(core, sound);
  addSessionNotificationOutput(core, sound.isSessionUsingAudio);
  addWidgetsOutput(core, notificationStatus);
  addHapticsOutput(core);
  addVibrationOutput(core);
  const isSessionScreenFocused = addDisplayOutput(core);
  addWatchOutput(core);
  addHistoryDigestOutput(core);
  addReminderOutput(core);

  const breadcrumbs = createBreadcrumbs(core);
  startAnalytics(core, breadcrumbs);
  refreshFlagsAtLaunch(core);

  const adPlayer = createAdPlayer(core);
  const application: Application = {
    ...core,
    notificationStatus,
    pressedReminderMode: trackPressedReminder(core),
    isSessionScreenFocused,
    sound,
    sessionDeletion: createSessionDeletion(core),
    lastAddedSession: createObservable<Session | undefined>(undefined),
    purchases: createPurchases(core),
    adPlayer,
    interstitials: createInterstitials(core, adPlayer),
    breadcrumbs,
  };

  void deleteTemporaryFiles(core, SHARED_FILE_LIFETIME_MS);
  void loadCore(core);
  return application;
}
