import type { PlatformOSType } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';

import {
  NOTIFICATION_ACTIONS,
  type SessionNotificationContent,
} from '../../domain/notifications/session-notification-content';
import { escapeHtml } from '../../domain/text/format-text';
import type { NotificationEventListener, SessionNotification } from '../../services/notifications';
import { getNotificationActionLabel } from '../../text/notifications/session-notification-text';
import type { AddEventListener } from './notification-events';
import { buildSessionChannel, getAndroidOptions, SESSION_CHANNEL_ID } from './notification-options';

// Android removes a service's notification some time after the request to stop. With one id, that
// would remove the plain notification that has replaced it.
const PLAIN_NOTIFICATION_ID = 'session';
const SERVICE_NOTIFICATION_ID = 'session-audio';

type NotifyKitFunction =
  | 'cancelDisplayedNotification'
  | 'createChannel'
  | 'displayNotification'
  | 'getNotificationSettings'
  | 'registerForegroundService'
  | 'stopForegroundService';

interface SessionNotificationLibraries {
  os: PlatformOSType;
  notifee: Pick<typeof NotifyKit.default, NotifyKitFunction>;
  addEventListener: AddEventListener;
  enums: Pick<
    typeof NotifyKit,
    | 'AndroidDefaults'
    | 'AndroidImportance'
    | 'AndroidVisibility'
    | 'AuthorizationStatus'
    | 'EventType'
  >;
}

function getClockOptions(content: SessionNotificationContent): NotifyKit.NotificationAndroid {
  const { clockStartsAtMs, clockEndsAtMs } = content;
  if (clockStartsAtMs === undefined) return {};
  return {
    showTimestamp: true,
    showChronometer: true,
    chronometerDirection: clockEndsAtMs === undefined ? 'up' : 'down',
    timestamp: clockEndsAtMs ?? clockStartsAtMs,
  };
}

export function createSessionNotification({
  os,
  notifee,
  addEventListener,
  enums,
}: SessionNotificationLibraries): SessionNotification {
  // The service's headless task keeps JavaScript timers running until this promise resolves.
  let serviceTask = Promise.resolve();
  let resolveServiceTask: (() => void) | undefined;
  notifee.registerForegroundService(() => serviceTask);

  async function displayContent(id: string, content: SessionNotificationContent): Promise<void> {
    await notifee.createChannel(buildSessionChannel(enums));
    await notifee.displayNotification({
      id,
      // The library renders both as HTML, and they can hold a label or a preset's name.
      title: escapeHtml(content.title),
      body: content.body && escapeHtml(content.body),
      android: {
        ...getAndroidOptions(id),
        ...getClockOptions(content),
        channelId: SESSION_CHANNEL_ID,
        asForegroundService: id === SERVICE_NOTIFICATION_ID,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        visibility: enums.AndroidVisibility.PUBLIC,
        // Android 7 has no channels, and the library's default includes a sound.
        defaults: [enums.AndroidDefaults.LIGHTS],
        actions: content.actions.map((action) => ({
          title: getNotificationActionLabel(action),
          pressAction: { id: action },
        })),
      },
    });
  }

  /** Without the permission, the library rejects every notification but the service's. */
  async function displayPlainContent(content: SessionNotificationContent): Promise<void> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus !== enums.AuthorizationStatus.AUTHORIZED) return;
    await displayContent(PLAIN_NOTIFICATION_ID, content);
  }

  function startServiceTask(): void {
    serviceTask = new Promise((resolve) => {
      resolveServiceTask = resolve;
    });
  }

  function finishServiceTask(): void {
    resolveServiceTask?.();
    resolveServiceTask = undefined;
  }

  async function stopService(): Promise<void> {
    if (!resolveServiceTask) return;
    await notifee.stopForegroundService();
    finishServiceTask();
  }

  /** Android can stop the service without an event, so any update may start it again. */
  async function displayServiceContent(content: SessionNotificationContent): Promise<void> {
    if (!resolveServiceTask) startServiceTask();
    try {
      await displayContent(SERVICE_NOTIFICATION_ID, content);
    } catch (error) {
      // Android can reject a service start from an app in the background. The countdown must still show.
      finishServiceTask();
      await displayPlainContent(content);
      throw error;
    }
    await notifee.cancelDisplayedNotification(PLAIN_NOTIFICATION_ID);
  }

  async function setContent(content: SessionNotificationContent | undefined): Promise<void> {
    // On iOS the Live Activity shows the session.
    if (os !== 'android') return;
    if (!content?.isUsingAudio) await stopService();

    if (!content) await notifee.cancelDisplayedNotification(PLAIN_NOTIFICATION_ID);
    else if (!content.isUsingAudio) await displayPlainContent(content);
    else await displayServiceContent(content);
  }

  async function handleEvent(
    { type, detail }: NotifyKit.Event,
    listener: NotificationEventListener,
  ): Promise<void> {
    const action = NOTIFICATION_ACTIONS.find((name) => name === detail.pressAction?.id);
    // Each update of the session notification is reported as a delivery too.
    const isPhaseEnd = detail.notification?.android?.channelId !== SESSION_CHANNEL_ID;
    if (type === enums.EventType.ACTION_PRESS && action) await listener(action);
    if (type === enums.EventType.DELIVERED && isPhaseEnd) await listener();
  }

  return {
    setContent,
    setEventListener: (listener) => addEventListener((event) => handleEvent(event, listener)),
  };
}
