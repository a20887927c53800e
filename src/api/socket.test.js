import { openEventSocket } from './socket';

const READY_MESSAGE = { data: '{"type":"ready"}' };

function openSocket() {
  const sockets = [];
  const handlers = { onEvent: jest.fn(), onReconnect: jest.fn(), onUnauthorized: jest.fn() };
  function createWebSocket(url) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const closeSocket = openEventSocket({
    apiUrl: 'https://api.voltine.test',
    token: 'secret',
    createWebSocket,
    ...handlers,
  });
  return { sockets, closeSocket, ...handlers };
}

/** Closes the latest socket abnormally and returns the time until the next one opens. */
function measureRetryDelayMs(sockets) {
  const startMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  Math.random.mockRestore();
});

test('keeps the token out of the URL and sends it as the first message', () => {
  const { sockets } = openSocket();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.voltine.test/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('doubles the retry delay up to a limit', () => {
  const { sockets } = openSocket();

  const actual = Array.from({ length: 7 }, () => measureRetryDelayMs(sockets));

  expect(actual).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the retry delay once the server is ready', () => {
  const { sockets } = openSocket();
  measureRetryDelayMs(sockets);

  sockets[1].onmessage(READY_MESSAGE);

  expect(measureRetryDelayMs(sockets)).toBe(500);
});

test('reports a reconnection, but not the first connection', () => {
  const { sockets, onReconnect } = openSocket();
  sockets[0].onmessage(READY_MESSAGE);
  measureRetryDelayMs(sockets);

  sockets[1].onmessage(READY_MESSAGE);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('replaces a socket that never becomes ready', () => {
  const { sockets } = openSocket();

  jest.advanceTimersByTime(16_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect after close code 4401', () => {
  const { sockets } = openSocket();

  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

test('closing cancels a scheduled reconnection', () => {
  const { sockets, closeSocket } = openSocket();
  sockets[0].onclose({ code: 1012 });

  closeSocket();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
