import type { RecordOf } from '../../../shared/api/types';

export const INVITE_CODE_LENGTH = 6;

export type Invite = RecordOf<'invite'>;

/** Ignores case, spaces and hyphens. Of a pasted invitation it takes the code, which is last. */
export function normalizeInviteCode(text: string): string {
  const plainText = text.normalize('NFKC');
  const pastedCode = plainText.match(/\b[A-Z2-9]{6}\b/g)?.at(-1);
  return (
    pastedCode ??
    plainText
      .replace(/[^a-z0-9]/gi, '')
      .toUpperCase()
      .slice(0, INVITE_CODE_LENGTH)
  );
}

export function isInviteUsable(invite: Invite, now: Date): boolean {
  const isUsedUp = invite.role === 'admin' && invite.useCount > 0;
  return !isUsedUp && invite.revokedAt === null && now < new Date(invite.expiresAt);
}
