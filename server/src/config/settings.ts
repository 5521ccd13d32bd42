import path from 'node:path';
import { z } from 'zod';

const SERVER_DIRECTORY = path.join(__dirname, '../..');
const MAX_TIMEOUT_MS = 60_000;

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const error = `expected an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
}

const pathSchema = z.string().transform((value) => path.resolve(value));
const listSchema = z.string().transform((value) => value.split(',').map((item) => item.trim()));
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected comma-separated IP addresses or CIDR ranges',
});
const DATABASE_URL_ERROR = 'expected a URL such as postgres://user:password@host:5432/database';

const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_ERROR).regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
  DATABASE_TIMEOUT_MS: createIntegerSchema(1, MAX_TIMEOUT_MS).default(5000),
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
  REQUEST_TIMEOUT_MS: createIntegerSchema(1, MAX_TIMEOUT_MS).default(30_000),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).optional(),
  EVENT_RETENTION_DAYS: createIntegerSchema(1, 3650).default(90),
  FLAGS_FILE: pathSchema.default(path.join(SERVER_DIRECTORY, 'flags.json')),
  ADS_DIRECTORY: pathSchema.default(path.join(SERVER_DIRECTORY, 'ads')),
  STORE_TIMEOUT_MS: createIntegerSchema(1, MAX_TIMEOUT_MS).default(8000),
});
export type Settings = z.infer<typeof settingsSchema>;

const APPLE_ERROR = 'expected a value, because another APPLE_ setting has one';
export const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string(APPLE_ERROR),
  APPLE_APP_ID: z.string(APPLE_ERROR).regex(/^\d+$/, 'expected digits').transform(Number),
  APPLE_ISSUER_ID: z.string(APPLE_ERROR),
  APPLE_KEY_ID: z.string(APPLE_ERROR),
  APPLE_PRIVATE_KEY_FILE: z.string(APPLE_ERROR),
  APPLE_ROOT_CERTIFICATE_FILES: z.string(APPLE_ERROR).pipe(listSchema),
});

const GOOGLE_ERROR = 'expected a value, because the other GOOGLE_ setting has one';
export const googleSettingsSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(GOOGLE_ERROR),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string(GOOGLE_ERROR),
});

export type EnvironmentVariables = Record<string, string | undefined>;

export function parseSettings(variables: EnvironmentVariables): Settings {
  return parseVariables(settingsSchema, variables);
}

/** A store takes all of its settings or none. Returns undefined for none. */
export function parseStoreSettings<Schema extends z.ZodObject>(
  schema: Schema,
  variables: EnvironmentVariables,
): z.infer<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => variables[name]);
  return isConfigured ? parseVariables(schema, variables) : undefined;
}

/** Names the setting in the error when the file or directory that it refers to is unusable. */
export async function loadSetting<Value>(name: string, load: () => Promise<Value>): Promise<Value> {
  try {
    return await load();
  } catch (error) {
    throw new Error(`Invalid ${name}`, { cause: error });
  }
}

function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: EnvironmentVariables,
): z.infer<Schema> {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    // DATABASE_URL can hold a password.
    const value = name === 'DATABASE_URL' ? undefined : variables[name];
    return `Invalid ${name}: ${issue.message}${value ? `, received "${value}"` : ''}`;
  });
  throw new Error(lines.join('\n'));
}
