import { randomUUID } from 'node:crypto';

/** Calls the API and returns the JSON body. It throws for an error status. */
export async function callApi(method, path, { token, body } = {}) {
  const response = await fetch(`${process.env.API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
      'Idempotency-Key': randomUUID(),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/** Returns `{ token, user, memberships }` for a phone number. */
export function createSession(phone) {
  return callApi('POST', '/dev/sessions', { body: { phone } });
}

/** Calls the API as `user`, an object with `phone`. */
export async function callApiAs(user, method, path, body?) {
  const { token } = await createSession(user.phone);
  return callApi(method, path, { token, body });
}

/** Creates a site of the test's own. `workers` are membership fields, such as `{ name }`. */
export async function createSite(workers = [{ name: 'Kim Minsu' }]) {
  const admin = { role: 'admin', name: 'Lee Sujin', upperJob: null, lowerJob: null };
  const { members, ...site } = await callApi('POST', '/dev/sites', {
    body: { name: 'Hangang Block 2', members: [admin, ...workers] },
  });
  return { ...site, admin: members[0], worker: members[1], workers: members.slice(1) };
}

export async function getQrPayload(siteId, ageMinutes = 0) {
  return (await callApi('GET', `/dev/qr-payload?siteId=${siteId}&ageMinutes=${ageMinutes}`))
    .payload;
}

/** Users of the seeded sites. Tests share them, so change only a site from `createSite`. */
export const seededUsers = {
  admin: { phone: '010-0000-0001' },
  absentWorker: { phone: '010-0000-1001' },
  presentWorker: { phone: '010-0000-1002' },
  emptySiteAdmin: { phone: '010-0000-0002' },
  emptySiteWorker: { phone: '010-0000-2001' },
};
