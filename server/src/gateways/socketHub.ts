import type { Server } from 'node:http';
import type { Logger } from 'pino';
import { WebSocketServer, type WebSocket } from 'ws';
import type { PushMessage } from './postgresPushGateway.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_MESSAGE_BYTES = 1024;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MEMBERSHIP_ENDED_CLOSE_CODE = 4403;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

interface Connection {
  socket: WebSocket;
  token: string;
  hasAnsweredPing: boolean;
}

export interface SocketHub {
  deliverMessage(message: PushMessage): void;
  close(): void;
}

/** Serves `/socket`. A client's first message is its session token; the server answers `ready`. */
export function createSocketHub(
  httpServer: Server,
  findUserId: (token: string) => Promise<string | undefined>,
  logger: Logger,
): SocketHub {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/socket',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const connectionsByUserId = new Map<string, Set<Connection>>();

  /** Closes the socket and returns undefined unless `token` is valid. */
  async function authenticateSocket(socket: WebSocket, token: string): Promise<string | undefined> {
    try {
      const userId = await findUserId(token);
      if (!userId) {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
      return userId;
    } catch (error) {
      logger.warn({ error }, 'Socket authentication failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
      return undefined;
    }
  }

  async function registerSocket(socket: WebSocket, token: string): Promise<void> {
    const userId = await authenticateSocket(socket, token);
    if (!userId || socket.readyState !== socket.OPEN) {
      return;
    }
    const connection: Connection = { socket, token, hasAnsweredPing: true };
    const connections = connectionsByUserId.get(userId) ?? new Set();
    connectionsByUserId.set(userId, connections.add(connection));
    socket.on('pong', () => (connection.hasAnsweredPing = true));
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByUserId.delete(userId);
      }
    });
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  /** React Native does not expose ping frames, so the client also gets a heartbeat message. */
  function sendHeartbeat(connection: Connection): void {
    if (!connection.hasAnsweredPing) {
      connection.socket.terminate();
      return;
    }
    connection.hasAnsweredPing = false;
    connection.socket.ping();
    connection.socket.send(JSON.stringify({ type: 'heartbeat' }));
  }

  // `ws` re-emits the HTTP server's errors, which `startServer` already handles.
  socketServer.on('error', error => logger.debug({ error }, 'Socket server error'));
  socketServer.on('connection', socket => {
    const timer = setTimeout(
      () => socket.close(UNAUTHENTICATED_CLOSE_CODE),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('error', () => socket.terminate());
    socket.on('close', () => clearTimeout(timer));
    socket.once('message', data => {
      clearTimeout(timer);
      void registerSocket(socket, String(data));
    });
  });
  const heartbeatTimer = setInterval(
    () => connectionsByUserId.forEach(connections => connections.forEach(sendHeartbeat)),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    deliverMessage({ userIds, payload }) {
      const text = JSON.stringify(payload);
      for (const userId of userIds) {
        connectionsByUserId.get(userId)?.forEach(({ socket, token }) => {
          socket.send(text);
          if (payload.type === 'accessChanged') {
            void authenticateSocket(socket, token);
          } else if (payload.type === 'membershipEnded') {
            socket.close(MEMBERSHIP_ENDED_CLOSE_CODE);
          }
        });
      }
    },
    close() {
      clearInterval(heartbeatTimer);
      socketServer.clients.forEach(socket => socket.terminate());
      socketServer.close();
    },
  };
}
