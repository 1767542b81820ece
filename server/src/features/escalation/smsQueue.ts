import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { SmsError } from '../../gateways/smsGateway.js';
import { enqueueJobs, type Job } from '../../jobs/job.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { users } from '../auth/tables.js';
import type { SmsTexts } from './texts.js';

/** Job priorities; a lower number runs first. */
export const SMS_PRIORITIES = { escalation: -20, evacuation: -10, routine: 0 } as const;

/** With graphile-worker's backoff, the last attempt is about 3.5 hours after the first. */
const MAX_ATTEMPTS = 10;

interface SmsOptions {
  /** Default: `routine`. */
  priority?: keyof typeof SMS_PRIORITIES;
  /** A message that the gateway has not accepted by this instant is discarded. */
  expiresAt?: Date;
}

/** The payload holds no phone number, so an account deletion also cancels the user's queued SMS. */
export const sendSmsJob: Job<{ userId: string; text: string; expiresAt?: string }> = {
  name: 'sendSms',
  async run({ database, clock, smsGateway, logger }, { userId, text, expiresAt }) {
    if (expiresAt && clock.now() > new Date(expiresAt)) {
      logger.warn({ userId, expiresAt }, 'The SMS expired before the gateway accepted it');
      return;
    }
    const [user] = await database
      .select({ phone: users.phone })
      .from(users)
      .where(eq(users.id, userId));
    if (!user?.phone) {
      return;
    }
    try {
      await smsGateway.sendSms({ phone: user.phone, text });
    } catch (error) {
      if (!(error instanceof SmsError) || error.isRetryable) {
        throw error;
      }
      logger.error({ error, userId }, 'The SMS gateway refused the message permanently');
    }
  },
};

/** Queues one SMS for each of `userIds` that has a phone, in that user's language. */
export async function queueSms(
  write: SiteWrite,
  userIds: string[],
  texts: SmsTexts,
  { priority = 'routine', expiresAt }: SmsOptions = {},
): Promise<void> {
  const recipients = await write.transaction
    .select({ userId: users.id, language: users.language })
    .from(users)
    .where(and(sql`${users.id} = any(${sql.param(userIds)}::uuid[])`, isNotNull(users.phone)));
  await enqueueJobs(
    write.transaction,
    sendSmsJob,
    recipients.map(({ userId, language }) => ({
      userId,
      text: texts[language],
      expiresAt: expiresAt?.toISOString(),
    })),
    { priority: SMS_PRIORITIES[priority], maxAttempts: MAX_ATTEMPTS },
  );
}
