import { USER_DATA as VERSION_1_USER_DATA } from '../../fixtures/version-1/user-data';
import { USER_DATA as VERSION_2_USER_DATA } from '../../fixtures/version-2/user-data';
import { loadFixtureStorage, restoreFixtureBackup } from '../../harness/open-fixtures';

describe.each([
  [1, VERSION_1_USER_DATA],
  [2, VERSION_2_USER_DATA],
])('version %i', (version, expectedUserData) => {
  test('the database has no invalid row', async () => {
    const storage = await loadFixtureStorage(version);

    expect(storage.invalidRowKeys.get()).toEqual([]);
  });

  test.each(['merge', 'replace'] as const)('the backup restores whole by %s', async (mode) => {
    expect(await restoreFixtureBackup(version, mode)).toEqual(expectedUserData);
  });
});
