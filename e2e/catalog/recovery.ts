import {
  createEmailAddress,
  linkEmail,
  submitEmailAndCode,
} from '../support/account';
import { closeDecisionOnServer, logOutcome } from '../support/decision';
import { type Phone, expect } from '../support/phone';
import type { Journey } from './journey';
import {
  closeSheet,
  getField,
  getSheet,
  getSkeleton,
  suspendRequests,
} from './steps';

const SYNC_URL = /\/sync(\?|$)/;

/** Answers each push as the server does when another device changed the decision first. */
function rejectMutations(phone: Phone) {
  return phone.page.route('**/sync', route => {
    const { mutations } = route.request().postDataJSON();
    const results = mutations.map(({ id }) => ({
      id,
      status: 'rejected',
      code: 'invalid_status',
    }));
    return route.fulfill({ json: { results } });
  });
}

/** Removes the token and the install secret, as a restore from a backup does. */
async function loseCredentials(phone: Phone) {
  await phone.page.evaluate(() =>
    environment.services.secureStorage.removeItem('credentials'),
  );
  await phone.restart();
}

export const visitRecovery: Journey = async (phone, inspect) => {
  const { page, getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'overdue' });
  await expect(getButton('Log outcome')).toBeVisible();

  await rejectMutations(phone);
  await logOutcome(phone, { note: 'They took it well.' });
  await phone.openTab('Home');
  await inspect('rejection-notice', getButton('Review'));
  await getButton('Review').click();
  await inspect('rejections', getText('They took it well.'));
  await getButton('Dismiss').first().click();
  await inspect('dismiss-rejection', getSheet(phone, 'Dismiss this change?'));
  await closeSheet(phone, 'Dismiss and delete text');
  await inspect('no-rejections', getText('Nothing to review'));

  await getButton('Done').click();
  await getButton('Log outcome').click();
  await getField(phone, 'Note').fill('The call took ten minutes.');
  await closeDecisionOnServer(phone, 'End the agency retainer');
  await inspect('changed-elsewhere', getText('Already closed'));

  await page.evaluate(() =>
    environment.fakes.localNotifications.pressReminder(crypto.randomUUID()),
  );
  await inspect('missing-decision', getText("This decision isn't here"));

  await loseCredentials(phone);
  await inspect('lost-account', getText('This phone lost its account'));

  await page.evaluate(() => {
    environment.services.device.getInfo = () => null;
  });
  await getButton('Settings').click();
  await inspect('crash', getText('Something went wrong'));

  await page.evaluate(() =>
    environment.services.keyValueStorage.setMany({ version: 'corrupt' }),
  );
  await phone.restart();
  await inspect('storage-error', getText("Couldn't open your data"));
  await getButton('Reset Firmday').click();
  await inspect('storage-reset', getButton('Erase and reset'));
};

export const visitFirstPull: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  const email = createEmailAddress();
  await phone.start();
  await linkEmail(phone, email);
  await loseCredentials(phone);
  await inspect('sign-in-again', getText('Sign in again to sync'));
  await getButton('Settings').click();
  await getButton('Sign out').click();
  await closeSheet(phone, 'Sign out');

  const failRequests = await suspendRequests(phone, SYNC_URL);
  await getButton('I already have an account').click();
  await submitEmailAndCode(phone, email);
  await inspect('home', getSkeleton(phone, 'Loading your decisions'));
  await phone.openTab('Record');
  await inspect('record', getSkeleton(phone, 'Loading your record'));
  await phone.openTab('Type');
  await phone.setOnline(false);
  await inspect('type-offline', phone.page.getByRole('alert'));
  await getButton('Settings').click();
  await getButton(/Subscription/).click();
  await inspect('plan-offline', getSkeleton(phone, 'Loading your plan'));
  await failRequests();
};
