// JavaScript, like the scripts that import it: a child process has no TypeScript loader.
import process from 'node:process';

// A terminal or a service manager signals the whole process group, and the parent finishes its work.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

/**
 * Answers the input of `runChildProcess`.
 *
 * @template Input
 * @param {(input: Input) => Promise<Buffer>} createOutput
 */
export function serveParentProcess(createOutput) {
  process.on('message', input => {
    void createOutput(/** @type {Input} */ (input)).then(output => process.send?.(output));
  });
}
