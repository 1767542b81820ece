import type { SQL } from 'drizzle-orm';

export const ROLES = ['admin', 'worker'] as const;
export type Role = (typeof ROLES)[number];

/** A signed-in user in the context of one site. */
export interface Member {
  userId: string;
  siteId: string;
  membershipId: string;
  role: Role;
  name: string;
  /** Changes with the member's role or removal, and invalidates their sync cursor. */
  accessVersion: number;
  hasHealthConsent: boolean;
}

/** The member whom a query filters for. In a prepared statement, the ids are its parameters. */
export interface Viewer {
  role: Role;
  siteId: string | SQL;
  userId: string | SQL;
}
