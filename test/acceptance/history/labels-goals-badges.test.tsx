import { screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { updateSettings } from '../../../src/application/settings/update-settings';
import { HOUR_MS } from '../../../src/domain/time/units';
import { buildSessionAt } from '../../builders/history';
import { buildSession } from '../../builders/records';
import { createSeededServices } from '../../harness/launch-with-data';
import { adjustControl, pressControl, typeText } from '../../harness/operate-controls';
import {
  pressButton,
  renderApp,
  renderWithSessions,
  runAndFlush,
  suspendApp,
} from '../../harness/render-app';

test('a label that is created on the mode’s screen titles the session', async () => {
  await renderApp(await createSeededServices({ settings: { checkinsOn: false } }), '/focus');
  await pressButton('Label');
  await typeText('New label', ' Thesis ');
  await pressButton('Create label');

  await pressButton('Start');

  expect(screen.getByRole('header', { name: 'Thesis' })).toBeOnTheScreen();
});

test('a label that is created during the session titles it', async () => {
  await renderApp(await createSeededServices({ settings: { checkinsOn: false } }), '/focus');
  await pressButton('Start');
  await pressButton('Label');
  await typeText('New label', 'Thesis');

  await pressButton('Create label');

  expect(screen.getByRole('header', { name: 'Thesis' })).toBeOnTheScreen();
});

test('editing a label opens no second modal', async () => {
  await renderWithSessions([buildSession({ label: 'Thesis' })], '/focus');
  await pressButton('Label');

  await pressButton('Edit Thesis');

  expect(screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible)).toHaveLength(1);
});

test('the label of an open session follows its merge into another', async () => {
  const session = buildSession({ label: 'Thesis' });
  await renderWithSessions([session, buildSession({ label: 'Book' })], `/sessions/${session.id}`);
  await pressButton('Label');
  await pressButton('Edit Thesis');
  await typeText('Name', 'book');

  await pressButton('Merge');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Label' })).toHaveAccessibilityValue({ text: 'Book' });
});

test('a goal that is set in Settings shows on its mode’s screen', async () => {
  await renderWithSessions(
    [buildSessionAt('2026-06-15T07:00-04:00', { actualSec: 600 })],
    '/settings',
  );
  await pressButton('Daily goals');
  await adjustControl('Focus', 'increment');
  await pressButton('Close');

  await pressControl('tab', 'Focus');

  expect(screen.getByText('10 min of 15 min today')).toBeOnTheScreen();
});

test('History announces the badges of a manual entry', async () => {
  await renderWithSessions([], '/history');
  await pressButton('Add a session');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: '2 new badges' })).toBeOnTheScreen();
});

test('the next streak badge counts the current streak and not the longest', async () => {
  const sessions = ['01', '02', '03', '15'].map((day) =>
    buildSessionAt(`2026-06-${day}T07:00-04:00`),
  );

  await renderWithSessions(sessions, '/badges');

  expect(screen.getByRole('button', { name: /^Next: Sprout.* 1 of 5 days$/ })).toBeOnTheScreen();
});

test('the summary shows the badges that the session earned', async () => {
  const { application, services } = await renderWithSessions([], '/meditate');
  await runAndFlush(() => updateSettings(application, { checkinsOn: false }));

  await pressButton('Start');
  await suspendApp(services, HOUR_MS);
  await pressButton(/new badges$/);

  expect(screen.getByText('Pebble')).toBeOnTheScreen();
  expect(screen.getByText('Complete your first meditation.')).toBeOnTheScreen();
});

describe('the badge grid', () => {
  test('shows the unlock date in the time zone of the session that earned the badge', async () => {
    await renderWithSessions(
      [buildSessionAt('2026-06-01T07:00+09:00', { actualSec: 3600 })],
      '/badges',
    );

    const [, gridTile] = screen.getAllByRole('button', { name: /^First Drop/ });
    expect(gridTile).toHaveTextContent(/Jun 1, 2026/);
  });

  test('opens a locked badge on its rule and progress', async () => {
    await renderWithSessions(
      [buildSessionAt('2026-06-14T07:00-04:00', { actualSec: 5700 })],
      '/badges',
    );

    await pressButton(/^Trickle/);

    expect(screen.getByText('Practice for 3 hours in total.')).toBeOnTheScreen();
    expect(screen.getByText('Locked. So far: 1 h 35 min of 3 h')).toBeOnTheScreen();
  });
});
