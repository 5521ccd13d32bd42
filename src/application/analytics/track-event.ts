import { enqueueEvent } from '../../domain/analytics/event-queue';
import type { EventContent } from '../../services/analytics';
import type { Core } from '../core';

/** Stores the event for sending, unless analytics is off. It never rejects. */
export async function trackEvent(
  { storage, services }: Core,
  content: EventContent,
): Promise<void> {
  const { clock, device } = services;
  // The opt-out is unknown, and a transaction would retry the load without the user.
  if (storage.loadStatus.get() === 'failed') return;
  const occurredAt = new Date(clock.getNowMs()).toISOString();
  try {
    await storage.runTransaction((transaction) => {
      if (!storage.getValue('settings').analyticsOn) return;
      const queue = storage.getValue('eventQueue') ?? {
        installId: device.createUuid(),
        events: [],
      };
      const events = enqueueEvent(queue.events, {
        ...content,
        id: device.createUuid(),
        occurredAt,
      });
      transaction.setValue('eventQueue', { ...queue, events });
    });
  } catch (error) {
    // The error reporter would track a further event.
    device.logError('analytics', error);
  }
}
