import { screen } from '@testing-library/react-native';
import { buildLockedDecision } from '../../test/builders';
import { press, renderApp } from '../../test/renderApp';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

function renderCrash() {
  return renderApp({
    prepare: ({ services }) =>
      jest.spyOn(services.billing, 'onPurchase').mockImplementationOnce(() => {
        throw new RangeError('Fire the sales lead');
      }),
  });
}

function renderCorruptStorage() {
  return renderApp({
    prepare: ({ services }) =>
      services.keyValueStorage.setMany({ outbox: '{' }),
  });
}

test('reports a crash without a token, a user id or the message', async () => {
  const { server, services } = await renderCrash();

  const [{ body, token }] = server.listRequests('POST /diagnostics');
  expect(token).toBeUndefined();
  expect(body).toEqual({
    ...services.device.getInfo(),
    errorName: 'RangeError',
    stack: expect.not.stringContaining('sales lead'),
  });
});

test('returns to the app on Try again', async () => {
  await renderCrash();

  await press('Try again');

  expect(screen.getByText('Nothing decided yet')).toBeOnTheScreen();
});

test('keeps the data when the credentials fail to load once', async () => {
  const decision = buildLockedDecision();
  await renderApp({
    decisions: [decision],
    prepare: ({ services }) =>
      jest
        .spyOn(services.secureStorage, 'getItem')
        .mockRejectedValueOnce(new Error('the keychain is locked')),
  });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText(decision.title)).toBeOnTheScreen();
});

test('resets corrupt storage after a confirmation', async () => {
  await renderCorruptStorage();

  await press('Reset Firmday');
  await press('Erase and reset');

  expect(screen.getByText('I already have an account')).toBeOnTheScreen();
});
