import { screen } from '@testing-library/react-native';
import * as conversation from '../../../src/domain/conversation';
import { lightColors } from '../../../src/theme/colors';
import {
  buildClosedDecision,
  buildDraft,
  buildLockedDecision,
} from '../../../test/builders';
import {
  MESSAGES_ROUTE,
  getMessageField,
  renderNewSession,
  renderSession,
  sendMessage,
} from '../../../test/coaching';
import { buildReopenedDecision } from '../../../test/historyBuilders';
import { press, flushUpdates, typeText } from '../../../test/renderApp';
import { READY_SUMMARY } from '../../../test/server/coachingRoutes';

const getButton = (name: string) => screen.getByRole('button', { name });
const queryButton = (name: string) => screen.queryByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

describe('a new decision', () => {
  test('begins the text with a starter chip, and sends nothing', async () => {
    const { server } = await renderNewSession();

    await press('A hire');

    expect(getMessageField()).toHaveDisplayValue(
      "I can't decide whether to hire ",
    );
    expect(server.listRequests(MESSAGES_ROUTE)).toEqual([]);
  });

  test('hides the starter chips once the user has typed', async () => {
    await renderNewSession();

    await typeText('Message', 'Move to Lisbon');

    expect(queryButton('A hire')).toBeNull();
  });

  test('offers Ready to lock only from the first reply', async () => {
    await renderNewSession();
    expect(queryButton('Ready to lock')).toBeNull();

    await sendMessage('Move to Lisbon');

    expect(getButton('Ready to lock')).toBeOnTheScreen();
  });

  test('restores typed text after a kill, with the quota unchanged', async () => {
    const { restart } = await renderNewSession();
    await typeText('Message', 'Move to Lisbon');

    await restart();

    expect(screen.getByText('3 of 3 free left')).toBeOnTheScreen();
    await press(/Move to Lisbon/);
    expect(getMessageField()).toHaveDisplayValue('Move to Lisbon');
  });

  test('leaves no draft when its text is erased', async () => {
    await renderNewSession();
    await typeText('Message', 'Move to Lisbon');

    await typeText('Message', '');
    await press('Back');

    expect(screen.getByText('Nothing decided yet')).toBeOnTheScreen();
  });
});

describe('Ready to lock', () => {
  test.each([
    [false, lightColors.cardBackground],
    [true, lightColors.actionBackground],
  ])('with isReady %s has background %s', async (isReady, backgroundColor) => {
    await renderSession(buildDraft({ isReady }));

    expect(getButton('Ready to lock')).toHaveStyle({ backgroundColor });
  });

  test('opens Lock while offline', async () => {
    const { setOnline } = await renderSession();
    await setOnline(false);

    await press('Ready to lock');

    expect(
      screen.getByDisplayValue('Raise the team plan to $49'),
    ).toBeOnTheScreen();
  });
});

describe('Where you stand', () => {
  test('is collapsed to its option count until it is pressed', async () => {
    await renderSession(buildDraft({ summary: READY_SUMMARY }));
    expect(getButton('2 options')).toBeCollapsed();

    await press(/Where you stand/);

    expect(screen.getByText('Raise to $49 · Stay at $29')).toBeOnTheScreen();
  });

  test('shows the preferred option when the decision is ready', async () => {
    await renderSession(buildDraft({ summary: READY_SUMMARY, isReady: true }));

    expect(screen.getByText('$49 for new customers only')).toBeOnTheScreen();
  });

  test('is absent while the summary has nothing to show', async () => {
    const summary = {
      ...READY_SUMMARY,
      options: [],
      criteria: [],
      preferredOption: null,
    };
    await renderSession(buildDraft({ summary }));

    expect(screen.queryByText('Where you stand')).toBeNull();
  });
});

