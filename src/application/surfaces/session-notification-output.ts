import { getSessionNotificationContent } from '../../domain/surfaces/session-notification-content';
import { refreshOutputs, type Core } from '../core';
import type { Observable } from '../runtime/observable';
import { addValueOutput } from './value-output';

export function addSessionNotificationOutput(
  core: Core,
  isSessionUsingAudio: Observable<boolean>,
): void {
  const { services, store, sessionController, errorReporter } = core;
  const { clock, sessionNotification } = services;

  const requestRun = addValueOutput(core, {
    outputName: 'session-notification',
    getValue: () =>
      getSessionNotificationContent(
        store.getValue('activeSession'),
        clock.getNowMs(),
        isSessionUsingAudio.get(),
      ),
    publishValue: (content) => sessionNotification.setContent(content),
  });
  isSessionUsingAudio.subscribe(requestRun);

  sessionNotification.setEventListener(async (action) => {
    try {
      if (action) await sessionController.dispatchAction({ type: action });
    } catch (error) {
      errorReporter.reportError('session-notification', error);
    }
    await refreshOutputs(core);
  });
}
