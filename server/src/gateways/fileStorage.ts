import type { Readable } from 'node:stream';

/** Stores immutable objects. A `key` is a relative path that the server generates. */
export interface FileStorage {
  /** Resolves when the object is durable. */
  writeObject(key: string, content: Buffer): Promise<void>;
  openObject(key: string): Promise<Readable>;
  /** Also resolves when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
