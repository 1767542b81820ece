import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { MemberWrite } from '../../http/writeRoute.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { listMemberUserIds } from '../members/index.js';
import { alerts } from './tables.js';

export interface NewAlert {
  /** Selects the text and the destination in the app. */
  kind: string;
  recordId: string;
  /** Values for the text. They show on a lock screen, so they never hold health details. */
  parameters?: Record<string, string>;
}

export async function alertUsers(
  write: SiteWrite,
  userIds: string[],
  alert: NewAlert,
): Promise<void> {
  const { siteId, version, now } = write;
  const { kind, recordId, parameters = {} } = alert;
  if (userIds.length === 0) {
    return;
  }
  await write.transaction.execute(sql`
    insert into ${alerts} (site_id, version, user_id, kind, record_id, parameters, created_at)
    select ${siteId}, ${version}, unnest(${sql.param(userIds)}::uuid[]), ${kind}, ${recordId},
           ${JSON.stringify(parameters)}, ${now}`);
  write.pushMessages.push({ userIds, payload: { type: 'alert', siteId, kind } });
}

export async function alertAdministrators(write: SiteWrite, alert: NewAlert): Promise<void> {
  await alertUsers(write, await listMemberUserIds(write.transaction, write.siteId, 'admin'), alert);
}

export async function markAlertsRead(write: MemberWrite, throughVersion: number): Promise<void> {
  await write.transaction
    .update(alerts)
    .set({ readAt: write.now, version: write.version })
    .where(
      and(
        eq(alerts.siteId, write.siteId),
        eq(alerts.userId, write.actor.userId),
        lte(alerts.version, throughVersion),
        isNull(alerts.readAt),
      ),
    );
}
