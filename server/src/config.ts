import { z } from 'zod';
import { StartupError } from './startupError.js';

const requiredTextSchema = z.string({ error: 'is required' });

function createIntegerSchema(defaultValue: number, maximum: number): z.ZodType<number> {
  const error = `must be an integer from 0 to ${maximum}`;
  return z.coerce
    .number({ error })
    .int(error)
    .min(0, error)
    .max(maximum, error)
    .default(defaultValue);
}

const httpUrlSchema = requiredTextSchema.pipe(
  z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }),
);

export const databaseConfigSchema = z.object({
  // Not parsed as a URL: the form for a Unix socket, `postgres://user@/database?host=…`, has no host.
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const storageConfigSchema = z.discriminatedUnion(
  'FILE_STORAGE',
  [
    z.object({
      FILE_STORAGE: z.literal('directory').optional(),
      FILE_DIRECTORY: requiredTextSchema,
    }),
    z.object({
      FILE_STORAGE: z.literal('s3'),
      S3_ENDPOINT: httpUrlSchema,
      S3_REGION: z.string().default('us-east-1'),
      S3_BUCKET: requiredTextSchema,
      S3_ACCESS_KEY_ID: requiredTextSchema,
      S3_SECRET_ACCESS_KEY: requiredTextSchema,
    }),
  ],
  { error: 'must be directory or s3' },
);

export type StorageConfig = z.infer<typeof storageConfigSchema>;

export const serverConfigSchema = databaseConfigSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(3000, 65_535),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10),
    KANNEL_URL: httpUrlSchema,
    KANNEL_USERNAME: requiredTextSchema,
    KANNEL_PASSWORD: requiredTextSchema,
    SMS_SENDER: requiredTextSchema,
    SMS_APP_HASH: z.string().length(11, 'must have 11 characters').optional(),
    UNKNOWN_PHONE_DAILY_LIMIT: createIntegerSchema(2000, 1_000_000),
  })
  .and(storageConfigSchema);

/**
 * Throws a `StartupError` with one line per missing or invalid variable. An empty variable counts
 * as unset, because that is how an environment file leaves a value out.
 */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new StartupError(lines.join('\n'));
  }
  return result.data;
}
