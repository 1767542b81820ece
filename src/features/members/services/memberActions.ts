import type { ApiClient } from '../../../shared/api/apiClient';
import type { IconName } from '../../../shared/components/Icon';
import type { Tone } from '../../../shared/theme';
import { HEALTH_CONSENT_VERSION } from '../../profile';
import type { Member } from './memberFilters';

interface MemberAction {
  icon: IconName;
  tone: Tone;
  isOffered(member: Member, isOwn: boolean): boolean;
  sendRequest(api: ApiClient, params: { id: string }): Promise<Member>;
}

function canSignIn(member: Member): boolean {
  return !member.removedAt && member.phone !== null;
}

export function isCurrentWithoutPhone(member: Member): boolean {
  return !member.removedAt && member.phone === null;
}

/** What an administrator can do to a member, in display order. Settings has their own sign-out. */
export const MEMBER_ACTIONS = {
  promote: {
    icon: 'shield',
    tone: 'info',
    isOffered: member => canSignIn(member) && member.role === 'worker',
    sendRequest: (api, params) =>
      api.put('/members/{id}/role', { params, body: { role: 'admin' } }),
  },
  demote: {
    icon: 'user',
    tone: 'info',
    isOffered: member => canSignIn(member) && member.role === 'admin',
    sendRequest: (api, params) =>
      api.put('/members/{id}/role', { params, body: { role: 'worker' } }),
  },
  recordConsent: {
    icon: 'check-square',
    tone: 'info',
    isOffered: member => isCurrentWithoutPhone(member) && !member.healthConsentAt,
    sendRequest: (api, params) =>
      api.put('/members/{id}/health-consent', {
        params,
        body: { healthConsentVersion: HEALTH_CONSENT_VERSION },
      }),
  },
  withdrawConsent: {
    icon: 'shield-off',
    tone: 'info',
    isOffered: member => isCurrentWithoutPhone(member) && !!member.healthConsentAt,
    sendRequest: (api, params) =>
      api.put('/members/{id}/health-consent', { params, body: { healthConsentVersion: null } }),
  },
  signOut: {
    icon: 'smartphone',
    tone: 'info',
    isOffered: (member, isOwn) => canSignIn(member) && !isOwn,
    sendRequest: (api, params) => api.post('/members/{id}/sign-out', { params }),
  },
  reinstate: {
    icon: 'user-check',
    tone: 'info',
    isOffered: member => member.removalReason === 'removed',
    sendRequest: (api, params) => api.post('/members/{id}/reinstate', { params }),
  },
  remove: {
    icon: 'user-x',
    tone: 'danger',
    isOffered: (member, isOwn) => member.removalReason !== 'removed' && !isOwn,
    sendRequest: (api, params) => api.post('/members/{id}/remove', { params }),
  },
} satisfies Record<string, MemberAction>;

export type MemberActionName = keyof typeof MEMBER_ACTIONS;

export function listMemberActions(member: Member, isOwn: boolean): MemberActionName[] {
  return (Object.keys(MEMBER_ACTIONS) as MemberActionName[]).filter(name =>
    MEMBER_ACTIONS[name].isOffered(member, isOwn),
  );
}
