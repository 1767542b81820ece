import { randomInt, randomUUID } from 'node:crypto';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError, rateLimited, type Problem } from '../../http/problem.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.js';
import type { Language } from '../../utils/languages.js';
import { computeSha256 } from '../../utils/secrets.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/siteTime.js';
import { codeExpired, smsUnavailable, tooManyAttempts, wrongCode } from './problems.js';
import { users, verificationCodes } from './tables.js';

const CODE_LIFETIME_MS = 3 * MINUTE_MS;
const RESEND_GAP_MS = 30 * SECOND_MS;
const MAX_SENDS_PER_HOUR = 5;
const MAX_WRONG_ATTEMPTS = 5;

/** With the app hash, each fits the 70 UCS-2 characters of one SMS. */
const SMS_TEXTS: Record<Language, (code: string) => string> = {
  ko: code => `[무사히] 인증번호 ${code}`,
  en: code => `[Musahi] Your code is ${code}`,
  zh: code => `[Musahi] 验证码 ${code}`,
  vi: code => `[Musahi] Mã xác minh ${code}`,
};

type CodeRow = typeof verificationCodes.$inferSelect;

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Locks `phone` for the transaction, and returns its codes of the last hour, newest first. */
async function lockRecentCodes(
  transaction: Queryable,
  phone: string,
  now: Date,
): Promise<CodeRow[]> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${phone}))`);
  return transaction
    .select()
    .from(verificationCodes)
    .where(
      and(
        eq(verificationCodes.phone, phone),
        gt(verificationCodes.sentAt, addMilliseconds(now, -HOUR_MS)),
      ),
    )
    .orderBy(desc(verificationCodes.sentAt));
}

function getResendDelayMs(recentCodes: CodeRow[], now: Date): number {
  const newestSentAt = recentCodes[0]?.sentAt.getTime() ?? 0;
  const limitingSentAt = recentCodes[MAX_SENDS_PER_HOUR - 1]?.sentAt.getTime() ?? 0;
  return Math.max(newestSentAt + RESEND_GAP_MS, limitingSentAt + HOUR_MS) - now.getTime();
}

async function storeCode(
  { database, clock }: Dependencies,
  id: string,
  phone: string,
  code: string,
): Promise<void> {
  await database.transaction(async transaction => {
    const now = clock.now();
    const delayMs = getResendDelayMs(await lockRecentCodes(transaction, phone, now), now);
    if (delayMs > 0) {
      throw new ProblemError(rateLimited, { retryAfterSeconds: Math.ceil(delayMs / SECOND_MS) });
    }
    await transaction
      .insert(verificationCodes)
      .values({ id, phone, codeHash: computeSha256(id + code), sentAt: now });
  });
}

/** A send that fails counts against neither the phone's limits nor the daily budget. */
export async function sendVerificationCode(
  dependencies: Dependencies,
  phone: string,
  language: Language,
): Promise<void> {
  const { database, settings, smsGateway, logger } = dependencies;
  const id = randomUUID();
  const code = dependencies.generateVerificationCode();
  const text = [SMS_TEXTS[language](code), settings.smsAppHash].filter(Boolean).join('\n');
  const isUnknownPhone = (await database.$count(users, eq(users.phone, phone))) === 0;
  const budget: RateLimit = {
    name: 'unknownPhone',
    maxCount: settings.unknownPhoneDailyLimit,
    periodSeconds: 86_400,
  };

  await storeCode(dependencies, id, phone, code);
  try {
    if (isUnknownPhone) {
      await consumeRateLimit(database, budget, 'all');
    }
    await smsGateway.sendSms({ phone, text }).catch((error: unknown) => {
      logger.error({ error }, 'Verification SMS was not sent');
      throw new ProblemError(smsUnavailable);
    });
  } catch (error) {
    await database.delete(verificationCodes).where(eq(verificationCodes.id, id));
    if (isUnknownPhone) {
      await refundRateLimit(database, budget, 'all');
    }
    throw error;
  }
}

/** Marks the phone's newest code as used, or throws the reason why `code` is refused. */
export async function consumeVerificationCode(
  { database, clock }: Dependencies,
  phone: string,
  code: string,
): Promise<void> {
  // The problem is returned, not thrown, so that a wrong attempt commits its count.
  const problem = await database.transaction(async (transaction): Promise<Problem | undefined> => {
    const now = clock.now();
    const [row] = await lockRecentCodes(transaction, phone, now);
    if (!row || row.isUsed || now > addMilliseconds(row.sentAt, CODE_LIFETIME_MS)) {
      return codeExpired;
    }
    if (row.attemptCount >= MAX_WRONG_ATTEMPTS) {
      return tooManyAttempts;
    }
    const isCorrect = row.codeHash === computeSha256(row.id + code);
    await transaction
      .update(verificationCodes)
      .set({ attemptCount: row.attemptCount + 1, isUsed: isCorrect })
      .where(eq(verificationCodes.id, row.id));
    return isCorrect ? undefined : wrongCode;
  });
  if (problem) {
    throw new ProblemError(problem);
  }
}
