import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { generatePhone } from '../dev/factories.js';
import { createExampleSite, prepareExample } from './exampleSite.js';
import { createPrivateRecords, findValueNames } from './privateRecords.js';
import { routeExamples, sendRequest } from './routeExamples/index.js';
import { useTestServer } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const server = useTestServer();

/** Its error has the worst form: PostgreSQL's message and detail repeat the whole row. */
async function failWritesTo(tableName) {
  await server.database.execute(
    sql.raw(`
      create or replace function fail_write() returns trigger language plpgsql as $$ begin
        raise exception 'row %', new using detail = new::text, errcode = 'disk_full';
      end $$;
      create trigger fail_write before insert or update on ${tableName}
      for each row execute function fail_write()`),
  );
  onTestFinished(() => server.database.execute(sql.raw(`drop trigger fail_write on ${tableName}`)));
}

/** Omits the fields whose digits could equal a verification code by chance. */
function readLogEntries() {
  return server.logLines.map(line => {
    const { time, pid, hostname, requestId, ...entry } = JSON.parse(line);
    return entry;
  });
}

function getSecrets({ site, request: { body = {}, params = {} } }) {
  const secrets = {
    sessionToken: site.worker.token,
    integrationKey: site.integration.token,
    linkToken: params.token,
    phoneDigits: (body.phone ?? site.worker.phone).slice(-8),
    code: body.code ?? body.inviteCode,
    note: body.healthNote ?? body.injuryNote ?? body.note,
  };
  return Object.fromEntries(Object.entries(secrets).filter(([, value]) => value));
}

it.each(['sendCode', 'verifyCode', 'joinSite', 'checkIn', 'followDownloadLink', 'saveWebDocument'])(
  'logs a request to %s with none of its secrets',
  async operationId => {
    const example = await prepareExample(server, operationId);
    server.logLines = [];

    await sendRequest(example.client, operationId, example.request);

    await waitUntil(() => expect(readLogEntries().at(-1)?.route).toBe(operationId));
    expect(findValueNames(getSecrets(example), readLogEntries())).toEqual([]);
  },
);

it('logs no private value while a worker makes every kind of record and its jobs run', async () => {
  const values = await createPrivateRecords(await createExampleSite(server));

  await server.runJobs();

  expect(findValueNames(values, readLogEntries())).toEqual([]);
});

it.each([
  ['sendCode', 'verification_codes'],
  ['verifyCode', 'users'],
  ['joinSite', 'invites'],
  ['checkIn', 'attendance'],
  ['checkOut', 'attendance'],
  ['reportHealth', 'health_flags'],
  ['saveProfile', 'memberships'],
])('logs only the SQLSTATE when %s fails to write to %s', async (operationId, tableName) => {
  const example = await prepareExample(server, operationId);
  await failWritesTo(tableName);

  const response = await sendRequest(example.client, operationId, example.request).expect(500);

  expect(readLogEntries().map(entry => entry.error?.code)).toContain('53100');
  expect(findValueNames(getSecrets(example), [readLogEntries(), response.body])).toEqual([]);
});

it('logs no line of a multi-line note when its query fails', async () => {
  const { site, request } = await prepareExample(server, 'reportHealth');
  await failWritesTo('health_flags');

  await site.worker
    .post('/health-flags', { ...request.body, note: 'Chest pain\n    at night\n$& again' })
    .expect(500);

  expect(server.logLines.join()).not.toMatch(/Chest pain|at night/);
});

it('logs nothing of a malformed body', async () => {
  const phone = generatePhone();

  await server.anonymous.post('/auth/code').type('json').send(`{"phone":"${phone}`).expect(400);

  await waitUntil(() => expect(readLogEntries().at(-1)?.status).toBe(400));
  expect(server.logLines.join()).not.toContain(phone.slice(-8));
});

it('logs neither the number nor the text of an SMS that a job fails to send', async () => {
  const site = await createExampleSite(server);
  const sendSms = vi.spyOn(server.smsGateway, 'sendSms').mockImplementation(async message => {
    throw new Error(`Cannot send ${JSON.stringify(message)}`);
  });
  onTestFinished(() => sendSms.mockRestore());
  await sendRequest(site.worker, 'reportHealth', routeExamples.reportHealth(site)).expect(201);

  await server.runJobs();

  expect(readLogEntries().map(entry => entry.msg)).toContain('Job failed');
  expect(server.logLines.join()).not.toMatch(`${site.admin.phone.slice(-8)}|Kim Minsu`);
});
