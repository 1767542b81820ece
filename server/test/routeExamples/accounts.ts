import { generatePhone } from '../../dev/factories.js';
import { createInvite } from '../accounts.js';

export const accountExamples = {
  getHealth: () => ({ caller: 'anonymous' }),

  sendCode: () => ({ caller: 'anonymous', body: { phone: generatePhone(), language: 'en' } }),

  async verifyCode({ anonymous, readVerificationCode }) {
    const phone = generatePhone();
    await anonymous.post('/auth/code', { phone }).expect(204);
    const code = await readVerificationCode(phone);
    return { caller: 'anonymous', body: { phone, code, language: 'en' } };
  },

  signOut: () => ({ caller: 'worker' }),
  signOutOtherSessions: () => ({ caller: 'worker' }),
  getAccount: () => ({ caller: 'worker' }),
  updateAccount: () => ({ caller: 'worker', body: { language: 'vi' } }),
  deleteAccount: () => ({ caller: 'worker' }),

  async joinSite({ siteId, admin, worker }) {
    const invite = await createInvite(admin);
    await worker.post('/memberships/leave', { siteId }).expect(204);
    return { caller: 'worker', body: { inviteCode: invite.code } };
  },

  leaveSite: ({ siteId }) => ({ caller: 'worker', body: { siteId } }),
  markAlertsRead: ({ siteId }) => ({ caller: 'worker', body: { siteId, throughVersion: 1 } }),
  getSyncPage: ({ siteId }) => ({ caller: 'worker', query: { siteId } }),
};
