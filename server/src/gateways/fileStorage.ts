import type { Readable } from 'node:stream';

/** Stores immutable objects. A `key` is a relative path that the server generates. */
export interface FileStorage {
  /** Resolves when the object is durable. */
  writeObject(key: string, content: Buffer): Promise<void>;
  /** As `writeObject`, for content of exactly `byteCount` bytes that is too large for memory. */
  writeStream(key: string, content: Readable, byteCount: number): Promise<void>;
  openObject(key: string): Promise<Readable>;
  /** Also resolves when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
