import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { announceToEveryMember, type SiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds } from '../../utils/siteTime.js';
import { alertUsers } from '../alerts/index.js';
import { createSmsTexts, queueSms, type SmsTexts } from '../escalation/index.js';
import { listMemberUserIds } from '../members/index.js';
import { sites } from '../sites/tables.js';
import type { RollCallRow } from './tables.js';
import { MAX_ACTION_AGE_MS } from './timeLimits.js';

const EVACUATION_HEADINGS: SmsTexts = {
  ko: '[무사히] 즉시 대피한 뒤 앱에서 응답하세요',
  en: '[Musahi] Evacuate now, then answer in the app',
  zh: '[Musahi] 请立即撤离，然后在应用中回复',
  vi: '[Musahi] Sơ tán ngay, rồi trả lời trong ứng dụng',
};

const HELP_HEADINGS: SmsTexts = {
  ko: '[무사히] 대피 중 도움 요청',
  en: '[Musahi] Needs help to evacuate',
  zh: '[Musahi] 撤离中有人求助',
  vi: '[Musahi] Có người cần giúp sơ tán',
};

type RollCallKey = Pick<RollCallRow, 'id' | 'kind'>;

export async function notifyOfStart(write: SiteWrite, { id, kind }: RollCallKey): Promise<void> {
  const { transaction, siteId } = write;
  const userIds = await listMemberUserIds(transaction, siteId);
  announceToEveryMember(write);
  await alertUsers(write, userIds, {
    kind: kind === 'real' ? 'evacuationStarted' : 'evacuationDrillStarted',
    recordId: id,
  });
  if (kind === 'real') {
    const site = getFirstRow(
      await transaction.select({ name: sites.name }).from(sites).where(eq(sites.id, siteId)),
    );
    await queueSms(write, userIds, createSmsTexts(EVACUATION_HEADINGS, site.name), {
      priority: 'evacuation',
      // An outage of the gateway or of this server must not order an evacuation hours later.
      expiresAt: addMilliseconds(write.now, MAX_ACTION_AGE_MS),
    });
  }
}

export async function notifyOfEnd(write: SiteWrite, { id }: RollCallKey): Promise<void> {
  announceToEveryMember(write);
  await alertUsers(write, await listMemberUserIds(write.transaction, write.siteId), {
    kind: 'rollCallEnded',
    recordId: id,
  });
}

export async function notifyOfHelpRequest(
  write: SiteWrite,
  { id, kind }: RollCallKey,
  name: string,
): Promise<void> {
  const userIds = await listMemberUserIds(write.transaction, write.siteId, 'admin');
  await alertUsers(write, userIds, {
    kind: 'rollCallHelpRequested',
    recordId: id,
    parameters: { name },
  });
  if (kind === 'real') {
    await queueSms(write, userIds, createSmsTexts(HELP_HEADINGS, name), { priority: 'escalation' });
  }
}
