import { createMemoryDatabase, type MemoryTables } from '../../dev/fakes/memory-database';
import type { Database, DatabaseFile, TableChange } from '../../src/services/database';

export class FakeDatabase implements Database, DatabaseFile {
  tables: MemoryTables = new Map();
  isDiskFull = false;
  /** Until the file is replaced, only `salvageRows` returns rows, and writes reject. */
  isCorrupt = false;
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
    this.assertNotCorrupt();
    return this.memory.readRows(tableName, afterId, limit);
  }

  salvageRows(tableName: string) {
    return this.memory.salvageRows(tableName);
  }

  async writeChanges(changes: TableChange[]) {
    if (this.isDiskFull) throw new Error('database or disk is full');
    this.assertNotCorrupt();
    return this.memory.writeChanges(changes);
  }

  readBytes() {
    return this.memory.readBytes();
  }

  async replaceFile(changes: TableChange[]) {
    if (this.isDiskFull) throw new Error('database or disk is full');
    await this.memory.replaceFile(changes);
    this.isCorrupt = false;
  }

  private assertNotCorrupt() {
    if (this.isCorrupt) throw new Error('database disk image is malformed');
  }
}
