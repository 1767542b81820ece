import { z } from 'zod';
import { StartupError } from './startupError.js';

const requiredText = z.string({ error: 'is required' }).min(1, 'is required');

export const databaseConfigSchema = z.object({ DATABASE_URL: requiredText });

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  FILE_DIRECTORY: requiredText,
  KANNEL_URL: z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }),
  KANNEL_USERNAME: requiredText,
  KANNEL_PASSWORD: requiredText,
  SMS_SENDER: requiredText,
  SMS_APP_HASH: z.string().length(11).optional(),
  UNKNOWN_PHONE_DAILY_LIMIT: z.coerce.number().int().min(0).default(2000),
});

/** Throws a `StartupError` with one line per missing or invalid variable. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: object): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(lines.join('\n'));
  }
  return result.data;
}
