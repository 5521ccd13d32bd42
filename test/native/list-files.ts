import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns absolute paths. It leaves out hidden directories, such as SwiftPM's `.build`. */
export function listFiles(directory: string, extension: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .filter((file) => !file.split(path.sep).some((segment) => segment.startsWith('.')))
    .map((file) => path.join(directory, file));
}
