import type { Core } from '../../../src/application/core';
import { loadHistoryStats } from '../../../src/application/history/history-stats';
import { getBadgeName } from '../../../src/text/badges/badge-names';
import { buildSessionAt } from '../../builders/history';
import { buildSession } from '../../builders/records';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData } from '../../harness/launch-with-data';
import { completeSession } from '../../harness/launch-with-session';

async function loadUnlockDate(core: Core, badgeName: string) {
  const { badges } = await loadHistoryStats(core);
  return badges.find((badge) => getBadgeName(badge) === badgeName)?.unlockedAt;
}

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
