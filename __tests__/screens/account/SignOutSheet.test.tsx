import { screen } from '@testing-library/react-native';
import { openClient } from '../../../src/auth/openClient';
import { getMessageDraftKey } from '../../../src/storage/messageDrafts';
import { LINKED_USER } from '../../../test/accountHelpers';
import { buildLockedDecision, buildTask } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';

async function openSheet() {
  await press('Settings');
  await press(/Sign out/);
}

test('returns to Onboarding without a warning when everything is synced', async () => {
  await renderApp({ user: LINKED_USER });
  await openSheet();
  expect(screen.queryByText(/will be lost/)).toBeNull();

  await press('Sign out');

  expect(screen.getByText('I already have an account')).toBeOnTheScreen();
});

test('names unsynced changes and unsent drafts', async () => {
  const task = buildTask();
  const decision = buildLockedDecision({ tasks: [task] });
  const app = await renderApp({
    user: LINKED_USER,
    decisions: [decision],
    async prepare({ services }) {
      const { database } = await openClient(services);
      await database.setValue(getMessageDraftKey(decision.id), {
        decisionId: decision.id,
        text: 'One more thought',
      });
    },
  });
  await app.setOnline(false);
  await press(task.title, 'checkbox');

  await openSheet();

  expect(
    screen.getByText(/1 unsynced change and 1 unsent draft .* will be lost/),
  ).toBeOnTheScreen();
});

test('reports a failed wipe and stays signed in', async () => {
  const { services } = await renderApp({ user: LINKED_USER });
  await openSheet();
  jest
    .spyOn(services.keyValueStorage, 'removeMany')
    .mockRejectedValue(new Error('disk failure'));

  await press('Sign out');

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  expect(screen.getAllByText(/Couldn't save on this phone/)).not.toEqual([]);
});
