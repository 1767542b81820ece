import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../database/columns.js';
import { users } from '../auth/tables.js';

export const STORED_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type StoredMimeType = (typeof STORED_MIME_TYPES)[number];

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    siteId: uuid().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until something names the file. A file of a `record` is evidence and is never erased. */
    usage: text({ enum: ['record', 'profile'] }),
    mime: text({ enum: STORED_MIME_TYPES }).notNull(),
    /** Null, like `size` and `uploadedAt`, while the id is reserved and not uploaded. */
    storageKey: text(),
    size: integer(),
    uploadedAt: createInstantColumn(),
  },
  table => [index().on(table.siteId, table.ownerId), index().on(table.usage, table.uploadedAt)],
);

/** `sessionId` has no foreign key, so that cleanup still finds the link's object. */
export const downloadLinks = pgTable('download_links', {
  tokenHash: text().primaryKey(),
  sessionId: uuid().notNull(),
  membershipId: uuid().notNull(),
  accessVersion: integer().notNull(),
  storageKey: text().notNull(),
  /** True when the object is temporary, and is deleted with the link. */
  ownsObject: boolean().notNull().default(true),
  mime: text().notNull(),
  fileName: text().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
