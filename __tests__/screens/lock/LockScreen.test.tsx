import { fireEvent, screen } from '@testing-library/react-native';
import { buildLockedDecision, getDateIn } from '../../../test/builders';
import { buildConversation } from '../../../test/coaching';
import { buildReadyDraft } from '../../../test/decisionBuilders';
import {
  holdLock,
  openLock,
  performAccessibilityAction,
  renderDecision,
  renderLock,
} from '../../../test/decisionSteps';
import {
  advanceTime,
  press,
  flushUpdates,
  typeText,
} from '../../../test/renderApp';

const ROCKET = '\u{1F680}';

test('pre-fills the form from the summary', async () => {
  await renderLock(buildReadyDraft());

  expect(screen.getByLabelText('I choose')).toHaveDisplayValue(
    '$49 for new customers only',
  );
  expect(screen.getByRole('radio', { name: '1 week' })).toBeChecked();
});

test('locks with the edited fields after a one-second hold', async () => {
  const { getServerDecision } = await renderLock(buildReadyDraft());
  await typeText('I choose', '  $59 for everyone ');
  await typeText('I expect (optional)', 'No churn');
  await press('3 days', 'radio');
  await press('70%', 'radio');
  await press('Category: Pricing');
  await press('Product', 'radio');

  await holdLock();

  expect(getServerDecision()).toMatchObject({
    status: 'locked',
    chosenOption: '$59 for everyone',
    expectedResult: 'No churn',
    deadline: getDateIn(3),
    confidence: 70,
    category: 'product',
  });
});

test('triggers a haptic when the hold completes', async () => {
  const { services } = await renderLock(buildReadyDraft());

  await holdLock();

  expect(services.haptics.state.getState().lastEffect).toBe('success');
});

test('locks nothing when the hold is released early', async () => {
  const { getServerDecision } = await renderLock(buildReadyDraft());

  await holdLock(900);
  await advanceTime(2000);

  expect(getServerDecision().status).toBe('draft');
});

test('asks for a hold after an early release', async () => {
  await renderLock(buildReadyDraft());

  await holdLock(200);

  expect(screen.getByText('Hold to lock')).toBeOnTheScreen();
});

test('returns to Home from Decision detail after the lock', async () => {
  await renderLock(buildReadyDraft());
  await holdLock();

  await press('Back');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('asks a screen reader user to confirm before locking', async () => {
  const { getServerDecision } = await renderLock(buildReadyDraft());

  await performAccessibilityAction('Lock', 'activate');
  expect(getServerDecision().status).toBe('draft');
  await press('Lock it');

  expect(getServerDecision().status).toBe('locked');
});

test('locks once when the confirmation is pressed twice', async () => {
  const { server } = await renderLock(buildReadyDraft());
  await performAccessibilityAction('Lock', 'activate');
  const button = screen.getByRole('button', { name: 'Lock it' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  const types = server
    .listRequests('POST /sync')
    .flatMap(request => request.body.mutations)
    .map(mutation => mutation.type);
  expect(types.filter(type => type === 'lockDecision')).toHaveLength(1);
});

test('shows an error for each missing field instead of locking', async () => {
  const { getServerDecision } = await renderLock(
    buildReadyDraft({ preferredOption: null, proposedDeadline: null }),
  );

  await holdLock();

  expect(screen.getByText('Write the choice first.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date first.')).toBeOnTheScreen();
  expect(getServerDecision().status).toBe('draft');
});

test('accepts a title of 120 rockets', async () => {
  const { getServerDecision } = await renderLock(buildReadyDraft());

  await typeText('Decision', ROCKET.repeat(120));
  await holdLock();

  expect(getServerDecision().title).toBe(ROCKET.repeat(120));
});

test('rejects a title of 121 rockets', async () => {
  const { getServerDecision } = await renderLock(buildReadyDraft());

  await typeText('Decision', ROCKET.repeat(121));
  await holdLock();

  expect(
    screen.getByText('Keep the title under 120 characters.'),
  ).toBeOnTheScreen();
  expect(getServerDecision().status).toBe('draft');
});

test('takes a deadline from the date picker', async () => {
  const { getServerDecision } = await renderLock(
    buildReadyDraft({ proposedDeadline: null }),
  );

  await press('Choose a date');
  await typeText('Deadline', getDateIn(365));
  await holdLock();

  expect(getServerDecision().deadline).toBe(getDateIn(365));
});

test('clears the confidence when its chip is pressed again', async () => {
  await renderLock(buildReadyDraft());

  await press('70%', 'radio');
  await press('70%', 'radio');

  expect(screen.getByRole('radio', { name: '70%' })).not.toBeChecked();
});

test('restores the form after a restart', async () => {
  const decision = buildReadyDraft();
  const { restart } = await renderLock(decision);
  await typeText('Because', 'Costs doubled');
  await press('2 weeks', 'radio');

  await restart();
  await openLock(decision);

  expect(screen.getByLabelText('Because')).toHaveDisplayValue('Costs doubled');
  expect(screen.getByRole('radio', { name: '2 weeks' })).toBeChecked();
});

test('refuses a deadline that passes during the hold', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 58));
  const { getServerDecision } = await renderLock(buildReadyDraft());
  await press('Today', 'radio');
  await advanceTime(new Date(2027, 2, 11).getTime() - Date.now() - 500);

  await holdLock();

  expect(
    screen.getByText('That date has passed. Choose a new one.'),
  ).toBeOnTheScreen();
  expect(getServerDecision().status).toBe('draft');
});

test('keeps the form when device storage fails', async () => {
  const { services } = await renderLock(buildReadyDraft());
  await typeText('Because', 'Costs doubled');
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('full'));

  await holdLock();

  expect(screen.getByLabelText('Because')).toHaveDisplayValue('Costs doubled');
});

test('says so when another device has locked the decision', async () => {
  const decision = buildReadyDraft();
  const { server, setOnline } = await renderLock(decision);
  await setOnline(false);

  server.data.putDecision(buildLockedDecision({ id: decision.id }));
  await setOnline(true);

  expect(screen.getByText('Already locked')).toBeOnTheScreen();
});

test('keeps the typed text when another device has locked the decision', async () => {
  const decision = buildReadyDraft();
  const { server, services } = await renderLock(decision);
  await typeText('Because', 'Costs doubled');

  server.data.putDecision(buildLockedDecision({ id: decision.id }));
  await press('Copy unsaved text');

  expect(services.sharing.state.getState().copiedText).toBe('Costs doubled');
});

test('shows the text that was left in the composer in the conversation', async () => {
  const decision = buildReadyDraft();
  await renderDecision(decision, {
    messages: buildConversation(decision.id, 2),
  });
  await typeText('Message', 'One more thought');
  await press('Ready to lock');
  await holdLock();

  await press('Conversation');

  expect(screen.getByText('One more thought')).toBeOnTheScreen();
});
