import { randomInt, randomUUID } from 'node:crypto';
import { callApiAs } from './api';

/** The dev server's fixed code. */
export const VERIFICATION_CODE = '123456';

export const LONG_PROFILE = {
  name: 'Abdurakhmonov Shokhrukhbek Ulugbek Ugli',
  crew: '주식회사 대한종합건설 철근콘크리트 제2공구팀',
};

export function createNewUser() {
  return { phone: `010-${randomInt(1000, 10_000)}-${randomInt(1000, 10_000)}` };
}

export async function createInviteCode({ admin, siteId }, role = 'worker') {
  return (await callApiAs(admin, 'POST', '/invites', { id: randomUUID(), siteId, role })).code;
}

export async function requestVerificationCode(phone, user) {
  await phone.getField(phone.t('auth:phone')).fill(user.phone);
  await phone.pressButton(phone.t('auth:sendCode'));
}

export async function enterInviteCode(phone, code) {
  await phone.getField(phone.t('invites:join.code')).fill(code);
  await phone.pressButton(phone.t('invites:join.submit'), { exact: true });
}
