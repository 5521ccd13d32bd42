import fc from 'fast-check';

import type { Core } from '../../../../src/application/core';
import { createApplication } from '../../../../src/application/create-application';
import {
  importSessions,
  pickCsvFile,
  previewImport,
} from '../../../../src/application/transfer/import/import-sessions';
import { formatSessionCsv } from '../../../harness/format-session-csv';
import { historyArbitrary } from '../../../builders/history';
import { buildSession } from '../../../builders/records';
import { GOODTIME_HEADER } from '../../../builders/transfer';
import { createBackupBytes, restoreBytes } from '../../../harness/backup-bytes';
import { createSeededServices, launchWithData } from '../../../harness/launch-with-data';
import { describeRejection } from '../../../harness/transfer-text';

const ONE_ROW_CSV = `${GOODTIME_HEADER}\n2025-04-20T08:25,25,0,Café,,false,false`;
const TWO_ROW_CSV = `${ONE_ROW_CSV}\n2025-04-21T08:50,50,0,,,false,false`;

async function importText(core: Core, csvText: string) {
  return importSessions(core, (await previewImport(core, csvText)).sessions);
}

test('a preview writes nothing', async () => {
  const application = await launchWithData();

  await previewImport(application, ONE_ROW_CSV);

  expect(application.storage.getRecords('sessions')).toEqual([]);
});

test('a preview right after launch skips the stored sessions', async () => {
  const sessions = [buildSession()];
  const application = createApplication(await createSeededServices({ sessions }));

  const { skippedRows } = await previewImport(application, formatSessionCsv(sessions));

  expect(skippedRows).toEqual([{ line: 2, reason: 'already-stored' }]);
});

describe('a file of several batches', () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `${1_700_000_000 + index * 3600},25`);
  const LONG_CSV = ['start,minutes', ...rows].join('\n');

  test('reports a rising progress during its preview', async () => {
    const percentages: number[] = [];

    await previewImport(await launchWithData(), LONG_CSV, {
      onProgress: (fraction) => void percentages.push(Math.round(fraction * 100)),
    });

    expect(percentages).toEqual([33, 36, 66, 89]);
  });

  test('shows none of its sessions until all are stored', async () => {
    const application = await launchWithData();
    const { sessions } = await previewImport(application, LONG_CSV);
    const storedCounts = new Set<number>();
    const recordCount = () =>
      void storedCounts.add(application.storage.getRecords('sessions').length);
    application.storage.subscribe(recordCount);

    await importSessions(application, sessions, recordCount);

    expect([...storedCounts]).toEqual([0, 2500]);
  });
});

test('reads a character that spans two chunks of a file', async () => {
  const application = await launchWithData();
  const text = `a${'é'.repeat(50_000)}`;
  application.services.files.setTextToPick(text);

  expect((await pickCsvFile(application))?.text).toBe(text);
});

test('a newer export adds only its new rows, also after a time zone change', async () => {
  const application = await launchWithData();
  await importText(application, ONE_ROW_CSV);
  application.services.clock.utcOffsetMin = 540;

  expect(await importText(application, TWO_ROW_CSV)).toBe(1);
});

test('confirming one preview twice adds its sessions once', async () => {
  const application = await launchWithData();
  const { sessions } = await previewImport(application, TWO_ROW_CSV);

  const counts = await Promise.all([
    importSessions(application, sessions),
    importSessions(application, sessions),
  ]);

  expect(counts).toEqual([2, 0]);
});

test('merging a phone that imported the same file repeats no session', async () => {
  const [source, target] = [await launchWithData(), await launchWithData()];
  await importText(source, TWO_ROW_CSV);
  await importText(target, TWO_ROW_CSV);

  await restoreBytes(
    target,
    await createBackupBytes({ sessions: source.storage.getRecords('sessions') }),
    'merge',
  );

  expect(target.storage.getRecords('sessions')).toHaveLength(2);
});

test('an import on a full disk adds nothing', async () => {
  const application = await launchWithData();
  application.services.database.isDiskFull = true;

  await expect(importText(application, TWO_ROW_CSV)).rejects.toThrow('disk is full');

  expect(application.storage.getRecords('sessions')).toEqual([]);
});

describe('with 49,999 stored sessions', () => {
  async function launchBelowLimit() {
    const application = await launchWithData();
    const sessions = Array.from({ length: 49_999 }, () => buildSession());
    await application.storage.runTransaction((transaction) =>
      transaction.putRecords('sessions', sessions),
    );
    return application;
  }

  test('one more is imported', async () => {
    const application = await launchBelowLimit();

    await expect(importText(application, ONE_ROW_CSV)).resolves.toBe(1);
  });

  test('two more are rejected', async () => {
    const application = await launchBelowLimit();

    expect(await describeRejection(previewImport(application, TWO_ROW_CSV))).toContain(
      '50,001 sessions',
    );
  });
});

test.each([
  ['in Latin-1', Buffer.from(ONE_ROW_CSV, 'latin1'), 'Save it as UTF-8'],
  ['in UTF-16', Buffer.from(`\ufeff${ONE_ROW_CSV}`, 'utf16le'), 'Save it as UTF-8'],
  ['that is a backup', Buffer.from('FBK1\x01\xff', 'latin1'), 'Use Restore'],
  ['of more than 32 MiB', new Uint8Array(32 * 1024 * 1024 + 1), 'The limit is 32 MB.'],
])('rejects a file %s', async (_case, bytes, message) => {
  const application = await launchWithData();
  application.services.files.fileToPick = { name: 'log.csv', bytes };

  expect(await describeRejection(pickCsvFile(application))).toContain(message);
});

test('importing twice equals importing once', async () => {
  const property = fc.asyncProperty(
    historyArbitrary,
    historyArbitrary,
    async (stored, exported) => {
      const application = await launchWithData({ sessions: stored });
      const csvText = formatSessionCsv(
        exported.map((session, index) => (index % 2 ? session : { ...session, id: '' })),
      );
      await importText(application, csvText);
      const sessionsAfterOnce = application.storage.getRecords('sessions');

      await importText(application, csvText);

      expect(application.storage.getRecords('sessions')).toEqual(sessionsAfterOnce);
    },
  );
  await fc.assert(property, { seed: 506, numRuns: 30 });
});
