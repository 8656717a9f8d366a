import { screen } from '@testing-library/react-native';
import { buildLockedDecision, buildMessage } from '../../../test/builders';
import { buildConversation } from '../../../test/coaching';
import { buildReopen } from '../../../test/historyBuilders';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

const decision = buildLockedDecision({
  reopenCount: 1,
  reopens: [buildReopen()],
});
const messages = [
  ...buildConversation(decision.id, 2),
  buildMessage({
    decisionId: decision.id,
    position: 2,
    reopenCount: 1,
    text: 'Answer 2',
  }),
];

async function openConversation() {
  await press(/Raise the team plan/);
  await press('Conversation');
}

test('lists the sessions in order, divided by the reopen reason', async () => {
  await renderApp({ decisions: [decision], messages });

  await openConversation();

  const actual = screen
    .getAllByText(/^(Answer|Question|Two customers)/)
    .map(text => text.props.children);
  expect(actual).toEqual([
    'Answer 1',
    'Question 1?',
    'Two customers pushed back.',
    'Answer 2',
  ]);
});

test('has no composer', async () => {
  await renderApp({ decisions: [decision], messages });

  await openConversation();

  expect(screen.getByText('Question 1?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('says so when the device has no messages', async () => {
  await renderApp({ decisions: [decision] });

  await openConversation();

  expect(screen.getByText('No messages here')).toBeOnTheScreen();
});

test('offers another try when storage cannot be read', async () => {
  const { services } = await renderApp({ decisions: [decision], messages });
  const getMany = jest
    .spyOn(services.keyValueStorage, 'getMany')
    .mockRejectedValue(new Error('read failed'));
  await openConversation();
  await advanceTime(8000);
  getMany.mockRestore();

  await press('Try again');

  expect(screen.getByText('Question 1?')).toBeOnTheScreen();
});
