import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../database/columns.js';
import { LANGUAGES } from '../../utils/languages.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** E.164. Null for a member without a phone and for a deleted account. */
  phone: text().unique(),
  name: text().notNull().default(''),
  /** The language of the user's SMS. */
  language: text({ enum: LANGUAGES }).notNull().default('ko'),
  createdAt: createInstantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique(),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

/** One row per code sent. Only the newest row of a phone number can be verified. */
export const verificationCodes = pgTable(
  'verification_codes',
  {
    id: uuid().primaryKey(),
    phone: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    sentAt: createInstantColumn().notNull(),
  },
  table => [index().on(table.phone, table.sentAt)],
);
