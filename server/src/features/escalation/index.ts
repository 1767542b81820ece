import type { Feature } from '../../feature.js';
import { sendDeferredEscalationJob } from './service.js';
import { sendSmsJob } from './smsQueue.js';

export { escalateBySms, type Escalation } from './service.js';
export { queueSms, SMS_PRIORITIES, type SmsOptions } from './smsQueue.js';
export { createSmsTexts, type SmsTexts } from './texts.js';

export const escalationFeature: Feature = {
  routes: [],
  jobs: [sendSmsJob, sendDeferredEscalationJob],
};
