import { spawnSync } from 'node:child_process';

import { createTemporaryDatabase } from '../server/test/temporary-database';
import { findChromium } from './find-chromium';

// `npm test`: runs every suite whose prerequisite is present, then names what failed or is missing.

function canCreateDatabase() {
  return createTemporaryDatabase()
    .then((database) => database.drop())
    .then(
      () => true,
      () => false,
    );
}

async function runSuites() {
  const suites = [
    { script: 'test:app' },
    {
      script: 'test:server',
      missingPrerequisite: (await canCreateDatabase())
        ? undefined
        : 'set DATABASE_URL to a running PostgreSQL, with a role that can create databases',
    },
    {
      script: 'test:browser',
      missingPrerequisite: findChromium()
        ? undefined
        : 'put Chromium on PATH, or set CHROMIUM_PATH to its executable',
    },
  ];

  const failures: string[] = [];
  for (const { script, missingPrerequisite } of suites) {
    if (missingPrerequisite) {
      failures.push(`${script} did not run: ${missingPrerequisite}.`);
    } else if (spawnSync(`npm run ${script}`, { stdio: 'inherit', shell: true }).status !== 0) {
      failures.push(`${script} failed.`);
    }
  }

  for (const failure of failures) console.error(failure);
  process.exitCode = failures.length > 0 ? 1 : 0;
}

void runSuites();
