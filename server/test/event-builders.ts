import type { AnalyticsEvent } from '@focus-timer/contracts';
import { randomUUID } from 'node:crypto';

export function buildEvent(): AnalyticsEvent {
  return {
    id: randomUUID(),
    name: 'session_completed',
    occurredAt: '2026-03-01T09:30:00.123Z',
    properties: { mode: 'focus', actualSec: 1500 },
  };
}

export function buildBatch(eventCount: number) {
  return { installId: randomUUID(), events: Array.from({ length: eventCount }, buildEvent) };
}
