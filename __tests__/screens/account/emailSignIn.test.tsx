import { screen } from '@testing-library/react-native';
import {
  EMAIL,
  LINKED_USER,
  enterCode,
  submitAddress,
} from '../../../test/accountHelpers';
import { buildLockedDecision } from '../../../test/builders';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { HttpError } from '../../../test/server/routing';

const REQUEST = 'POST /auth/email/request';
const VERIFY = 'POST /auth/email/verify';

async function renderAddressScreen() {
  const app = await renderApp();
  await openAddressScreen();
  return app;
}

async function openAddressScreen() {
  await press('Settings');
  await press('Add e-mail sign-in');
}

async function renderCodeScreen() {
  const app = await renderAddressScreen();
  await submitAddress();
  return app;
}

function expectLinkedSettings() {
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Sign out/ })).toBeOnTheScreen();
}

describe('address', () => {
  test('is trimmed and lower-cased', async () => {
    const { server } = await renderAddressScreen();

    await submitAddress(' User@Example.com ');

    expect(server.listRequests(REQUEST)[0].body).toEqual({ email: EMAIL });
  });

  test('is not sent when it is malformed', async () => {
    const { server } = await renderAddressScreen();

    await submitAddress('user@example');

    expect(screen.getByText(/Check the address/)).toBeOnTheScreen();
    expect(server.listRequests(REQUEST)).toEqual([]);
  });

  test.each([
    [422, 'invalid_email', /Check the address/],
    [429, 'rate_limited', /Try again in 12 minutes/],
    [503, 'mail_unavailable', /couldn't send the e-mail/],
    [500, 'internal_error', /went wrong on our side/],
  ])('explains %i %s', async (status, code, expectedText) => {
    const { server } = await renderAddressScreen();
    server.refuse(REQUEST, status, code, { 'retry-after': '700' });

    await submitAddress();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('cannot be sent offline', async () => {
    const app = await renderAddressScreen();

    await app.setOnline(false);

    expect(screen.getByText(/signing in needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  test('survives a restart', async () => {
    const app = await renderAddressScreen();
    await typeText('E-mail address', 'user@exam');

    await app.restart();
    await openAddressScreen();

    expect(screen.getByDisplayValue('user@exam')).toBeOnTheScreen();
  });

  test('returns to the code without a second mail after going back', async () => {
    const { server } = await renderCodeScreen();
    await press('Back');

    await press('Send code');

    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
    expect(server.listRequests(REQUEST)).toHaveLength(1);
  });
});

describe('code', () => {
  test('links the address when pasted with spaces', async () => {
    await renderCodeScreen();

    await enterCode(' 482 913 ');

    expectLinkedSettings();
  });

  test('is cleared and explained when it is wrong', async () => {
    await renderCodeScreen();

    await enterCode('000000');

    expect(screen.getByText(/code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('asks for a new one when it has expired', async () => {
    const { server } = await renderCodeScreen();
    server.refuse(VERIFY, 400, 'code_expired');

    await enterCode();

    expect(screen.getByText(/no longer works/)).toBeOnTheScreen();
  });

  test('is kept for a retry after a timeout', async () => {
    const { server } = await renderCodeScreen();
    const restoreServer = server.timeOut(VERIFY);
    await enterCode();
    restoreServer();

    await press('Confirm');

    expectLinkedSettings();
  });

  test('completes the link when only the response was lost', async () => {
    const { server } = await renderCodeScreen();
    server.intercept(VERIFY, respond => {
      respond();
      throw new HttpError(502, 'http_error');
    });

    await enterCode();

    expectLinkedSettings();
  });

  test('counts down to a resend', async () => {
    await renderCodeScreen();

    await advanceTime(20_000);

    expect(screen.getByText(/new code in 40s/)).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  test('is sent again after 60 seconds', async () => {
    const { server } = await renderCodeScreen();
    await advanceTime(61_000);

    await press('Send a new code');

    expect(screen.getByText(/new code is on its way/)).toBeOnTheScreen();
    expect(server.listRequests(REQUEST)).toHaveLength(2);
  });
});

describe('from Onboarding', () => {
  async function signIn(options) {
    const app = await renderApp({ hasStarted: false, ...options });
    await press('I already have an account');
    await submitAddress();
    await enterCode();
    return app;
  }

  test("shows the account's decisions", async () => {
    const decision = buildLockedDecision();

    await signIn({ user: LINKED_USER, decisions: [decision] });

    expect(screen.getByText(decision.title)).toBeOnTheScreen();
    expect(screen.queryByText(/No record was found/)).toBeNull();
  });

  test('says that no record was found for a new address', async () => {
    await signIn({});

    expect(screen.getByText(/No record was found/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing decided yet')).toBeOnTheScreen();
  });
});
