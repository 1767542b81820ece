// JavaScript, like the scripts that import it: a child process has no TypeScript loader.
import process from 'node:process';

// A terminal or a service manager signals the whole process group, and the parent finishes its work.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

/**
 * Answers each task of `startTaskProcess`. The process ends when `createOutput` rejects, and with
 * its parent, because only the channel to the parent keeps its event loop running.
 *
 * @template Input
 * @param {(input: Input) => Promise<unknown>} createOutput
 */
export function serveParentProcess(createOutput) {
  process.on('message', input => {
    void createOutput(/** @type {Input} */ (input)).then(output => process.send?.({ output }));
  });
}
