import path from 'node:path';

import { runCommand } from './run-command';

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking(command: string): unknown {
  const cliPath = require.resolve('expo/bin/autolinking');
  return JSON.parse(
    runCommand(process.execPath, [cliPath, command, '--platform', 'android', '--json']),
  );
}

/** Returns where the manifest is, if it has one, of each library that Gradle will link. */
export function listLibraryManifestPaths() {
  const { modules } = runAutolinking('resolve') as ExpoModules;
  const { dependencies } = runAutolinking('react-native-config') as ReactNativeModules;
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));
}
