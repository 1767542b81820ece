import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from './fakes.js';

export function buildStopWorkInput(member, fields = {}) {
  return {
    id: randomUUID(),
    siteId: member.siteId,
    occurredAt: TEST_START_TIME.toISOString(),
    description: 'Guardrail removed at the east edge',
    location: 'Tower 102, 5F',
    photoIds: [randomUUID(), randomUUID()],
    ...fields,
  };
}

export async function sendStopWorkRequest(member, fields = {}) {
  const { body } = await member
    .post('/stop-work-requests', buildStopWorkInput(member, fields))
    .expect(201);
  return body;
}
