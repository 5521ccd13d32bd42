import { existsSync } from 'node:fs';
import path from 'node:path';

// The first step of `npm run test:native`.

const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
const missingTools = ['swift', 'swiftc', 'ktlint'].filter(
  (tool) => !searchDirectories.some((directory) => existsSync(path.join(directory, tool))),
);

if (missingTools.length > 0) {
  console.error(`test:native did not run: put ${missingTools.join(', ')} on PATH.`);
  process.exitCode = 1;
}
