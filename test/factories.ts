import { createId } from '../src/shared/utils/ids';
import { TEST_START_TIME } from './fakeDevice';

export const SITE_ID = '5b0f6c1e-3d52-4c7a-9a41-0c8e2f7d6b13';

export function createSignInResult(role = 'worker', name = 'Kim Minsu') {
  return {
    token: createId(),
    user: {
      id: createId(),
      phone: '+821012345678',
      name,
      language: 'en',
      createdAt: TEST_START_TIME.toISOString(),
    },
    memberships: role ? [{ siteId: SITE_ID, siteName: 'Hangang Block 2', role }] : [],
  };
}

export function createMemberFields(fields = {}) {
  const joinedAt = '2026-12-01T00:00:00+00:00';
  return {
    userId: createId(),
    name: 'Park Jiho',
    phone: '+821012345679',
    role: 'worker',
    joinedAt,
    removedAt: null,
    crew: null,
    upperJob: '골조',
    lowerJob: '철근',
    healthConsentVersion: 1,
    healthConsentAt: joinedAt,
    eduCertFileId: null,
    licenseFileId: null,
    licenseNo: null,
    licenseExpiry: null,
    ...fields,
  };
}
