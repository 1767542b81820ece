import type { Feature } from '../../feature.js';
import { sendDeferredEscalationJob } from './service.js';
import { sendSmsJob } from './smsQueue.js';

export { escalateBySms } from './service.js';
export { queueSms, SMS_PRIORITIES } from './smsQueue.js';
export { createSmsTexts, type SmsTexts } from './texts.js';

export const escalationFeature: Feature = {
  routes: [],
  jobs: [sendSmsJob, sendDeferredEscalationJob],
};