describe('the composer', () => {
  test('renders no message while the user types', async () => {
    const splitReply = jest.spyOn(conversation, 'splitReply');
    const listItems = jest.spyOn(conversation, 'listConversationItems');
    await renderSession();
    expect(splitReply).toHaveBeenCalled();
    splitReply.mockClear();
    listItems.mockClear();

    await typeText('Message', 'M');
    await typeText('Message', 'Maybe');

    expect(splitReply).not.toHaveBeenCalled();
    expect(listItems).not.toHaveBeenCalled();
  });

  test('disables Send for whitespace', async () => {
    await renderSession();

    await typeText('Message', ' \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  test('accepts 2,000 code points', async () => {
    await renderSession();

    await typeText('Message', '🚀'.repeat(2000));

    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });

  test('explains and disables Send at 2,001 code points', async () => {
    await renderSession();

    await typeText('Message', 'a'.repeat(2001));

    expect(
      screen.getByText('Keep the message under 2,000 characters.'),
    ).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  test('shows the banner and a disabled Send while offline', async () => {
    const { setOnline } = await renderSession();

    await setOnline(false);

    expect(
      screen.getByText('Offline: coaching needs a connection.'),
    ).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
    expect(queryButton('Record a message')).toBeNull();
  });
});

describe('the message limit', () => {
  test('is not shown at 48 messages', async () => {
    await renderSession(buildDraft(), 48);

    expect(screen.queryByText(/left in this session/)).toBeNull();
  });

  test('is shown from 50 messages', async () => {
    await renderSession(buildDraft(), 50);

    expect(
      screen.getByText('10 messages left in this session'),
    ).toBeOnTheScreen();
  });

  test('replaces the composer with Ready to lock at 60 messages', async () => {
    await renderSession(buildDraft(), 58);

    await sendMessage('My last answer');

    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(getButton('Ready to lock')).toBeOnTheScreen();
  });

  test('starts again after a reopen', async () => {
    await renderSession(buildReopenedDecision(), 60);

    expect(getMessageField()).toBeOnTheScreen();
  });
});

describe('a reopened decision', () => {
  test('shows the reason in the thread', async () => {
    await renderSession(buildReopenedDecision());

    expect(screen.getByText('Two customers pushed back.')).toBeOnTheScreen();
  });

  test('links to its history', async () => {
    await renderSession(buildReopenedDecision());

    await press('Details and history');

    expect(screen.getByText(/\$59 for everyone/)).toBeOnTheScreen();
  });

  test('cannot be deleted', async () => {
    await renderSession(buildReopenedDecision());

    expect(queryButton('Delete draft')).toBeNull();
  });
});

test('deletes a draft and its unsent text after a confirmation', async () => {
  const { server, decision } = await renderSession();
  await typeText('Message', 'Unsent');

  await press('Delete draft');
  expect(server.data.isDeleted(decision.id)).toBe(false);
  await press('Delete draft');

  expect(server.data.isDeleted(decision.id)).toBe(true);
  expect(screen.getByText('Nothing decided yet')).toBeOnTheScreen();
});

describe('a change on another device', () => {
  test.each([
    ['locked', buildLockedDecision],
    ['closed', buildClosedDecision],
  ])(
    'to %s ends the session and keeps the text',
    async (status, buildDecision) => {
      const { server, services, decision } = await renderSession();
      await typeText('Message', 'One more thought');

      server.data.putDecision(buildDecision({ id: decision.id }));
      await flushUpdates();

      expect(
        screen.getByText(`This decision is now ${status}.`),
      ).toBeOnTheScreen();
      await press('Copy unsent message');
      expect(services.sharing.state.getState().copiedText).toBe(
        'One more thought',
      );
    },
  );

  test('that deletes the decision moves the text to a new one', async () => {
    const { server, decision } = await renderSession();
    await typeText('Message', 'One more thought');
    server.data.deleteDecision(decision.id);
    await flushUpdates();

    await press('Use it in a new decision');
    await press('Send');

    const [newDecision] = server.data.listDecisions();
    expect(server.data.listMessages(newDecision.id)[0].text).toBe(
      'One more thought',
    );
  });
});
