import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSessionAt } from '../../builders/history';
import { buildUuid } from '../../builders/records';
import { pressControl, typeText } from '../../harness/operate-controls';
import { pressButton, renderWithSessions, runAndFlush } from '../../harness/render-app';

const SESSION = buildSessionAt('2026-06-15T07:00-04:00', { preClarity: 1 });
const ROW_LABEL = 'Focus, 25 min, 7:00 AM';

async function openSession() {
  const renderedApp = await renderWithSessions([SESSION], '/history');
  await pressButton(ROW_LABEL);
  return renderedApp;
}

describe('the session detail', () => {
  test('saves a note, which the list then shows', async () => {
    await openSession();

    await typeText('Note', 'Quiet morning');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: ROW_LABEL })).toHaveTextContent(/Quiet morning/);
  });

  test('changes the mode, the start and the length', async () => {
    await openSession();

    await pressControl('radio', 'Meditate');
    await typeText('Start time', '06:30');
    await typeText('Minutes', '45');
    await pressButton('Save');

    expect(screen.getByLabelText('Meditate, 45 min, 6:30 AM')).toBeOnTheScreen();
  });

  test('keeps an abandoned session', async () => {
    const { application } = await renderWithSessions(
      [{ ...SESSION, status: 'abandoned', plannedSec: 5400 }],
      `/sessions/${SESSION.id}`,
    );

    await pressButton('Keep 25 min');

    expect(application.storage.getRecord('sessions', SESSION.id)!.status).toBe('completed');
  });

  test('removes a check-in that is stepped below 1', async () => {
    const { application } = await openSession();

    await pressButton('Decrease Before');
    await pressButton('Save');

    expect(application.storage.getRecord('sessions', SESSION.id)!.preClarity).toBeUndefined();
  });

  test('adds a missing check-in', async () => {
    const { application } = await openSession();

    await pressButton('Increase After');
    await pressButton('Save');

    expect(application.storage.getRecord('sessions', SESSION.id)!.postClarity).toBe(1);
  });

  test('says why a note of 501 characters cannot be saved', async () => {
    await openSession();

    await typeText('Note', 'a'.repeat(501));

    expect(screen.getByText('Use at most 500 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the typed note when the write fails', async () => {
    const { services } = await openSession();
    await typeText('Note', 'Quiet morning');
    services.database.isDiskFull = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quiet morning');
  });

  test('asks before it discards a typed note', async () => {
    await openSession();
    await typeText('Note', 'Quiet morning');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('shows an error when the session does not exist', async () => {
    await renderWithSessions([], `/sessions/${buildUuid()}`);

    expect(screen.getByText('Session not found')).toBeOnTheScreen();
  });
});

describe('a deletion', () => {
  test('on the detail screen returns to History without the session', async () => {
    await openSession();

    await pressButton('Delete session');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('on the detail screen can be undone in History', async () => {
    await openSession();
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: ROW_LABEL })).toBeOnTheScreen();
  });

  test('is named beside Undo', async () => {
    await openSession();

    await pressButton('Delete session');

    expect(screen.getByText('Deleted Focus, 25 min')).toBeOnTheScreen();
    expect(screen.getByText('Today, 7:00 AM')).toBeOnTheScreen();
  });

  test('can be undone after opening another session', async () => {
    await renderWithSessions([SESSION, buildSessionAt('2026-06-15T08:00-04:00')], '/history');
    await pressButton(ROW_LABEL);
    await pressButton('Delete session');
    await pressButton('Focus, 25 min, 8:00 AM');
    await pressButton('Back');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: ROW_LABEL })).toBeOnTheScreen();
  });

  test('is final once the user leaves History', async () => {
    await openSession();
    await pressButton('Delete session');

    await pressControl('tab', 'Settings');
    await pressControl('tab', 'History');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('is offered to a screen reader as an action of the row', async () => {
    const { application } = await renderWithSessions([SESSION], '/history');

    await runAndFlush(() =>
      fireEvent(screen.getByLabelText(ROW_LABEL), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );

    expect(application.storage.getRecords('sessions')).toEqual([]);
  });
});

describe('a swipe', () => {
  function swipeRow(translationX: number, finalState: State = State.END) {
    return runAndFlush(() => {
      fireGestureHandler(getByGestureTestId(`swipe-${SESSION.id}`), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: finalState, translationX },
      ]);
      // A worklet calls back through a microtask, and the route renderer fakes those.
      jest.runAllTicks();
    });
  }

  test.each([
    [-120, 0],
    [-119, 1],
  ])('of %i dp leaves %i sessions', async (translationX, expected) => {
    const { application } = await renderWithSessions([SESSION], '/history');

    await swipeRow(translationX);

    expect(application.storage.getRecords('sessions')).toHaveLength(expected);
  });

  test('that the system cancels deletes nothing', async () => {
    const { application } = await renderWithSessions([SESSION], '/history');

    await swipeRow(-200, State.CANCELLED);

    expect(application.storage.getRecords('sessions')).toEqual([SESSION]);
  });

  test('whose deletion fails shows an error', async () => {
    const { services } = await renderWithSessions([SESSION], '/history');
    services.database.isDiskFull = true;

    await swipeRow(-200);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });
});
