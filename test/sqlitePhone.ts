import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Session } from '../src/shared/session/Session';
import { createSignInResult, SITE_ID } from './factories';
import { createFakeDevice } from './fakeDevice';

/** Resolves when `condition` holds, which is checked after each turn of the event loop. */
export async function waitUntil(condition) {
  const deadline = performance.now() + 20_000;
  while (!condition()) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out waiting until ${condition}`);
    }
    await new Promise(resolve => setImmediate(resolve));
  }
}

/** The app's session, queue and cache, with no UI, on SQLite files in a temporary directory. */
export class SqlitePhone {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'musahi-phone-'));
  readonly signInResult = createSignInResult();
  device = createFakeDevice(
    options => new SQLiteAdapter({ ...options, dbName: path.join(this.directory, options.dbName) }),
  );
  session = new Session(this.device);

  get api() {
    return this.device.api;
  }

  get services() {
    return this.session.state.getValue().services;
  }

  get writes() {
    return this.services.queue.writes.getValue();
  }

  async signIn(result = this.signInResult) {
    this.api.account = { user: result.user, memberships: result.memberships };
    await this.session.signIn(result);
  }

  /** Drops everything in memory and opens the same files again, as after the process is killed. */
  async restartApp() {
    this.session.stopServices();
    this.device = { ...this.device };
    this.session = new Session(this.device);
    await this.session.restoreSession();
    this.services?.queue.retryNow();
  }

  enqueueWrite(routePath, options = {}) {
    return this.services.queue.enqueue(SITE_ID, routePath, {
      recordType: 'attendance',
      body: { siteId: SITE_ID },
      ...options,
    });
  }

  getRecords(type) {
    return this.services.cache.observeRecords(SITE_ID, type).getValue();
  }

  pullFeed() {
    return this.services.feed.pullSite(SITE_ID);
  }

  waitUntilQueueIsEmpty() {
    return waitUntil(() => this.writes.length === 0);
  }

  dispose() {
    this.session.stopServices();
    rmSync(this.directory, { recursive: true });
  }
}
