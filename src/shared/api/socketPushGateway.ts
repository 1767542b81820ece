import type { PushGateway, PushMessage } from '../device/alerts';
import { getBackoffDelayMs } from '../utils/backoff';

/** The server sends a heartbeat every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;

/** `PushGateway` over the server's own WebSocket. It reconnects until it is unregistered. */
export function createSocketPushGateway(apiBaseUrl: string): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();

  function registerToken(token: string): () => void {
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout>;
    let failureCount = 0;

    function restartTimer(callback: () => void, delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
    }

    function closeSocket(): void {
      clearTimeout(timer);
      if (socket) {
        socket.onclose = null;
        socket.onmessage = null;
        socket.close();
      }
    }

    function scheduleReconnect(): void {
      closeSocket();
      failureCount += 1;
      restartTimer(openSocket, getBackoffDelayMs(failureCount));
    }

    function openSocket(): void {
      const newSocket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/socket`);
      socket = newSocket;
      restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      newSocket.onopen = () => newSocket.send(token);
      newSocket.onclose = scheduleReconnect;
      newSocket.onmessage = event => {
        const message = JSON.parse(event.data) as PushMessage | { type: 'heartbeat' };
        failureCount = 0;
        restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
        if (message.type !== 'heartbeat') {
          handlers.forEach(handler => handler(message));
        }
      };
    }

    openSocket();
    return closeSocket;
  }

  return {
    register: registerToken,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
