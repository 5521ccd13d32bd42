import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell is first, because full Chromium renders its own interface for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns `CHROMIUM_PATH` if it is set and exists, else the first Chromium on `PATH`. */
export function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  return candidatePaths.find((candidatePath) => existsSync(candidatePath));
}
