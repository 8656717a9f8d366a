import { createApiClient } from '../api/apiClient';
import { createHttpClient } from '../api/httpClient';
import { createPublicApiClient } from '../api/publicApiClient';
import type { Services } from '../services/Services';
import { openLocalDatabase } from '../storage/localDatabase';
import { createSyncClient } from '../sync/syncClient';
import { authorizeRequests } from './authorizeRequests';
import { openSession } from './session';

export type Client = Awaited<ReturnType<typeof openClient>>;

type Dependencies = Pick<
  Services,
  'apiBaseUrl' | 'device' | 'keyValueStorage' | 'secureStorage' | 'transport'
>;

/** The device's stored data or credentials could not be read. */
export class StorageOpenError extends Error {
  override readonly name = 'StorageOpenError';

  constructor(cause: unknown) {
    super(`device storage failed to open: ${cause}`);
  }
}

function throwStorageOpenError(cause: unknown): never {
  throw new StorageOpenError(cause);
}

/** Assembles the part of the app that has no user interface, from what the device has stored. */
export async function openClient(services: Dependencies) {
  const { apiBaseUrl, device, keyValueStorage, secureStorage, transport } =
    services;
  const send = createHttpClient(apiBaseUrl, transport);
  const publicApi = createPublicApiClient(send);
  const database = await openLocalDatabase(keyValueStorage).catch(
    throwStorageOpenError,
  );
  const session = await openSession({
    publicApi,
    database,
    secureStorage,
    device,
  }).catch(throwStorageOpenError);
  const api = createApiClient(authorizeRequests(send, session));
  const syncClient = createSyncClient({ api, database });
  return { api, publicApi, database, session, syncClient };
}
