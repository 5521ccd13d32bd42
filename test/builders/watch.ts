import type { WatchMessage } from '../../src/services/watch-link';
import sessionVectors from '../vectors/watch-sessions.json';
import { buildUuid } from './records';

/** The completed 50-minute focus session that Swift encodes, under a new id. */
export function buildWatchMessage(fields: Record<string, unknown> = {}): WatchMessage {
  const id = buildUuid();
  const session = JSON.parse(sessionVectors.focus.json) as object;
  return { id, json: JSON.stringify({ ...session, id, ...fields }) };
}
