import type { RecordOf } from '../../../shared/api/types';

export type Member = RecordOf<'member'>;

export const MEMBER_FILTERS = {
  all: (member: Member): boolean => !member.removedAt,
  admins: (member: Member): boolean => !member.removedAt && member.role === 'admin',
  noCertificate: (member: Member): boolean =>
    !member.removedAt && member.role === 'worker' && member.eduCertFileId === null,
  noPhone: (member: Member): boolean => !member.removedAt && member.phone === null,
  // A deleted account has no name or profile to show.
  former: (member: Member): boolean =>
    !!member.removedAt && member.removalReason !== 'accountDeleted',
};

export type MemberFilter = keyof typeof MEMBER_FILTERS;
