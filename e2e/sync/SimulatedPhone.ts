import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Session } from '../../src/shared/session/Session';
import { createFakeDevice } from '../../test/fakeDevice';
import { callApi, createSession } from '../support/api';

const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** After `appProcess.isKilled`, no call on the result has an effect or ever completes. */
function bindToProcess(appProcess, target) {
  return new Proxy(target, {
    get: (_target, key) =>
      typeof target[key] === 'function'
        ? (...args) => (appProcess.isKilled ? new Promise(() => {}) : target[key](...args))
        : target[key],
  });
}

/** The app's real session, queue and feed on SQLite files, connected to the real server. */
export class SimulatedPhone {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'musahi-phone-'));
  private readonly hardware = createFakeDevice();
  private appProcess;
  session;

  constructor(
    readonly member,
    private readonly network,
  ) {}

  get services() {
    return this.session.state.getValue().services;
  }

  get writes() {
    return this.services.queue.writes.getValue();
  }

  addPhoto() {
    return this.hardware.fileStore.addPhoto();
  }

  /** Kills the running app, if any, in the middle of whatever it is doing. */
  async launchApp() {
    this.killApp();
    const appProcess = (this.appProcess = { isKilled: false });
    const { fileStore, tokenStore } = this.hardware;
    const network = bindToProcess(appProcess, this.network);
    this.session = new Session({
      ...this.hardware,
      apiBaseUrl: process.env.API_URL,
      clock: { now: () => new Date() },
      httpAdapter: config => network.sendRequest(config),
      tokenStore: bindToProcess(appProcess, tokenStore),
      fileStore: bindToProcess(appProcess, {
        ...fileStore,
        createUploadPart: async () => new Blob([PNG_CONTENT]),
      }),
      createDatabaseAdapter: options => {
        const dbName = path.join(this.directory, options.dbName);
        return bindToProcess(appProcess, new SQLiteAdapter({ ...options, dbName }));
      },
    });
    await this.session.restoreSession();
  }

  /** Signs in again if the session has ended, and returns the user's services. */
  async ensureSignedIn() {
    if (!this.services) {
      await this.session.signIn(await createSession(this.member.phone));
    }
    return this.services;
  }

  /** The phone learns of it from its next 401, as it does of an expiry. */
  async revokeToken() {
    const { token } = await this.ensureSignedIn();
    await callApi('DELETE', '/auth/session', { token }).catch(error => {
      expect(error.message).toContain('unauthenticated');
    });
  }

  dispose() {
    this.killApp();
    rmSync(this.directory, { recursive: true });
  }

  private killApp() {
    if (this.appProcess) {
      this.appProcess.isKilled = true;
      this.session.stopServices();
    }
  }
}
