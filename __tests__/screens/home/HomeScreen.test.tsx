import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDraft,
  buildLockedDecision,
  buildTask,
  getDateIn,
} from '../../../test/builders';
import { advanceTime, press, renderApp } from '../../../test/renderApp';
import { renderDuringFirstPull } from '../../../test/renderDuringFirstPull';

test('shows the empty state without decisions', async () => {
  await renderApp();

  expect(screen.getByText('Nothing decided yet')).toBeOnTheScreen();
});

test('never shows a negative quota', async () => {
  await renderApp({ user: { decisionsStarted: 6 } });

  expect(screen.getByText('0 of 3 free left')).toBeOnTheScreen();
});

test('shows no quota until the first pull has ended', async () => {
  await renderDuringFirstPull([]);

  expect(screen.queryByText(/free left/)).toBeNull();
});

test('sends a task ticked on its card to the server', async () => {
  const decision = buildLockedDecision({
    tasks: [buildTask({ title: 'Call Sam' })],
  });
  const { server } = await renderApp({ decisions: [decision] });

  await press('Call Sam', 'checkbox');

  expect(server.data.getDecision(decision.id).tasks[0].done).toBe(true);
});

test('shows the next open task after a tick', async () => {
  const tasks = [
    buildTask({ title: 'Call Sam' }),
    buildTask({ title: 'Sign' }),
  ];
  await renderApp({ decisions: [buildLockedDecision({ tasks })] });

  await press('Call Sam', 'checkbox');
  await advanceTime(1000);

  expect(screen.getByRole('checkbox', { name: 'Sign' })).not.toBeChecked();
});

test('keeps a task on its card after it is ticked a second time', async () => {
  const tasks = [buildTask({ title: 'Call Sam' }), buildTask()];
  await renderApp({ decisions: [buildLockedDecision({ tasks })] });
  await press('Call Sam', 'checkbox');
  await press('Call Sam', 'checkbox');
  await advanceTime(500);

  await press('Call Sam', 'checkbox');
  await advanceTime(500);

  expect(screen.getByRole('checkbox', { name: 'Call Sam' })).toBeChecked();
});

test('offers Log outcome for an overdue decision', async () => {
  await renderApp({
    decisions: [buildLockedDecision({ deadline: getDateIn(-2) })],
  });

  expect(screen.getByRole('button', { name: 'Log outcome' })).toBeOnTheScreen();
});

test('lists an abandoned draft only after Set aside is expanded', async () => {
  await renderApp({
    decisions: [buildDraft({ status: 'abandoned', title: 'Move?' })],
  });
  expect(screen.queryByText('Move?')).toBeNull();

  await press(/Set aside/);

  expect(screen.getByText('Move?')).toBeOnTheScreen();
});

test('deletes a draft after a confirmation', async () => {
  const draft = buildDraft();
  const { server } = await renderApp({ decisions: [draft] });

  fireEvent(screen.getByText(draft.title), 'longPress');
  await press('Delete draft');

  expect(server.data.isDeleted(draft.id)).toBe(true);
});
