import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from './app.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import type { Dependencies } from './dependencies.js';
import {
  createPostgresPushGateway,
  subscribeToPushMessages,
} from './gateways/postgresPushGateway.js';
import { createSocketHub } from './gateways/socketHub.js';
import { findIdentity } from './http/identity.js';
import { createHttpServer } from './http/createHttpServer.js';
import { drainServer } from './http/drainServer.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { createChangeAnnouncer } from './records/changeAnnouncer.js';
import { jobs } from './registry.js';
import { exitWithError } from './startupError.js';

export interface ServerOptions extends Omit<
  Dependencies,
  'database' | 'pushGateway' | 'changeAnnouncer'
> {
  databaseUrl: string;
  host: string;
  port: number;
  /** Runs after the migrations and before the first request. Default: `createApp`. */
  createListener?(dependencies: Dependencies): Express | Promise<Express>;
}

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  /** Waits for requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

export async function startServer({
  databaseUrl,
  host,
  port,
  createListener = createApp,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const { logger } = options;
  const database = await connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const pushGateway = createPostgresPushGateway(database);
  const changeAnnouncer = createChangeAnnouncer(database, pushGateway, logger);
  const dependencies: Dependencies = { ...options, database, pushGateway, changeAnnouncer };

  const httpServer = createHttpServer(await createListener(dependencies));
  const socketHub = createSocketHub(
    httpServer,
    async token => (await findIdentity(dependencies, token))?.user.userId,
    logger,
  );
  const unsubscribe = await subscribeToPushMessages(databaseUrl, logger, socketHub.deliverMessage);
  const jobRunner = await startJobRunner(dependencies, jobs);
  await once(httpServer.listen({ host, port, backlog: 4096 }), 'listening');

  return {
    url: `http://${host}:${(httpServer.address() as AddressInfo).port}`,
    dependencies,
    async stop() {
      socketHub.close();
      await Promise.all([drainServer(httpServer), jobRunner.stop(), unsubscribe()]);
      await changeAnnouncer.flushInvalidations();
      await database.$client.end();
    },
  };
}

export function stopOnSignal(server: Pick<RunningServer, 'stop'>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.stop().then(() => process.exit(0), exitWithError));
  }
}
