import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDatabaseBefore } from '../../../test/earlierSchema.js';
import { migrateDatabase } from '../../database/migrate.js';
import { DEFAULT_TOPIC } from './kinds.js';
import { escalationThrottles } from './tables.js';

it('keeps a deferred SMS that was stored before throttles had a topic', async () => {
  const database = await createDatabaseBefore('0007_escalation_topics');
  await database.execute(sql`
    insert into escalation_throttles values (gen_random_uuid(), gen_random_uuid(), now(), 'stopWork')`);

  await migrateDatabase(database);

  expect(await database.select().from(escalationThrottles)).toMatchObject([
    { topic: DEFAULT_TOPIC, deferredKind: 'stopWork' },
  ]);
});
