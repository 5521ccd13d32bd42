import fc from 'fast-check';

import { editSession } from '../../../../src/application/history/session-editing';
import { getUserData } from '../../../../src/application/transfer/user-data';
import { normalizeLabel } from '../../../../src/domain/history/labels';
import { MODES, type Session } from '../../../../src/domain/session/session';
import { clampSessionTimes } from '../../../../src/domain/validation/incoming-session';
import { presetArbitrary } from '../../../builders/arbitraries';
import { buildMix, buildSession } from '../../../builders/records';
import { noteArbitrary } from '../../../builders/transfer';
import { createBackupBytes, restoreBytes } from '../../../harness/backup-bytes';
import { launchWithData, type StoredData } from '../../../harness/launch-with-data';

const FIRST_INSTANT = '0001-01-01T00:00:00.000Z';
const LAST_INSTANT = '9999-12-31T23:59:59.999Z';

const instantArbitrary = fc.oneof(
  fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
  fc.constantFrom(FIRST_INSTANT, LAST_INSTANT),
  fc
    .date({ min: new Date(FIRST_INSTANT), max: new Date(LAST_INSTANT), noInvalidDate: true })
    .map((date) => date.toISOString()),
);
const clarityArbitrary = fc.option(fc.integer({ min: 1, max: 10 }), { nil: undefined });

/** Includes the extreme values that only version 1 accepted. */
const storedSessionArbitrary = fc
  .record({
    mode: fc.constantFrom(...MODES),
    presetId: fc.option(fc.uuid(), { nil: undefined }),
    startedAt: instantArbitrary,
    endedAt: instantArbitrary,
    utcOffsetMin: fc.oneof(fc.constantFrom(-1080, 1080), fc.integer({ min: -1080, max: 1080 })),
    plannedSec: fc.option(fc.integer({ min: 1 }), { nil: undefined }),
    actualSec: fc.nat(),
    status: fc.constantFrom('completed', 'abandoned'),
    preClarity: clarityArbitrary,
    postClarity: clarityArbitrary,
    note: fc.oneof(noteArbitrary, fc.constant('unpaired \ud83d')),
    label: noteArbitrary.map(normalizeLabel),
    device: fc.constantFrom('phone', 'tablet', 'watch'),
    updatedAt: instantArbitrary,
  })
  .map((fields): Session => ({ ...buildSession(), ...fields }));

const storedDataArbitrary: fc.Arbitrary<StoredData> = fc.record({
  sessions: fc.array(storedSessionArbitrary, { minLength: 10, maxLength: 30 }),
  presets: fc.array(presetArbitrary),
  mixes: fc
    .array(noteArbitrary)
    .map((texts) =>
      texts.map((text, index) => buildMix({ name: `${index} ${text.slice(0, 30)}.` })),
    ),
  settings: fc.record({
    dayStartHour: fc.nat(23),
    bellVolume: fc.nat(100),
    dailyGoalMin: fc.record({ focus: fc.integer({ min: 1, max: 720 }) }),
    analyticsOn: fc.boolean(),
  }),
});

test.each(['merge', 'replace'] as const)(
  'any stored data round-trips through a backup and %s on a new phone',
  async (mode) => {
    const property = fc.asyncProperty(storedDataArbitrary, async (data) => {
      const source = await launchWithData(data);
      const target = await launchWithData();

      await restoreBytes(target, await createBackupBytes(data), mode);

      expect(getUserData(target.storage)).toEqual({
        ...getUserData(source.storage),
        sessions: data.sessions?.map(clampSessionTimes),
      });
    });
    await fc.assert(property, { seed: 504, numRuns: 20 });
  },
);

test('an edit of a session with the last possible updatedAt round-trips through a backup', async () => {
  const session = buildSession({ updatedAt: LAST_INSTANT });
  const source = await launchWithData({ sessions: [session] });
  const target = await launchWithData();
  await editSession(source, session.id, { note: 'Calm' });

  await restoreBytes(target, await createBackupBytes(getUserData(source.storage)), 'merge');

  expect(target.storage.getRecords('sessions')).toMatchObject([{ note: 'Calm' }]);
});

test('Merge keeps an edit of a session whose updatedAt was far in the future', async () => {
  const session = buildSession({ updatedAt: '2150-01-01T00:00:00.000Z' });
  const source = await launchWithData({ sessions: [session] });
  const target = await launchWithData({ sessions: [session] });
  await editSession(source, session.id, { note: 'Calm' });

  await restoreBytes(target, await createBackupBytes(getUserData(source.storage)), 'merge');
  await restoreBytes(target, await createBackupBytes({ sessions: [session] }), 'merge');

  const updatedAt = new Date(source.services.clock.getNowMs()).toISOString();
  expect(target.storage.getRecords('sessions')).toEqual([{ ...session, note: 'Calm', updatedAt }]);
});

test('a backup of a database with an invalid row restores the other rows', async () => {
  const session = buildSession();
  const bytes = await createBackupBytes({ sessions: [buildSession({ postClarity: 99 }), session] });
  const target = await launchWithData();

  await restoreBytes(target, bytes, 'replace');

  expect(target.storage.getRecords('sessions')).toEqual([session]);
});

test('Replace deletes an invalid stored row', async () => {
  const session = buildSession();
  const target = await launchWithData({ sessions: [buildSession({ postClarity: 99 })] });

  await restoreBytes(target, await createBackupBytes({ sessions: [session] }), 'replace');

  expect(await target.services.database.readRows('sessions', '', 9)).toMatchObject([
    { id: session.id },
  ]);
});

test('a history of several batches round-trips', async () => {
  const sessions = Array.from({ length: 2500 }, () => buildSession({ note: 'Café 🙂' }));
  const application = await launchWithData();

  await restoreBytes(application, await createBackupBytes({ sessions }), 'merge');

  expect(application.storage.getRecords('sessions')).toEqual(sessions);
});
