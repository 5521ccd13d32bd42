import { buildUuid } from '../../builders/records';
import type { SessionModel } from './history-model';

/** One of a few sessions that the watch and a CSV file can both bring, any number of times. */
export function buildExternalSession(sessionIndex: number): SessionModel {
  const startedAtMs = Date.UTC(2026, 4, 1 + sessionIndex, 12);
  const endedAtMs = startedAtMs + 600_000;
  return {
    id: buildUuid(1000 + sessionIndex),
    mode: 'focus',
    startedAtMs,
    endedAtMs,
    actualSec: 600,
    status: 'completed',
    note: '',
    utcOffsetMin: -240,
    updatedAtMs: endedAtMs,
  };
}
