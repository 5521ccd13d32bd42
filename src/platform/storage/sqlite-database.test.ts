import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../../test/fakes/sql-js-connection';
import { getStorageFault } from '../../domain/storage/storage-fault';
import { createSqliteDatabase } from './sqlite-database';

async function openDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  return { sqlite, database: createSqliteDatabase(async () => createSqlJsConnection(sqlite)) };
}

function buildPut(ids: string[], json = '{}', tableName = 'sessions') {
  return { type: 'put' as const, tableName, rows: ids.map((id) => ({ id, json })) };
}

const MANY_IDS = Array.from({ length: 12_000 }, (_, index) => `id-${index}`);

test('gives a new database schema version 2', async () => {
  const { sqlite, database } = await openDatabase();

  await database.readRows('sessions', '', 1);

  expect(sqlite.exec('PRAGMA user_version')[0]?.values).toEqual([[2]]);
});

describe('a version 1 database', () => {
  async function openVersion1Database() {
    const { sqlite, database } = await openDatabase();
    await database.writeChanges([buildPut(['a'])]);
    sqlite.exec('PRAGMA user_version = 1');
    return { sqlite, database: createSqliteDatabase(async () => createSqlJsConnection(sqlite)) };
  }

  test('is read while every write fails', async () => {
    const { sqlite, database } = await openVersion1Database();
    sqlite.exec('PRAGMA query_only = ON');

    expect(await database.readRows('sessions', '', 9)).toEqual([{ id: 'a', json: '{}' }]);
  });

  test('is upgraded by its first write', async () => {
    const { sqlite, database } = await openVersion1Database();
    await database.readRows('sessions', '', 9);

    await database.writeChanges([buildPut(['b'])]);

    expect(sqlite.exec('PRAGMA user_version')[0]?.values).toEqual([[2]]);
  });
});

test('rejects a database from a newer version of the app', async () => {
  const { sqlite, database } = await openDatabase();
  sqlite.exec('PRAGMA user_version = 3');

  const fault = await database.writeChanges([]).catch(getStorageFault);

  expect(fault).toBe('newer-version');
});

test('retries a failed migration on the same connection', async () => {
  const sqlite = new (await initSqlJs()).Database();
  const openConnection = jest.fn(async () => createSqlJsConnection(sqlite));
  const database = createSqliteDatabase(openConnection);
  sqlite.exec('PRAGMA max_page_count = 1');
  await expect(database.writeChanges([])).rejects.toThrow('disk is full');
  sqlite.exec('PRAGMA max_page_count = 100');

  await database.writeChanges([buildPut(['a'])]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('reads the batch after an id', async () => {
  const { database } = await openDatabase();
  await database.writeChanges([buildPut(['d', 'b', 'a', 'c'])]);

  expect(await database.readRows('sessions', 'a', 2)).toMatchObject([{ id: 'b' }, { id: 'c' }]);
});

test('replaces the row that has the same id', async () => {
  const { database } = await openDatabase();

  await database.writeChanges([buildPut(['a'], '1'), buildPut(['a'], '2')]);

  expect(await database.readRows('sessions', '', 9)).toEqual([{ id: 'a', json: '2' }]);
});

test('stores SQL syntax as text', async () => {
  const { database } = await openDatabase();
  const json = JSON.stringify("'); DROP TABLE records; --");

  await database.writeChanges([buildPut(['a'], json)]);

  expect(await database.readRows('sessions', '', 9)).toEqual([{ id: 'a', json }]);
});

test('writes more rows than one statement can bind', async () => {
  const { database } = await openDatabase();

  await database.writeChanges([buildPut(MANY_IDS)]);

  expect(await database.readRows('sessions', '', 20_000)).toHaveLength(12_000);
});

test('deletes only the named rows', async () => {
  const { database } = await openDatabase();

  await database.writeChanges([
    buildPut(['a', 'b', 'c']),
    { type: 'delete', tableName: 'sessions', ids: ['a', 'c'] },
  ]);

  expect(await database.readRows('sessions', '', 9)).toMatchObject([{ id: 'b' }]);
});

test('clears only the named table', async () => {
  const { sqlite, database } = await openDatabase();

  await database.writeChanges([
    buildPut(['a']),
    buildPut(['a'], '{}', 'presets'),
    { type: 'clear', tableName: 'sessions' },
  ]);

  expect(sqlite.exec('SELECT table_name FROM records')[0]?.values).toEqual([['presets']]);
});

test('changes nothing when the disk fills in the middle of a write', async () => {
  const { sqlite, database } = await openDatabase();
  await database.writeChanges([buildPut(['a'])]);
  sqlite.exec('PRAGMA max_page_count = 20');

  const write = database.writeChanges([
    { type: 'clear', tableName: 'sessions' },
    buildPut(MANY_IDS),
  ]);

  await expect(write).rejects.toThrow('database or disk is full');
  expect(await database.readRows('sessions', '', 9)).toMatchObject([{ id: 'a' }]);
});
