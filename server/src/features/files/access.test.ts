import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { PDF_CONTENT, uploadPdf, uploadPhoto } from '../../../test/files.js';
import { useTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/siteTime.js';
import { memberships } from '../members/tables.js';

const server = useTestServer();

describe.each([
  ['the file', (member, id) => member.get(`/files/${id}`)],
  ['the thumbnail', (member, id) => member.get(`/files/${id}`, { size: 'thumbnail' })],
  ['the type', (member, id) => member.get(`/files/${id}/type`)],
  ['a link', (member, id) => member.post(`/files/${id}/links`)],
])('a request for %s', (_title, sendRequest) => {
  it('succeeds for an administrator of the site', async () => {
    const { admin, worker } = await server.createSite();

    expect((await sendRequest(admin, await uploadPhoto(worker))).ok).toBe(true);
  });

  it('answers 404 to another worker', async () => {
    const { worker, otherWorker } = await server.createSite();

    await sendRequest(otherWorker, await uploadPhoto(worker)).expect(404);
  });

  it('answers 404 to an administrator of another site', async () => {
    const { worker } = await server.createSite();
    const { admin } = await server.createSite();

    await sendRequest(admin, await uploadPhoto(worker)).expect(404);
  });

  it('answers 401 with no token', async () => {
    const { worker } = await server.createSite();

    await sendRequest(server.anonymous, await uploadPhoto(worker)).expect(401);
  });
});

describe('a download link', () => {
  async function createLink() {
    const { admin, worker } = await server.createSite();
    const { body } = await admin.post(`/files/${await uploadPdf(worker)}/links`).expect(201);
    return { admin, path: body.path };
  }

  it('serves a PDF inline with no token', async () => {
    const { path } = await createLink();

    const { body, headers } = await server.anonymous.get(path).expect(200);

    expect(body).toEqual(PDF_CONTENT);
    expect(headers['content-disposition']).toMatch(/^inline; filename=.+\.pdf/);
  });

  it('logs no error when the client disconnects during the download', async () => {
    const { path } = await createLink();
    const content = new PassThrough();
    const contentClosed = once(content, 'close').catch(() => {});
    content.write(PDF_CONTENT);
    vi.spyOn(server.fileStorage, 'openObject').mockResolvedValueOnce(content);

    await (await fetch(server.url + path)).body.cancel();
    await contentClosed;
    await server.anonymous.get('/health').expect(200);

    expect(server.logLines.filter(line => line.includes('"level":50'))).toEqual([]);
  });

  it('expires after 5 minutes', async () => {
    const { path } = await createLink();

    server.clock.advanceTime(5 * MINUTE_MS);

    await server.anonymous.get(path).expect(410);
  });

  it('ends at sign-out', async () => {
    const { admin, path } = await createLink();

    await admin.delete('/auth/session').expect(204);

    await server.anonymous.get(path).expect(410);
  });

  it.each([
    ['removal', { removedAt: new Date() }],
    ['change of role', { role: 'worker', accessVersion: 2 }],
  ])("ends at its member's %s", async (_title, fields) => {
    const { admin, path } = await createLink();

    await server.database
      .update(memberships)
      .set(fields)
      .where(eq(memberships.id, admin.membershipId));

    await server.anonymous.get(path).expect(410);
  });
});
