import { randomUUID } from 'node:crypto';
import { INVALID_CODE } from './attendance.js';
import { readFeed } from './client.js';
import { routeExamples } from './routeExamples/index.js';
import { runExample } from './routeExamples/requests.js';
import { postAttendeeChange, postSignature } from './signedDocuments.js';

/**
 * Gives `site.worker` one of every private record, and a TBM log and a roll call in common with
 * `site.otherWorker`. Returns the values that only `worker` and administrators may receive.
 */
export async function createPrivateRecords(site) {
  const { admin, worker, otherWorker } = site;
  const sendExample = (operationId, fields?) =>
    runExample(routeExamples, operationId, site, fields);
  const texts = Object.fromEntries(
    ['health', 'refusedHealth', 'injury', 'report', 'followUp', 'license', 'stopWork'].map(name => [
      `${name}Text`,
      `${name} ${randomUUID().slice(0, 8)}`,
    ]),
  );

  const { body: scan } = await routeExamples.checkIn(site);
  const { siteId, occurredAt, qrPayload } = scan;
  await worker
    .post('/attendance/check-in', { ...scan, ...INVALID_CODE, healthNote: texts.refusedHealthText })
    .expect(400);
  await worker.post('/attendance/check-in', { ...scan, healthNote: texts.healthText }).expect(201);
  await sendExample('markRollCallMember', { status: 'needsHelp' });
  const injury = { injured: true, injuryPart: 'leftHand', injuryNote: texts.injuryText };
  await worker
    .post('/attendance/check-out', { siteId, occurredAt, qrPayload, ...injury })
    .expect(200);
  const flag = await sendExample('reportHealth', { note: texts.reportText });
  await admin.post(`/health-flags/${flag.id}/follow-up`, { note: texts.followUpText }).expect(200);
  await sendExample('saveCertificate');
  const member = await sendExample('saveLicense', { licenseNo: texts.licenseText });
  const stopWork = await sendExample('createStopWorkRequest', { description: texts.stopWorkText });
  await sendExample('submitMachineInspection');
  const log = await sendExample('requestSignatures');
  await postAttendeeChange(admin, log, { added: [otherWorker] }).expect(200);
  const { body: signatureRequest } = await postSignature(worker, log);

  return {
    ...texts,
    phoneDigits: worker.phone.slice(-8),
    attendanceId: scan.id,
    healthFlagId: flag.id,
    certificateFileId: member.eduCertFileId,
    licenseFileId: member.licenseFileId,
    signatureFileId: signatureRequest.signature.fileId,
    stopWorkRequestId: stopWork.id,
    stopWorkPhotoId: stopWork.photoIds[0],
  };
}

/** Returns the names of the entries of `values` that occur in `content`. */
export function findValueNames(values, content) {
  const text = JSON.stringify(content);
  return Object.keys(values).filter(name => text.includes(values[name]));
}

/** Returns every UUID in the member's first sync. */
export async function readVisibleIds(member) {
  const text = JSON.stringify((await readFeed(member)).records);
  return [...new Set(text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g))];
}
