import { screen } from '@testing-library/react-native';
import { LINKED_USER } from '../../../test/accountHelpers';
import {
  MESSAGES_ROUTE,
  getMessageField,
  renderNewSession,
  renderSession,
  sendMessage,
} from '../../../test/coaching';
import { advanceTime, press, typeText } from '../../../test/renderApp';
import { COACH_QUESTION } from '../../../test/server/coachingRoutes';
import {
  TEXT,
  BUBBLE_LABEL,
  listSentIds,
  failModel,
  failPulls,
  loseResponse,
  holdRequests,
} from './support';

describe('a failed send', () => {
  test.each([
    [502, 'model_failed', "Not sent. The coach couldn't answer."],
    [504, 'model_timeout', 'Not sent. The coach took too long.'],
    [
      429,
      'rate_limited',
      'Not sent. Too many messages at once. Wait 12 seconds.',
    ],
  ])(
    'with %s %s keeps the text and says why',
    async (status, code, expected) => {
      const { server } = await renderSession();
      server.refuse(MESSAGES_ROUTE, status, code, { 'retry-after': '12' });

      await sendMessage(TEXT);

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(getMessageField()).toHaveDisplayValue(TEXT);
      expect(screen.queryByLabelText(BUBBLE_LABEL)).toBeNull();
    },
  );

  test('is not retried automatically, even on reconnect', async () => {
    const { server, setOnline } = await renderSession();
    server.timeOut(MESSAGES_ROUTE);
    await sendMessage(TEXT);

    await setOnline(false);
    await setOnline(true);
    await advanceTime(10_000);

    expect(listSentIds(server)).toHaveLength(1);
  });

  test('repeats its id on Retry', async () => {
    const { server } = await renderSession();
    const restore = failModel(server);
    await sendMessage(TEXT);
    restore();

    await press('Retry');

    const [firstId, secondId] = listSentIds(server);
    expect(secondId).toBe(firstId);
    expect(screen.getByText(COACH_QUESTION)).toBeOnTheScreen();
  });

  test('gets a new id when its text is edited', async () => {
    const { server } = await renderSession();
    failModel(server);
    await sendMessage(TEXT);

    await sendMessage('About $3,000 a month.');

    expect(new Set(listSentIds(server)).size).toBe(2);
  });

  test('returns to the field before the text typed meanwhile', async () => {
    const { server } = await renderSession();
    const request = holdRequests(server);
    await sendMessage(TEXT);
    await typeText('Message', 'Or more.');

    await request.fail();

    expect(getMessageField()).toHaveDisplayValue(`${TEXT}\n\nOr more.`);
  });

  test('is listed on Home when the user left during a first message', async () => {
    const { server } = await renderNewSession();
    const request = holdRequests(server);
    await sendMessage(TEXT);
    await press('Back');

    await request.fail();

    expect(
      screen.getByRole('button', { name: /Not sent yet/ }),
    ).toHaveTextContent(TEXT, { exact: false });
  });

  test('with 402 opens the paywall and keeps the text', async () => {
    const { server } = await renderNewSession();
    server.data.updateUser({ decisionsStarted: 3 });

    await sendMessage(TEXT);

    expect(screen.getByRole('button', { name: /Subscribe/ })).toBeOnTheScreen();
    await press('Close');
    expect(getMessageField()).toHaveDisplayValue(TEXT);
  });

  test('with 402 skips the paywall when the store knows of a renewal', async () => {
    const { server, services } = await renderNewSession();
    server.data.updateUser({ decisionsStarted: 3 });
    services.billing.state.setState({
      subscription: { id: 'renewed', expiresAt: Date.now() + 60_000 },
    });
    const getPrice = jest.spyOn(services.billing, 'getPrice');

    await sendMessage(TEXT);

    expect(getPrice).not.toHaveBeenCalled();
    expect(
      screen.getByText('Not sent. Your message is saved.'),
    ).toBeOnTheScreen();
  });

  test('with 402 stops asking for Pro after a purchase', async () => {
    const { server } = await renderNewSession();
    server.data.updateUser({ decisionsStarted: 3 });
    await sendMessage(TEXT);

    await press('Subscribe');

    expect(
      screen.getByText('Not sent. Your message is saved.'),
    ).toBeOnTheScreen();
  });

  test('with a refused token asks a linked user to sign in', async () => {
    const { server } = await renderNewSession({ user: LINKED_USER });
    server.refuse(MESSAGES_ROUTE, 401, 'invalid_token');

    await sendMessage(TEXT);

    expect(screen.getByText(/Sign in again in Settings/)).toBeOnTheScreen();
  });

  test('with 404 says that the decision was deleted and keeps the text', async () => {
    const { server } = await renderSession();
    server.refuse(MESSAGES_ROUTE, 404, 'decision_not_found');

    await sendMessage(TEXT);

    expect(screen.getByText('This decision was deleted.')).toBeOnTheScreen();
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  test('is resolved by the next pull', async () => {
    const { server } = await renderSession();
    loseResponse(server);

    await sendMessage(TEXT);

    expect(screen.getAllByLabelText(BUBBLE_LABEL)).toHaveLength(1);
    expect(getMessageField()).toHaveDisplayValue('');
    expect(screen.queryByText(/Not sent/)).toBeNull();
  });

  test('uses the quota once when it is retried before a pull', async () => {
    const { server } = await renderNewSession();
    failPulls(server);
    const restore = loseResponse(server);
    await sendMessage(TEXT);
    restore();

    await press('Retry');

    expect(server.data.getUser().decisionsStarted).toBe(1);
    expect(screen.getAllByText(COACH_QUESTION)).toHaveLength(1);
  });
});

describe('a kill during a send', () => {
  test('keeps the text and its id for Retry', async () => {
    const { server, restart, openSession } = await renderSession();
    const request = holdRequests(server);
    await sendMessage(TEXT);
    request.restore();

    await restart();
    await openSession();

    expect(getMessageField()).toHaveDisplayValue(TEXT);
    await press('Retry');
    const [firstId, secondId] = listSentIds(server);
    expect(secondId).toBe(firstId);
  });

  test('empties the field if the server had stored the message', async () => {
    const { server, restart, openSession } = await renderSession();
    const restorePulls = failPulls(server);
    server.delay(MESSAGES_ROUTE);
    await sendMessage(TEXT);
    restorePulls();

    await restart();
    await openSession();

    expect(screen.getAllByLabelText(BUBBLE_LABEL)).toHaveLength(1);
    expect(getMessageField()).toHaveDisplayValue('');
  });
});
