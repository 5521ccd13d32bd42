import { fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { FOREST_HEADER, GOODTIME_HEADER } from '../../builders/transfer';
import type { FakeServices } from '../../harness/fake-services';
import { createSeededServices, type StoredData } from '../../harness/launch-with-data';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../harness/render-app';
import { pressAndWait } from './press-and-wait';

let services: FakeServices;

async function openScreen(url: string, data?: StoredData) {
  services = await createSeededServices(data);
  return renderApp(services, url);
}

async function chooseCsvFile(...lines: string[]) {
  services.files.setTextToPick(lines.join('\n'));
  await pressAndWait(services, 'Choose a CSV file');
}

async function pickOption(name: string) {
  await runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name })));
  await advanceTime(services, 0);
}

const ROWS = [
  '2025-04-20T08:25,25,0,,,false',
  '2025-04-20T08:30,5,0,,,true',
  '2025-05-02T09:00,50,0,,,false',
];

test('previews the format, dates, hours and skipped rows', async () => {
  await openScreen('/import');

  await chooseCsvFile(GOODTIME_HEADER, ...ROWS);

  for (const text of [
    'Goodtime',
    'Apr 20, 2025 – May 2, 2025',
    '1 h 15 min',
    'A break',
    'Line 3',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('stores the sessions once the user confirms', async () => {
  const { storage } = await openScreen('/import');
  await chooseCsvFile(GOODTIME_HEADER, ...ROWS);

  await pressAndWait(services, 'Import 2 sessions');

  expect(storage.getRecords('sessions')).toHaveLength(2);
});

test('asks for the order of ambiguous dates', async () => {
  await openScreen('/import');
  await chooseCsvFile(GOODTIME_HEADER, '3/4/2025 08:25,25,0,,,false');

  await pressAndWait(services, 'Day first (31/12)');

  expect(screen.getByText('Apr 3, 2025')).toBeOnTheScreen();
});

test('says that a format is unknown', async () => {
  await openScreen('/import');

  await chooseCsvFile('date,steps');

  expect(screen.getByRole('alert')).toHaveTextContent(/unknown format/);
});

test('asks for a unit that nothing settles, then imports with it', async () => {
  const { storage } = await openScreen('/import');
  await chooseCsvFile('day,length', '2025-04-20,90');

  await pressAndWait(services, 'Minutes');
  await pressAndWait(services, 'Import 1 session');

  expect(storage.getRecords('sessions')).toMatchObject([{ actualSec: 5400 }]);
});

test.each([
  ['01:30:00', '1 h 30 min', 5400],
  ['01:30:00', '1 min 30 s', 90],
  ['7:30', '7 min 30 s', 450],
])('offers to read the clock %s as %s', async (length, buttonLabel, expectedSec) => {
  const { storage } = await openScreen('/import');
  await chooseCsvFile('day,length', `2025-04-20,${length}`);

  await pressAndWait(services, buttonLabel);
  await pressAndWait(services, 'Import 1 session');

  expect(storage.getRecords('sessions')).toMatchObject([{ actualSec: expectedSec }]);
});

test('offers fractions of a day for a length below 1', async () => {
  const { storage } = await openScreen('/import');
  await chooseCsvFile('day,length', '2025-04-20,0.0625');

  await pressAndWait(services, 'Fractions of a day');
  await pressAndWait(services, 'Import 1 session');

  expect(storage.getRecords('sessions')).toMatchObject([{ actualSec: 5400 }]);
});

test('imports with the column and the mode that the user picks', async () => {
  const { storage } = await openScreen('/import');
  await chooseCsvFile('day,sat', '2025-04-20,0:20:00');

  await pickOption('Meditate');
  await pressAndWait(services, 'Columns');
  await pressAndWait(services, 'Length');
  await pickOption('sat');
  await pressAndWait(services, 'Done');
  await pressAndWait(services, 'Import 1 session');

  expect(storage.getRecords('sessions')).toMatchObject([{ mode: 'meditate', actualSec: 1200 }]);
});

test.each([
  ['Start date', 'Timestamp', '2025-04-21 09:00', '2025-04-21T13:00:00.000Z'],
  ['Form timestamp', 'None', '2025-04-20 09:00', '2025-04-20T16:00:00.000Z'],
])('a form imports with %s set to %s', async (role, columnName, timestamp, expectedStartedAt) => {
  const { storage } = await openScreen('/import');
  await chooseCsvFile('Timestamp,Date,Minutes', `${timestamp},2025-04-20,30`);

  await pressAndWait(services, 'Columns');
  await pressAndWait(services, role);
  await pickOption(columnName);
  await pressAndWait(services, 'Done');
  await pressAndWait(services, 'Import 1 session');

  expect(storage.getRecords('sessions')).toMatchObject([{ startedAt: expectedStartedAt }]);
});

test('hides the mapping while it stores the sessions', async () => {
  await openScreen('/import');
  await chooseCsvFile('date,minutes', '2025-04-20,25');

  await pressButton('Import 1 session');

  expect(screen.getByText('Importing…')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Meditate' })).toBeNull();
});

describe('Back during an import', () => {
  async function leaveImport({ isDiskFull }: { isDiskFull: boolean }) {
    const application = await openScreen('/import');
    await chooseCsvFile(GOODTIME_HEADER, ...ROWS);
    await pressButton('Import 2 sessions');
    await pressButton('Back');
    services.database.isDiskFull = isDiskFull;
    await advanceTime(services, 0);
    return application;
  }

  test('lets it finish', async () => {
    const { storage } = await leaveImport({ isDiskFull: false });

    expect(storage.getRecords('sessions')).toHaveLength(2);
  });

  test('still shows its failure', async () => {
    const showAlert = jest.spyOn(Alert, 'alert');

    await leaveImport({ isDiskFull: true });

    expect(showAlert).toHaveBeenCalledWith(
      'Your data',
      'The import failed, and your history is unchanged. Free up some storage and try again.',
    );
  });
});

test('announces the badges that an import earns', async () => {
  await openScreen('/import');
  await chooseCsvFile(GOODTIME_HEADER, ...ROWS);

  await pressAndWait(services, 'Import 2 sessions');

  expect(screen.getByText(/new badge/i)).toBeOnTheScreen();
});

const FOREST_CSV = [
  FOREST_HEADER,
  '2025-04-20 08:00,2025-04-20 08:40,,,Cedar,True',
  '2025-04-21 08:00,2025-04-21 08:09,,,Cedar,False',
].join('\n');

async function previewForestFile() {
  await openScreen('/import');
  await chooseCsvFile(FOREST_CSV);
}

test('previews completed and abandoned time separately', async () => {
  await previewForestFile();

  expect(screen.getByText('40 min')).toBeOnTheScreen();
  expect(screen.getByText('9 min')).toBeOnTheScreen();
});

test('a picked backup replaces the preview with a pointer to Restore', async () => {
  await previewForestFile();
  services.files.fileToPick = { name: 'backup.fbk', bytes: Buffer.from('FBK1') };

  await pressAndWait(services, 'Choose another file');

  expect(screen.getByRole('alert')).toHaveTextContent(/“backup.fbk” is a backup.*Use Restore/);
  expect(screen.queryByText('Forest')).toBeNull();
});
