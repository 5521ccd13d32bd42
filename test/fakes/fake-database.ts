import { createMemoryDatabase, type MemoryTables } from '../../dev/fakes/memory-database';
import type { Database, TableChange } from '../../src/services/database';

export class FakeDatabase implements Database {
  tables: MemoryTables = new Map();
  failsWrites = false;
  /** Reading this table rejects. */
  unreadableTableName?: string;

  private readonly memory = createMemoryDatabase({
    readTables: async () => this.tables,
    writeTables: async (tables) => {
      this.tables = tables;
    },
  });

  async readRows(tableName: string, afterId: string, limit: number) {
    if (tableName === this.unreadableTableName) throw new Error('disk I/O error');
    return this.memory.readRows(tableName, afterId, limit);
  }

  async writeChanges(changes: TableChange[]) {
    if (this.failsWrites) throw new Error('database or disk is full');
    return this.memory.writeChanges(changes);
  }
}
