import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestServer } from '../../test/testServer.js';
import { createGroupCommitter } from './groupCommit.js';
import { recordAudit } from './siteWrite.js';
import { auditLog } from './tables.js';

const server = useTestServer();

/** Starts the writes together. The first commits alone, and the rest arrive during it. */
async function runWrites(writes) {
  const { siteId } = await server.createSite();
  const runGroupedWrite = createGroupCommitter();
  const results = await Promise.allSettled(
    [{ action: 'first' }, ...writes].map(({ userId = randomUUID(), error, ...entry }) =>
      runGroupedWrite(server.dependencies, { siteId, userId }, async write => {
        await recordAudit(write, { actorId: userId, ...entry });
        if (error) {
          throw error;
        }
        return write.version;
      }),
    ),
  );
  const entries = await server.database.select().from(auditLog).where(eq(auditLog.siteId, siteId));
  const actions = entries.map(entry => entry.action).filter(action => action !== 'first');
  return { results: results.slice(1), actions: actions.sort() };
}

it('commits concurrent writes under one version', async () => {
  const { results } = await runWrites([{ action: 'a' }, { action: 'b' }]);

  expect(results[0].value).toBe(results[1].value);
});

it("commits one user's writes in order, in separate transactions", async () => {
  const userId = randomUUID();

  const { results } = await runWrites([
    { action: 'a', userId },
    { action: 'b', userId },
  ]);

  expect(results[1].value).toBe(results[0].value + 1);
});

it('rolls back only the write that throws', async () => {
  const error = new Error('refused');

  const { results, actions } = await runWrites([
    { action: 'a' },
    { action: 'b', error },
    { action: 'c' },
  ]);

  expect(results[1].reason).toBe(error);
  expect(actions).toEqual(['a', 'c']);
});

it('commits the other writes after one fails a shared statement', async () => {
  const { actions } = await runWrites([
    { action: 'a' },
    { action: 'b', recordId: 'not a uuid' },
    { action: 'c' },
  ]);

  expect(actions).toEqual(['a', 'c']);
});
