import { defineProblem } from '../../http/problem.js';

export const unknownMember = defineProblem(
  400,
  'unknown_member',
  'A user is not a member of this site',
);
export const lastAdministrator = defineProblem(
  409,
  'last_administrator',
  'A site must keep one administrator',
);
export const memberRemoved = defineProblem(409, 'member_removed', 'The membership has ended');
export const memberNotReinstatable = defineProblem(
  409,
  'member_not_reinstatable',
  'The member left the site or deleted their account',
);
export const memberHasNoPhone = defineProblem(
  409,
  'member_has_no_phone',
  'A member without a phone cannot be an administrator',
);
export const memberHasPhone = defineProblem(
  409,
  'member_has_phone',
  'The member has a phone number',
);
export const phoneInUse = defineProblem(
  409,
  'phone_in_use',
  'The phone number belongs to a user who has joined a site',
);
export const joinRefused = defineProblem(
  409,
  'join_refused',
  'An administrator removed the caller from this site',
);
