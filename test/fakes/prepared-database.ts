import type { Session } from '../../src/domain/session/session';
import type { Database } from '../../src/services/database';

/** Serves rows that are already serialized, and discards writes. */
export function createPreparedDatabase(sessions: Session[]): Database {
  const rows = sessions.map((session) => ({
    id: session.id,
    json: JSON.stringify(session),
  }));
  const nextIndexes = new Map(rows.map(({ id }, index) => [id, index + 1]));
  return {
    readRows: async (tableName, afterId, limit) => {
      const startIndex = nextIndexes.get(afterId) ?? 0;
      return tableName === 'sessions' ? rows.slice(startIndex, startIndex + limit) : [];
    },
    salvageRows: async () => [],
    writeChanges: async () => {},
  };
}
