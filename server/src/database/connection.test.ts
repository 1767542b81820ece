import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestServer } from '../../test/testServer.js';

const server = useTestServer();

it('frees the pool slot of a connection that is lost before its transaction begins', async () => {
  const pool = server.database.$client;
  pool.once('acquire', client => client.connection.stream.destroy());

  const transaction = server.database.transaction(queryable => queryable.execute(sql`select 1`));

  await expect(transaction).rejects.toThrow();
  expect(pool.totalCount).toBe(pool.idleCount);
});
