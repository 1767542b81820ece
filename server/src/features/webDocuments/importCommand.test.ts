import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { buildRiskAssessment, buildWorkPlan } from '../../../test/webDocuments.js';
import { importWebDocumentsCommand } from './importCommand.js';

const server = useTestServer();

async function importContent(siteId, content) {
  const directory = await mkdtemp(join(tmpdir(), 'musahi-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'documents.json');
  await writeFile(filePath, content);
  return importWebDocumentsCommand.run(server.dependencies, siteId, filePath);
}

it('imports more documents than one statement holds', async () => {
  const { siteId, worker } = await server.createSite();

  await importContent(siteId, JSON.stringify(Array.from({ length: 501 }, () => buildWorkPlan())));

  expect(await readRecords(worker, 'webDocument')).toHaveLength(501);
});

it('imports a file with a byte order mark and CRLF line ends', async () => {
  const { siteId, worker } = await server.createSite();
  const plan = buildWorkPlan({ title: '철근 조립', trainingContent: 'First\r\nSecond' });

  await importContent(siteId, `\uFEFF${JSON.stringify([plan], null, 2).replaceAll('\n', '\r\n')}`);

  expect(await readRecords(worker, 'webDocument')).toMatchObject([
    { title: '철근 조립', trainingContent: 'First\nSecond' },
  ]);
});

it('imports a file that holds a single document', async () => {
  const { siteId, worker } = await server.createSite();
  const plan = buildWorkPlan();

  await importContent(siteId, JSON.stringify(plan));

  expect(await readRecords(worker, 'webDocument')).toMatchObject([plan]);
});

it('names the document and the field of an error', async () => {
  const { siteId } = await server.createSite();
  const riskRows = [{ id: 'r1', hazard: 'Fall', level: 6, control: '' }];
  const documents = [buildWorkPlan(), buildRiskAssessment({ id: 'RA-7', riskRows })];

  await expect(importContent(siteId, JSON.stringify(documents))).rejects.toThrow(
    'Document 2 (id RA-7), field riskRows[0].level: Too big',
  );
});

it('imports nothing when one document is invalid', async () => {
  const { siteId, worker } = await server.createSite();
  const documents = [buildWorkPlan(), null];

  await expect(importContent(siteId, JSON.stringify(documents))).rejects.toThrow('Document 2');

  expect(await readRecords(worker, 'webDocument')).toEqual([]);
});

it('rejects an id that occurs twice', async () => {
  const { siteId } = await server.createSite();
  const plan = buildWorkPlan();

  await expect(importContent(siteId, JSON.stringify([plan, plan]))).rejects.toThrow(
    'field id: Expected a unique id',
  );
});

it('names the encoding when the file is not UTF-8', async () => {
  const { siteId } = await server.createSite();

  await expect(importContent(siteId, Buffer.from('\uFEFF[]', 'utf16le'))).rejects.toThrow('UTF-8');
});

it('rejects an unknown site', async () => {
  await expect(importContent(randomUUID(), '[]')).rejects.toThrow('No site has the id');
});

it('refuses a document over 1 MB', async () => {
  const { siteId } = await server.createSite();
  const text = '가'.repeat(500);
  const riskRows = Array.from({ length: 400 }, (_, index) => ({
    id: `r${index}`,
    hazard: text,
    level: 3,
    control: text,
  }));

  await expect(
    importContent(siteId, JSON.stringify(buildRiskAssessment({ riskRows }))),
  ).rejects.toThrow('at most 1 MB');
});
