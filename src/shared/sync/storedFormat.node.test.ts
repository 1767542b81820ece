import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { SITE_ID } from '../../../test/factories';
import { SqlitePhone } from '../../../test/sqlitePhone';

// The outbox of version 1. Later versions must keep opening it: never edit this fixture.
const WRITE_ID = '0d6f3f0e-5f0b-4a55-8a43-7a1f1c0a9e01';
const OUTBOX_VERSION_1 = `
  create table local_storage (key varchar(16) primary key not null, value text not null);
  create table queued_writes (id primary key, _changed, _status, json);
  create table drafts (id primary key, _changed, _status, json);
  insert into queued_writes values ('${WRITE_ID}', '', 'created', '{
    "id": "${WRITE_ID}", "siteId": "${SITE_ID}", "path": "/attendance/check-in",
    "body": { "siteId": "${SITE_ID}", "healthStatus": "normal" }, "recordType": "attendance",
    "sequenceKey": "attendance", "sequenceNumber": 1, "createdAt": "2027-01-10T22:00:00.000Z",
    "files": [], "uploadedFileIds": []
  }');
  insert into drafts values ('example', '', 'created', '{ "hazard": "Open floor" }');
  pragma user_version = 1;
`;

let phone;

beforeEach(async () => {
  phone = new SqlitePhone();
  new Sqlite(path.join(phone.directory, `outbox_${phone.signInResult.user.id}.db`))
    .exec(OUTBOX_VERSION_1)
    .close();
  await phone.signIn();
});

afterEach(() => phone.dispose());

it('sends a write that version 1 of the outbox stored', async () => {
  phone.services.queue.retryNow();
  await phone.waitUntilQueueIsEmpty();

  const [request] = phone.api.getRequests('POST /attendance/check-in');
  expect(request.headers['Idempotency-Key']).toBe(WRITE_ID);
});

it('reads a draft that version 1 of the outbox stored', () => {
  expect(phone.services.drafts.observeDraft('example').getValue()).toEqual({
    hazard: 'Open floor',
  });
});
