import { defineProblem } from '../../http/problem.js';

export const wrongCode = defineProblem(400, 'wrong_code', 'Wrong verification code');
export const codeExpired = defineProblem(
  400,
  'code_expired',
  'Verification code is expired or used',
);
export const tooManyAttempts = defineProblem(
  400,
  'too_many_attempts',
  'Too many wrong attempts for this code',
);
export const smsUnavailable = defineProblem(503, 'sms_unavailable', 'SMS cannot be sent');
