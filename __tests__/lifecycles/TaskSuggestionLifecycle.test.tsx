import { screen } from '@testing-library/react-native';
import { buildLockedDecision } from '../../test/builders';
import { buildReadyDraft, buildTasks } from '../../test/decisionBuilders';
import { holdLock, renderDecision, renderLock } from '../../test/decisionSteps';
import { press, flushUpdates, typeText } from '../../test/renderApp';
import { SUGGESTED_TITLES } from '../../test/server/coachingRoutes';

const ROUTE = 'POST /decisions/:id/tasks/suggest';
const FAILURE = "Couldn't suggest tasks";

function listTitles(app: Awaited<ReturnType<typeof renderLock>>) {
  return app.getServerDecision().tasks.map(task => task.title);
}

async function relockDecision(openTaskCount: number) {
  const app = await renderLock(
    buildLockedDecision({
      status: 'reopened',
      deadline: null,
      tasks: buildTasks(openTaskCount),
    }),
  );
  await press('1 week', 'radio');
  await holdLock();
  return app;
}

test('adds the suggested tasks after a lock', async () => {
  const app = await renderLock(buildReadyDraft());

  await holdLock();

  expect(listTitles(app)).toEqual(SUGGESTED_TITLES);
});

test('pushes the lock before it requests suggestions', async () => {
  const app = await renderLock(buildReadyDraft());
  const statuses: string[] = [];
  app.server.intercept(ROUTE, respond => {
    statuses.push(app.getServerDecision().status);
    return respond();
  });

  await holdLock();

  expect(statuses).toEqual(['locked']);
});

test('shows skeleton rows until the suggestions arrive', async () => {
  const { server } = await renderLock(buildReadyDraft());
  const release = server.delay(ROUTE);

  await holdLock();
  expect(screen.getByLabelText('Suggesting tasks')).toBeOnTheScreen();
  release();
  await flushUpdates();

  expect(screen.queryByLabelText('Suggesting tasks')).toBeNull();
});

test('adds the tasks on Retry after a failure', async () => {
  const app = await renderLock(buildReadyDraft());
  const restore = app.server.refuse(ROUTE, 502, 'model_failed');
  await holdLock();
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();

  restore();
  await press('Retry');

  expect(listTitles(app)).toEqual(SUGGESTED_TITLES);
  expect(screen.queryByText(FAILURE)).toBeNull();
});

test('retries an offline request on reconnect, from any screen', async () => {
  const app = await renderLock(buildReadyDraft());
  await app.setOnline(false);
  await holdLock();
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  await press('Back');

  await app.setOnline(true);

  expect(listTitles(app)).toEqual(SUGGESTED_TITLES);
});

test('retries a failed request after a restart', async () => {
  const app = await renderLock(buildReadyDraft());
  const restore = app.server.timeOut(ROUTE);
  await holdLock();

  restore();
  await app.restart();

  expect(listTitles(app)).toEqual(SUGGESTED_TITLES);
});

test('requests suggestions once per lock', async () => {
  const { server, restart } = await renderLock(buildReadyDraft());
  await holdLock();

  await restart();

  expect(server.listRequests(ROUTE)).toHaveLength(1);
});

test('requests nothing for a decision that another device locked', async () => {
  const { server } = await renderDecision(buildLockedDecision());

  expect(server.listRequests(ROUTE)).toHaveLength(0);
});

test('discards suggestions that arrive after a reopen', async () => {
  const app = await renderLock(buildReadyDraft());
  const release = app.server.delay(ROUTE);
  await holdLock();
  await press('Reopen');
  await typeText('Reason', 'A new offer arrived');
  await press('Reopen');

  release();
  await flushUpdates();

  expect(app.getServerDecision()).toMatchObject({
    status: 'reopened',
    tasks: [],
  });
});

test('adds suggestions on a re-lock with 2 open tasks', async () => {
  const app = await relockDecision(2);

  expect(listTitles(app)).toEqual(['Task 1', 'Task 2', ...SUGGESTED_TITLES]);
});

test('requests nothing on a re-lock with 3 open tasks', async () => {
  const { server, getServerDecision } = await relockDecision(3);

  expect(getServerDecision().status).toBe('locked');
  expect(server.listRequests(ROUTE)).toHaveLength(0);
});
