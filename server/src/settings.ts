import { z } from 'zod';

const required = z.string({ error: 'is missing' });
const port = z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65_535);

const settings = z.object({
  DATABASE_URL: required,
  TOKEN_SECRET: required.min(32, 'must have 32 characters or more'),
  MAIL_DOMAIN: required.toLowerCase(),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  SMTP_PORT: port.default(2525),
  SMTP_TLS_KEY: z.string().optional(),
  SMTP_TLS_CERT: z.string().optional(),
  IMPORT_TOKEN: z.string().optional(),
  SMTP_URL: z.string().optional(),
  SENTRY_DSN: z.string().optional(),
  PROXY_HOPS: z.coerce.number({ error: 'must be a number' }).int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settings>;

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SettingsError(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
}
