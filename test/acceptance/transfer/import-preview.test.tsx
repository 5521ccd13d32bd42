import { screen } from 'expo-router/testing-library';

import { FOREST_HEADER } from '../../builders/transfer';
import { createFakeServices } from '../../harness/fake-services';
import { advanceTime, pressButton, renderApp } from '../../harness/render-app';

const FOREST_CSV = [
  FOREST_HEADER,
  '2025-04-20 08:00,2025-04-20 08:40,,,Cedar,True',
  '2025-04-21 08:00,2025-04-21 08:09,,,Cedar,False',
].join('\n');

async function previewForestFile() {
  const services = createFakeServices();
  await renderApp(services, '/import');
  services.files.fileToPick = { name: 'trees.csv', bytes: Buffer.from(FOREST_CSV) };
  await pressButton('Choose a CSV file');
  await advanceTime(services, 0);
  return services;
}

test('previews completed and abandoned time apart', async () => {
  await previewForestFile();

  expect(screen.getByText('40 min')).toBeOnTheScreen();
  expect(screen.getByText('9 min')).toBeOnTheScreen();
});

test('a picked backup replaces the preview with a pointer to Restore', async () => {
  const services = await previewForestFile();
  services.files.fileToPick = { name: 'backup.fbk', bytes: Buffer.from('FBK1') };

  await pressButton('Choose another file');
  await advanceTime(services, 0);

  expect(screen.getByRole('alert')).toHaveTextContent(/“backup.fbk” is a backup.*Use Restore/);
  expect(screen.queryByText('Forest')).toBeNull();
});
