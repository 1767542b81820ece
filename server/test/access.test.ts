import { expect, it } from 'vitest';
import { ACCESS_TABLE, CALLER_NAMES } from './accessTable.js';
import { prepareExample, readSiteVersion } from './exampleSite.js';
import { operations, sendRequest } from './routeExamples/index.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

async function removeCaller({ site, request }) {
  const member = request.caller === 'admin' ? site.admin : site.worker;
  const secondAdmin = await server.addMember(site.siteId, { role: 'admin' });
  await secondAdmin.post(`/members/${member.membershipId}/remove`).expect(200);
  return member;
}

async function getClient(example, callerName) {
  if (callerName === 'foreignAdmin') {
    return (await server.createSite()).admin;
  }
  return callerName === 'removedMember' ? removeCaller(example) : example.site[callerName];
}

it('has one row for each operation of openapi.json', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(operations).sort());
});

it.each(Object.entries(ACCESS_TABLE))('answers %s with %j', async (operationId, statuses) => {
  let example;
  for (const [index, callerName] of CALLER_NAMES.entries()) {
    example ??= await prepareExample(server, operationId);
    const client = await getClient(example, callerName);
    const version = await readSiteVersion(server, example.site.siteId);

    const response = await sendRequest(client, operationId, example.request);

    expect.soft(response.status, `status for ${callerName}`).toBe(statuses[index]);
    if ([401, 403, 404].includes(response.status)) {
      expect(await readSiteVersion(server, example.site.siteId), callerName).toBe(version);
    } else if (operations[operationId].method !== 'get') {
      example = undefined;
    }
  }
});
