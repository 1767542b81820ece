import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { waitUntil } from './waitUntil.js';

/**
 * Starts a whole instance, with its job runner, WebSocket and PostgreSQL push gateway, on the
 * database and fakes of a test server. It stops when the test ends.
 */
export async function startInstance(server, options = {}) {
  const instance = await startServer({
    ...server.dependencies,
    databaseUrl: server.databaseUrl,
    host: '127.0.0.1',
    port: 0,
    logger: createLogger('silent'),
    ...options,
  });
  let stopping;
  const stop = () => (stopping ??= instance.stop());
  onTestFinished(stop);
  return { ...instance, stop };
}

/** Opens a socket and sends `token`. `closeCode` is a promise. */
export async function openSocket(instance, token) {
  const socket = new WebSocket(`${instance.url.replace('http', 'ws')}/socket`);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(String(data))));
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(token);
  return {
    messages,
    closeCode,
    waitForMessage: message => waitUntil(() => expect(messages).toContainEqual(message)),
  };
}

export async function openAuthenticatedSocket(instance, token) {
  const socket = await openSocket(instance, token);
  await socket.waitForMessage({ type: 'ready' });
  return socket;
}
