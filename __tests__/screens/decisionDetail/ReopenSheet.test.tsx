import { screen } from '@testing-library/react-native';
import { buildLockedDecision } from '../../../test/builders';
import { openDecision, renderDecision } from '../../../test/decisionSteps';
import { press, typeText } from '../../../test/renderApp';

async function renderReopenSheet(reason: string) {
  const decision = buildLockedDecision();
  const app = await renderDecision(decision);
  await press('Reopen');
  await typeText('Reason', reason);
  return { ...app, decision };
}

test('counts the missing characters', async () => {
  await renderReopenSheet('Unsure');

  expect(screen.getByText('4 more characters')).toBeOnTheScreen();
});

test('rejects a reason shorter than 10 characters after trimming', async () => {
  const { getServerDecision } = await renderReopenSheet('  123456789  ');

  await press('Reopen');

  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(getServerDecision().status).toBe('locked');
});

test('reopens with a reason of 10 characters and continues to coaching', async () => {
  const { getServerDecision } = await renderReopenSheet('New offer!');

  await press('Reopen');

  expect(getServerDecision()).toMatchObject({
    status: 'reopened',
    deadline: null,
    reopens: [{ reason: 'New offer!' }],
  });
  expect(
    screen.getByRole('button', { name: 'Ready to lock' }),
  ).toBeOnTheScreen();
});

test('changes nothing on Keep it locked', async () => {
  const { getServerDecision } = await renderReopenSheet('A new offer arrived');

  await press('Keep it locked');

  expect(getServerDecision().status).toBe('locked');
});

test('restores the reason after a restart', async () => {
  const { decision, restart } = await renderReopenSheet('A new off');

  await restart();
  await openDecision(decision);
  await press('Reopen');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('A new off');
});
