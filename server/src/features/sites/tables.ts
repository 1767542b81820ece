import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../database/columns.js';

export const sites = pgTable('sites', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The HMAC key of the site's QR payloads. No response holds it. */
  qrSecret: text().notNull(),
  integrationKeyHash: text().notNull().unique(),
  createdAt: createInstantColumn().notNull(),
});
