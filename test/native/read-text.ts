import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readText(directory: string, relativePath: string) {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}
