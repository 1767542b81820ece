import { createSignInResult, SITE_ID } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { SqlitePhone, waitUntil } from '../../../test/sqlitePhone';

const CHECK_IN = '/attendance/check-in';
const CHECK_OUT = '/attendance/check-out';
const FINDINGS = '/findings';
const STOP_WORK = '/stop-work-requests';
const OUTCOME_TIMEOUT_MS = 20_000;

let phone;

beforeEach(async () => {
  phone = new SqlitePhone();
  await phone.signIn();
});

afterEach(() => {
  phone.dispose();
  jest.useRealTimers();
});

function createPendingResponse() {
  return new Promise(() => {});
}

async function enqueueAndWait(path, options?) {
  return (await phone.enqueueWrite(path, options)).waitForOutcome(OUTCOME_TIMEOUT_MS);
}

async function enqueueOffline(path, options?) {
  phone.api.isOnline = false;
  await enqueueAndWait(path, options);
}

function getWriteRoutes() {
  return phone.api.requests.map(request => request.route).filter(route => route.startsWith('POST'));
}

describe('sending', () => {
  it('moves an accepted write from the queue to the cache', async () => {
    await enqueueAndWait(CHECK_IN);

    expect(phone.writes).toEqual([]);
    expect(phone.getRecords('attendance')).toHaveLength(1);
  });

  it('repeats the Idempotency-Key after a lost response', async () => {
    phone.api.setHandler(`POST ${CHECK_IN}`, (_request, respondByDefault) => {
      respondByDefault();
      phone.api.setHandler(`POST ${CHECK_IN}`);
      throw new Error('Response lost');
    });

    await phone.enqueueWrite(CHECK_IN);
    await phone.waitUntilQueueIsEmpty();

    expect(phone.api.getRequests(`POST ${CHECK_IN}`)).toHaveLength(2);
    expect(phone.api.createdRecords).toHaveLength(1);
  });

  it('sends by its timer when the connection returns with no network event', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'performance'] });
    await enqueueOffline(CHECK_IN);
    phone.api.isOnline = true;

    await jest.advanceTimersByTimeAsync(1000);
    await phone.waitUntilQueueIsEmpty();

    expect(phone.api.createdRecords).toHaveLength(1);
  });

  it.each([
    ['a Wi-Fi login page with status 200', { status: 200, data: '<html>Sign in</html>' }],
    ['a Wi-Fi login page with status 403', { status: 403, data: '<html>Blocked</html>' }],
    ['JSON that is not a record', { status: 200, data: { isLoggedIn: false } }],
    ['an empty 204', { status: 204, data: '' }],
    ['a 500', createProblemResponse(500, 'internal_error')],
    ["a proxy's 502", { status: 502, data: 'Bad Gateway' }],
    ['a 408', createProblemResponse(408, 'invalid_input')],
    ['a 429', createProblemResponse(429, 'rate_limited')],
  ])('keeps a write pending after %s', async (_name, response) => {
    phone.api.setHandler(`POST ${CHECK_IN}`, () => response);

    const outcome = await enqueueAndWait(CHECK_IN);

    expect(outcome.status).toBe('pending');
    expect(phone.writes.map(write => write.refusalCode)).toEqual([undefined]);
  });

  it('holds a write until the previous one of its sequence is answered', async () => {
    phone.api.setHandler(`POST ${CHECK_IN}`, createPendingResponse);
    await phone.enqueueWrite(CHECK_IN, { sequenceKey: 'attendance' });
    await phone.enqueueWrite(CHECK_OUT, { sequenceKey: 'attendance' });

    await enqueueAndWait(FINDINGS);

    expect(getWriteRoutes()).toEqual([`POST ${CHECK_IN}`, `POST ${FINDINGS}`]);
  });

  it('does not restore a write that was superseded during its request', async () => {
    let answerRequest;
    phone.api.setHandler(
      `POST ${FINDINGS}`,
      () => new Promise(resolve => (answerRequest = resolve)),
    );
    const superseded = await phone.enqueueWrite(FINDINGS);
    await waitUntil(() => answerRequest);
    await enqueueOffline(FINDINGS, { body: { hazard: 'Edited' }, replacesId: superseded.id });

    answerRequest(createProblemResponse(400, 'invalid_input'));
    await superseded.waitForOutcome(OUTCOME_TIMEOUT_MS);

    expect(phone.writes).toMatchObject([{ body: { hazard: 'Edited' } }]);
  });

  it('sends an urgent write ahead of older ones', async () => {
    await enqueueOffline(CHECK_IN);
    await enqueueOffline(STOP_WORK, { isUrgent: true });
    phone.api.isOnline = true;

    await phone.restartApp();
    await phone.waitUntilQueueIsEmpty();

    expect(getWriteRoutes()).toEqual([`POST ${STOP_WORK}`, `POST ${CHECK_IN}`]);
  });
});

