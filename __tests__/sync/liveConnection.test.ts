import {
  HEARTBEAT_TIMEOUT_MS,
  openLiveConnection,
} from '../../src/sync/liveConnection';

beforeEach(() => {
  jest.useFakeTimers();
  // The upper end of the jitter.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

async function openConnection(getToken = jest.fn(async () => 'token')) {
  const sockets = [];
  const syncClient = {
    sync: jest.fn(async () => {}),
    syncToVersion: jest.fn(async () => {}),
  };
  const close = openLiveConnection({
    apiBaseUrl: 'https://api.example.com',
    transport: {
      openSocket(url, handlers) {
        const socket = { url, ...handlers, send: jest.fn(), close: jest.fn() };
        sockets.push(socket);
        return socket;
      },
    },
    getToken,
    syncClient,
  });
  await jest.advanceTimersByTimeAsync(0);

  /** Closes the latest socket from the server's side, and returns the time until the next one. */
  async function measureReconnectDelay() {
    const startTime = Date.now();
    sockets.at(-1).onClose();
    await jest.advanceTimersToNextTimerAsync();
    return Date.now() - startTime;
  }

  return { sockets, syncClient, getToken, close, measureReconnectDelay };
}

test('sends the token in the first message and not in the URL', async () => {
  const { sockets } = await openConnection();

  sockets[0].onOpen();

  expect(sockets[0].url).toBe('wss://api.example.com/sync/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"token"}']]);
});

test('syncs to the reported version', async () => {
  const { sockets, syncClient } = await openConnection();

  sockets[0].onMessage('{"version":7}');

  expect(syncClient.syncToVersion).toHaveBeenCalledWith(7);
});

test('keeps a socket that receives heartbeats', async () => {
  const { sockets } = await openConnection();

  for (let count = 0; count < 5; count++) {
    await jest.advanceTimersByTimeAsync(25_000);
    sockets[0].onMessage('{"version":7}');
  }

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('replaces a socket whose heartbeat stops', async () => {
  const { sockets } = await openConnection();
  sockets[0].onMessage('{"version":7}');

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + 1000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('ignores the late close of a replaced socket', async () => {
  const { sockets } = await openConnection();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + 1000);

  sockets[0].onClose();

  expect(sockets[1].close).not.toHaveBeenCalled();
});

test('doubles the reconnect delay up to one minute', async () => {
  const { measureReconnectDelay } = await openConnection();

  const delaySeconds = [];
  for (let count = 0; count < 8; count++) {
    delaySeconds.push((await measureReconnectDelay()) / 1000);
  }

  expect(delaySeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('shortens the reconnect delay by up to half at random', async () => {
  const { measureReconnectDelay } = await openConnection();
  jest.mocked(Math.random).mockReturnValue(0);

  expect(await measureReconnectDelay()).toBe(500);
});

test('resets the reconnect delay after a message', async () => {
  const { sockets, measureReconnectDelay } = await openConnection();
  await measureReconnectDelay();

  sockets[1].onMessage('{"version":7}');

  expect(await measureReconnectDelay()).toBe(1000);
});

test('reconnects with the token that the preceding sync obtained', async () => {
  const { sockets, syncClient, getToken, measureReconnectDelay } =
    await openConnection();
  syncClient.sync.mockImplementation(async () => {
    getToken.mockResolvedValue('renewed');
  });

  await measureReconnectDelay();
  sockets[1].onOpen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"token":"renewed"}');
});

test('retries when the sync before a reconnect fails', async () => {
  const { sockets, syncClient } = await openConnection();
  syncClient.sync.mockRejectedValueOnce(new Error('timeout'));

  sockets[0].onClose();
  await jest.advanceTimersByTimeAsync(3000);

  expect(sockets).toHaveLength(2);
});

test('retries when no token is available', async () => {
  const getToken = jest.fn(async () => 'token');
  getToken.mockRejectedValueOnce(new Error('timeout'));
  const { sockets } = await openConnection(getToken);

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(1);
});

test('leaves no socket or timer after it is closed', async () => {
  const { sockets, close } = await openConnection();

  close();
  sockets[0].onClose();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('opens no socket when it is closed while it waits for the token', async () => {
  let resolveToken;
  const { sockets, close } = await openConnection(
    jest.fn(() => new Promise(resolve => (resolveToken = resolve))),
  );

  close();
  resolveToken('token');
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toEqual([]);
});
