import { FakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { createFakeSecureStorage } from '../dev/fakes/createFakeSecureStorage';
import { createFakes } from '../dev/fakes/createFakes';
import type { Transport } from '../src/services/Transport';
import { createMemoryStorage } from './createMemoryStorage';

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone. Reuse the result to simulate a restart. */
export function createTestServices(transport: Transport) {
  const fakes = createFakes();
  return {
    ...fakes,
    apiBaseUrl: 'http://127.0.0.1',
    DateTimePicker: FakeDateTimePicker,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    transport: fakes.network.wrapTransport(transport),
  };
}
