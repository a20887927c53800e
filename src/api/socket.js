/** The WebSocket on which the server announces changes. */

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles with each failure. The random half spreads the reconnections that follow a server restart. */
function getRetryDelayMs(failureCount) {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/**
 * Connects, authenticates with `token` as the first message, and reconnects until the token is refused.
 * @param {{ apiUrl: string, token: string, createWebSocket: (url: string) => WebSocket,
 *   onEvent: (event: import('./schema').components['schemas']['Event']) => void,
 *   onReconnect: () => void, onUnauthorized: () => void }} options
 * @returns {() => void} Closes the socket and stops reconnecting.
 */
export function openEventSocket({ apiUrl, token, createWebSocket, onEvent, onReconnect, onUnauthorized }) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket;
  let timer;
  let failureCount = 0;

  function closeSocket() {
    clearTimeout(timer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function scheduleReconnection() {
    closeSocket();
    failureCount += 1;
    timer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type !== 'ready') {
      onEvent(event);
      return;
    }
    clearTimeout(timer);
    if (failureCount > 0) onReconnect();
    failureCount = 0;
  }

  function handleClose({ code }) {
    if (code !== UNAUTHORIZED_CLOSE_CODE) {
      scheduleReconnection();
      return;
    }
    closeSocket();
    onUnauthorized();
  }

  function connectSocket() {
    socket = createWebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    timer = setTimeout(scheduleReconnection, READY_TIMEOUT_MS);
  }

  connectSocket();
  return closeSocket;
}
