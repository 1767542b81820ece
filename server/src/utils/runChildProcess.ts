import { fork } from 'node:child_process';

/** Makes V8 collect garbage more often, which trades speed for a smaller heap. */
export const LOW_MEMORY_FLAGS = ['--max-semi-space-size=8', '--max-old-space-size=512'];

/**
 * Passes `input` to a script that calls `serveParentProcess`, and returns its output. Unlike a
 * worker thread, a process returns all its memory to the system when it ends.
 */
export function runChildProcess(scriptUrl: URL, input: object, flags: string[]): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const child = fork(scriptUrl, { execArgv: flags, serialization: 'advanced' });
    let output: Buffer | undefined;
    child.on('message', message => {
      output = message as Buffer;
      child.kill('SIGKILL');
    });
    child.on('error', reject);
    child.on('close', (code, signal) =>
      output
        ? resolve(output)
        : reject(new Error(`${scriptUrl.href} ended with ${code ?? signal}`)),
    );
    child.send(input);
  });
}
