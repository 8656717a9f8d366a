import { deleteAccount, signInWithEmail } from '../../src/auth/accountActions';
import { buildLockedDecision } from '../../test/builders';
import { EMAIL_CODE } from '../../test/server/accountRoutes';
import { HttpError } from '../../test/server/routing';
import {
  EMAIL,
  VERIFY,
  createStartedDevice,
  createLinkedDevice,
  enqueueChange,
  failOnce,
} from './support';

afterEach(() => jest.restoreAllMocks());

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
