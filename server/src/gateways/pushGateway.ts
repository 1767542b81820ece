export type PushPayload =
  /** Something that the user may see has changed; the app pulls the feed. */
  | { type: 'invalidation'; siteId: string }
  /** The user has a new alert row. */
  | { type: 'alert'; siteId: string; kind: string }
  /** The user's sessions or memberships changed; sockets are authenticated again. */
  | { type: 'accessChanged' }
  /** The user lost a membership; their sockets are closed after this message. */
  | { type: 'membershipEnded' };

export interface PushGateway {
  notify(userIds: string[], payload: PushPayload): Promise<void>;
}
