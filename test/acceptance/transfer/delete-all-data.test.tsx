import { fireEvent, screen } from 'expo-router/testing-library';

import { buildSession } from '../../builders/records';
import type { FakeDatabase } from '../../fakes/fake-database';
import { createSeededServices } from '../../harness/launch-with-data';
import { advanceUiTimers, holdButton } from '../../harness/operate-controls';
import { pressButton, renderApp, renderWithSessions, runAndFlush } from '../../harness/render-app';

async function openDialogWithTwoSessions() {
  const { application } = await renderWithSessions([buildSession(), buildSession()], '/settings');
  await pressButton('Delete all data');
  return application;
}

test('says how many sessions will be lost', async () => {
  await openDialogWithTwoSessions();

  expect(screen.getByText(/^You will lose 2 sessions\./)).toBeOnTheScreen();
});

test('"Back up first" opens the backup form', async () => {
  await openDialogWithTwoSessions();

  await pressButton('Back up first');

  expect(screen.getByLabelText('Confirm password')).toBeOnTheScreen();
});

test('a tap deletes nothing', async () => {
  const { storage } = await openDialogWithTwoSessions();

  await pressButton('Hold to delete');
  await advanceUiTimers(5000);

  expect(storage.getRecords('sessions')).toHaveLength(2);
});

test('two short holds delete nothing', async () => {
  const { storage } = await openDialogWithTwoSessions();

  await holdButton('Hold to delete', 1400);
  await holdButton('Hold to delete', 1400);

  expect(storage.getRecords('sessions')).toHaveLength(2);
});

test('a hold of 1.5 seconds deletes the sessions', async () => {
  const { storage } = await openDialogWithTwoSessions();

  await holdButton('Hold to delete', 1500);

  expect(storage.getRecords('sessions')).toEqual([]);
});

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('%s confirms without a hold', async (_screenReader, eventName) => {
  const { storage } = await openDialogWithTwoSessions();
  const button = screen.getByRole('button', { name: 'Hold to delete' });

  await runAndFlush(() =>
    fireEvent(button, eventName, { nativeEvent: { actionName: 'activate' } }),
  );

  expect(storage.getRecords('sessions')).toEqual([]);
});

describe.each([
  ['an invalid row', (database: FakeDatabase) => database.tables.get('sessions')?.set('a', '{')],
  ['a corrupt file', (database: FakeDatabase) => (database.isCorrupt = true)],
])('with %s', (_damage, damageDatabase) => {
  async function openDialogWithDamage() {
    const services = await createSeededServices({ sessions: [buildSession()] });
    damageDatabase(services.database);
    await renderApp(services, '/settings');
    await pressButton('Delete all data');
  }

  test('says that the damaged records will be lost too', async () => {
    await openDialogWithDamage();

    expect(screen.getByText(/^You will lose 1 session, and the damaged records/)).toBeOnTheScreen();
  });

  test('deletes all data', async () => {
    await openDialogWithDamage();

    await holdButton('Hold to delete');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});
