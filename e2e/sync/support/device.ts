import { expect } from '@playwright/test';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createFakeSecureStorage } from '../../../dev/fakes/createFakeSecureStorage';
import { createHttpClient } from '../../../src/api/httpClient';
import { openClient } from '../../../src/auth/openClient';
import { createMutation } from '../../../src/sync/createMutation';
import { openLiveConnection } from '../../../src/sync/liveConnection';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { nodeTransport } from './nodeTransport';

/** Stands between a device and the server. Each call of `send` delivers the request. */
type Interceptor = (
  send: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The app's real client, without a user interface, on in-memory storage. */
async function openDevice(apiBaseUrl: string) {
  const services = {
    apiBaseUrl,
    device: createFakeDevice(),
    keyValueStorage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    transport: {
      ...nodeTransport,
      sendRequest: config =>
        device.intercept(() => nodeTransport.sendRequest(config), config),
    },
  };
  const device = {
    services,
    client: await openClient(services),
    intercept: (send => send()) as Interceptor,

    getState: () => device.client.database.get(),
    getDecision: (id: string) => device.getState().records.decisions.get(id),
    sync: () => device.client.syncClient.sync(),

    /** Replaces the client with one that knows only what was stored. */
    async restart() {
      device.client = await openClient(services);
      await device.client.database.loadDeferredDecisions();
    },

    async dispatch(input) {
      const mutation = createMutation(input);
      await device.client.database.enqueue([mutation]);
      return mutation;
    },

    /** The first message of a new `decisionId` creates a draft. */
    async sendMessage(decisionId: string = randomUUID()) {
      const message = { id: randomUUID(), text: 'Raise it?', viaVoice: false };
      await device.client.api.sendMessage(decisionId, message);
      return decisionId;
    },

    /** Returns a function that closes the connection. */
    openLiveConnection: () =>
      openLiveConnection({
        ...services,
        getToken: device.client.session.getToken,
        syncClient: device.client.syncClient,
      }),

    /** Runs `action` after the server has handled the next `method` request, before its response. */
    runDuringRequest(method: 'get' | 'post', action: () => unknown) {
      const previous = device.intercept;
      device.intercept = async (send, config) => {
        const response = await previous(send, config);
        if (config.method === method) {
          device.intercept = previous;
          await action();
        }
        return response;
      };
    },
  };
  await device.client.session.start();
  return device;
}

/** Opens two synced devices of a new user. */
export async function openDevicePair(apiBaseUrl: string) {
  const [deviceA, deviceB] = await Promise.all([
    openDevice(apiBaseUrl),
    openDevice(apiBaseUrl),
  ]);
  await deviceA.sync();
  // Copying the credentials avoids the rate limits of e-mail sign-in.
  await deviceB.services.secureStorage.setItem(
    'credentials',
    await deviceA.services.secureStorage.getItem('credentials'),
  );
  await deviceB.restart();
  await deviceB.sync();
  return [deviceA, deviceB];
}

/** Sends a request as the device's user, without its client or interceptor. */
export async function sendDirectRequest(device: Device, request) {
  const send = createHttpClient(device.services.apiBaseUrl, nodeTransport);
  return send({ ...request, token: await device.client.session.getToken() });
}

/** Reads all of the user's records from version 0, without the sync client. */
async function fetchServerState(device: Device) {
  const pages = [];
  do {
    const params = { since: pages.at(-1)?.cursor ?? 0 };
    pages.push(await sendDirectRequest(device, { url: '/sync', params }));
  } while (pages.at(-1).hasMore);
  const listAll = name => pages.flatMap(page => page.changes[name] ?? []);
  const messages = listAll('messages').sort((a, b) => a.position - b.position);
  const decisions = listAll('decisions');
  return {
    user: listAll('user')[0],
    decisions: new Map(decisions.map(decision => [decision.id, decision])),
    conversations: new Map(
      decisions.map(({ id }) => [
        id,
        messages.filter(message => message.decisionId === id),
      ]),
    ),
  };
}

async function loadDeviceState(device: Device) {
  const keys = await device.services.keyValueStorage.getAllKeys();
  const conversationIds = keys
    .filter(key => key.startsWith('conversation/'))
    .map(key => key.split('/')[1]);
  return {
    ...device.getState().records,
    conversations: await device.client.database.loadConversations(
      conversationIds,
    ),
  };
}

/** Syncs the devices and asserts that each equals the server, also after a restart. */
export async function expectConvergence(...devices: Device[]) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
  const expected = await fetchServerState(devices[0]);
  for (const device of devices) {
    expect(await loadDeviceState(device)).toEqual(expected);
    await device.restart();
    expect(await loadDeviceState(device)).toEqual(expected);
    expect(device.getState().outbox).toEqual([]);
  }
  return expected;
}
