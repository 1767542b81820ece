import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { uploadPhotos } from '../../../test/files.js';
import {
  createSigningLog,
  createTbmDraft,
  MEETING_FIELDS,
  postDraft,
  postLock,
  postNote,
  postSignature,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { publishDocument } from '../../../test/webDocuments.js';

const server = useTestServer();

function postPdfLink(member, document) {
  return member.post(`/signed-documents/${document.id}/pdf-link`);
}

async function downloadPdf(admin, document) {
  const { body: link } = await postPdfLink(admin, document).expect(201);
  const response = await server.anonymous.get(link.path).expect('Content-Type', 'application/pdf');
  return new Uint8Array(response.body);
}

async function readPdfText(admin, document) {
  const { text } = await extractText(await downloadPdf(admin, document));
  return text.join(' ').replace(/\s+/g, ' ');
}

async function countPdfImages(admin, document) {
  const pdfSource = Buffer.from(await downloadPdf(admin, document)).toString('latin1');
  return pdfSource.split('/Subtype /Image').length - 1;
}

async function createLogWithRows(riskRows, fields = {}) {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site, { riskRows });
  return { ...site, log: await startSigning(site.admin, draft, [site.worker], fields) };
}

function buildRiskRows(rowCount) {
  return Array.from({ length: rowCount }, (_row, index) => ({
    id: `r${index + 1}`,
    hazard: `Hazard ${index + 1}.`,
    level: 2,
    control: `Control ${index + 1}.`,
  }));
}

describe('access', () => {
  it('forbids the PDF to an attendee', async () => {
    const { worker, log } = await createSigningLog(server);

    await postPdfLink(worker, log).expect(403);
  });

  it("hides the PDF from another site's administrator", async () => {
    const { log } = await createSigningLog(server);
    const { admin: outsider } = await server.createSite();

    await postPdfLink(outsider, log).expect(404);
  });

  it('refuses a draft', async () => {
    const site = await server.createSite();
    const { draft } = await createTbmDraft(site);

    const { body } = await postPdfLink(site.admin, draft).expect(409);

    expect(body.code).toBe('draft_has_no_pdf');
  });
});

describe('TBM form', () => {
  it("prints the fields in the order of the ministry's form", async () => {
    const { admin, log } = await createSigningLog(server);

    expect(await readPdfText(admin, log)).toMatch(
      /TBM 일시.*작업명.*작업내용.*TBM 장소.*Fall from the slab edge.*중점위험요인.*교육내용 Clip on.*리더 확인.*안전조치 확인.*안전점검.*종료 미팅.*참석자 확인/,
    );
  });

  it('leaves the boxes of an unanswered control check empty', async () => {
    const { admin, log } = await createSigningLog(server);

    expect(await readPdfText(admin, log)).toContain('1. Fall from the slab edge □ 예 □ 아니오');
  });

  it('prints the answer and the action of a control check', async () => {
    const controlChecks = [{ riskRowId: '1:r1', isApplied: false, action: 'Rail refitted' }];
    const { admin, log } = await createLogWithRows(buildRiskRows(1), { controlChecks });

    expect(await readPdfText(admin, log)).toContain('Hazard 1. □ 예 ■ 아니오 Rail refitted');
  });

  it('keeps the key hazard on the form and moves a long table to the appendix', async () => {
    const { admin, log } = await createLogWithRows(buildRiskRows(117), { keyRiskRowId: '1:r90' });

    const [form, appendix] = (await readPdfText(admin, log)).split('참석자 확인');

    expect(form).toContain('중점위험요인 선정 90. Hazard 90.');
    expect(appendix.match(/Control \d+\./g)).toHaveLength(117);
  });

  it('prints the whole of a control that is longer than a page', async () => {
    const control = `${'Step\n'.repeat(200)}Last step`;
    const { admin, log } = await createLogWithRows([{ ...buildRiskRows(1)[0], control }]);

    expect((await readPdfText(admin, log)).match(/step/gi)).toHaveLength(201);
  });

  it('prints appended notes under their own headings', async () => {
    const { admin, log } = await createSigningLog(server);
    await postNote(admin, log, { kind: 'closingMeeting', text: 'Guardrail held' });
    await postNote(admin, log, { text: 'Wind at noon' });

    expect(await readPdfText(admin, log)).toMatch(
      /종료 미팅.*Guardrail held.*추가 기록 2100-01-11 07:00 Lee Sujin Wind at noon/,
    );
  });

  it('does not change when its web documents are edited or deleted', async () => {
    const { admin, integration, plan, assessment, log } = await createSigningLog(server);
    const expectedText = await readPdfText(admin, log);

    await publishDocument(integration, { ...assessment, title: 'Revised', riskRows: [] });
    await integration.delete(`/integration/web-documents/${plan.id}`).expect(204);

    expect(await readPdfText(admin, log)).toBe(expectedText);
  });
});

