import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDatabaseBefore } from '../../../test/earlierSchema.js';
import { migrateDatabase } from '../../database/migrate.js';
import { webDocuments } from './tables.js';

it('keeps a document that was stored before documents had a content version', async () => {
  const database = await createDatabaseBefore('0007_web_document_content_version');
  await database.execute(sql`
    insert into web_documents (id, site_id, version, kind, date, title, sections, risk_rows, updated_at)
    values (gen_random_uuid(), gen_random_uuid(), 3, 'workPlan', '2100-01-11', 'Plan', '[]', '[]', now())`);

  await migrateDatabase(database);

  expect(await database.select().from(webDocuments)).toMatchObject([
    { title: 'Plan', version: 3, contentVersion: null },
  ]);
});
