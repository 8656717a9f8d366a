import type { Socket, Transport } from '../services/Transport';
import type { SyncClient } from './syncClient';

/** The server sends a message at least every 25 seconds. */
export const HEARTBEAT_TIMEOUT_MS = 40_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

type Dependencies = {
  apiBaseUrl: string;
  transport: Pick<Transport, 'openSocket'>;
  getToken(): Promise<string>;
  syncClient: Pick<SyncClient, 'sync' | 'syncToVersion'>;
};

/** Exponential, with jitter so that devices do not all return at once after an outage. */
function computeReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to `/sync/events` open and syncs to each version that it reports.
 * Returns a function that closes it.
 */
export function openLiveConnection({
  apiBaseUrl,
  transport,
  getToken,
  syncClient,
}: Dependencies): () => void {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/sync/events`;
  let currentSocket: Socket | null = null;
  // Holds the heartbeat timeout while there is a socket, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  /** A dead socket may never report its close, so its later events are ignored instead. */
  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    if (!isClosed) {
      setTimer(reconnect, computeReconnectDelay(failureCount++));
    }
  }

  // The sync replaces a token that the socket refused (close code 4401), or ends the session.
  // On a network that blocks WebSockets, it also acts as a poll.
  function reconnect(): void {
    syncClient.sync().then(connect).catch(scheduleReconnect);
  }

  function handleMessage(data: string): void {
    failureCount = 0;
    setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    // After a failure, the next heartbeat repeats the version.
    syncClient.syncToVersion(JSON.parse(data).version).catch(() => {});
  }

  async function connect(): Promise<void> {
    const token = await getToken();
    if (isClosed) {
      return;
    }
    const isCurrent = () => socket === currentSocket;
    const socket: Socket = transport.openSocket(url, {
      onOpen: () => isCurrent() && socket.send(JSON.stringify({ token })),
      onMessage: data => isCurrent() && handleMessage(data),
      onClose: () => isCurrent() && scheduleReconnect(),
    });
    currentSocket = socket;
    setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  connect().catch(scheduleReconnect);
  return () => {
    isClosed = true;
    clearTimeout(timer);
    closeSocket();
  };
}
