import { screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { buildSessionAt } from '../../builders/history';
import { buildSession } from '../../builders/records';
import { createSeededServices } from '../../harness/launch-with-data';
import { adjustControl, pressControl, typeText } from '../../harness/operate-controls';
import { pressButton, renderApp, renderWithSessions } from '../../harness/render-app';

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
