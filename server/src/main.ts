import { parseConfig, serverConfigSchema, type StorageConfig } from './config.js';
import { systemClock } from './dependencies.js';
import { generateRandomCode } from './features/auth/index.js';
import { createDirectoryFileStorage } from './gateways/directoryFileStorage.js';
import type { FileStorage } from './gateways/fileStorage.js';
import { createKannelSmsGateway } from './gateways/kannelSmsGateway.js';
import { createLogger } from './logger.js';
import { startServer, stopOnSignal } from './server.js';
import { exitWithError } from './startupError.js';

async function createFileStorage(config: StorageConfig): Promise<FileStorage> {
  if (config.FILE_STORAGE !== 's3') {
    return createDirectoryFileStorage(config.FILE_DIRECTORY);
  }
  // Loaded on demand, because the S3 client holds memory.
  const { createS3FileStorage } = await import('./gateways/s3FileStorage.js');
  return createS3FileStorage({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  // graphile-worker does not await the query that stores a job's result, so by default a restart
  // of PostgreSQL would end the process. The job is released and repeated a minute later.
  process.on('unhandledRejection', error => logger.error({ error }, 'Unhandled rejection'));
  const server = await startServer({
    databaseUrl: config.DATABASE_URL,
    host: config.HOST,
    port: config.PORT,
    logger,
    clock: systemClock,
    generateVerificationCode: generateRandomCode,
    fileStorage: await createFileStorage(config),
    smsGateway: createKannelSmsGateway({
      url: config.KANNEL_URL,
      username: config.KANNEL_USERNAME,
      password: config.KANNEL_PASSWORD,
      sender: config.SMS_SENDER,
    }),
    settings: {
      smsAppHash: config.SMS_APP_HASH,
      unknownPhoneDailyLimit: config.UNKNOWN_PHONE_DAILY_LIMIT,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    },
  });
  stopOnSignal(server);
  logger.info({ url: server.url }, 'Listening');
}

main().catch(exitWithError);
