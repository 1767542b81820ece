import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from './config.js';

const environment = {
  DATABASE_URL: 'postgres://musahi:secret@localhost/musahi',
  FILE_DIRECTORY: '/var/lib/musahi/files',
  KANNEL_URL: 'http://127.0.0.1:13013',
  KANNEL_USERNAME: 'musahi',
  KANNEL_PASSWORD: 'secret',
  SMS_SENDER: '0212345678',
};

function getErrorLines(variables) {
  try {
    parseConfig(serverConfigSchema, variables);
    return [];
  } catch (error) {
    return error.message.split('\n').sort();
  }
}

it('reports each missing variable on its own line', () => {
  expect(getErrorLines({})).toEqual(
    Object.keys(environment)
      .sort()
      .map(name => `${name} is required`),
  );
});

it('uses the default for an empty variable', () => {
  const config = parseConfig(serverConfigSchema, { ...environment, PORT: '', SMS_APP_HASH: '' });

  expect(config.PORT).toBe(3000);
  expect(config.SMS_APP_HASH).toBeUndefined();
});

it('requires an explicit endpoint, bucket and credentials for S3', () => {
  expect(getErrorLines({ ...environment, FILE_DIRECTORY: '', FILE_STORAGE: 's3' })).toEqual([
    'S3_ACCESS_KEY_ID is required',
    'S3_BUCKET is required',
    'S3_ENDPOINT is required',
    'S3_SECRET_ACCESS_KEY is required',
  ]);
});

it.each([
  ['PORT', 'http', 'PORT must be an integer from 0 to 65535'],
  ['PORT', '70000', 'PORT must be an integer from 0 to 65535'],
  ['DATABASE_URL', 'localhost/musahi', 'DATABASE_URL must start with postgres://'],
  ['KANNEL_URL', 'localhost:13013', 'KANNEL_URL must be an HTTP or HTTPS URL'],
  ['FILE_STORAGE', 'disk', 'FILE_STORAGE must be directory or s3'],
  ['LOG_LEVEL', 'verbose', 'LOG_LEVEL must be debug, info, warn or error'],
  ['SMS_APP_HASH', 'abc', 'SMS_APP_HASH must have 11 characters'],
])('rejects %s=%s', (name, value, expectedLine) => {
  expect(getErrorLines({ ...environment, [name]: value })).toEqual([expectedLine]);
});

it('lists every variable in .env.example', () => {
  const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
  const { left: commonSchema, right: storageSchema } = serverConfigSchema.def;

  const names = [commonSchema, ...storageSchema.options].flatMap(({ shape }) => Object.keys(shape));

  expect(new Set(Object.keys(example))).toEqual(new Set(names));
});
