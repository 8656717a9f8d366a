import { waitFor } from '@testing-library/react-native';
import { deleteAccount, signInWithEmail } from '../../src/auth/accountActions';
import { loadCredentials } from '../../src/auth/credentials';
import { openClient } from '../../src/auth/openClient';
import { createMutation } from '../../src/sync/createMutation';
import { buildLockedDecision } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { EMAIL_CODE } from '../../test/server/accountRoutes';
import { createFakeServer } from '../../test/server/createFakeServer';
import { HttpError } from '../../test/server/routing';

const EMAIL = 'user@example.com';
const VERIFY = 'POST /auth/email/verify';
const DAY_MS = 24 * 60 * 60 * 1000;

async function createDevice() {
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
async function createStartedDevice() {
  const device = await createDevice();
  device.server.data.putDecision(buildLockedDecision());
  await device.session.start();
  await device.syncClient.sync();
  return device;
}

async function createLinkedDevice() {
  const device = await createStartedDevice();
  await signInWithEmail(device, EMAIL, EMAIL_CODE);
  await device.syncClient.sync();
  return device;
}

function enqueueChange({ database }) {
  return database.enqueue([
    createMutation({ type: 'updateUser', notificationsOn: false }),
  ]);
}

function failOnce(storage, methodName) {
  jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error('disk full'));
}

afterEach(() => jest.restoreAllMocks());

describe('Start', () => {
  test('ignores credentials that outlived an uninstall', async () => {
    const { server, services } = await createStartedDevice();
    const { secureStorage } = services;

    const { session } = await openClient({
      ...createTestServices(server.transport),
      secureStorage,
    });

    expect(session.status.get()).toBe('signedOut');
  });

  test('creates one anonymous user for concurrent requests', async () => {
    const { server, session } = await createDevice();
    await session.start();

    await Promise.all([session.getToken(), session.getToken()]);

    expect(server.listRequests('POST /auth/anonymous')).toHaveLength(1);
  });

  test('keeps its credentials when it overlaps a sign-out', async () => {
    const { session, restart } = await createStartedDevice();

    await Promise.all([session.signOut(), session.start()]);

    expect((await restart()).session.status.get()).toBe('active');
  });

  test('discards an anonymous sign-in of the previous identity', async () => {
    const { server, services, session, waitForRequest } = await createDevice();
    await session.start();
    const release = server.delay('POST /auth/anonymous');
    const token = session.getToken();
    await waitForRequest('POST /auth/anonymous');

    await session.start();
    release();

    await expect(token).rejects.toMatchObject({ code: 'cancelled' });
    expect((await loadCredentials(services.secureStorage)).token).toBeNull();
  });

  test('discards an e-mail sign-in that was in flight', async () => {
    const device = await createDevice();
    const release = device.server.delay(VERIFY);
    const signIn = signInWithEmail(device, EMAIL, EMAIL_CODE);
    await device.waitForRequest(VERIFY);

    await device.session.start();
    release();

    await expect(signIn).rejects.toMatchObject({ code: 'cancelled' });
    expect(device.session.isAnonymous()).toBe(true);
  });
});

describe('401 invalid_token', () => {
  test('signs an anonymous user in again with the same secret', async () => {
    const { server, syncClient, refuseTokenOnce } = await createStartedDevice();
    refuseTokenOnce();

    await syncClient.sync();

    const [first, second] = server.listRequests('POST /auth/anonymous');
    expect(second.body).toEqual(first.body);
  });

  test('keeps the records when the secret gives a different user', async () => {
    const device = await createStartedDevice();
    device.server.data.reset();
    device.refuseTokenOnce();

    await expect(device.syncClient.sync()).rejects.toThrow();

    expect(device.session.status.get()).toBe('signInRequired');
    expect(device.countDecisions()).toBe(1);
  });

  test('never signs a linked user in anonymously', async () => {
    const device = await createLinkedDevice();
    device.refuseTokenOnce();

    await expect(device.syncClient.sync()).rejects.toThrow();

    expect(device.server.listRequests('POST /auth/anonymous')).toHaveLength(1);
    expect((await device.restart()).session.status.get()).toBe(
      'signInRequired',
    );
  });

  test('pushes the queued changes of a linked user after a new code', async () => {
    const device = await createLinkedDevice();
    await enqueueChange(device);
    device.refuseTokenOnce('POST /sync');
    await expect(device.syncClient.sync()).rejects.toThrow();

    await signInWithEmail(device, EMAIL, EMAIL_CODE);
    await device.syncClient.sync();

    expect(device.server.data.getUser().notificationsOn).toBe(false);
  });

  test('requires a sign-in even when the credentials write fails', async () => {
    const device = await createLinkedDevice();
    device.refuseTokenOnce();
    failOnce(device.services.secureStorage, 'setItem');

    await expect(device.syncClient.sync()).rejects.toThrow();

    expect(device.session.status.get()).toBe('signInRequired');
  });
});

describe('token renewal', () => {
  test.each([
    [29, 0],
    [31, 1],
  ])('after %i days makes %i requests', async (dayCount, expectedCount) => {
    const { server, session } = await createStartedDevice();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);

    await session.renewTokenIfOld();

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(
      expectedCount,
    );
  });
});

