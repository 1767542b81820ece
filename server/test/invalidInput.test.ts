import { describe, expect, it } from 'vitest';
import { prepareExample } from './exampleSite.js';
import { listFields, listInvalidValues, replaceValue } from './invalidValues.js';
import { operations, sendRequest } from './routeExamples/index.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

/** Far above a refusal's real duration, and far below that of work on an oversized input. */
const REFUSAL_TIMEOUT_MS = 5000;

/** A malformed value of these opaque fields gets the same problem as a wrong one. */
const OPAQUE_FIELD_CODES = {
  qrPayload: 'invalid_site_code',
  cursor: 'cursor_expired',
  token: 'link_expired',
};

function isRefusalOf(name, { status, body }) {
  const namesField = body.fields?.some(({ path }) => `${path}.`.startsWith(`${name}.`));
  const isOpaqueRefusal = name in OPAQUE_FIELD_CODES && body.code === OPAQUE_FIELD_CODES[name];
  return status >= 400 && status < 500 && (namesField || isOpaqueRefusal);
}

describe.each(Object.values(operations))('$operationId', ({ operationId, requestBody }) => {
  const isJson = Boolean(requestBody?.content['application/json']);

  it('names the field of each invalid value in a 4xx', async () => {
    const { client, request } = await prepareExample(server, operationId);
    const failures = [];

    for (const field of listFields(operationId, request)) {
      const name = field.keys.slice(1).join('.');
      for (const value of listInvalidValues(field, isJson)) {
        const invalidRequest = replaceValue(request, field.keys, value);
        const response = await sendRequest(client, operationId, invalidRequest).timeout(
          REFUSAL_TIMEOUT_MS,
        );
        if (!isRefusalOf(name, response)) {
          failures.push(`${name}=${JSON.stringify(value).slice(0, 40)}: ${response.text}`);
        }
      }
    }

    expect(failures).toEqual([]);
  });
});

const operationsWithBody = Object.values(operations).filter(operation => operation.requestBody);

describe.each(operationsWithBody)('$operationId', ({ operationId }) => {
  it('refuses a malformed or oversized body', async () => {
    const { client, request } = await prepareExample(server, operationId);
    const sendText = body =>
      sendRequest(client, operationId, { params: request.params })
        .type('json')
        .send(body)
        .timeout(REFUSAL_TIMEOUT_MS);

    for (const body of ['{"id":', 'null', '[]', '['.repeat(50_000) + ']'.repeat(50_000)]) {
      const response = await sendText(body);
      expect(response.body, body.slice(0, 10)).toMatchObject({ status: 400, fields: [{}] });
    }
    await sendText(JSON.stringify({ text: 'x'.repeat(1024 * 1024) })).expect(413);
  });
});
