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
