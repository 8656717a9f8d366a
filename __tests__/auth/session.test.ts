import { signInWithEmail } from '../../src/auth/accountActions';
import { loadCredentials } from '../../src/auth/credentials';
import { openClient } from '../../src/auth/openClient';
import { createTestServices } from '../../test/createTestServices';
import { EMAIL_CODE } from '../../test/server/accountRoutes';
import { HttpError } from '../../test/server/routing';
import {
  EMAIL,
  VERIFY,
  DAY_MS,
  createDevice,
  createStartedDevice,
  createLinkedDevice,
  enqueueChange,
  failOnce,
} from './support';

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
