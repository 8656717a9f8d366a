import { test as baseTest, expect } from '@playwright/test';
import { buildUserKey } from '../../src/storage/valueKeys';
import { startIsolatedApi } from './support/api';
import { expectConvergence, openDevicePair } from './support/device';
import {
  buildCreateTask,
  createDraft,
  createLockedDecision,
} from './support/mutations';

const DRAFT_KEY = buildUserKey<string>('draft');

const test = baseTest.extend({
  api: async ({ request }, provide) => {
    const api = await startIsolatedApi(request);
    await provide(api);
    await api.stop();
  },
});

test('a restored backup leaves devices equal to the server, with their unsent work', async ({
  api,
}) => {
  test.slow();
  await api.waitUntilHealthy();
  const [deviceA, deviceB] = await openDevicePair(api.url);
  const { decisionId } = await createLockedDecision(deviceA, deviceB);
  await api.runBackupCommand('save');
  await api.waitUntilHealthy();
  await deviceA.dispatch(buildCreateTask(decisionId, 'After the backup'));
  await createDraft(deviceA, deviceB);
  await deviceB.dispatch(buildCreateTask(decisionId, 'Unsent'));
  await deviceB.client.database.setValue(DRAFT_KEY, 'Typed text');

  await api.runBackupCommand('restore');
  await api.waitUntilHealthy();

  const { decisions } = await expectConvergence(deviceA, deviceB);
  expect([...decisions.values()]).toMatchObject([
    { tasks: [{ title: 'First' }, { title: 'Second' }, { title: 'Unsent' }] },
  ]);
  expect(deviceB.getState().values.get(DRAFT_KEY)).toBe('Typed text');
});
