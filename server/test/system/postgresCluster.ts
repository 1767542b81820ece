import { execFile, execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePorts, LOOPBACK_ADDRESS } from './programs.js';

/** Creates and starts a PostgreSQL cluster with default durability in a temporary directory. */
export async function startPostgresCluster() {
  const binDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const directory = mkdtempSync(path.join(tmpdir(), 'musahi-cluster-'));
  const [port] = await findFreePorts(1);
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid() === 0;
  if (isRoot) {
    execFileSync('chown', ['postgres', directory]);
  }

  function runProgram(name, ...args) {
    const [command, ...commandArgs] = [
      ...(isRoot ? ['runuser', '-u', 'postgres', '--'] : []),
      path.join(binDirectory, name),
      ...['--pgdata', directory, ...args],
    ];
    return promisify(execFile)(command, commandArgs, { cwd: directory });
  }

  const options = `-h ${LOOPBACK_ADDRESS} -p ${port} -k ${directory}`;
  const cluster = {
    databaseUrl: `postgres://postgres@${LOOPBACK_ADDRESS}:${port}/postgres`,
    start: () => runProgram('pg_ctl', 'start', '--log', 'server.log', '--options', options),
    /** Mode `immediate` writes no checkpoint, so the next start replays the WAL. */
    stop: mode => runProgram('pg_ctl', 'stop', '--mode', mode),
    async destroy() {
      await cluster.stop('immediate').finally(() => rmSync(directory, { recursive: true }));
    },
  };
  await runProgram('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N');
  await cluster.start();
  return cluster;
}
