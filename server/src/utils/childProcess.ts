import { fork } from 'node:child_process';
import { once } from 'node:events';
import { releaseUnusedHeap } from './releaseUnusedHeap.js';

const TASK_TIMEOUT_MS = 120_000;

/** Makes V8 collect garbage more often, which trades speed for a smaller heap. */
export const LOW_MEMORY_FLAGS = [
  '--max-semi-space-size=4',
  '--max-old-space-size=512',
  '--heap-growing-percent=30',
];

export interface TaskProcess<Input, Output> {
  /** Call it for one task at a time. */
  runTask(input: Input): Promise<Output>;
  /** Resolves when the process has ended. */
  stop(): Promise<void>;
}

/**
 * Starts a script that calls `serveParentProcess`. Unlike a worker thread, a process returns all
 * its memory to the system when it ends.
 */
export function startTaskProcess<Input extends object, Output>(
  scriptUrl: URL,
  flags: string[],
): TaskProcess<Input, Output> {
  const child = fork(scriptUrl, { execArgv: flags, serialization: 'advanced' });
  const endController = new AbortController();
  child.on('error', error => endController.abort(error));
  child.on('close', (code, signalName) =>
    endController.abort(new Error(`${scriptUrl.href} ended with ${code ?? signalName}`)),
  );
  const { signal } = endController;

  return {
    async runTask(input) {
      await releaseUnusedHeap();
      signal.throwIfAborted();
      const timer = setTimeout(() => child.kill('SIGKILL'), TASK_TIMEOUT_MS);
      try {
        child.send(input);
        const [{ output }] = (await once(child, 'message', { signal })) as [{ output: Output }];
        return output;
      } catch (error) {
        throw signal.reason ?? error;
      } finally {
        clearTimeout(timer);
      }
    },
    async stop() {
      child.kill('SIGKILL');
      if (!signal.aborted) {
        await once(signal, 'abort');
      }
    },
  };
}

/** Runs one task in a new process. */
export function runChildProcess<Output>(
  scriptUrl: URL,
  input: object,
  flags: string[],
): Promise<Output> {
  const child = startTaskProcess<object, Output>(scriptUrl, flags);
  return child.runTask(input).finally(child.stop);
}
