import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startApiServer } from './apiServer';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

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
