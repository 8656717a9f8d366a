import { screen } from '@testing-library/react-native';
import { formatDate } from '../../../src/utils/formatting';
import { buildHistory, buildLockedAfter } from '../../../test/historyBuilders';
import { press, renderApp, flushUpdates } from '../../../test/renderApp';
import { renderDuringFirstPull } from '../../../test/renderDuringFirstPull';

async function renderType(decisions, options) {
  const app = await renderApp({ decisions, ...options });
  await press('Decision type');
  return app;
}

function buildSurveyorHistory() {
  return [
    ...buildHistory(4, {
      daysToLock: 4,
      fields: { userMessageCount: 5, numericMessageCount: 3 },
    }),
    ...buildHistory(2, {
      actedOnCount: 1,
      daysToLock: 12,
      fields: { category: 'conversation' },
    }),
  ];
}

test('shows the progress while locked', async () => {
  await renderType(buildHistory(2));

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('offers no Share while locked', async () => {
  await renderType(buildHistory(4));

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('unlocks when the fifth close arrives from another device', async () => {
  const { server } = await renderType(buildHistory(4));

  server.data.putDecision(buildLockedAfter(1));
  await flushUpdates();

  expect(await screen.findByText('The Captain')).toBeOnTheScreen();
});

test('quotes the real counts in the evidence lines', async () => {
  await renderType(buildSurveyorHistory());

  for (const line of [
    'Median 4 days from first message to lock.',
    'You acted on 5 of 6 closed decisions.',
    '4 of 6 locks came after you put numbers on it.',
  ]) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
});

test('says when no trigger stands out', async () => {
  await renderType(buildHistory(5));

  expect(screen.getByText('No pattern stands out yet.')).toBeOnTheScreen();
});

test('shows the slowest category with its median and count', async () => {
  await renderType(buildSurveyorHistory());

  expect(screen.getByText('Conversations')).toBeOnTheScreen();
  expect(screen.getByText('12 days to lock Median of 2')).toBeOnTheScreen();
});

test('hides Fast at with one category', async () => {
  await renderType(buildHistory(5));

  expect(screen.queryByText('Fast at')).toBeNull();
});

test.each([
  [9, /^An early read, from 9 decisions/],
  [10, /^From 10 decisions/],
])('describes a type from %i decisions as %s', async (count, expected) => {
  await renderType(buildHistory(count));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the date of the saved type', async () => {
  const computedAt = '2020-03-15T12:00:00Z';
  const decisionType = {
    speed: 'fast',
    followThrough: 'high',
    trigger: 'dialogue',
    basedOnCount: 5,
    computedAt,
  };
  await renderType(
    buildHistory(5, { fields: { closedAt: '2020-03-01T12:00:00Z' } }),
    { user: { decisionType } },
  );

  const expected = `updated ${formatDate(new Date(computedAt), 'withYear')}`;
  expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
});

test('shares the name, description and axes as text', async () => {
  const { services } = await renderType(buildSurveyorHistory());

  await press('Share');

  expect(services.sharing.state.getState().sharedText.split('\n')).toEqual([
    'My decision type is The Surveyor.',
    '“You take a few days, check the numbers, and then you deliver.”',
    '',
    'Speed: Steady',
    'Follow-through: High',
    'What gets me to commit: Evidence',
    '',
    'One of 27 types in Firmday, from 6 of my own decisions.',
  ]);
});

test('says when sharing fails', async () => {
  const { services } = await renderType(buildHistory(5));
  jest.spyOn(services.sharing, 'shareText').mockRejectedValue(new Error());

  await press('Share');

  expect(screen.getByText("Couldn't share. Try again.")).toBeOnTheScreen();
});

test('shows a skeleton during the first pull', async () => {
  await renderDuringFirstPull(buildHistory(5));

  await press('Decision type');

  expect(screen.getByLabelText('Loading your decision type')).toBeOnTheScreen();
});
