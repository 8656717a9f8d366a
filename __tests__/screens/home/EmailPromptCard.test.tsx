import { act, screen } from '@testing-library/react-native';
import { LINKED_USER } from '../../../test/accountHelpers';
import { buildDraft, buildLockedDecision } from '../../../test/builders';
import { press, renderApp, flushUpdates } from '../../../test/renderApp';

const queryCard = () => screen.queryByText(/a new phone .*starts empty/);

test('is hidden before the first lock', async () => {
  await renderApp({ decisions: [buildDraft()] });

  expect(queryCard()).toBeNull();
});

test('appears after the first lock', async () => {
  await renderApp({ decisions: [buildLockedDecision()] });

  expect(queryCard()).toBeOnTheScreen();
});

test('is hidden from a linked user', async () => {
  await renderApp({ user: LINKED_USER, decisions: [buildLockedDecision()] });

  expect(queryCard()).toBeNull();
});

test('stays dismissed after a restart', async () => {
  const app = await renderApp({ decisions: [buildLockedDecision()] });

  await press('Not now');
  await app.restart();

  expect(queryCard()).toBeNull();
});

test('returns after a purchase', async () => {
  const { services } = await renderApp({ decisions: [buildLockedDecision()] });
  await press('Not now');

  act(services.billing.emitPurchase);
  await flushUpdates();

  expect(queryCard()).toBeOnTheScreen();
});
