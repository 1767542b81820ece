import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.js';
import { defineRoute } from '../../http/route.js';
import { codeExpired, smsUnavailable, tooManyAttempts, wrongCode } from './problems.js';
import {
  accountSchema,
  sendCodeInputSchema,
  signInResultSchema,
  updateAccountInputSchema,
  verifyCodeInputSchema,
} from './schemas.js';
import {
  getAccount,
  signInUser,
  signOutOtherSessions,
  signOutUser,
  updateLanguage,
} from './service.js';
import { consumeVerificationCode, sendVerificationCode } from './verificationCodes.js';

/** Admits 1,000 workers behind one site Wi-Fi, with 5 sends and 5 verifications each. */
const ADDRESS_LIMIT: RateLimit = { name: 'signInAddress', maxCount: 10_000, periodSeconds: 3600 };

export const authRoutes = [
  defineRoute({
    name: 'sendCode',
    summary: 'Sends a verification code by SMS',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: sendCodeInputSchema,
    status: 204,
    problems: [smsUnavailable],
    async handle({ dependencies, body, request }) {
      await consumeRateLimit(dependencies.database, ADDRESS_LIMIT, String(request.ip));
      await sendVerificationCode(dependencies, body.phone, body.language ?? 'ko');
    },
  }),
  defineRoute({
    name: 'verifyCode',
    summary: 'Exchanges a verification code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: verifyCodeInputSchema,
    status: 200,
    response: signInResultSchema,
    problems: [wrongCode, codeExpired, tooManyAttempts],
    async handle({ dependencies, body, request }) {
      await consumeRateLimit(dependencies.database, ADDRESS_LIMIT, String(request.ip));
      await consumeVerificationCode(dependencies, body.phone, body.code);
      return signInUser(dependencies, body.phone, body.language);
    },
  }),
  defineRoute({
    name: 'signOut',
    summary: "Revokes the caller's session token",
    method: 'delete',
    path: '/auth/session',
    access: 'user',
    status: 204,
    handle: ({ dependencies, caller }) => signOutUser(dependencies, caller),
  }),
  defineRoute({
    name: 'signOutOtherSessions',
    summary: "Revokes the caller's session tokens, except the one of this request",
    method: 'delete',
    path: '/auth/other-sessions',
    access: 'user',
    status: 204,
    handle: ({ dependencies, caller }) => signOutOtherSessions(dependencies, caller),
  }),
  defineRoute({
    name: 'getAccount',
    summary: 'Returns the caller and their memberships',
    method: 'get',
    path: '/account',
    access: 'user',
    status: 200,
    response: accountSchema,
    handle: ({ dependencies, caller }) => getAccount(dependencies.database, caller.userId),
  }),
  defineRoute({
    name: 'updateAccount',
    summary: "Sets the language of the caller's SMS",
    method: 'patch',
    path: '/account',
    access: 'user',
    body: updateAccountInputSchema,
    status: 200,
    response: accountSchema,
    handle: ({ dependencies, caller, body }) =>
      updateLanguage(dependencies.database, caller.userId, body.language),
  }),
];
