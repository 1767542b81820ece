import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { generatePhone } from '../dev/factories.js';
import { signInUser } from '../src/features/auth/index.js';
import { auditLog } from '../src/records/tables.js';
import { createClient } from './client.js';

/** Returns a client with a new session of `phone`. The default is a user who has no site. */
export async function signInPhone(server, phone = generatePhone()) {
  const { token, user } = await signInUser(server.dependencies, phone);
  return { userId: user.id, phone, ...createClient(server.url, token) };
}

export async function createInvite(admin, role = 'worker') {
  const input = { id: randomUUID(), siteId: admin.siteId, role };
  return (await admin.post('/invites', input).expect(201)).body;
}

export function readAuditLog(server, siteId) {
  return server.database
    .select()
    .from(auditLog)
    .where(eq(auditLog.siteId, siteId))
    .orderBy(auditLog.id);
}
