import type { Core } from '../../../src/application/core';
import { createApplication } from '../../../src/application/create-application';
import { loadHistoryStats } from '../../../src/application/history/history-stats';
import { addManualSession, editSession } from '../../../src/application/history/session-editing';
import { getToday } from '../../../src/application/history/today';
import { updateSettings } from '../../../src/application/settings/update-settings';
import type { SessionDraft } from '../../../src/domain/history/manual-session';
import { buildSessionAt, parseDay } from '../../builders/history';
import { buildSession } from '../../builders/records';
import { launchApplication } from '../../harness/launch-application';
import { createSeededServices, launchWithData } from '../../harness/launch-with-data';
import { completeSession } from '../../harness/launch-with-session';

const DRAFT: SessionDraft = {
  mode: 'meditate',
  day: parseDay('2026-06-13'),
  minuteOfDay: 7 * 60,
  durationMin: 30,
  note: '',
};

async function loadUnlockDate(core: Core, badgeName: string) {
  const { badges } = await loadHistoryStats(core);
  return badges.find(({ name }) => name === badgeName)?.unlockedAt;
}

describe('the statistics', () => {
  test('wait for the whole history right after launch', async () => {
    const services = await createSeededServices({
      sessions: Array.from({ length: 1200 }, () => buildSession()),
    });

    const stats = await loadHistoryStats(createApplication(services));

    expect(stats.modeTotals.focus.completedCount).toBe(1200);
  });

  test('are computed once while the history is unchanged', async () => {
    const application = await launchWithData({ sessions: [buildSession()] });

    expect(await loadHistoryStats(application)).toBe(await loadHistoryStats(application));
  });

  test('follow a change of the hour at which a day starts', async () => {
    const application = await launchWithData({
      sessions: [buildSessionAt('2026-06-12T22:00Z'), buildSessionAt('2026-06-14T01:00Z')],
    });
    await loadHistoryStats(application);

    await updateSettings(application, { dayStartHour: 4 });

    expect((await loadHistoryStats(application)).longestStreak).toBe(2);
  });

  test('count the hours before the start of a day as the day before', async () => {
    const application = await launchWithData();

    await updateSettings(application, { dayStartHour: 10 });

    expect(getToday(application)).toBe(parseDay('2026-06-14'));
  });
});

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

  test('refuses a note of 501 characters', async () => {
    const session = buildSession();
    const application = await launchWithData({ sessions: [session] });

    await expect(editSession(application, session.id, { note: 'a'.repeat(501) })).rejects.toThrow(
      'Use at most 500 characters',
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

  test('refuses a date in the future', async () => {
    const application = await launchWithData();

    await expect(
      addManualSession(application, { ...DRAFT, day: parseDay('2026-06-16') }),
    ).rejects.toThrow('draft has invalid fields: minuteOfDay');
  });
});

describe('deleting a session', () => {
  const session = buildSessionAt('2026-06-12T07:00Z', { note: 'Keep me', preClarity: 4 });

  test('locks the badge that it earned', async () => {
    const application = await launchWithData({ sessions: [session] });
    expect(await loadUnlockDate(application, 'Spark')).toBe('2026-06-12T07:25:00.000Z');

    await application.sessionDeletion.deleteSession(session.id);

    expect(await loadUnlockDate(application, 'Spark')).toBeUndefined();
  });

  test("moves the badge's date to the next session that earns it", async () => {
    const application = await launchWithData({
      sessions: [session, buildSessionAt('2026-06-14T07:00Z')],
    });

    await application.sessionDeletion.deleteSession(session.id);

    expect(await loadUnlockDate(application, 'Spark')).toBe('2026-06-14T07:25:00.000Z');
  });

  test('closes its pending summary', async () => {
    const application = await launchWithData();
    await completeSession(application, application.services);
    const { sessionId } = application.storage.getValue('sessionResult')!;

    await application.sessionDeletion.deleteSession(sessionId);

    expect(application.storage.getValue('sessionResult')).toBeUndefined();
  });

  test("keeps another session's pending summary", async () => {
    const application = await launchWithData({ sessions: [session] });
    await completeSession(application, application.services);

    await application.sessionDeletion.deleteSession(session.id);

    expect(application.storage.getValue('sessionResult')?.outcome).toBe('completed');
  });

  test('can be undone, which stores the same record', async () => {
    const application = await launchWithData({ sessions: [session] });
    await application.sessionDeletion.deleteSession(session.id);

    await application.sessionDeletion.undoDeletion();

    const { storage } = await launchApplication(application.services);
    expect(storage.getRecords('sessions')).toEqual([session]);
  });

  test('can be undone after a later deletion is undone', async () => {
    const sessions = [session, buildSession()];
    const { sessionDeletion, storage } = await launchWithData({ sessions });
    for (const { id } of sessions) await sessionDeletion.deleteSession(id);

    await sessionDeletion.undoDeletion();
    await sessionDeletion.undoDeletion();

    expect(sessions.map(({ id }) => storage.getRecord('sessions', id))).toEqual(sessions);
  });

  test('can still be undone after a failed undo', async () => {
    const application = await launchWithData({ sessions: [session] });
    await application.sessionDeletion.deleteSession(session.id);
    application.services.database.isDiskFull = true;

    await expect(application.sessionDeletion.undoDeletion()).rejects.toThrow('disk is full');

    expect(application.sessionDeletion.lastDeletedSession.get()).toEqual(session);
  });

  test('offers no undo when the deletion fails', async () => {
    const application = await launchWithData({ sessions: [session] });
    application.services.database.isDiskFull = true;

    await expect(application.sessionDeletion.deleteSession(session.id)).rejects.toThrow(
      'disk is full',
    );

    expect(application.sessionDeletion.lastDeletedSession.get()).toBeUndefined();
  });
});
