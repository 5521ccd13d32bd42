/* eslint-disable translation/no-literal-text -- directory names */
import type { Clock } from '../../services/clock';
import type { Device } from '../../services/device';
import type { FileSystemLibraries } from './chunked-files';

// These are in the cache directory, which expo-sharing's FileProvider serves on Android.
const OUTPUT_DIRECTORY_NAME = 'Exports';
const TEMPORARY_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print'];

export interface TemporaryFileDependencies extends FileSystemLibraries {
  clock: Pick<Clock, 'getNowMs'>;
  device: Pick<Device, 'createUuid'>;
}

/** Returns the file's path. Each file has its own directory, so equal names do not collide. */
export async function createTemporaryFile(
  { fs, device }: TemporaryFileDependencies,
  name: string,
  writeFile: (path: string) => Promise<unknown>,
): Promise<string> {
  const directory = `${fs.dirs.CacheDir}/${OUTPUT_DIRECTORY_NAME}/${device.createUuid()}`;
  const path = `${directory}/${name}`;
  await fs.mkdir(directory);
  try {
    await writeFile(path);
    return path;
  } catch (error) {
    await fs.unlink(directory);
    throw error;
  }
}

export function deleteParentDirectory({ fs }: FileSystemLibraries, path: string): Promise<void> {
  return fs.unlink(path.slice(0, path.lastIndexOf('/')));
}

export async function deleteFilesByAge(
  { fs, clock }: TemporaryFileDependencies,
  minAgeMs: number,
): Promise<void> {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    const directory = `${fs.dirs.CacheDir}/${directoryName}`;
    const entryNames = (await fs.exists(directory)) ? await fs.ls(directory) : [];
    for (const entryName of entryNames) {
      const path = `${directory}/${entryName}`;
      const { lastModified } = await fs.stat(path);
      // `lastModified` is in the future after the clock was set back.
      if (Math.abs(clock.getNowMs() - lastModified) >= minAgeMs) await fs.unlink(path);
    }
  }
}
