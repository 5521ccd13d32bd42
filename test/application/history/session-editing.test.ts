import { loadHistoryStats } from '../../../src/application/history/history-stats';
import { addManualSession, editSession } from '../../../src/application/history/session-editing';
import type { SessionDraft } from '../../../src/domain/history/manual-session';
import { buildSessionAt, parseDay } from '../../builders/history';
import { buildSession } from '../../builders/records';
import { launchWithData } from '../../harness/launch-with-data';

const DRAFT: SessionDraft = {
  mode: 'meditate',
  day: parseDay('2026-06-13'),
  minuteOfDay: 7 * 60,
  durationMin: 30,
  note: '',
};

describe('editing a session', () => {
  test('replaces the note and the check-ins, and marks the record as newer', async () => {
    const session = buildSessionAt('2026-06-01T07:00Z', { preClarity: 4, postClarity: 6 });
    const application = await launchWithData({ sessions: [session] });

    await editSession(application, session.id, { note: 'Calm', postClarity: 9 });

    expect(application.storage.getRecords('sessions')).toEqual([
      {
        ...session,
        note: 'Calm',
        preClarity: undefined,
        postClarity: 9,
        updatedAt: '2026-06-15T13:00:00.000Z',
      },
    ]);
  });

  test('rejects a note of 501 characters', async () => {
    const session = buildSession();
    const application = await launchWithData({ sessions: [session] });

    await expect(editSession(application, session.id, { note: 'a'.repeat(501) })).rejects.toThrow(
      'noteTooLong',
    );
  });
});

describe('adding a session manually', () => {
  test('repairs a streak', async () => {
    const application = await launchWithData({
      sessions: [buildSessionAt('2026-06-12T07:00Z'), buildSessionAt('2026-06-14T07:00Z')],
    });

    await addManualSession(application, DRAFT);

    expect((await loadHistoryStats(application)).longestStreak).toBe(3);
  });

  test('rejects a date in the future', async () => {
    const application = await launchWithData();

    await expect(
      addManualSession(application, { ...DRAFT, day: parseDay('2026-06-16') }),
    ).rejects.toThrow('draft has invalid fields: minuteOfDay');
  });
});
