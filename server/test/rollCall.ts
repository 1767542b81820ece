import { randomUUID } from 'node:crypto';
import { readRecords } from './client.js';

/** Requests to the roll call routes. `occurredAt` defaults to the time of `clock`. */
export function createRollCallClient(clock) {
  function postAction(member, path, fields) {
    return member.post(path, { siteId: member.siteId, occurredAt: clock.now(), ...fields });
  }

  function postStart(member, fields = {}) {
    const defaults = { id: randomUUID(), kind: 'real', expectedUserIds: [] };
    return postAction(member, '/roll-calls', { ...defaults, ...fields });
  }

  return {
    postStart,
    startRollCall: async (member, fields = {}) =>
      (await postStart(member, fields).expect(201)).body,
    postMark: (member, rollCallId, { userId }, status, fields = {}) =>
      postAction(member, '/roll-calls/mark', { rollCallId, userId, status, ...fields }),
    postEnd: (member, rollCallId, fields = {}) =>
      postAction(member, '/roll-calls/end', { rollCallId, expectedUserIds: [], ...fields }),
  };
}

export async function readExpectedNames(admin) {
  const entries = await readRecords(admin, 'rollCallEntry');
  return entries.filter(entry => entry.isExpected).map(entry => entry.name);
}
