import type { RecordOf } from '../../../shared/api/types';
import { formatPhone, toSearchKey } from '../../../shared/utils/text';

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

/** `details` is the member's job and crew in the reader's language. */
export function createMemberSearchKey(
  { name, phone, lowerJob, crew }: Member,
  details: string,
): string {
  return toSearchKey([name, phone && formatPhone(phone), lowerJob, crew, details].join('|'));
}
