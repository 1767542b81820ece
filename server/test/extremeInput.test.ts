import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { prepareExample, readSiteVersion } from './exampleSite.js';
import { listBoundaryValues, listFields, replaceValue } from './invalidValues.js';
import { operations, sendRequest } from './routeExamples/index.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

/** These refer to no record, or are hints from a phone's cache whose unknown ids are ignored. */
const UNCHECKED_ID_PATTERN =
  /^(headers\.|body\.id$|body\.expectedUserIds\.|body\.removedUserIds\.)/;

function listReferences(operationId, request) {
  return listFields(operationId, request).filter(
    ({ keys, schema }) => schema.format === 'uuid' && !UNCHECKED_ID_PATTERN.test(keys.join('.')),
  );
}

const operationsWithInput = Object.values(operations).filter(
  operation => operation.parameters || operation.requestBody,
);

describe.each(operationsWithInput)('$operationId', ({ operationId, method }) => {
  it('answers no boundary value with a 5xx', async () => {
    let example = await prepareExample(server, operationId);
    const failures = [];

    for (const [index, field] of listFields(operationId, example.request).entries()) {
      for (const valueIndex of listBoundaryValues(field).keys()) {
        example ??= await prepareExample(server, operationId);
        const value = listBoundaryValues(listFields(operationId, example.request)[index])[
          valueIndex
        ];
        const request = replaceValue(example.request, field.keys, value);
        const { status } = await sendRequest(example.client, operationId, request);
        if (status >= 500) {
          failures.push(`${field.keys.join('.')}=${JSON.stringify(value).slice(0, 40)}`);
        }
        if (status < 300 && method !== 'get') {
          example = undefined;
        }
      }
    }

    expect(failures).toEqual([]);
  }, 120_000);

  it("refuses an unknown id and another site's id", async () => {
    const { client, request } = await prepareExample(server, operationId);
    const foreign = await prepareExample(server, operationId);
    // A stop-work request reserves photo ids that are unknown, and is sent before its photos.
    const references = listReferences(operationId, foreign.request).filter(
      ({ keys }) => operationId !== 'createStopWorkRequest' || keys[1] !== 'photoIds',
    );
    const failures = [];

    for (const { keys, value } of references) {
      for (const id of [randomUUID(), value].filter(Boolean)) {
        const { status } = await sendRequest(client, operationId, replaceValue(request, keys, id));
        if (status < 400 || status >= 500) {
          failures.push(`${id === value ? 'foreign' : 'unknown'} ${keys.join('.')}: ${status}`);
        }
      }
    }

    expect(failures).toEqual([]);
  });
});

const creatingOperations = Object.values(operations).filter(
  ({ operationId, method }) =>
    method === 'post' &&
    listFields(operationId, { body: {} }).some(({ keys }) => keys.join('.') === 'body.id'),
);

it.each(creatingOperations)(
  "refuses the id of another site's record as the new id of $operationId",
  async ({ operationId, successStatus }) => {
    const { client, request } = await prepareExample(server, operationId);
    const foreign = await prepareExample(server, operationId);
    await sendRequest(foreign.client, operationId, foreign.request).expect(successStatus);
    const version = await readSiteVersion(server, foreign.site.siteId);

    const response = await sendRequest(
      client,
      operationId,
      replaceValue(request, ['body', 'id'], foreign.request.body.id),
    );

    expect(response.body.code).toBe('duplicate_id');
    expect(await readSiteVersion(server, foreign.site.siteId)).toBe(version);
  },
);
