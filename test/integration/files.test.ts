import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { exportSessions } from '../../src/application/transfer/export/export-sessions';
import { pickCsvFile, previewImport } from '../../src/application/transfer/import/import-sessions';
import type { Session } from '../../src/domain/session/session';
import { createFiles } from '../../src/platform/storage/files';
import { buildSession } from '../builders/records';
import { createFakeFileLibraries } from '../fakes/fake-file-libraries';
import { launchApplication } from '../harness/launch-application';
import { createSeededServices } from '../harness/launch-with-data';

const SESSION = buildSession({ startedAt: '2026-06-14T13:00:00.000Z', label: '論文' });

const cacheDirectory = mkdtempSync(`${tmpdir()}/focus cache `);
afterAll(() => rmSync(cacheDirectory, { recursive: true }));

async function launchWithFiles(sessions: Session[], pickedContent?: Buffer) {
  const libraries = createFakeFileLibraries(mkdtempSync(`${cacheDirectory}/`), pickedContent);
  const services = await createSeededServices({ sessions });
  const application = await launchApplication({ ...services, files: createFiles(libraries) });
  return { application, libraries };
}

test('a CSV file from the save dialog is read by the picker of another phone', async () => {
  const oldPhone = await launchWithFiles([SESSION]);
  await exportSessions(oldPhone.application, { format: 'csv', destination: 'device' });
  const newPhone = await launchWithFiles([], Buffer.from(oldPhone.libraries.savedContents[0]!));

  const file = await pickCsvFile(newPhone.application);
  const { sessions } = await previewImport(newPhone.application, file!.text);

  expect(sessions).toMatchObject([{ actualSec: 1500, label: '論文' }]);
});

test('a report reaches the save dialog as the printed file', async () => {
  const { application, libraries } = await launchWithFiles([SESSION]);

  await exportSessions(application, { format: 'pdf', destination: 'device' });

  expect(libraries.savedContents).toEqual(['%PDF']);
});
