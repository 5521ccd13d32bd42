import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` if it is set and exists, else the first Chromium on `PATH`. */
export function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  return candidatePaths.find((candidatePath) => existsSync(candidatePath));
}
