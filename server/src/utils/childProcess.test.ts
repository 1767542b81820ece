import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { startTaskProcess } from './childProcess.js';

const directory = mkdtempSync(path.join(tmpdir(), 'musahi-child-'));
const scriptUrl = pathToFileURL(path.join(directory, 'worker.mjs'));
writeFileSync(
  scriptUrl,
  `import { serveParentProcess } from '${new URL('serveParentProcess.js', import.meta.url)}';
   const actions = { getPid: () => process.pid, exit: () => process.exit(3), hang: () => new Promise(() => {}) };
   serveParentProcess(async ({ action }) => actions[action]());`,
);

afterAll(() => rmSync(directory, { recursive: true }));

function startWorker() {
  const worker = startTaskProcess(scriptUrl, []);
  onTestFinished(worker.stop);
  return worker;
}

it('runs successive tasks in one process', async () => {
  const worker = startWorker();

  const pid = await worker.runTask({ action: 'getPid' });

  expect(await worker.runTask({ action: 'getPid' })).toBe(pid);
});

it('ends the process on stop', async () => {
  const worker = startWorker();
  const pid = await worker.runTask({ action: 'getPid' });

  await worker.stop();

  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});

it('rejects a task during which the process ends', async () => {
  await expect(startWorker().runTask({ action: 'exit' })).rejects.toThrow('ended with 3');
});

it('rejects a task after the process has ended', async () => {
  const worker = startWorker();
  await worker.stop();

  await expect(worker.runTask({ action: 'getPid' })).rejects.toThrow('ended with SIGKILL');
});

it('rejects a task that exceeds the timeout', async () => {
  const worker = startWorker();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const assertion = expect(worker.runTask({ action: 'hang' })).rejects.toThrow('SIGKILL');
  await vi.waitFor(() => expect(vi.getTimerCount()).toBe(1));

  vi.runAllTimers();

  await assertion;
});
