import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

async function startApiServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryMain.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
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

/** Starts the dev server on a temporary database, and serves a build of the preview. */
export default async function startServers() {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'musahi-preview-'));
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  };
  const [apiServer] = await Promise.all([startApiServer(), build(config)]);
  process.env.API_URL = apiServer.url;
  const previewServer = await preview({ ...config, logLevel: 'silent', preview: { port: 0 } });
  process.env.PREVIEW_URL = `http://127.0.0.1:${previewServer.httpServer.address().port}`;

  return async () => {
    await previewServer.close();
    await apiServer.stop();
    await rm(outDir, { recursive: true });
  };
}
