import { screen } from '@testing-library/react-native';
import { openClient } from '../../../src/auth/openClient';
import { createMutation } from '../../../src/sync/createMutation';
import {
  buildDraft,
  buildLockedDecision,
  buildTask,
  getDateIn,
} from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';

const draft = buildDraft();
const task = buildTask({ title: 'Call Sam' });
const lockedDecision = buildLockedDecision({ id: draft.id, tasks: [task] });

const LOCK = {
  type: 'lockDecision',
  lockId: null,
  title: 'Keep the price',
  chosenOption: 'Stay at $29',
  reasoning: 'Churn is high.',
  category: 'pricing',
  deadline: getDateIn(2),
};

/** Opens the screen after `input`, made on `before`, has met `after` on the server. */
async function renderRejection(input, before, after) {
  const app = await renderApp({
    decisions: [before],
    async prepare({ server, services }) {
      const { database, syncClient } = await openClient(services);
      await database.enqueue([
        createMutation({ decisionId: before.id, ...input }),
      ]);
      if (after) {
        server.data.putDecision(after);
      } else {
        server.data.deleteDecision(before.id);
      }
      await syncClient.sync();
    },
  });
  await press('Review');
  return app;
}

const renderRejectedLock = () => renderRejection(LOCK, draft, lockedDecision);

const renderRejectedTaskUpdate = fields =>
  renderRejection(
    { type: 'updateTask', taskId: task.id, ...fields },
    lockedDecision,
    { ...lockedDecision, tasks: [] },
  );

test('explains a rejected lock and shows what the user wrote', async () => {
  await renderRejectedLock();

  expect(screen.getByText(/Another device locked it first/)).toBeOnTheScreen();
  expect(screen.getByText('Stay at $29')).toBeOnTheScreen();
  expect(screen.getByText('Churn is high.')).toBeOnTheScreen();
});

test('names the task of a rejected tick after its deletion', async () => {
  await renderRejectedTaskUpdate({ done: true });

  expect(
    screen.getByText('You ticked “Call Sam”. The task had been deleted.'),
  ).toBeOnTheScreen();
});

test('copies several texts with their labels', async () => {
  const { services } = await renderRejectedLock();

  await press('Copy');

  expect(services.sharing.state.getState().copiedText).toBe(
    'Title: Keep the price\n\nChoice: Stay at $29\n\nReasoning: Churn is high.',
  );
});

test('copies a single text without a label', async () => {
  const { services } = await renderRejectedTaskUpdate({ title: 'Call Kim' });

  await press('Copy');

  expect(services.sharing.state.getState().copiedText).toBe('Call Kim');
});

test('leaves the screen on Open decision', async () => {
  await renderRejectedLock();

  await press('Open decision');

  expect(screen.queryByText('Unsaved changes')).toBeNull();
});

test('keeps the text but offers no Open decision for a deleted decision', async () => {
  await renderRejection(LOCK, draft, null);

  expect(screen.getByText('Stay at $29')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open decision' })).toBeNull();
});

test('dismisses a change without text at once', async () => {
  await renderRejectedTaskUpdate({ done: true });

  await press('Dismiss');

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('keeps the text when the dismissal is cancelled', async () => {
  await renderRejectedLock();

  await press('Dismiss');
  await press('Cancel');

  expect(screen.getByText('Stay at $29')).toBeOnTheScreen();
});

test('does not bring back a dismissed change after a restart', async () => {
  const { restart } = await renderRejectedLock();

  await press('Dismiss');
  await press('Dismiss and delete text');
  await restart();

  expect(screen.queryByText(/couldn't be saved/)).toBeNull();
});
