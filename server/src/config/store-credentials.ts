import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { readJsonFile } from '../read-json-file';
import {
  appleSettingsSchema,
  type EnvironmentVariables,
  googleSettingsSchema,
  loadSetting,
  parseStoreSettings,
} from './settings';

export interface AppleCredentials {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

export interface GoogleCredentials {
  packageName: string;
  clientEmail: string;
  privateKey: string;
}

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

export async function loadAppleCredentials(
  variables: EnvironmentVariables,
): Promise<AppleCredentials | undefined> {
  const settings = parseStoreSettings(appleSettingsSchema, variables);
  if (!settings) return undefined;
  return {
    bundleId: settings.APPLE_BUNDLE_ID,
    appId: settings.APPLE_APP_ID,
    issuerId: settings.APPLE_ISSUER_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: await loadSetting('APPLE_PRIVATE_KEY_FILE', async () =>
      validatePrivateKey(await readFile(settings.APPLE_PRIVATE_KEY_FILE, 'utf8'), 'ec'),
    ),
    rootCertificates: await loadSetting('APPLE_ROOT_CERTIFICATE_FILES', () =>
      Promise.all(settings.APPLE_ROOT_CERTIFICATE_FILES.map(readCertificate)),
    ),
  };
}

export async function loadGoogleCredentials(
  variables: EnvironmentVariables,
): Promise<GoogleCredentials | undefined> {
  const settings = parseStoreSettings(googleSettingsSchema, variables);
  if (!settings) return undefined;
  return loadSetting('GOOGLE_SERVICE_ACCOUNT_FILE', async () => {
    const account = await readJsonFile(settings.GOOGLE_SERVICE_ACCOUNT_FILE, serviceAccountSchema);
    return {
      packageName: settings.GOOGLE_PACKAGE_NAME,
      clientEmail: account.client_email,
      privateKey: validatePrivateKey(account.private_key, 'rsa'),
    };
  });
}

function validatePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): string {
  const { asymmetricKeyType } = createPrivateKey(pem);
  if (asymmetricKeyType !== expectedType) {
    throw new Error(`expected an ${expectedType} private key, received ${asymmetricKeyType}`);
  }
  return pem;
}

async function readCertificate(filePath: string): Promise<Buffer> {
  return new X509Certificate(await readFile(filePath)).raw;
}
