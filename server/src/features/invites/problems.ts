import { defineProblem } from '../../http/problem.js';

export const unknownInvite = defineProblem(400, 'unknown_invite', 'Unknown invite code');
export const inviteExpired = defineProblem(
  400,
  'invite_expired',
  'Invite code is expired, used or revoked',
);
