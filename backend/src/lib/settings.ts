import {
  createEnumSchema,
  createFieldTest,
  numberSchema,
  object,
  phoneSchema,
  string,
  type InferType,
} from '@ekraah/core/schema';
import dotenv from 'dotenv';
import { ValidationError } from 'yup';
import { CommandError, resolveUserPath } from './command';
import type { Config } from './config';
import { addDefaultRole } from './database-url';

const SECRET_KEY_BYTES = 32;

function createUrlSchema(protocols: string[]) {
  return string().test(
    createFieldTest(
      'invalid',
      (url: string) => URL.canParse(url) && protocols.includes(new URL(url).protocol),
    ),
  );
}

const portSchema = numberSchema.integer().min(0).max(65_535).label('a port number');

// Each label says what the setting must hold, and is printed when it is missing or invalid.
const settingsSchema = object({
  DATABASE_URL: createUrlSchema(['postgresql:', 'postgres:'])
    .transform(addDefaultRole)
    .required()
    .label('the PostgreSQL address, as postgresql://user:password@host:5432/database'),
  PUBLIC_URL: createUrlSchema(['https:', 'http:'])
    .required()
    .label('the address at which users reach this backend, as https://host'),
  SECRET_KEY: string()
    .test(
      createFieldTest(
        'invalid',
        (key: string) => Buffer.from(key, 'base64').length === SECRET_KEY_BYTES,
      ),
    )
    .required()
    .label('32 random bytes in base64, from: openssl rand -base64 32'),
  ADAPTERS_MODULE: string()
    .required()
    .label(
      'the path of a module that exports `sms` (an SmsSender) and `payments` (a PaymentGateway)',
    ),
  GOOGLE_APP_CLIENT_IDS: string()
    .required()
    .label("the Android and iOS apps' Google OAuth client ids, separated by commas"),
  GOOGLE_WEB_CLIENT_ID: string().required().label("the review console's Google OAuth client id"),
  REVIEWER_EMAILS: string()
    .test(
      createFieldTest('invalid', (list: string) =>
        splitList(list).every((email) => string().email().isValidSync(email)),
      ),
    )
    .required()
    .label("the reviewers' Google email addresses, separated by commas"),
  ON_CALL_PHONE: phoneSchema
    .required()
    .label('the Indian mobile number that is told about an SOS which no reviewer takes'),
  SUPPORT_EMAIL: string()
    .email()
    .required()
    .label('the email address at which users reach support'),
  HOST: string().default('127.0.0.1').label('the address to listen on'),
  PORT: portSchema.default(4000),
  METRICS_HOST: string().default('127.0.0.1').label('the private address to serve metrics on'),
  METRICS_PORT: portSchema.default(9464),
  DATABASE_POOL_SIZE: numberSchema
    .integer()
    .min(2)
    .default(10)
    .label('a number of connections, at least 2'),
  TRUSTED_PROXY_COUNT: numberSchema
    .integer()
    .min(0)
    .default(0)
    .label('the number of reverse proxies in front of the backend'),
  LOG_LEVEL: createEnumSchema(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .label('debug, info, warn, error or silent'),
});

type Settings = InferType<typeof settingsSchema>;
type SettingName = keyof Settings;

const SETTING_NAMES = Object.keys(settingsSchema.fields) as SettingName[];

/** Reads settings from the environment and from `.env`. Throws with a list of every bad one. */
export function readSettings<Name extends SettingName = SettingName>(
  names = SETTING_NAMES as Name[],
): Pick<Settings, Name> {
  dotenv.config({ path: resolveUserPath('.env'), quiet: true });
  // A variable that is set to nothing counts as absent.
  const values = Object.fromEntries(
    names.map((name) => [name, process.env[name]?.trim() || undefined]),
  );
  try {
    return settingsSchema.pick(names).validateSync(values, { abortEarly: false }) as Pick<
      Settings,
      Name
    >;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.map(
      ({ path = '', params }) =>
        `  ${path} is ${values[path] ? 'invalid' : 'missing'}. Set it to ${String(params?.label)}`,
    );
    throw new CommandError(['Fix these settings and try again:', ...new Set(problems)].join('\n'));
  }
}

export function toConfig(settings: Settings): Config {
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    corsOrigins: [],
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    secretKey: Buffer.from(settings.SECRET_KEY, 'base64'),
    googleWebClientId: settings.GOOGLE_WEB_CLIENT_ID,
    reviewerEmails: splitList(settings.REVIEWER_EMAILS.toLowerCase()),
    onCallPhone: settings.ON_CALL_PHONE,
    supportEmail: settings.SUPPORT_EMAIL,
    logLevel: settings.LOG_LEVEL,
  };
}

export function listGoogleClientIds(settings: Settings): string[] {
  return [...splitList(settings.GOOGLE_APP_CLIENT_IDS), settings.GOOGLE_WEB_CLIENT_ID];
}

function splitList(list: string): string[] {
  return list.split(/[\s,;]+/).filter((item) => item !== '');
}
