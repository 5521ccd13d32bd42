import { screen } from 'expo-router/testing-library';

import { replaceLabel } from '../../../src/application/history/labels';
import { buildSessionAt } from '../../builders/history';
import { pressControl, typeText } from '../../harness/operate-controls';
import { pressButton, renderWithSessions, runAndFlush } from '../../harness/render-app';

// The clock shows 09:00 on Monday 2026-06-15.
const PROJECT_SESSIONS = [
  buildSessionAt('2026-06-15T08:00-04:00', { actualSec: 600, mode: 'meditate' }),
  buildSessionAt('2026-06-15T06:00-04:00', { actualSec: 3600, label: 'Thesis' }),
  buildSessionAt('2026-06-14T07:00-04:00', { actualSec: 1500, label: 'Piano', note: 'Étude' }),
  buildSessionAt('2026-06-09T07:00-04:00', { actualSec: 1200, label: 'Thesis' }),
];

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+:\d\d [AP]M/ })
    .map(({ props }) => props.accessibilityLabel as string);
}

test('a label filter governs every figure but the streak', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');

  await pressButton('Label');
  await pressControl('radio', 'Thesis');

  expect(screen.getByLabelText('This week: 1 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mon, Jun 15: 1 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('All time: 1 h 20 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 30 days: 2 of 30 days, 1 h 20 min')).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['Thesis, 1 h, 6:00 AM, Focus']);
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
});

test('a label filter ends when its label is renamed', async () => {
  const { application } = await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton('Label');
  await pressControl('radio', 'Thesis');

  await runAndFlush(() => replaceLabel(application, 'Thesis', 'Book'));

  expect(screen.getByLabelText('This week: 1 h 10 min')).toBeOnTheScreen();
});

test('a deleted session is named by its label', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton(/^Thesis, 1 h/);

  await pressButton('Delete session');

  expect(screen.getByText('Deleted Thesis, 1 h')).toBeOnTheScreen();
});

test('the previous period has its time per label', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');

  await pressButton('Previous period');

  expect(screen.getByLabelText('Piano: 25 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thesis: 20 min')).toBeOnTheScreen();
});

test('a tap on a bar lists its sessions', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressControl('radio', 'Month');

  await pressButton('Tue, Jun 9: 20 min');

  expect(listRowLabels()).toEqual(['Thesis, 20 min, 7:00 AM, Focus']);
});

test("a heatmap cell leads to its day's sessions", async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton(/^Sun, Jun 14, 2026/);

  await pressButton("Show this day's sessions");

  expect(listRowLabels()).toEqual(['Piano, 25 min, 7:00 AM, Focus']);
});

test("the chart ignores a second tap after a heatmap's callout has scrolled to it", async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton(/^Mon, Jun 15, 2026/);
  await runAndFlush(() => jest.advanceTimersByTime(1000));

  await pressButton("Show this day's sessions");

  expect(screen.getByLabelText('Tue, Jun 16: 0 min')).toHaveStyle({ pointerEvents: 'none' });
});

test('the year grid ignores a second tap after a callout has closed', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton(/^Mon, Jun 15, 2026/);
  await runAndFlush(() => jest.advanceTimersByTime(1000));
  const [grid] = screen.getAllByTestId('week-grid', { includeHiddenElements: true });
  expect(grid).not.toHaveStyle({ pointerEvents: 'none' });

  await pressButton('Close');

  expect(grid).toHaveStyle({ pointerEvents: 'none' });
});

test('a row of All sessions ignores a tap after a deletion has moved it', async () => {
  const { application } = await renderWithSessions(PROJECT_SESSIONS, '/sessions');
  await runAndFlush(() => jest.advanceTimersByTime(1000));

  await runAndFlush(() => application.sessionDeletion.deleteSession(PROJECT_SESSIONS[0]!.id));

  expect(screen.getByLabelText(/^Thesis, 1 h/)).toHaveStyle({ pointerEvents: 'none' });
});

test('All sessions keeps the mode filter', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressControl('radio', 'Meditate');

  await pressButton('All sessions');

  expect(listRowLabels()).toEqual(['Meditate, 10 min, 8:00 AM']);
});

test('All sessions keeps the filter for sessions without a label', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton('Label');
  await pressControl('radio', 'No label');

  await pressButton('All sessions');

  expect(listRowLabels()).toEqual(['Meditate, 10 min, 8:00 AM']);
});

test('a search finds a note of another week', async () => {
  await renderWithSessions(PROJECT_SESSIONS, '/history');
  await pressButton('Search sessions');

  await typeText('Search notes and labels', 'etude');

  expect(listRowLabels()).toEqual(['Piano, 25 min, 7:00 AM, Focus']);
});
