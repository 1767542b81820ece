import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { ABNORMAL, createAttendanceSite } from '../../../test/attendance.js';
import { downloadExport, readPdfPages } from '../../../test/exports.js';
import { uploadPhotos } from '../../../test/files.js';
import { submitFailure, submitInspection } from '../../../test/inspections.js';
import { createSigningLog, createTbmDraft, postSignature } from '../../../test/signedDocuments.js';
import { sendStopWorkRequest } from '../../../test/stopWork.js';
import { useTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/siteTime.js';

const server = useTestServer();

it('holds the works and the signed TBM log of a day', async () => {
  const { admin, worker, work, log } = await createSigningLog(server);
  await postSignature(worker, log);

  const [cover, day, tbmLog] = await readPdfPages(server, admin);

  expect(cover).toContain('2100-01-11 1 1 0 0 0 0');
  expect(day).toContain(`${work.workPlanTitle} 있음`);
  expect(tbmLog).toContain('대상 2명 · 서명 1명 · 미서명 1명');
});

it('leaves out a draft', async () => {
  const site = await server.createSite();
  const { work } = await createTbmDraft(site);

  const pages = await readPdfPages(server, site.admin);

  expect(pages).toHaveLength(2);
  expect(pages[1]).toContain(`${work.workPlanTitle} 없음`);
});

it('holds an inspection with its photo', async () => {
  const site = await server.createSite();
  await submitFailure(site);

  const pages = await readPdfPages(server, site.admin);
  const pdf = await downloadExport(server, site.admin, { format: 'pdf' });

  expect(pages[2]).toMatch(/부적합 \(사용 금지\).*안전핀 불량 핀 없음/);
  expect(pdf.includes('/Subtype /Image')).toBe(true);
});

it('holds a finding', async () => {
  const { siteId, admin } = await server.createSite();
  const fields = { hazard: 'Open shaft', location: '5F', measure: 'Cover it', status: 'open' };
  const photoIds = await uploadPhotos(admin, 1);
  const occurredAt = server.clock.now().toISOString();
  await admin
    .post('/findings', { ...fields, id: randomUUID(), siteId, occurredAt, photoIds })
    .expect(201);

  const pages = await readPdfPages(server, admin);

  expect(pages[2]).toMatch(/Open shaft.*미조치.*Cover it/);
});

it('holds the timeline of a stop-work request', async () => {
  const { admin, worker } = await server.createSite();
  const { id } = await sendStopWorkRequest(worker);
  server.clock.advanceTime(MINUTE_MS);
  await admin.post(`/stop-work-requests/${id}/acknowledge`, {}).expect(200);
  server.clock.advanceTime(MINUTE_MS);
  await admin.post(`/stop-work-requests/${id}/resolve`, { response: 'Refitted' }).expect(200);

  const pages = await readPdfPages(server, admin);

  expect(pages[2]).toMatch(
    /07:00 요청 Kim Minsu.*07:01 확인 Lee Sujin.*07:02 답변 Lee Sujin Refitted.*07:02 조치 완료/,
  );
});

it('marks a photo that has not arrived', async () => {
  const { admin, worker } = await server.createSite();
  await sendStopWorkRequest(worker, { photoIds: [randomUUID()] });

  expect((await readPdfPages(server, admin))[2]).toContain('사진 미수신');
});

it("leaves out another site's records", async () => {
  await submitInspection(await server.createSite());
  const { admin } = await server.createSite();

  expect(await readPdfPages(server, admin)).toHaveLength(1);
});

it('leaves out records after the range', async () => {
  const site = await server.createSite();
  await submitInspection(site);

  const range = { firstDate: '2100-01-09', lastDate: '2100-01-10' };

  expect(await readPdfPages(server, site.admin, range)).toHaveLength(1);
});

it('numbers the pages of a PDF of several parts in one sequence', async () => {
  const site = await server.createSite();
  await Promise.all(Array.from({ length: 13 }, () => submitInspection(site)));

  const pages = await readPdfPages(server, site.admin);

  const pageNumbers = pages.map(page => Number(page.split(' ').at(-1)));
  expect(pageNumbers).toEqual(Array.from({ length: 15 }, (_page, index) => index + 1));
});

it.each([
  ['leaves out health notes by default', {}, false],
  ['holds health notes on request', { includesHealthNotes: true }, true],
])('%s', async (_name, fields, isExpected) => {
  const site = await createAttendanceSite(server);
  await site.checkIn(ABNORMAL);

  const pages = await readPdfPages(server, site.admin, fields);

  expect(pages.join().includes(ABNORMAL.healthNote)).toBe(isExpected);
});
