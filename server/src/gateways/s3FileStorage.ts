import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { FileStorage } from './fileStorage.js';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** A download holds its socket until the phone has read the last byte. */
const MAX_SOCKET_COUNT = 1000;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Explicit options keep the SDK from searching the host's files and metadata service for them. */
export function createS3Client(options: S3Options): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = options;
  const agentOptions = { keepAlive: true, maxSockets: MAX_SOCKET_COUNT };
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // A self-hosted store has no DNS name per bucket, and may refuse the optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

export function createS3FileStorage(options: S3Options): FileStorage {
  const client = createS3Client(options);
  const { bucket } = options;

  async function openObject(key: string): Promise<Readable> {
    const object = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
    return object.Body as Readable;
  }

  return {
    async writeObject(key, content) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
    },
    async writeStream(key, content, byteCount) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: content, ContentLength: byteCount }),
      );
    },
    readObject: async key => buffer(await openObject(key)),
    openObject,
    async deleteObject(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
