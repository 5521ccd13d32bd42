import { get, set } from 'idb-keyval';

import type { Database, DatabaseFile } from '../../src/services/database';
import { createMemoryDatabase, type MemoryTables } from '../fakes/memory-database';

const STORAGE_KEY = 'tables';

/** Keeps the tables in IndexedDB, so that reloading the page acts as a relaunch. */
export function createBrowserDatabase(): Database & DatabaseFile {
  let storedTables = get<MemoryTables>(STORAGE_KEY);
  return createMemoryDatabase({
    readTables: () => storedTables,
    writeTables: async (tables) => {
      await set(STORAGE_KEY, tables);
      storedTables = Promise.resolve(tables);
    },
  });
}