describe('a refused write', () => {
  const body = { siteId: SITE_ID, healthNote: 'I feel dizzy' };

  beforeEach(async () => {
    phone.api.setHandler(`POST ${CHECK_IN}`, () => createProblemResponse(400, 'invalid_site_code'));
    await enqueueAndWait(CHECK_IN, { body, sequenceKey: 'attendance' });
  });

  it('keeps its data and its reason across a restart', async () => {
    await phone.restartApp();

    expect(phone.writes).toMatchObject([{ body, refusalCode: 'invalid_site_code' }]);
  });

  it('does not block the next write of its sequence', async () => {
    const outcome = await enqueueAndWait(CHECK_OUT, { sequenceKey: 'attendance' });

    expect(outcome.status).toBe('accepted');
  });

  it('is resent under a new key', async () => {
    phone.api.setHandler(`POST ${CHECK_IN}`);

    await phone.services.queue.resendWrite(phone.writes[0].id);
    await phone.waitUntilQueueIsEmpty();

    const [first, second] = phone.api.getRequests(`POST ${CHECK_IN}`);
    expect(second.headers['Idempotency-Key']).not.toBe(first.headers['Idempotency-Key']);
  });

  it('is queued once when it is resent by a double tap', async () => {
    const { queue } = phone.services;
    const [{ id }] = phone.writes;
    phone.api.isOnline = false;

    await Promise.all([queue.resendWrite(id), queue.resendWrite(id)]);

    expect(phone.writes).toHaveLength(1);
  });

  it('is removed by its correction', async () => {
    await enqueueOffline(CHECK_IN, {
      body: { healthNote: 'Corrected' },
      replacesId: phone.writes[0].id,
    });

    expect(phone.writes).toMatchObject([{ body: { healthNote: 'Corrected' } }]);
  });

  it('is removed when it is dismissed', async () => {
    await phone.services.queue.dismissWrite(phone.writes[0].id);

    expect(phone.writes).toEqual([]);
  });
});

describe('restarts and sessions', () => {
  it('sends a write on launch after the app was killed during its send', async () => {
    phone.api.setHandler(
      `POST ${CHECK_IN}`,
      (_request, respondByDefault) => respondByDefault() && createPendingResponse(),
    );
    await phone.enqueueWrite(CHECK_IN);
    await waitUntil(() => phone.api.createdRecords.length > 0);
    phone.api.setHandler(`POST ${CHECK_IN}`);

    await phone.restartApp();
    await phone.waitUntilQueueIsEmpty();

    expect(phone.getRecords('attendance')).toEqual(phone.api.createdRecords);
  });

  it('pauses on an expired token, and sends after the next sign-in', async () => {
    phone.api.setHandler(`POST ${CHECK_IN}`, () => createProblemResponse(401, 'unauthenticated'));
    await enqueueAndWait(CHECK_IN);
    expect(phone.session.state.getValue()).toEqual({ status: 'signedOut', isExpired: true });
    phone.api.setHandler(`POST ${CHECK_IN}`);

    await phone.signIn({ ...phone.signInResult, token: 'new-token' });
    phone.services.queue.retryNow();
    await phone.waitUntilQueueIsEmpty();

    expect(phone.api.getRequests(`POST ${CHECK_IN}`).at(-1).headers.Authorization).toBe(
      'Bearer new-token',
    );
  });

  it('keeps unsent writes across a sign-out', async () => {
    await enqueueOffline(CHECK_IN);

    await phone.session.signOut();
    await phone.signIn();

    expect(phone.writes).toHaveLength(1);
  });

  it("neither shows nor sends the first user's writes for a second user", async () => {
    await enqueueOffline(CHECK_IN);
    await phone.session.signOut();
    phone.api.isOnline = true;

    await phone.signIn(createSignInResult());
    await enqueueAndWait(FINDINGS);

    expect(phone.writes).toEqual([]);
    expect(getWriteRoutes()).toEqual([`POST ${FINDINGS}`]);
  });
});

describe('files', () => {
  it('uploads files before their record', async () => {
    await enqueueAndWait(FINDINGS, {
      files: [phone.device.fileStore.addPhoto(), phone.device.fileStore.addPhoto()],
    });

    expect(getWriteRoutes()).toEqual(['POST /files', 'POST /files', `POST ${FINDINGS}`]);
  });

  it("uploads an urgent write's files after its record", async () => {
    await phone.enqueueWrite(STOP_WORK, {
      isUrgent: true,
      files: [phone.device.fileStore.addPhoto()],
    });
    await phone.waitUntilQueueIsEmpty();

    expect(getWriteRoutes()).toEqual([`POST ${STOP_WORK}`, 'POST /files']);
  });

  it('sends other writes while an upload hangs', async () => {
    phone.api.setHandler('POST /files', createPendingResponse);
    await phone.enqueueWrite(FINDINGS, { files: [phone.device.fileStore.addPhoto()] });

    const outcome = await enqueueAndWait(CHECK_IN);

    expect(outcome.status).toBe('accepted');
  });

  it('keeps a file until its record is accepted', async () => {
    const photo = phone.device.fileStore.addPhoto();
    phone.api.setHandler(`POST ${FINDINGS}`, () => createProblemResponse(500, 'internal_error'));

    await enqueueAndWait(FINDINGS, { files: [photo] });

    expect(phone.device.fileStore.names).toContain(photo.name);
  });

  it('deletes the files of an accepted write', async () => {
    await enqueueAndWait(FINDINGS, { files: [phone.device.fileStore.addPhoto()] });

    expect(phone.device.fileStore.names.size).toBe(0);
  });

  it('uploads again after file_not_found', async () => {
    phone.api.setHandler(`POST ${FINDINGS}`, () => {
      phone.api.setHandler(`POST ${FINDINGS}`);
      return createProblemResponse(400, 'file_not_found');
    });

    await enqueueAndWait(FINDINGS, { files: [phone.device.fileStore.addPhoto()] });

    expect(getWriteRoutes()).toEqual([
      'POST /files',
      `POST ${FINDINGS}`,
      'POST /files',
      `POST ${FINDINGS}`,
    ]);
  });

  it('refuses only the write whose file is missing', async () => {
    const photo = phone.device.fileStore.addPhoto();
    await phone.device.fileStore.deleteFile(photo.name);

    await enqueueAndWait(FINDINGS, { files: [photo] });
    await enqueueAndWait(CHECK_IN);

    expect(phone.writes).toMatchObject([{ path: FINDINGS, refusalCode: 'file_missing' }]);
  });
});
