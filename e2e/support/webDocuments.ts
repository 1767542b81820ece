import { randomUUID } from 'node:crypto';
import { callApi, callApiAs } from './api';

export function getSiteToday() {
  return new Date().toLocaleDateString('sv', { timeZone: 'Asia/Seoul' });
}

/** Writes a document as the companion web system does. The default is a plan for today. */
export async function publishDocument(site, fields = {}) {
  const document = {
    id: randomUUID(),
    kind: 'workPlan',
    date: getSiteToday(),
    title: 'Tower 102 rebar plan',
    sections: [{ heading: 'Sequence', body: 'Lift, place and tie the bars' }],
    riskRows: [],
    ...fields,
  };
  const request = { token: site.integrationKey, body: document };
  await callApi('PUT', `/integration/web-documents/${document.id}`, request);
  return document;
}

export function deleteDocument(site, { id }) {
  return callApi('DELETE', `/integration/web-documents/${id}`, { token: site.integrationKey });
}

export function registerWork(site, plan, fields = {}) {
  return callApiAs(site.admin, 'POST', '/daily-works', {
    id: randomUUID(),
    siteId: site.siteId,
    date: getSiteToday(),
    workType: '철근공사',
    detailType: '철근',
    location: '102동 5층',
    workPlanId: plan.id,
    ...fields,
  });
}
