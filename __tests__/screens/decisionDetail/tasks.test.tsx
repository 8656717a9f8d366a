import { fireEvent, screen } from '@testing-library/react-native';
import { TOAST_DURATION_MS } from '../../../src/components/toastStore';
import { buildLockedDecision, buildTask } from '../../../test/builders';
import { buildTasks } from '../../../test/decisionBuilders';
import {
  openDecision,
  performAccessibilityAction,
  renderDecision,
} from '../../../test/decisionSteps';
import {
  advanceTime,
  press,
  flushUpdates,
  typeText,
} from '../../../test/renderApp';

async function renderTasks(tasks = buildTasks(2)) {
  const decision = buildLockedDecision({ tasks });
  const app = await renderDecision(decision);
  return {
    ...app,
    decision,
    listServerTitles: () =>
      app.getServerDecision().tasks.map(task => task.title),
  };
}

async function deleteTask(title: string) {
  await press(`Edit ${title}`);
  await press('Delete task');
}

test('ticks a task', async () => {
  const { getServerDecision } = await renderTasks();

  await press('Task 2', 'checkbox');

  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(getServerDecision().tasks[1].done).toBe(true);
});

test('adds a task once when the button is pressed twice', async () => {
  const { listServerTitles } = await renderTasks();
  await press('Add a task');
  await typeText('Task', ' Call Sam ');
  const button = screen.getByRole('button', { name: 'Add task' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(listServerTitles()).toEqual(['Task 1', 'Task 2', 'Call Sam']);
});

test.each([
  ['  ', 'Write the task first.'],
  ['x'.repeat(141), 'Keep the task under 140 characters.'],
])('rejects invalid task title %#', async (title, expected) => {
  const { listServerTitles } = await renderTasks([]);
  await press('Add a task');

  await typeText('Task', title);
  await press('Add task');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(listServerTitles()).toEqual([]);
});

test('restores a half-typed task after a restart', async () => {
  const { decision, restart } = await renderTasks();
  await press('Add a task');
  await typeText('Task', 'Call S');

  await restart();
  await openDecision(decision);
  await press('Add a task');

  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Call S');
});

test('starts the next new task with an empty field', async () => {
  await renderTasks();
  await press('Add a task');
  await typeText('Task', 'Call Sam');
  await press('Add task');

  await press('Add a task');

  expect(screen.getByLabelText('Task')).toHaveDisplayValue('');
});

test('renames a task', async () => {
  const { listServerTitles } = await renderTasks();

  await press('Edit Task 1');
  await typeText('Task', 'Call Sam');
  await press('Save');

  expect(listServerTitles()).toEqual(['Call Sam', 'Task 2']);
});

test('marks a restored edit as not saved', async () => {
  const { decision, restart } = await renderTasks();
  await press('Edit Task 1');
  await typeText('Task', 'Call S');

  await restart();
  await openDecision(decision);
  await press('Edit Task 1');

  expect(screen.getByText('This change is not saved yet.')).toBeOnTheScreen();
});

test('hides a deleted task at once and sends the deletion when Undo expires', async () => {
  const { listServerTitles } = await renderTasks();

  await deleteTask('Task 1');
  expect(screen.queryByRole('checkbox', { name: 'Task 1' })).toBeNull();
  expect(listServerTitles()).toEqual(['Task 1', 'Task 2']);
  await advanceTime(TOAST_DURATION_MS);
  await flushUpdates();

  expect(listServerTitles()).toEqual(['Task 2']);
});

test('restores a deleted task on Undo', async () => {
  const { listServerTitles } = await renderTasks();
  await deleteTask('Task 1');

  await press('Undo');
  await advanceTime(TOAST_DURATION_MS);

  expect(screen.getByRole('checkbox', { name: 'Task 1' })).toBeOnTheScreen();
  expect(listServerTitles()).toEqual(['Task 1', 'Task 2']);
});

test('sends a pending deletion when the screen is left', async () => {
  const { listServerTitles } = await renderTasks();
  await deleteTask('Task 1');

  await press('Back');

  expect(listServerTitles()).toEqual(['Task 2']);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('ends Undo when a done task is opened again', async () => {
  const doneTask = buildTask({ title: 'Sign', done: true });
  await renderTasks([...buildTasks(6), doneTask]);
  await deleteTask('Task 1');

  await press('Sign', 'checkbox');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('undoes only the latest of two deletions', async () => {
  const { listServerTitles } = await renderTasks();
  await performAccessibilityAction('Edit Task 1', 'Delete');
  await performAccessibilityAction('Edit Task 2', 'Delete');

  await press('Undo');
  await advanceTime(TOAST_DURATION_MS);

  expect(listServerTitles()).toEqual(['Task 2']);
});

test('moves a task with a screen reader action', async () => {
  const { listServerTitles } = await renderTasks(buildTasks(3));

  await performAccessibilityAction('Edit Task 3', 'Move up');

  expect(listServerTitles()).toEqual(['Task 1', 'Task 3', 'Task 2']);
});

test('offers a seventh task only after one of six is done', async () => {
  await renderTasks(buildTasks(6));
  expect(screen.queryByRole('button', { name: 'Add a task' })).toBeNull();

  await press('Task 1', 'checkbox');

  expect(screen.getByRole('button', { name: 'Add a task' })).toBeOnTheScreen();
});

test('does not untick a task while six are open', async () => {
  await renderTasks([
    buildTask({ title: 'Call Sam', done: true }),
    ...buildTasks(6),
  ]);

  await press('Call Sam', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Call Sam' })).toBeChecked();
});
