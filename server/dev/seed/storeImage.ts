import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Dependencies } from '../../src/dependencies.js';
import { storeUpload } from '../../src/features/files/index.js';
import type { Member } from '../../src/records/member.js';

/** Stores `image` as an upload of `owner`, and returns the file id. */
export async function storeImage(
  dependencies: Dependencies,
  owner: Member,
  image: Buffer,
): Promise<string> {
  const id = randomUUID();
  const uploadPath = path.join(tmpdir(), `musahi-seed-${id}`);
  await writeFile(uploadPath, image);
  await storeUpload(dependencies, owner, id, uploadPath).finally(() => rm(uploadPath));
  return id;
}
