import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { createKannelSmsGateway } from '../../src/gateways/kannelSmsGateway.js';
import { waitUntil } from '../waitUntil.js';
import { findFreePorts, LOOPBACK_ADDRESS, usePrograms } from './programs.js';

const { directory, startProgram } = usePrograms();
let options;
let smsCenter;

function createKannelConfig([adminPort, boxPort, smsCenterPort, sendPort]) {
  return `
group = core
admin-interface = ${LOOPBACK_ADDRESS}
admin-port = ${adminPort}
admin-password = test-admin
smsbox-interface = ${LOOPBACK_ADDRESS}
smsbox-port = ${boxPort}

group = smsc
smsc = fake
our-host = ${LOOPBACK_ADDRESS}
port = ${smsCenterPort}
connect-allow-ip = ${LOOPBACK_ADDRESS}

group = smsbox
bearerbox-host = ${LOOPBACK_ADDRESS}
sendsms-interface = ${LOOPBACK_ADDRESS}
sendsms-port = ${sendPort}

group = sendsms-user
username = ${options.username}
password = "${options.password}"
max-messages = 10
concatenation = true
`;
}

/** Parses fakesmsc's log: `<from to ucs-2 data>`, or `<from to udh header data data>` for a part. */
function readMessagesTo(phone) {
  const lines = smsCenter.output.matchAll(/Got message \d+: <(\S+) (\S+) .* (\S+)>$/gm);
  return [...lines]
    .filter(([, , recipient]) => recipient === phone)
    .map(([, sender, , data]) => {
      const bytes = data
        .replaceAll('+', ' ')
        .replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
      return { sender, text: Buffer.from(bytes, 'latin1').swap16().toString('utf16le') };
    });
}

beforeAll(async () => {
  const ports = await findFreePorts(4);
  const [, , smsCenterPort, sendPort] = ports;
  options = {
    url: `http://${LOOPBACK_ADDRESS}:${sendPort}`,
    username: 'musahi',
    password: 'test &=+ secret',
    sender: '0212345678',
  };
  writeFileSync(path.join(directory, 'kannel.conf'), createKannelConfig(ports));
  const bearerbox = await startProgram('bearerbox', ['kannel.conf']);
  await bearerbox.waitForOutput('Start-up done');
  // With -m 0, fakesmsc only receives; it requires the message argument regardless.
  const centerAddress = ['-H', LOOPBACK_ADDRESS, '-r', String(smsCenterPort)];
  smsCenter = await startProgram('fakesmsc', [...centerAddress, '-m', '0', '1 2 text unused']);
  await bearerbox.waitForOutput('Fakesmsc client connected');
  const smsbox = await startProgram('smsbox', ['kannel.conf']);
  await smsbox.waitForOutput('Connected to bearerbox');
});

it.each([
  ['Korean', '+821023450001', '[무사히] 인증번호 481703\nFA+9qCX9VSu'],
  ['Chinese', '+821023450002', '[Musahi] 验证码 481703'],
  ['Vietnamese', '+821023450003', '[Musahi] Mã xác minh 481703'],
  ['query string characters', '+821023450004', '100% &to=119 #1 + ?'],
])('delivers %s unchanged in one message', async (_, phone, text) => {
  await createKannelSmsGateway(options).sendSms({ phone, text });

  await waitUntil(() => expect(readMessagesTo(phone)).toEqual([{ sender: options.sender, text }]));
});

it('delivers every part of a text over 70 characters', async () => {
  const phone = '+821023450005';
  const text = '즉시 대피하세요. '.repeat(15);

  await createKannelSmsGateway(options).sendSms({ phone, text });

  await waitUntil(() =>
    expect(
      readMessagesTo(phone)
        .map(part => part.text)
        .join(''),
    ).toBe(text),
  );
});

it('reports a wrong password as a permanent failure', async () => {
  const gateway = createKannelSmsGateway({ ...options, password: 'wrong' });

  await expect(gateway.sendSms({ phone: '+821023450006', text: 'text' })).rejects.toMatchObject({
    code: '403',
    isRetryable: false,
  });
});

it('reports a gateway that is not running as a retryable failure', async () => {
  const [port] = await findFreePorts(1);
  const gateway = createKannelSmsGateway({ ...options, url: `http://${LOOPBACK_ADDRESS}:${port}` });

  await expect(gateway.sendSms({ phone: '+821023450007', text: 'text' })).rejects.toMatchObject({
    code: 'unreachable',
    isRetryable: true,
  });
});
