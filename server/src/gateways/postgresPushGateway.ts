import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/connection.js';
import type { PushGateway, PushPayload } from './pushGateway.js';

const CHANNEL = 'musahi_push';
/** A NOTIFY payload must be under 8,000 bytes, and a user id takes 39. */
const USER_IDS_PER_NOTIFICATION = 150;
const RECONNECT_DELAY_MS = 1000;
/** The listener only reads, and the system's default of 2 hours outlasts a NAT's idle timeout. */
const KEEPALIVE_DELAY_MS = 30_000;

export interface PushMessage {
  userIds: string[];
  payload: PushPayload;
}

/** Publishes to every instance; each delivers to the sockets that it holds. */
export function createPostgresPushGateway(database: Database): PushGateway {
  return {
    async notify(userIds, payload) {
      const notifications: string[] = [];
      for (let index = 0; index < userIds.length; index += USER_IDS_PER_NOTIFICATION) {
        const chunk = userIds.slice(index, index + USER_IDS_PER_NOTIFICATION);
        notifications.push(JSON.stringify({ userIds: chunk, payload } satisfies PushMessage));
      }
      await database.$client.query('select pg_notify($1, unnest($2::text[]))', [
        CHANNEL,
        notifications,
      ]);
    },
  };
}

/** Subscribes to the messages of all instances, and returns the function that unsubscribes. */
export async function subscribeToPushMessages(
  databaseUrl: string,
  logger: Logger,
  onMessage: (message: PushMessage) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logError(error: unknown): void {
    logger.warn({ error }, 'Push subscription lost');
  }

  async function connectListener(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    });
    client.on('error', logError);
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload ?? '') as PushMessage));
    client.once('end', () => {
      if (!isClosed) {
        reconnectTimer = setTimeout(() => connectListener().catch(logError), RECONNECT_DELAY_MS);
      }
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await connectListener();
  return async () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
