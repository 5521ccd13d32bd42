import type * as NotifyKit from 'react-native-notify-kit';

type EventListener = (event: NotifyKit.Event) => Promise<void> | void;

/** An app in the background is kept running until the promise of `listener` resolves. */
export type AddEventListener = (listener: EventListener) => void;

/** The library keeps only one background handler, so the services share it. */
export function createNotificationEvents(
  notifee: Pick<typeof NotifyKit.default, 'onBackgroundEvent' | 'onForegroundEvent'>,
): AddEventListener {
  const listeners: EventListener[] = [];

  async function dispatchEvent(event: NotifyKit.Event): Promise<void> {
    await Promise.all(listeners.map(async (listener) => listener(event)));
  }

  notifee.onBackgroundEvent(dispatchEvent);
  notifee.onForegroundEvent((event) => void dispatchEvent(event));
  return (listener) => void listeners.push(listener);
}
