import { fireEvent, screen } from '@testing-library/react-native';
import { renderSession } from '../../../test/coaching';
import { press, flushUpdates } from '../../../test/renderApp';

const REPORT_ROUTE = 'POST /messages/:id/report';

async function longPress(label: string) {
  fireEvent(screen.getByLabelText(label), 'longPress');
  await flushUpdates();
}

test('copies a reply', async () => {
  const { services } = await renderSession();

  await longPress('Coach: Question 1?');
  await press('Copy');

  expect(services.sharing.state.getState().copiedText).toBe('Question 1?');
});

test('reports a reply', async () => {
  const { server, messages } = await renderSession();

  await longPress('Coach: Question 1?');
  await press('Report this reply');

  expect(server.listRequests(REPORT_ROUTE)).toMatchObject([
    { pathId: messages[1].id },
  ]);
  expect(screen.getByText('Reported. Thank you.')).toBeOnTheScreen();
});

test('offers Retry when a report fails', async () => {
  const { server } = await renderSession();
  const restore = server.timeOut(REPORT_ROUTE);
  await longPress('Coach: Question 1?');
  await press('Report this reply');
  restore();

  await press('Retry');

  expect(screen.getByText('Reported. Thank you.')).toBeOnTheScreen();
});

test("offers no report for the user's own message", async () => {
  await renderSession();

  await longPress('You: Answer 1');

  expect(screen.getByText('Copy')).toBeOnTheScreen();
  expect(screen.queryByText('Report this reply')).toBeNull();
});

test('opens the actions through a screen-reader action', async () => {
  await renderSession();

  fireEvent(
    screen.getByLabelText('Coach: Question 1?'),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'longpress' },
    },
  );

  expect(await screen.findByText('Report this reply')).toBeOnTheScreen();
});
