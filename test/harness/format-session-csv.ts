import type { Session } from '../../src/domain/session/session';
import { encodeSessionCsv } from '../../src/domain/transfer/export/format-session-csv';
import { runSynchronously } from '../../src/primitives/batched-task';

/** Returns the text of a CSV export at once. */
export function formatSessionCsv(sessions: readonly Session[]): string {
  return Buffer.from(runSynchronously(encodeSessionCsv(sessions))).toString();
}
