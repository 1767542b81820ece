import { randomUUID } from 'node:crypto';
import { callApi, createSession, createSite, getQrPayload } from '../support/api';

/** Longer than any request's latency, so that a check-out is never dated before its check-in. */
const CHECK_IN_AGE_MS = 60_000;

async function createScan(siteId, ageMs) {
  const qrPayload = await getQrPayload(siteId, ageMs / 60_000);
  return { siteId, qrPayload, occurredAt: new Date(Date.now() - ageMs).toISOString() };
}

async function requestSignatures(callAsAdmin, { siteId, workers }) {
  const id = randomUUID();
  const draft = await callAsAdmin('POST', '/signed-documents', { id, siteId, kind: 'education' });
  const { version } = await callAsAdmin('PUT', `/signed-documents/${id}`, {
    ...draft,
    title: 'Winter safety',
    description: 'Cold stress',
    location: 'Training room',
    startsAt: new Date(Date.now() - CHECK_IN_AGE_MS).toISOString(),
    endsAt: new Date().toISOString(),
    attendeeIds: workers.map(worker => worker.userId),
  });
  return callAsAdmin('POST', `/signed-documents/${id}/request-signatures`, { version });
}

/** A site with three workers, a document that they must sign, and an observer who writes nothing. */
export async function createSimulatedSite() {
  const site = await createSite([{}, {}, {}, { name: 'Observer' }]);
  const { siteId, admin } = site;
  const workers = site.workers.slice(0, -1);
  const { token } = await createSession(admin.phone);
  const callAsAdmin = (method, path, body?) => callApi(method, path, { token, body });
  return {
    siteId,
    admin,
    workers,
    observer: site.workers.at(-1),
    callAsAdmin,
    document: await requestSignatures(callAsAdmin, { siteId, workers }),
    checkInScan: await createScan(siteId, CHECK_IN_AGE_MS),
    checkOutScan: await createScan(siteId, 0),
  };
}

/** Returns the records of a first sync by type, over a reliable connection. */
export async function readServerRecords({ siteId, phone }) {
  const { token } = await createSession(phone);
  const recordsByType = {};
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    const cursorParameter = page.cursor && `&cursor=${page.cursor}`;
    page = await callApi('GET', `/sync?siteId=${siteId}${cursorParameter}`, { token });
    for (const [type, records] of Object.entries(page.records)) {
      (recordsByType[type] ??= []).push(...records);
    }
  }
  return recordsByType;
}
