import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { TODAY } from './attendance.js';
import { readRecords } from './client.js';

/** Returns the supertest request of `POST /exports`. The default is today's spreadsheet. */
export function postExport(admin, fields = {}) {
  return admin.post('/exports', {
    id: randomUUID(),
    siteId: admin.siteId,
    format: 'xlsx',
    firstDate: TODAY,
    lastDate: TODAY,
    ...fields,
  });
}

export async function queueExport(admin, fields = {}) {
  return (await postExport(admin, fields).expect(201)).body;
}

export async function runExport(server, admin, fields = {}) {
  const { id } = await queueExport(admin, fields);
  await server.runJobs();
  return readExport(admin, id);
}

export async function readExport(admin, id) {
  return (await readRecords(admin, 'recordExport')).find(record => record.id === id);
}

export async function createExportLink(admin, { id }) {
  return (await admin.post(`/exports/${id}/links`).expect(201)).body.path;
}

export async function downloadExport(server, admin, fields) {
  const path = await createExportLink(admin, await runExport(server, admin, fields));
  return buffer((await fetch(`${server.url}${path}`)).body);
}

/** Returns the text of each page. */
export async function readPdfPages(server, admin, fields = {}) {
  const pdf = await downloadExport(server, admin, { format: 'pdf', ...fields });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s+/g, ' '));
}

/** Returns the rows by sheet name, each as an object whose keys are the column labels. */
export async function readSheets(server, admin, fields = {}) {
  const sheets = await readExcelFile(await downloadExport(server, admin, fields));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [labels, ...rows] }) => [
      sheet,
      rows.map(row => Object.fromEntries(labels.map((label, index) => [label, row[index]]))),
    ]),
  );
}
