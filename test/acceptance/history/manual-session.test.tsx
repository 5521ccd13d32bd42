import { screen } from 'expo-router/testing-library';
import { Button } from 'react-native';

import type { DateTimePickerProps } from '../../../src/services/date-time-picker';
import { buildSessionAt } from '../../builders/history';
import { createFakeServices } from '../../harness/fake-services';
import { pressControl, typeText } from '../../harness/operate-controls';
import { pressButton, renderWithSessions } from '../../harness/render-app';

const SESSION = buildSessionAt('2026-06-15T07:00-04:00');

describe('adding a session manually', () => {
  test('lists it under its date', async () => {
    await renderWithSessions([], '/history');
    await pressButton('Add a session');

    await pressControl('radio', 'Meditate');
    await typeText('Date', '2026-06-10');
    await typeText('Start time', '23:30');
    await typeText('Minutes', '45');
    await pressButton('Save');
    await pressButton('Previous period');

    expect(screen.getByText('Wed, Jun 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meditate, 45 min, 11:30 PM')).toBeOnTheScreen();
  });

  test('confirms it under a filter that hides its row', async () => {
    await renderWithSessions([SESSION], '/history');
    await pressControl('radio', 'Breathe');
    await pressButton('Add a session');

    await pressButton('Save');

    expect(screen.getByText('Added Focus, 20 min')).toBeOnTheScreen();
  });

  test('names the session that it overlaps', async () => {
    await renderWithSessions([], '/history');
    await pressButton('Add a session');
    await pressButton('Save');

    await pressButton('Add a session');

    expect(screen.getByText(/^This overlaps Focus, 20 min \(Today, 8:40 AM\)/)).toBeOnTheScreen();
  });

  test('saves an overlapping session on request', async () => {
    const { application } = await renderWithSessions([SESSION], '/sessions/new');
    await typeText('Start time', '07:10');

    await pressButton('Save anyway');

    expect(application.storage.getRecords('sessions')).toHaveLength(2);
  });

  test('a longer duration moves the suggested start back', async () => {
    await renderWithSessions([], '/sessions/new');

    await typeText('Minutes', '45');

    expect(screen.getByLabelText('Start time')).toHaveDisplayValue('08:15');
  });

  test('shows an error when the system picker fails to open', async () => {
    function FailingPicker({ label, onError }: DateTimePickerProps) {
      return (
        <Button
          title={label}
          accessibilityLabel={label}
          onPress={() => onError(new Error('no activity'))}
        />
      );
    }
    await renderWithSessions([], '/sessions/new', {
      ...createFakeServices(),
      DateTimePicker: FailingPicker,
    });

    await pressButton('Date');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
  });

  test('says why a session that ends in the future cannot be saved', async () => {
    await renderWithSessions([], '/sessions/new');

    await typeText('Start time', '08:50');

    expect(screen.getByRole('alert')).toHaveTextContent(/would end in the future/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
