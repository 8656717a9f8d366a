import { expect, test } from '@playwright/test';
import { API_URL } from './support/api';
import { type Device, openDevicePair } from './support/device';

let deviceA: Device;
let deviceB: Device;
let closeConnection: () => void;

test.beforeEach(async () => {
  [deviceA, deviceB] = await openDevicePair(API_URL);
});

test.afterEach(() => closeConnection());

async function expectLiveUpdate() {
  const decisionId = await deviceA.sendMessage();
  await expect.poll(() => deviceB.getDecision(decisionId)).toBeDefined();
}

test("receives each of another device's changes", async () => {
  closeConnection = deviceB.openLiveConnection();

  await expectLiveUpdate();
  await expectLiveUpdate();
});

test('replaces a token that the socket refuses', async () => {
  const { secureStorage } = deviceB.services;
  const credentials = JSON.parse(await secureStorage.getItem('credentials'));
  await secureStorage.setItem(
    'credentials',
    JSON.stringify({ ...credentials, token: 'expired' }),
  );
  await deviceB.restart();

  closeConnection = deviceB.openLiveConnection();

  await expectLiveUpdate();
  await expectLiveUpdate();
});

test('wipes the device when another device deletes the account', async () => {
  closeConnection = deviceB.openLiveConnection();
  await expectLiveUpdate();

  await deviceA.client.api.deleteAccount();

  await expect.poll(deviceB.client.session.status.get).toBe('signedOut');
  expect(deviceB.getState().records.decisions.size).toBe(0);
});
