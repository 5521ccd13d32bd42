import path from 'node:path';

import { runAutolinking } from './run-command';

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

/** Returns the manifest path of each library that Gradle will link. The file may not exist. */
export function listLibraryManifestPaths() {
  const { modules } = runAutolinking('resolve', 'android') as ExpoModules;
  const { dependencies } = runAutolinking('react-native-config', 'android') as ReactNativeModules;
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));
}
