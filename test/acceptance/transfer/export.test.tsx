import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '../../../src/domain/time/units';
import { buildSession } from '../../builders/records';
import type { FakeServices } from '../../harness/fake-services';
import { createSeededServices, type StoredData } from '../../harness/launch-with-data';
import { pressControl, typeText } from '../../harness/operate-controls';
import { pressButton, renderApp, suspendApp } from '../../harness/render-app';
import { pressAndWait } from './press-and-wait';

let services: FakeServices;

async function openScreen(url: string, data?: StoredData) {
  services = await createSeededServices(data);
  return renderApp(services, url);
}

test('quotes a note that has a comma and a quote', async () => {
  await openScreen('/export', { sessions: [buildSession({ note: 'Calm, "very"' })] });

  await pressAndWait(services, 'Share');

  expect(Buffer.from(services.files.getLastSharedFile().bytes).toString()).toContain(
    ',"Calm, ""very"""\r\n',
  );
});

test('says that a range is empty', async () => {
  await openScreen('/export', { sessions: [buildSession()] });
  await pressButton('Dates');
  await pressControl('radio', 'Custom');
  await typeText('To', '2026-01-31');

  await pressAndWait(services, 'Share');

  expect(screen.getByRole('alert')).toHaveTextContent(/There are no sessions on these dates/);
});

test('“30 days” ends on the day of the export', async () => {
  await openScreen('/export', { sessions: [buildSession()] });
  await pressButton('Dates');
  await pressControl('radio', '30 days');
  await suspendApp(services, 2 * DAY_MS);

  await pressAndWait(services, 'Share');

  expect(services.files.getLastSharedFile().name).toBe('focus-timer-2026-05-19-to-2026-06-17.csv');
});

test('counts the sessions of the selected label', async () => {
  await openScreen('/export', { sessions: [buildSession(), buildSession({ label: 'Thesis' })] });

  await pressButton('Label');
  await pressControl('radio', 'Thesis');

  expect(screen.getByText('1 session')).toBeOnTheScreen();
});

test('says that the disk is full', async () => {
  await openScreen('/export', { sessions: [buildSession()] });
  services.files.isDiskFull = true;

  await pressAndWait(services, 'Share');

  expect(screen.getByRole('alert')).toHaveTextContent(/Free up some storage/);
});

test('says that the file was saved', async () => {
  await openScreen('/export', { sessions: [buildSession()] });

  await pressAndWait(services, 'Save to device');

  expect(screen.getByText('File saved.')).toBeOnTheScreen();
});

async function openPdfExport(length: number) {
  await openScreen('/export', { sessions: Array.from({ length }, () => buildSession()) });
  await pressControl('radio', 'PDF');
}

function countSharedPages() {
  return services.files.sharedPdfs[0]?.html.match(/<section/g)?.length;
}

test.each([
  [3430, 100],
  [3431, 2],
])('a report of %i sessions has %i pages', async (sessionCount, pageCount) => {
  await openPdfExport(sessionCount);

  await pressAndWait(services, 'Share');

  expect(countSharedPages()).toBe(pageCount);
});

test('a long report lists every session on request', async () => {
  await openPdfExport(3431);
  await pressControl('switch', 'List every session');

  await pressAndWait(services, 'Share');

  expect(countSharedPages()).toBe(101);
});

test('shows activity while a report is printed', async () => {
  await openPdfExport(1);
  services.files.sharePdf = () => new Promise(() => undefined);

  await pressAndWait(services, 'Share');

  expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
});
