import { randomUUID } from 'node:crypto';
import { generatePhone } from '../../dev/factories.js';
import { createInvite } from '../accounts.js';
import { readRecords } from '../client.js';
import { buildEventFields, runExample } from './requests.js';

const PROFILE = { name: 'Choi Yuna', upperJob: '골조', lowerJob: '철근', crew: 'Crew A' };

function buildWorkerRequest({ worker }, body?) {
  return { caller: 'admin', params: { id: worker.membershipId }, body };
}

export const memberExamples = {
  saveProfile: ({ siteId }) => ({ caller: 'worker', body: { siteId, ...PROFILE } }),

  saveHealthConsent: site => ({
    caller: 'worker',
    body: { ...buildEventFields(site), healthConsentVersion: 1 },
  }),

  addMember: ({ siteId }) => ({
    caller: 'admin',
    body: { id: randomUUID(), siteId, ...PROFILE, healthConsentVersion: 1 },
  }),

  async saveMemberProfile(site) {
    const { version } = await runExample(memberExamples, 'saveProfile', site);
    return buildWorkerRequest(site, { ...PROFILE, crew: 'Crew B', version });
  },

  async saveMemberHealthConsent(site) {
    const { id } = await runExample(memberExamples, 'addMember', site);
    return { caller: 'admin', params: { id }, body: { healthConsentVersion: 1 } };
  },

  async linkMemberPhone(site) {
    const { id } = await runExample(memberExamples, 'addMember', site);
    return { caller: 'admin', params: { id }, body: { phone: generatePhone() } };
  },

  changeMemberRole: site => buildWorkerRequest(site, { role: 'admin' }),
  removeMember: site => buildWorkerRequest(site),
  signOutMember: site => buildWorkerRequest(site),

  async reinstateMember(site) {
    const { id } = await runExample(memberExamples, 'addMember', site);
    await site.admin.post(`/members/${id}/remove`).expect(200);
    return { caller: 'admin', params: { id } };
  },

  createInvite: ({ siteId }) => ({
    caller: 'admin',
    body: { id: randomUUID(), siteId, role: 'worker' },
  }),

  async revokeInvite({ admin }) {
    return { caller: 'admin', params: { id: (await createInvite(admin)).id } };
  },

  async updateSiteList({ worker }) {
    const lists = await readRecords(worker, 'siteList');
    const { id, version, entries } = lists.find(list => list.kind === 'jobs');
    return { caller: 'admin', params: { id }, body: { version, entries } };
  },
};
