import {
  getKnownLabels,
  labelCurrentSession,
  replaceLabel,
  selectLabel,
} from '../../../src/application/history/labels';
import { startSetup } from '../../../src/application/session/start-session';
import { deleteAllData } from '../../../src/application/transfer/user-data';
import { DAY_MS } from '../../../src/domain/time/units';
import { buildQueuedCommand, buildSession } from '../../builders/records';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

function launchWithLabels(...labels: string[]) {
  return launchWithData({ sessions: labels.map((label) => buildSession({ label })) });
}

function getSessionLabels({ storage }: FakeApplication) {
  return storage
    .getRecords('sessions')
    .map(({ label }) => label)
    .sort();
}

async function startWithLabel(label: string) {
  const application = await launchWithData();
  await selectLabel(application, 'focus', label);
  await startSetup(application, 'focus');
  const session = { id: application.storage.getValue('activeSession')!.id, mode: 'focus' } as const;
  return { application, session };
}

async function finishSession({ services, sessionController }: FakeApplication) {
  services.clock.jumpTime(DAY_MS);
  await sessionController.refreshSession();
}

describe('the selected label', () => {
  test('is logged with the session', async () => {
    const { application } = await startWithLabel('Thesis');

    await finishSession(application);

    expect(getSessionLabels(application)).toEqual(['Thesis']);
  });

  test('is remembered for its mode after a relaunch', async () => {
    const application = await launchWithData();
    await selectLabel(application, 'meditate', 'Metta');

    const { storage } = await launchApplication(application.services);

    expect(storage.getValue('selectedLabels')).toEqual({ meditate: 'Metta' });
  });

  test('is used by a widget’s Start', async () => {
    const { application } = await startWithLabel('Thesis');
    const { services, sessionController, storage } = application;
    await finishSession(application);

    services.commandQueue.commands.push(buildQueuedCommand('start', services.clock.getNowMs()));
    await sessionController.refreshSession();

    expect(storage.getValue('activeSession')?.label).toBe('Thesis');
  });

  test('is listed before the logged labels until a session has it', async () => {
    const application = await launchWithLabels('Piano');

    await selectLabel(application, 'focus', 'Thesis');

    expect(getKnownLabels(application)).toEqual(['Thesis', 'Piano']);
  });

  test('is deleted with all data', async () => {
    const { application } = await startWithLabel('Thesis');

    await deleteAllData(application);

    expect(getKnownLabels(application)).toEqual([]);
  });

  test('cannot have 41 characters', async () => {
    await expect(selectLabel(await launchWithData(), 'focus', 'a'.repeat(41))).rejects.toThrow(
      '40',
    );
  });
});

describe('a label that is picked during the session', () => {
  test('is logged with it', async () => {
    const { application, session } = await startWithLabel('Thesis');

    await labelCurrentSession(application, session, 'Piano');
    await finishSession(application);

    expect(getSessionLabels(application)).toEqual(['Piano']);
  });

  test('is selected for the next session', async () => {
    const { application, session } = await startWithLabel('Thesis');

    await labelCurrentSession(application, session, 'Piano');

    expect(application.storage.getValue('selectedLabels')).toEqual({ focus: 'Piano' });
  });

  test('reaches a session that ended while the picker was open', async () => {
    const { application, session } = await startWithLabel('Thesis');
    application.services.clock.jumpTime(DAY_MS);

    await labelCurrentSession(application, session, 'Piano');

    expect(getSessionLabels(application)).toEqual(['Piano']);
  });
});

describe('replacing a label', () => {
  test.each([
    ['renames every spelling', 'Book', ['Book', 'Book', 'Piano']],
    ['merges it into an existing label', 'piano', ['Piano', 'Piano', 'Piano']],
    ['changes its letter case', 'THESIS', ['Piano', 'THESIS', 'THESIS']],
    ['removes it and keeps its sessions', undefined, ['Piano', undefined, undefined]],
  ])('%s', async (_name, newLabel, expected) => {
    const application = await launchWithLabels('Thesis', 'thesis', 'Piano');

    await replaceLabel(application, 'Thesis', newLabel);

    expect(getSessionLabels(application)).toEqual(expected);
  });

  test('renames it in the active session and the selection', async () => {
    const { application } = await startWithLabel('Thesis');

    await replaceLabel(application, 'Thesis', 'Book');

    expect(getKnownLabels(application)).toEqual(['Book']);
  });

  test('is an edit, so that a merge with an older backup keeps it', async () => {
    const session = buildSession({ label: 'Thesis', startedAt: '2026-01-01T00:00:00.000Z' });
    const application = await launchWithData({ sessions: [session] });

    await replaceLabel(application, 'Thesis', 'Book');

    const { updatedAt } = application.storage.getRecord('sessions', session.id)!;
    expect(Date.parse(updatedAt)).toBe(application.services.clock.getNowMs());
  });
});
