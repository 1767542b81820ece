import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the dev server on a temporary database, which `stop` deletes. */
export async function startApiServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryMain.ts'], {
    cwd: path.resolve(__dirname, '../../server'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.startsWith('API: ')) {
        resolve(line.slice('API: '.length));
      } else if (!line.startsWith('SMS')) {
        console.log(line);
      }
    });
    exit.then(([exitCode]) => reject(new Error(`The API server exited with code ${exitCode}`)));
  });
  return { url, stop: () => child.kill() && exit };
}
