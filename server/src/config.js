import { z } from 'zod';

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a postgres:// URL',
});

function createIntegerSchema(min, max) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.string(error).pipe(z.coerce.number(error).int(error).min(min, error).max(max, error));
}

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  GOOGLE_CLIENT_ID: z
    .string('must be set')
    .endsWith('.apps.googleusercontent.com', 'must end with .apps.googleusercontent.com'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  TURNKEY_DIRECTORY: z.string('must be set'),
  TURNKEY_DATABASE_URL: databaseUrlSchema,
  TURNKEY_SELLER_ALLOWLIST: z.string().default(''),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65535).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(1),
  SIGN_IN_LIMIT_PER_MINUTE: createIntegerSchema(1, 100_000).default(60),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be a log level').default('info'),
});

/** Throws an error that names every invalid variable, but no value, since values hold passwords. */
function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const descriptions = result.error.issues.map(({ path, message }) => `${path[0]} ${message}`);
  throw new Error(`Invalid configuration: ${descriptions.join('; ')}. See .env.example.`);
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    googleClientId: variables.GOOGLE_CLIENT_ID,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    turnkeyDirectory: variables.TURNKEY_DIRECTORY,
    turnkeyDatabaseUrl: variables.TURNKEY_DATABASE_URL,
    sellerAllowlistText: variables.TURNKEY_SELLER_ALLOWLIST,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    signInLimitPerMinute: variables.SIGN_IN_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
