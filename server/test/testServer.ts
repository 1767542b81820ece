import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { insertMembers } from '../dev/factories.js';
import { createApp } from '../src/app.js';
import { connectDatabase } from '../src/database/connection.js';
import { createSession, generateRandomCode } from '../src/features/auth/index.js';
import { createSite } from '../src/features/sites/index.js';
import { createRunnerOptions } from '../src/jobs/jobRunner.js';
import { createLogger } from '../src/logger.js';
import { createChangeAnnouncer } from '../src/records/changeAnnouncer.js';
import { jobs } from '../src/registry.js';
import { generateSecret } from '../src/utils/secrets.js';
import { createClient } from './client.js';
import {
  FakeClock,
  FakePushGateway,
  FakeSmsGateway,
  MemoryFileStorage,
  TEST_START_TIME,
} from './fakes.js';

/** The real app over HTTP on its own PostgreSQL database, with fake gateways and a fake clock. */
class TestServer {
  clock = new FakeClock();
  smsGateway = new FakeSmsGateway();
  pushGateway = new FakePushGateway();
  fileStorage = new MemoryFileStorage();
  logLines = [];
  databaseUrl;
  database;
  dependencies;
  url;
  anonymous;
  private httpServer;

  async start() {
    const logger = createLogger('info', { write: line => this.logLines.push(line) });
    this.databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
    this.database = await connectDatabase(this.databaseUrl, logger);
    const { database, clock, smsGateway, pushGateway, fileStorage } = this;
    this.dependencies = {
      database,
      clock,
      smsGateway,
      pushGateway,
      fileStorage,
      logger,
      generateVerificationCode: generateRandomCode,
      changeAnnouncer: createChangeAnnouncer(database, pushGateway, logger),
      settings: { unknownPhoneDailyLimit: 2000, trustedProxyCount: 0 },
    };
    this.httpServer = createApp(this.dependencies).listen(0, '127.0.0.1');
    await once(this.httpServer, 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}`;
    this.anonymous = createClient(this.url);
  }

  async reset() {
    this.clock.setTime(TEST_START_TIME);
    Object.assign(this.smsGateway, { messages: [], isAvailable: true });
    this.pushGateway.messages = [];
    this.logLines = [];
    await this.database.execute(sql`delete from graphile_worker._private_jobs`);
  }

  async stop() {
    this.httpServer.close();
    await this.dependencies.changeAnnouncer.flushInvalidations();
    await this.database.$client.end();
    await dropDatabase(this.databaseUrl);
  }

  /** Returns the signed-in member's fields and client. `fields` are membership columns. */
  async addMember(siteId, fields = {}) {
    const [member] = await insertMembers(this.dependencies, siteId, [fields]);
    const token = await createSession(this.database, member.userId, this.clock.now());
    return { ...member, ...createClient(this.url, token) };
  }

  async createSite() {
    const integrationKey = generateSecret();
    const siteId = await createSite(this.database, {
      name: 'Test site',
      integrationKey,
      now: this.clock.now(),
    });
    return {
      siteId,
      integration: createClient(this.url, integrationKey),
      admin: await this.addMember(siteId, { role: 'admin', name: 'Lee Sujin' }),
      worker: await this.addMember(siteId, { name: 'Kim Minsu' }),
      otherWorker: await this.addMember(siteId, { name: 'Park Jiho' }),
    };
  }

  /** Runs the jobs with no `runAt`, and those whose `runAt` the fake clock has reached. */
  async runJobs() {
    await this.database.execute(sql`
      update graphile_worker._private_jobs set run_at = now()
      where run_at <= ${this.clock.now()}`);
    await runOnce(createRunnerOptions(this.dependencies, jobs));
  }
}

/** Call once at the top of a test file. Tests isolate themselves by creating their own site. */
export function useTestServer() {
  const server = new TestServer();
  beforeAll(() => server.start());
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
