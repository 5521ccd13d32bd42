import { spawnSync } from 'node:child_process';

import { findChromium } from './find-chromium';

// `npm test`: runs every suite whose prerequisite is present, then names what failed or is missing.

const suites = [
  { script: 'test:app' },
  {
    script: 'test:server',
    missingPrerequisite: process.env.DATABASE_URL
      ? undefined
      : 'set DATABASE_URL to a PostgreSQL address, such as postgres://postgres@localhost/postgres',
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
