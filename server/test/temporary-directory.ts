import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'focus-timer-test-'));
  return {
    path: directoryPath,
    /** Returns the file's path. */
    writeFile(fileName: string, content: string | Buffer) {
      const filePath = path.join(directoryPath, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
    remove: () => rmSync(directoryPath, { recursive: true }),
  };
}
