import type { Services } from '../services/services';
import { createCore, loadCore, type Core } from './core';
import { addDisplayOutput } from './outputs/display-output';
import { addHapticsOutput } from './outputs/haptics-output';
import { addNotificationOutput, type NotificationStatus } from './outputs/notification-output';
import { createObservable, type Observable } from './runtime/observable';

export interface Application extends Core {
  notificationStatus: Observable<NotificationStatus>;
}

/** Runs outside React, because Android delivers actions to an app that has no screen mounted. */
export function createApplication(services: Services): Application {
  const core = createCore(services);
  const imminentBellAtMs = createObservable<number | undefined>(undefined);
  const notificationStatus = addNotificationOutput(core, imminentBellAtMs);
  addHapticsOutput(core);
  addDisplayOutput(core);

  void loadCore(core);
  return { ...core, notificationStatus };
}
