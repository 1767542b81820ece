import { createSocketPushGateway } from './socketPushGateway';

let sockets;
let handler;
let unregister;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn(url => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  handler = jest.fn();
  const gateway = createSocketPushGateway('https://api.test');
  gateway.onMessage(handler);
  unregister = gateway.register('token');
});

afterEach(() => jest.useRealTimers());

it('authenticates with its first message', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/socket');
  expect(sockets[0].send).toHaveBeenCalledWith('token');
});

it('passes on every message except heartbeats', () => {
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  sockets[0].onmessage({ data: '{"type":"ready"}' });

  expect(handler.mock.calls).toEqual([[{ type: 'ready' }]]);
});

it('reconnects after the socket closes', () => {
  sockets[0].onclose();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

it('reconnects after 60 s with no heartbeat', () => {
  jest.advanceTimersByTime(61_000);

  expect(sockets).toHaveLength(2);
});

it('stays closed after it is unregistered', () => {
  unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
