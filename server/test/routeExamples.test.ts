import { expect, it } from 'vitest';
import { prepareExample } from './exampleSite.js';
import { operations, routeExamples, sendRequest } from './routeExamples/index.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

it('has one example for each operation of openapi.json', () => {
  expect(Object.keys(routeExamples).sort()).toEqual(Object.keys(operations).sort());
});

it.each(Object.keys(routeExamples))('accepts the example of %s', async operationId => {
  const { client, request } = await prepareExample(server, operationId);

  const response = await sendRequest(client, operationId, request);

  expect(response.status, response.text).toBe(operations[operationId].successStatus);
});
