import { screen } from '@testing-library/react-native';
import {
  buildClosedDecision,
  buildLockedDecision,
  buildTask,
  getDateIn,
} from '../../../test/builders';
import { buildSummary } from '../../../test/decisionBuilders';
import { openDecision, renderDecision } from '../../../test/decisionSteps';
import { buildReopenedDecision } from '../../../test/historyBuilders';
import { advanceTime, press, renderApp } from '../../../test/renderApp';
import type { Decision } from '../../../src/types/records';

async function renderFromRecord(decision: Decision) {
  await renderApp({ decisions: [decision] });
  await press('Record');
  await openDecision(decision);
}

test('updates the countdown each minute', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 17, 46, 30));
  await renderDecision(buildLockedDecision({ deadline: '2027-03-10' }));
  expect(screen.getByText('6h 12m left')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('6h 11m left')).toBeOnTheScreen();
});

test('shows the reasoning, the contingency plan and the options passed over', async () => {
  const summary = buildSummary({
    options: ['$49 for new customers only', 'Stay at $29'],
    contingencyPlan: 'Ask three first.',
  });
  await renderDecision(buildLockedDecision({ summary }));

  expect(
    screen.getByText('Nobody has questioned the price.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Ask three first.')).toBeOnTheScreen();
  expect(screen.getByText('Stay at $29')).toBeOnTheScreen();
});

test('hides Log outcome before the deadline when there are no tasks', async () => {
  await renderDecision(buildLockedDecision());

  expect(screen.queryByRole('button', { name: 'Log outcome' })).toBeNull();
});

test('offers Log outcome once every task is done', async () => {
  await renderDecision(
    buildLockedDecision({ tasks: [buildTask({ title: 'Call Sam' })] }),
  );

  await press('Call Sam', 'checkbox');

  expect(screen.getByRole('button', { name: 'Log outcome' })).toBeOnTheScreen();
});

test('offers Log outcome when the deadline passes on screen', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 58));
  await renderDecision(buildLockedDecision({ deadline: '2027-03-10' }));

  await advanceTime(60_000);

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log outcome' })).toBeOnTheScreen();
});

test('shows the outcome and the prediction of a closed decision', async () => {
  await renderFromRecord(
    buildClosedDecision(
      { expectedResult: 'No churn.', confidence: 70 },
      { result: 'differently', note: 'We chose $45.', value: 3 },
    ),
  );

  expect(screen.getByText('Differently')).toBeOnTheScreen();
  expect(screen.getByText('Value 3 of 5')).toBeOnTheScreen();
  expect(screen.getByText('We chose $45.')).toBeOnTheScreen();
  expect(screen.getByText(/You expected: No churn\./)).toBeOnTheScreen();
});

test('offers no change to a closed decision', async () => {
  await renderFromRecord(
    buildClosedDecision({ tasks: [buildTask({ title: 'Call Sam' })] }),
  );

  expect(screen.getByRole('checkbox', { name: 'Call Sam' })).toBeDisabled();
  expect(
    screen.queryByRole('button', {
      name: /Reopen|Add a task|Edit|Schedule|Log outcome/,
    }),
  ).toBeNull();
});

test('shows the history of a decision that was locked again', async () => {
  await renderDecision({
    ...buildReopenedDecision(),
    status: 'locked',
    deadline: getDateIn(5),
  });

  expect(screen.getByText('1 reopen')).toBeOnTheScreen();
  expect(screen.getByText('Chose: $59 for everyone')).toBeOnTheScreen();
  expect(screen.getByText('Two customers pushed back.')).toBeOnTheScreen();
});

test('continues from a reopened decision to coaching', async () => {
  await renderFromRecord(
    buildReopenedDecision({ tasks: [buildTask({ title: 'Call Sam' })] }),
  );
  expect(screen.getByRole('checkbox', { name: 'Call Sam' })).toBeEnabled();

  await press('Continue deciding');

  expect(
    screen.getByRole('button', { name: 'Ready to lock' }),
  ).toBeOnTheScreen();
});
