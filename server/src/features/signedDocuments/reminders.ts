import { eq, max } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/siteTime.js';
import { queueSms } from '../escalation/index.js';
import { listMemberUserIds } from '../members/index.js';
import { remindedRecently } from './problems.js';
import { getFrozenDocument, isPendingAttendeeOf } from './queries.js';
import { alertSigners } from './requests.js';
import { signatureRequests } from './tables.js';

const REMINDER_INTERVAL_MS = 10 * MINUTE_MS;

/** Each fits one SMS: 90 bytes in EUC-KR, or 70 characters in UCS-2. */
const REMINDER_TEXTS = {
  ko: '[무사히] 서명할 문서가 있습니다. 앱을 열어 서명해 주세요.',
  en: '[Musahi] A document needs your signature. Please open the app.',
  zh: '[Musahi] 您有文件待签名，请打开应用签名。',
  vi: '[Musahi] Bạn có tài liệu cần ký. Vui lòng mở ứng dụng.',
};

async function assertReminderIsDue(write: MemberWrite, docId: string): Promise<void> {
  const { lastRemindedAt } = getFirstRow(
    await write.transaction
      .select({ lastRemindedAt: max(signatureRequests.remindedAt) })
      .from(signatureRequests)
      .where(eq(signatureRequests.docId, docId)),
  );
  const waitMs = (lastRemindedAt?.getTime() ?? 0) + REMINDER_INTERVAL_MS - write.now.getTime();
  if (waitMs > 0) {
    throw new ProblemError(remindedRecently, { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) });
  }
}

/** Sends an SMS and an alert to each unsigned attendee who is still a member. */
export async function remindAttendees(write: MemberWrite, id: string): Promise<void> {
  const document = await getFrozenDocument(write, id);
  await assertReminderIsDue(write, id);
  const requests = await write.transaction
    .update(signatureRequests)
    .set({ remindedAt: write.now, version: write.version })
    .where(isPendingAttendeeOf(id))
    .returning({ userId: signatureRequests.userId });
  const memberIds = new Set(await listMemberUserIds(write.transaction, write.siteId));
  const userIds = requests.map(request => request.userId).filter(userId => memberIds.has(userId));
  await queueSms(write, userIds, REMINDER_TEXTS);
  await alertSigners(write, document, userIds);
}
