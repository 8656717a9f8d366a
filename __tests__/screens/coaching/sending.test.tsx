import { fireEvent, screen } from '@testing-library/react-native';
import {
  MESSAGES_ROUTE,
  getMessageField,
  renderSession,
  sendMessage,
} from '../../../test/coaching';
import { press, flushUpdates, typeText } from '../../../test/renderApp';
import { COACH_QUESTION } from '../../../test/server/coachingRoutes';
import {
  TEXT,
  BUBBLE_LABEL,
  listSentIds,
  failPulls,
  holdRequests,
} from './support';

describe('a send', () => {
  test('shows the message and its reply once, and empties the field', async () => {
    await renderSession();

    await sendMessage(`  ${TEXT}\n`);

    expect(screen.getAllByLabelText(BUBBLE_LABEL)).toHaveLength(1);
    expect(screen.getAllByText(COACH_QUESTION)).toHaveLength(1);
    expect(getMessageField()).toHaveDisplayValue('');
  });

  test('shows the message and typing dots while it is pending', async () => {
    const { server } = await renderSession();
    holdRequests(server);

    await sendMessage(TEXT);

    expect(screen.getByLabelText(BUBBLE_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText('The coach is thinking')).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue('');
  });

  test('makes one request for a double tap', async () => {
    const { server } = await renderSession();
    await typeText('Message', TEXT);
    const button = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(listSentIds(server)).toHaveLength(1);
  });

  test('shows the reply before a pull has stored it', async () => {
    const { server } = await renderSession();
    failPulls(server);

    await sendMessage(TEXT);

    expect(screen.getByText(COACH_QUESTION)).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue('');
  });

  test('shows a reply once when the pull precedes the response', async () => {
    const { server } = await renderSession();
    const release = server.delay(MESSAGES_ROUTE);
    await sendMessage(TEXT);
    expect(screen.queryByLabelText('The coach is thinking')).toBeNull();

    release();
    await flushUpdates();

    expect(screen.getAllByText(COACH_QUESTION)).toHaveLength(1);
  });

  test('of the same text as the previous message is a new message', async () => {
    const { server } = await renderSession();
    failPulls(server);

    await sendMessage(TEXT);
    await sendMessage(TEXT);

    expect(screen.getAllByLabelText(BUBBLE_LABEL)).toHaveLength(2);
    expect(new Set(listSentIds(server)).size).toBe(2);
  });

  test('keeps text that was typed while it was pending', async () => {
    const { server } = await renderSession();
    const request = holdRequests(server);
    await sendMessage(TEXT);
    await typeText('Message', 'Or more.');

    await request.answer();

    expect(getMessageField()).toHaveDisplayValue('Or more.');
  });

  test('is still pending when the user leaves and returns', async () => {
    const { server, openSession } = await renderSession();
    const request = holdRequests(server);
    await sendMessage(TEXT);

    await press('Back');
    await openSession();

    expect(getMessageField()).toHaveDisplayValue('');
    await request.answer();
    expect(screen.getAllByLabelText(BUBBLE_LABEL)).toHaveLength(1);
  });
});