describe('e-mail sign-in', () => {
  test('pushes the outbox before it verifies the code', async () => {
    const device = await createStartedDevice();
    await enqueueChange(device);

    await signInWithEmail(device, EMAIL, EMAIL_CODE);

    expect(device.server.data.getUser().notificationsOn).toBe(false);
  });

  test('replaces an expired anonymous token first', async () => {
    const device = await createStartedDevice();
    const expiredToken = await device.session.getToken();
    device.refuseTokenOnce();

    await signInWithEmail(device, EMAIL, EMAIL_CODE);

    const [{ token }] = device.server.listRequests(VERIFY);
    expect([undefined, expiredToken]).not.toContain(token);
  });

  test('pulls from 0 after a merge', async () => {
    const device = await createStartedDevice();
    device.prepareMerge([buildLockedDecision(), buildLockedDecision()]);

    await signInWithEmail(device, EMAIL, EMAIL_CODE);
    await device.syncClient.sync();

    expect(device.countDecisions()).toBe(2);
  });

  test('keeps a change that was made during a merge', async () => {
    const device = await createStartedDevice();
    device.prepareMerge();
    const release = device.server.delay(VERIFY);
    const signIn = signInWithEmail(device, EMAIL, EMAIL_CODE);
    await device.waitForRequest(VERIFY);

    await enqueueChange(device);
    release();
    await signIn;
    await device.syncClient.sync();

    expect(device.server.data.getUser().notificationsOn).toBe(false);
  });

  test('creates no anonymous user for a 401 during a merge', async () => {
    const device = await createStartedDevice();
    const anonymousToken = await device.session.getToken();
    device.prepareMerge();
    const release = device.server.delay(VERIFY);
    const signIn = signInWithEmail(device, EMAIL, EMAIL_CODE);
    await device.waitForRequest(VERIFY);

    await device.session.discardToken(anonymousToken);
    const nextToken = device.session.getToken();
    release();
    await Promise.all([signIn, nextToken]);

    expect(device.server.listRequests('POST /auth/anonymous')).toHaveLength(1);
  });

  test('succeeds with a new code after the response to a merge was lost', async () => {
    const device = await createStartedDevice();
    const restore = device.server.timeOut(VERIFY);
    await expect(signInWithEmail(device, EMAIL, EMAIL_CODE)).rejects.toThrow();
    restore();
    device.server.data.reset();
    device.refuseTokenOnce();
    device.prepareMerge([buildLockedDecision(), buildLockedDecision()]);

    await signInWithEmail(device, EMAIL, EMAIL_CODE);
    await device.syncClient.sync();

    expect(device.countDecisions()).toBe(2);
  });

  test('keeps the previous identity when its records cannot be dropped', async () => {
    const device = await createStartedDevice();
    device.prepareMerge();
    failOnce(device.services.keyValueStorage, 'removeMany');

    await expect(signInWithEmail(device, EMAIL, EMAIL_CODE)).rejects.toThrow();

    expect(device.session.isAnonymous()).toBe(true);
    expect(device.countDecisions()).toBe(1);
  });
});

describe('sign-out', () => {
  test('leaves no data or credentials', async () => {
    const device = await createLinkedDevice();
    const { keyValueStorage, secureStorage } = device.services;
    await enqueueChange(device);

    await device.session.signOut();

    expect(await keyValueStorage.getAllKeys()).toEqual(['version']);
    expect(await secureStorage.getItem('credentials')).toBeNull();
  });

  test('leaves the session usable when the storage cannot be cleared', async () => {
    const { services, session, syncClient } = await createLinkedDevice();
    failOnce(services.keyValueStorage, 'removeMany');

    await expect(session.signOut()).rejects.toThrow('disk full');

    await expect(syncClient.sync()).resolves.toBeUndefined();
  });
});

describe('deletion', () => {
  test('shows nothing of the old user after a pull in flight and Start', async () => {
    const device = await createStartedDevice();
    device.server.data.putDecision(buildLockedDecision());
    const release = device.server.delay('GET /sync');
    const obsoleteSync = device.syncClient.sync();
    await device.waitForRequest('GET /sync', 2);

    await deleteAccount(device);
    await device.session.start();
    release();
    await Promise.allSettled([obsoleteSync]);
    await device.syncClient.sync();

    expect(device.countDecisions()).toBe(0);
  });

  test('treats account_deleted on a retry as success', async () => {
    const device = await createStartedDevice();
    device.server.refuse('DELETE /account', 401, 'account_deleted');

    await deleteAccount(device);

    expect(device.session.status.get()).toBe('signedOut');
  });

  test('wipes another device at its next request', async () => {
    const device = await createLinkedDevice();
    device.server.refuse('GET /sync', 401, 'account_deleted');

    await expect(device.syncClient.sync()).rejects.toThrow();

    expect(device.session.status.get()).toBe('signedOut');
    expect(device.countDecisions()).toBe(0);
  });

  test('does not wipe a new identity for a late account_deleted', async () => {
    const device = await createStartedDevice();
    device.server.intercept('GET /sync', async () => {
      await device.session.start();
      throw new HttpError(401, 'account_deleted');
    });

    await expect(device.syncClient.sync()).rejects.toThrow();

    expect(device.session.status.get()).toBe('active');
  });
});

test('signs in with UTC when the server does not know the time zone', async () => {
  const device = await createDevice();
  const restore = device.server.intercept('POST /auth/anonymous', () => {
    restore();
    throw new HttpError(422, 'invalid_request');
  });
  device.services.device.state.setState({ timeZone: 'GMT+05:30' });
  await device.session.start();

  await device.syncClient.sync();

  const requests = device.server.listRequests('POST /auth/anonymous');
  expect(requests.map(({ body }) => body.timeZone)).toEqual([
    'GMT+05:30',
    'UTC',
  ]);
});
