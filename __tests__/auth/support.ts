import { waitFor } from '@testing-library/react-native';
import { signInWithEmail } from '../../src/auth/accountActions';
import { openClient } from '../../src/auth/openClient';
import { createMutation } from '../../src/sync/createMutation';
import { buildLockedDecision } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { EMAIL_CODE } from '../../test/server/accountRoutes';
import { createFakeServer } from '../../test/server/createFakeServer';
import { HttpError } from '../../test/server/routing';

export const EMAIL = 'user@example.com';
export const VERIFY = 'POST /auth/email/verify';
export const DAY_MS = 24 * 60 * 60 * 1000;

export async function createDevice() {
  const server = createFakeServer();
  const services = createTestServices(server.transport);
  const client = await openClient(services);
  return {
    ...client,
    server,
    services,
    restart: () => openClient(services),
    countDecisions: () => client.database.get().records.decisions.size,
    waitForRequest: (route, count = 1) =>
      waitFor(() => expect(server.listRequests(route)).toHaveLength(count)),
    /** Answers the next request to `route` with 401 `invalid_token`. */
    refuseTokenOnce(route = 'GET /sync') {
      const restore = server.intercept(route, () => {
        restore();
        throw new HttpError(401, 'invalid_token');
      });
    },
    /** Makes the next verification sign in to another user, who has the given decisions. */
    prepareMerge(decisions = []) {
      return server.intercept(VERIFY, respond => {
        server.data.reset({ email: EMAIL, isAnonymous: false });
        decisions.forEach(server.data.putDecision);
        return respond();
      });
    },
  };
}

/** Returns an anonymous device that has synced one decision. */
export async function createStartedDevice() {
  const device = await createDevice();
  device.server.data.putDecision(buildLockedDecision());
  await device.session.start();
  await device.syncClient.sync();
  return device;
}

export async function createLinkedDevice() {
  const device = await createStartedDevice();
  await signInWithEmail(device, EMAIL, EMAIL_CODE);
  await device.syncClient.sync();
  return device;
}

export function enqueueChange({ database }) {
  return database.enqueue([
    createMutation({ type: 'updateUser', notificationsOn: false }),
  ]);
}

export function failOnce(storage, methodName) {
  jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error('disk full'));
}
