import type { Readable } from 'node:stream';

/** Stores immutable objects. A `key` is a relative path that the server generates and writes once. */
export interface FileStorage {
  /** Resolves when the object is durable. */
  writeObject(key: string, content: Buffer): Promise<void>;
  /** As `writeObject`, for content of exactly `byteCount` bytes that is too large for memory. */
  writeStream(key: string, content: Readable, byteCount: number): Promise<void>;
  readObject(key: string): Promise<Buffer>;
  /** As `readObject`, for content that is passed on as it is read. */
  openObject(key: string): Promise<Readable>;
  /** Also removes what an interrupted write left, and resolves when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
