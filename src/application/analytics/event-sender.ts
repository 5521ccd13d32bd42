import { enqueueEvent, removeEvents } from '../../domain/analytics/event-queue';
import {
  MAX_BATCH_EVENT_COUNT,
  type EventBatch,
  type EventContent,
} from '../../services/analytics';
import { subscribeToAppOpen, type Core } from '../core';
import { createRetryTimer } from '../retry-timer';
import { isAnalyticsAllowed } from './consent';

/** Stores the event for sending, if the user has consented. It never rejects. */
export async function trackEvent(
  { storage, services }: Core,
  content: EventContent,
): Promise<void> {
  const { clock, device } = services;
  // The consent is unknown, and a transaction would retry the load without the user.
  if (storage.loadStatus.get() === 'failed') return;
  const occurredAt = new Date(clock.getNowMs()).toISOString();
  try {
    await storage.runTransaction((transaction) => {
      if (!isAnalyticsAllowed(storage)) return;
      const queue = storage.getValue('eventQueue') ?? {
        installId: device.createUuid(),
        events: [],
      };
      const event = { ...content, id: device.createUuid(), occurredAt };
      transaction.setValue('eventQueue', { ...queue, events: enqueueEvent(queue.events, event) });
    });
  } catch (error) {
    // The error reporter would track a further event.
    device.logError('analytics', error);
  }
}

function getNextBatch({ storage }: Core): EventBatch | undefined {
  const queue = storage.getValue('eventQueue');
  if (!isAnalyticsAllowed(storage) || !queue?.events.length) return undefined;
  return { ...queue, events: queue.events.slice(0, MAX_BATCH_EVENT_COUNT) };
}

/** A kill between the two steps repeats the batch, and the backend ignores its repeated ids. */
async function sendBatch({ storage, services }: Core, batch: EventBatch): Promise<void> {
  await services.analytics.sendEvents(batch);
  await storage.runTransaction((transaction) => {
    const queue = storage.getValue('eventQueue');
    if (!queue) return;
    const events = removeEvents(queue.events, batch.events);
    transaction.setValue('eventQueue', { ...queue, events });
  });
}

/** Sends the queue when it changes and when the app is opened. A failure starts a backoff. */
export function startEventSender(core: Core): void {
  const { clock, device } = core.services;
  const retryTimer = createRetryTimer(clock, () => void sendQueue());
  let isSending = false;

  async function sendQueue(): Promise<void> {
    if (isSending) return;
    isSending = true;
    try {
      for (let batch = getNextBatch(core); batch; batch = getNextBatch(core)) {
        await sendBatch(core, batch);
      }
      retryTimer.resetBackoff();
    } catch (error) {
      device.logError('analytics', error);
      retryTimer.scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  subscribeToAppOpen(core, () => void sendQueue());
  core.storage.subscribeToValue('eventQueue', () => {
    if (!retryTimer.isScheduled()) void sendQueue();
  });
}
