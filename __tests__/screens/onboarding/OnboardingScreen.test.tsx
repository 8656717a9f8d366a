import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';

function swipeToSecondPanel() {
  const pager = screen.getByTestId('onboarding-pager');
  fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390 } } });
  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 390 } } });
}

test('discloses AI processing beside Start', async () => {
  await renderApp({ hasStarted: false });

  swipeToSecondPanel();

  expect(screen.getByText(/an AI service processes/)).toBeOnTheScreen();
});

test('starts without a connection', async () => {
  const app = await renderApp({ hasStarted: false });
  await app.setOnline(false);

  swipeToSecondPanel();
  await press('Start');

  expect(screen.getByText('3 of 3 free left')).toBeOnTheScreen();
});

test('creates the anonymous user at the first connection', async () => {
  const app = await renderApp({ hasStarted: false });
  await app.setOnline(false);
  swipeToSecondPanel();
  await press('Start');

  await app.setOnline(true);

  expect(app.server.listRequests('POST /auth/anonymous')).toHaveLength(1);
});

test('reports a failed write and stays on Onboarding', async () => {
  const { services } = await renderApp({ hasStarted: false });
  jest
    .spyOn(services.secureStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  swipeToSecondPanel();
  await press('Start');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
});
