import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';

const generateKey = () => `${randomUUID()}/${randomUUID()}`;

/** Declares the tests that every `FileStorage` must pass. */
export function testFileStorageContract(createStorage) {
  it('returns the bytes of a 10 MB object unchanged', async () => {
    const storage = createStorage();
    const key = generateKey();
    const content = randomBytes(10 * 1024 * 1024);

    await storage.writeObject(key, content);

    expect(content.equals(await buffer(await storage.openObject(key)))).toBe(true);
  });

  it('returns the bytes of a streamed object unchanged', async () => {
    const storage = createStorage();
    const key = generateKey();
    const chunks = [randomBytes(100_000), randomBytes(50_000)];

    await storage.writeStream(key, Readable.from(chunks), 150_000);

    expect(Buffer.concat(chunks).equals(await buffer(await storage.openObject(key)))).toBe(true);
  });

  it('returns a whole object as a buffer', async () => {
    const storage = createStorage();
    const key = generateKey();

    await storage.writeObject(key, Buffer.from('photo'));

    expect(await storage.readObject(key)).toEqual(Buffer.from('photo'));
  });

  it('rejects a read of a deleted object', async () => {
    const storage = createStorage();
    const key = generateKey();
    await storage.writeObject(key, Buffer.from('photo'));

    await storage.deleteObject(key);

    await expect(storage.openObject(key)).rejects.toThrow();
  });

  it('accepts the deletion of an object that does not exist', async () => {
    await expect(createStorage().deleteObject(generateKey())).resolves.toBeUndefined();
  });
}
