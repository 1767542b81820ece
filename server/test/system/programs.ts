import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect } from 'vitest';
import { waitUntil } from '../waitUntil.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () =>
    createServer().listen(0, LOOPBACK_ADDRESS),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Call once at the top of a test file. Its programs and their directory end with the file. */
export function usePrograms() {
  const directory = mkdtempSync(path.join(tmpdir(), 'musahi-'));
  const programs = [];

  afterAll(async () => {
    await Promise.all(programs.map(program => program.stop('SIGKILL')));
    rmSync(directory, { recursive: true });
  });

  /** Rejects with ENOENT when `command` is not on PATH. */
  async function startProgram(command, args, environment = {}) {
    const child = spawn(command, args, {
      cwd: directory,
      env: { PATH: process.env.PATH, HOME: directory, ...environment },
    });
    await once(child, 'spawn');
    const exitCode = once(child, 'close').then(([code]) => code);
    const program = {
      pid: child.pid,
      output: '',
      exitCode,
      waitForOutput: text => waitUntil(() => expect(program.output).toContain(text)),
      stop(signal) {
        child.kill(signal);
        return exitCode;
      },
    };
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', chunk => (program.output += chunk));
    }
    programs.push(program);
    return program;
  }

  return { directory, startProgram };
}
