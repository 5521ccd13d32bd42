import { flagsSchema } from '@focus-timer/contracts';

import { readAdDirectory } from '../ads/read-ad-directory';
import { readJsonFile } from '../read-json-file';
import { type EnvironmentVariables, loadSetting, parseSettings, type Settings } from './settings';
import {
  type AppleCredentials,
  type GoogleCredentials,
  loadAppleCredentials,
  loadGoogleCredentials,
} from './store-credentials';

export interface Config extends Settings {
  apple: AppleCredentials | undefined;
  google: GoogleCredentials | undefined;
}

/** Validates every setting, and every file that a setting refers to. */
export async function loadConfig(variables: EnvironmentVariables): Promise<Config> {
  const settings = parseSettings(variables);
  await loadSetting('FLAGS_FILE', () => readJsonFile(settings.FLAGS_FILE, flagsSchema));
  await loadSetting('ADS_DIRECTORY', () => readAdDirectory(settings.ADS_DIRECTORY));
  return {
    ...settings,
    apple: await loadAppleCredentials(variables),
    google: await loadGoogleCredentials(variables),
  };
}
