import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, it, vi } from 'vitest';
import { openAuthenticatedSocket, startInstance } from './instances.js';
import { useTestServer } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const server = useTestServer();

/** Starts an instance and a keep-alive request that stays in progress until `finishRequest`. */
async function startBlockedRequest(phone) {
  let finishRequest;
  const sendSms = vi.fn(() => new Promise(resolve => (finishRequest = resolve)));
  const instance = await startInstance(server, { smsGateway: { sendSms } });
  const clientRequest = request(`${instance.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    agent: new Agent({ keepAlive: true }),
  }).end(JSON.stringify({ phone }));
  const status = once(clientRequest, 'response').then(([response]) => response.resume().statusCode);
  await waitUntil(() => expect(sendSms).toHaveBeenCalled());
  return { instance, status, finishRequest };
}

it('answers a request that is in progress', async () => {
  const { instance, status, finishRequest } = await startBlockedRequest('010-2345-0001');

  void instance.stop();
  finishRequest();

  expect(await status).toBe(204);
});

it('refuses new connections while it drains', async () => {
  const { instance, finishRequest } = await startBlockedRequest('010-2345-0002');

  void instance.stop();
  const error = await fetch(`${instance.url}/health`).catch(reason => reason);
  finishRequest();

  expect(error.cause.code).toBe('ECONNREFUSED');
});

it('stops without waiting for a keep-alive connection to time out', async () => {
  const { instance, finishRequest } = await startBlockedRequest('010-2345-0003');
  const onStop = vi.fn();

  void instance.stop().then(onStop);
  finishRequest();

  await waitUntil(() => expect(onStop).toHaveBeenCalled());
});

it('closes sockets with a code that makes the app reconnect', async () => {
  const instance = await startInstance(server);
  const { worker } = await server.createSite();
  const socket = await openAuthenticatedSocket(instance, worker.token);

  await instance.stop();

  expect(await socket.closeCode).toBe(1006);
});
