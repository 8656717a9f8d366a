import { createEmailAddress, submitEmailAndCode } from '../support/account';
import type { Journey } from './journey';
import { closeSheet, getField, getSheet, goBack } from './steps';

export const visitSettings: Journey = async (phone, inspect) => {
  const { page, getButton, getText } = phone;
  await phone.start();
  await getButton('Settings').click();
  await inspect('anonymous', getText('Keep your record safe'));
  await getButton(/^Appearance/).click();
  await inspect('appearance', getSheet(phone, 'Appearance'));
  await closeSheet(phone, 'System');
  await getButton('Export my data').click();
  await inspect('export', getSheet(phone, 'Export my data'));
  await closeSheet(phone, 'Cancel');

  await phone.setFakeState('push', { answer: 'blocked', wasAsked: true });
  await phone.setOnline(false);
  await phone.restart();
  await getButton('Settings').click();
  await inspect('notifications-denied', getText('Blocked on this phone'));
  await getButton('Delete account and data').click();
  await inspect('delete-offline', getText(/^Offline: deleting/));
  await phone.setOnline(true);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await inspect('delete', getButton('Delete everything'));
};

export const visitEmailSignIn: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  const email = createEmailAddress();
  const addressField = getField(phone, 'E-mail address');
  await phone.start();
  await getButton('Settings').click();
  await getButton('Add e-mail sign-in').click();
  await addressField.fill('sam@example');
  await getButton('Send code').click();
  await inspect('invalid-address', getText(/^Check the address/));

  await phone.postDevelopmentRequest('/mail/reset-limits', { email });
  await addressField.fill(email);
  await getButton('Send code').click();
  await getField(phone, '6-digit code').fill('482');
  await inspect('code', getText('Check your e-mail'));
  await phone.page.route(
    '**/auth/email/verify',
    route =>
      route.fulfill({
        status: 400,
        json: { code: 'wrong_code', message: 'code does not match' },
      }),
    { times: 1 },
  );
  await getField(phone, '6-digit code').fill('482913');
  await inspect('wrong-code', getText(/^That code isn't right/));

  await goBack(phone);
  await submitEmailAndCode(phone, email);
  await inspect('linked', getText(email));
  await getButton('Sign out').click();
  await inspect('sign-out', getSheet(phone, 'Sign out?'));
};
