import { fireEvent, screen } from '@testing-library/react-native';
import { writeEntries } from '../../../src/storage/storageFormat';
import type { Decision } from '../../../src/types/records';
import { returnToForeground } from '../../../test/appState';
import {
  buildClosedDecision,
  buildLockedDecision,
  getDateIn,
} from '../../../test/builders';
import { renderDecision } from '../../../test/decisionSteps';
import { press, flushUpdates, typeText } from '../../../test/renderApp';

async function renderOutcome(fields: Partial<Decision> = {}) {
  const app = await renderDecision(
    buildLockedDecision({ deadline: getDateIn(-2), ...fields }),
  );
  await press('Log outcome');
  return app;
}

async function fillForm(note = '') {
  await press(/Not done/, 'radio');
  await press('2', 'radio');
  await typeText('Note', note);
}

test('shows the prediction', async () => {
  await renderOutcome({ expectedResult: 'No churn.', confidence: 70 });

  expect(
    screen.getByText(
      'You expected: No churn. You were 70% sure of following through.',
    ),
  ).toBeOnTheScreen();
});

test('shows the chosen option when there is no prediction', async () => {
  await renderOutcome();

  expect(
    screen.getByText('You chose: $49 for new customers only'),
  ).toBeOnTheScreen();
});

test('keeps only the note of a form that was filled in for an earlier lock', async () => {
  const { server, getServerDecision } = await renderOutcome();
  await fillForm('Ran out of time');

  server.data.putDecision({ ...getServerDecision(), lockId: 'next-lock' });
  await returnToForeground();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByDisplayValue('Ran out of time')).toBeOnTheScreen();
});

test('restores a stored form that has no lockId', async () => {
  const decision = buildLockedDecision({ deadline: getDateIn(-2) });
  const form = { result: 'not_done', value: 2, note: 'Ran out of time' };
  const { getServerDecision } = await renderDecision(decision, {
    prepare: ({ services }) =>
      writeEntries(services.keyValueStorage, {
        [`value/outcomeForm/${decision.id}`]: form,
      }),
  });
  await press('Log outcome');

  await press('Save outcome');

  expect(getServerDecision().outcome).toMatchObject(form);
});

test('closes the decision and leads to Record', async () => {
  const { getServerDecision } = await renderOutcome();
  await fillForm(' Ran out of time ');

  await press('Save outcome');

  expect(getServerDecision()).toMatchObject({
    status: 'closed',
    outcome: { result: 'not_done', value: 2, note: 'Ran out of time' },
  });
  expect(screen.getByRole('button', { name: 'Record' })).toBeSelected();
});

test('sends one close when Save is pressed twice', async () => {
  const { server } = await renderOutcome();
  await fillForm();
  const button = screen.getByRole('button', { name: 'Save outcome' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  const closes = server
    .listRequests('POST /sync')
    .flatMap(request => request.body.mutations)
    .filter(mutation => mutation.type === 'closeDecision');
  expect(closes).toHaveLength(1);
});

test('requires a result and a value', async () => {
  const { getServerDecision } = await renderOutcome();

  await press('Save outcome');

  expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a number from 1 to 5.')).toBeOnTheScreen();
  expect(getServerDecision().status).toBe('locked');
});

test('rejects a note over 2,000 characters', async () => {
  const { getServerDecision } = await renderOutcome();
  await fillForm('x'.repeat(2001));

  await press('Save outcome');

  expect(
    screen.getByText('Keep the note under 2,000 characters.'),
  ).toBeOnTheScreen();
  expect(getServerDecision().status).toBe('locked');
});

test('restores the form after a restart', async () => {
  const { restart } = await renderOutcome();
  await fillForm('Ran out');

  await restart();
  await press('Log outcome');

  expect(screen.getByRole('radio', { name: /Not done/ })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ran out');
});

test('says so when another device has closed the decision', async () => {
  const { server, getServerDecision, setOnline } = await renderOutcome();
  await setOnline(false);

  server.data.putDecision(buildClosedDecision({ id: getServerDecision().id }));
  await setOnline(true);

  expect(screen.getByText('Already closed')).toBeOnTheScreen();
});

test('keeps the note when another device has closed the decision', async () => {
  const { server, services, getServerDecision } = await renderOutcome();
  await typeText('Note', 'It went well');

  server.data.putDecision(buildClosedDecision({ id: getServerDecision().id }));
  await press('Copy unsaved text');

  expect(services.sharing.state.getState().copiedText).toBe('It went well');
});
