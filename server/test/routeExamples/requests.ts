import { getSiteDate } from '../../src/utils/siteTime.js';
import { operations, sendRequest } from './operations.js';

/** Sends the example of `operationId` with `bodyFields` replaced, and returns the response body. */
export async function runExample(examples, operationId, site, bodyFields?) {
  const request = await examples[operationId](site);
  const body = bodyFields ? { ...request.body, ...bodyFields } : request.body;
  const response = await sendRequest(site[request.caller], operationId, {
    ...request,
    body,
  }).expect(operations[operationId].successStatus);
  return response.body;
}

export function buildDateQuery({ siteId, now }) {
  return { siteId, date: getSiteDate(now) };
}

/** The fields that every queued write has. */
export function buildEventFields({ siteId, now }) {
  return { siteId, occurredAt: now.toISOString() };
}
