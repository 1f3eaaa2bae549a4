import type {components} from './schema';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export function createChangeSocket(apiUrl: string): WebSocket {
  return new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/changes`);
}

function closeSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // On Android, close() has no effect on a socket that is still connecting.
  socket.onopen = () => socket.close();
  socket.close();
}

interface ChangeSubscription {
  start(): void;
  stop(): void;
}

/**
 * Calls `onChange` when the dataset may differ from what the app has loaded. The server sends its
 * revision on connect and after each publish, which also reveals the publishes missed in between.
 */
export function createChangeSubscription(
  openSocket: () => WebSocket,
  onChange: () => void,
): ChangeSubscription {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let knownRevision: number | undefined;
  let failureCount = 0;

  function handleMessage(event: MessageEvent<string>): void {
    const {revision}: components['schemas']['DatasetRevision'] = JSON.parse(event.data);
    // A first connection that needed retries can have missed a publish too.
    const isOutdated = knownRevision === undefined ? failureCount > 0 : revision !== knownRevision;
    knownRevision = revision;
    failureCount = 0;
    if (isOutdated) {
      onChange();
    }
  }

  function scheduleReconnect(): void {
    const maxDelayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // The jitter keeps all phones from reconnecting at once after a server restart.
    reconnectTimer = setTimeout(start, maxDelayMs * (0.5 + Math.random() / 2));
  }

  function start(): void {
    socket = openSocket();
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
  }

  function stop(): void {
    clearTimeout(reconnectTimer);
    if (socket) {
      closeSocket(socket);
    }
  }

  return {start, stop};
}