describe('attendee sheet', () => {
  it('prints a signature as an image with its time', async () => {
    const { admin, worker, log } = await createSigningLog(server);

    await postSignature(worker, log);

    expect(await readPdfText(admin, log)).toContain('Kim Minsu 07:00 Park Jiho 미서명');
    expect(await countPdfImages(admin, log)).toBe(1);
  });

  it('marks the attendees who had not signed at the lock as late', async () => {
    const { admin, worker, log } = await createSigningLog(server);
    await postLock(admin, log);

    await postSignature(worker, log);

    expect(await readPdfText(admin, log)).toContain('07:00 지연 서명 Park Jiho 미서명 (지연)');
  });

  it('names the witness of a signature', async () => {
    const { admin, worker, log } = await createSigningLog(server);

    await postSignature(admin, log, { signerId: worker.userId });

    expect(await readPdfText(admin, log)).toContain('Kim Minsu 07:00 입회: Lee Sujin');
  });

  it('prints both times of a signature that arrived much later', async () => {
    const { admin, worker, log } = await createSigningLog(server);
    server.clock.setTime('2100-01-11T12:30:00+09:00');

    await postSignature(worker, log);

    expect(await readPdfText(admin, log)).toContain('Kim Minsu 07:00 접수 12:30');
  });

  it.each(['김민수', '王秀英', 'Trần Thị Mai', 'Иван Петров'])('prints the name %s', async name => {
    const site = await server.createSite();
    const { draft } = await createTbmDraft(site);
    const attendee = await server.addMember(site.siteId, { name });

    const log = await startSigning(site.admin, draft, [attendee]);

    expect(await readPdfText(site.admin, log)).toContain(name);
  });
});

describe('other kinds', () => {
  it.each([
    ['education', '안전보건교육 일지'],
    ['council', '안전보건협의체 회의록'],
    ['inspection', '안전점검 일지'],
  ])('prints a record of kind %s with the attendee sheet', async (kind, title) => {
    const { admin, worker } = await server.createSite();
    const { body: draft } = await postDraft(admin, kind);

    const record = await startSigning(admin, draft, [worker], MEETING_FIELDS);

    expect(await readPdfText(admin, record)).toMatch(
      new RegExp(`${title}.*13:00 ~ 14:00.*Cold stress.*참석자 확인.*Kim Minsu`),
    );
  });

  it("prints a record's photos", async () => {
    const { admin, worker } = await server.createSite();
    const { body: draft } = await postDraft(admin, 'education');
    const photoIds = await uploadPhotos(admin, 1);

    const record = await startSigning(admin, draft, [worker], { ...MEETING_FIELDS, photoIds });

    expect(await countPdfImages(admin, record)).toBe(1);
  });

  it('prints a risk assessment with its rows', async () => {
    const { admin, worker, assessment } = await createSigningLog(server);
    const { body: draft } = await postDraft(admin, 'riskAssessment', assessment.id);

    const record = await startSigning(admin, draft, [worker]);

    expect(await readPdfText(admin, record)).toMatch(
      /위험성평가.*Kim Minsu.*Fall from the slab edge/,
    );
  });
});
