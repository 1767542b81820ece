import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createKannelSmsGateway } from './kannelSmsGateway.js';

const MESSAGE = { phone: '+821023450001', text: 'text' };
const ACCOUNT = { username: 'musahi', password: 'secret', sender: '0212345678' };

/** Stands in for a reverse proxy in front of Kannel, and returns its origin. */
async function startProxy(getStatus) {
  const proxy = createServer((request, response) => response.writeHead(getStatus(request)).end());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}

it.each(['/kannel', '/kannel/', '/kannel/cgi-bin/sendsms'])(
  'keeps the path %s of the configured URL',
  async basePath => {
    const origin = await startProxy(({ url }) =>
      url.startsWith('/kannel/cgi-bin/sendsms?') ? 202 : 404,
    );
    const gateway = createKannelSmsGateway({ ...ACCOUNT, url: origin + basePath });

    await expect(gateway.sendSms(MESSAGE)).resolves.toBeUndefined();
  },
);

it.each([
  [400, false],
  [408, true],
  [429, true],
  [503, true],
])('reports status %i with isRetryable %s', async (status, isRetryable) => {
  const gateway = createKannelSmsGateway({ ...ACCOUNT, url: await startProxy(() => status) });

  await expect(gateway.sendSms(MESSAGE)).rejects.toMatchObject({ isRetryable });
});
