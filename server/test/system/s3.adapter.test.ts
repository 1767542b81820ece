import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { beforeAll, expect, it } from 'vitest';
import { createS3Client, createS3FileStorage } from '../../src/gateways/s3FileStorage.js';
import { testFileStorageContract } from '../fileStorageContract.js';
import { waitUntil } from '../waitUntil.js';
import { findFreePorts, LOOPBACK_ADDRESS, usePrograms } from './programs.js';

const SERVICES = ['master', 'volume', 'filer', 's3'];
const content = Buffer.from('photo');
const { directory, startProgram } = usePrograms();
let options;

beforeAll(async () => {
  const ports = await findFreePorts(SERVICES.length * 2);
  options = {
    endpoint: `http://${LOOPBACK_ADDRESS}:${ports[SERVICES.indexOf('s3')]}`,
    region: 'us-east-1',
    bucket: 'musahi',
    accessKeyId: 'test-key',
    secretAccessKey: 'test-secret',
  };
  await startProgram(
    'weed',
    [
      'server',
      '-s3',
      `-dir=${directory}`,
      `-ip=${LOOPBACK_ADDRESS}`,
      `-ip.bind=${LOOPBACK_ADDRESS}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.minFreeSpace=100MiB',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${directory}/s3.sock`,
      `-filer.localSocket=${directory}/filer.sock`,
      ...SERVICES.flatMap((service, index) => [
        `-${service}.port=${ports[index]}`,
        `-${service}.port.grpc=${ports[SERVICES.length + index]}`,
      ]),
    ],
    { AWS_ACCESS_KEY_ID: options.accessKeyId, AWS_SECRET_ACCESS_KEY: options.secretAccessKey },
  );
  const client = createS3Client(options);
  await waitUntil(() => client.send(new CreateBucketCommand({ Bucket: options.bucket })));
  // The first object of this size waits about 20 s for SeaweedFS to create its volumes.
  await createS3FileStorage(options).writeObject('existing', Buffer.alloc(1_000_000));
});

testFileStorageContract(() => createS3FileStorage(options));

it('rejects a write with a wrong secret', async () => {
  const storage = createS3FileStorage({ ...options, secretAccessKey: 'wrong' });

  await expect(storage.writeObject('key', content)).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});

it('does not make an object public', async () => {
  const response = await fetch(`${options.endpoint}/${options.bucket}/existing`);

  expect(response.status).toBe(403);
});

it('rejects a write when the store is not running', async () => {
  const [port] = await findFreePorts(1);
  const storage = createS3FileStorage({
    ...options,
    endpoint: `http://${LOOPBACK_ADDRESS}:${port}`,
  });

  await expect(storage.writeObject('key', content)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});
