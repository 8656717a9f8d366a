import {
  createEmailAddress,
  linkEmail,
  signInWithEmail,
  submitEmailAndCode,
} from './support/account';
import { type Phone, expect, test } from './support/phone';

async function startWithClosedDecisions(phone: Phone, closedCount: number) {
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount });
}

async function expectClosedCount(phone: Phone, closedCount: number) {
  await phone.openTab('Type');
  await expect(phone.getText(new RegExp(`^${closedCount} of 5`))).toBeVisible();
}

async function deleteAccount(phone: Phone) {
  await phone.getButton('Settings').click();
  await phone.getButton('Delete account and data').click();
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete everything').click();
}

function expectOnboarding(phone: Phone) {
  return expect(phone.getButton('I already have an account')).toBeVisible();
}

test('acceptance check 12: after deletion, the same e-mail finds no data', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmailAddress();
  await startWithClosedDecisions(phone, 2);
  await linkEmail(phone, email);

  await deleteAccount(phone);

  await expectOnboarding(phone);
  await signInWithEmail(secondPhone, email);
  await expect(secondPhone.getText(/No record was found/)).toBeVisible();
  await expect(secondPhone.getText('Nothing decided yet')).toBeVisible();
  await expect(secondPhone.getText('3 of 3 free left')).toBeVisible();
});

test('finds all 4 decisions after a reinstall, however the address is typed', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmailAddress();
  await startWithClosedDecisions(phone, 4);
  await linkEmail(phone, email.toUpperCase());

  await signInWithEmail(secondPhone, ` ${email} `);

  await expectClosedCount(secondPhone, 4);
  await phone.restart();
  await expectClosedCount(phone, 4);
});

test("merges an anonymous user's decisions into the account", async ({
  phone,
  secondPhone,
}) => {
  const email = createEmailAddress();
  await startWithClosedDecisions(phone, 2);
  await linkEmail(phone, email);
  await startWithClosedDecisions(secondPhone, 1);

  await linkEmail(secondPhone, email);

  await expect(secondPhone.getText('0 of 3 free left')).toBeVisible();
  await expectClosedCount(secondPhone, 3);
  await expectClosedCount(phone, 3);
});

test('gets the record back after a sign-out', async ({ phone }) => {
  const email = createEmailAddress();
  await startWithClosedDecisions(phone, 2);
  await linkEmail(phone, email);
  await phone.getButton('Settings').click();
  await phone.getButton('Sign out').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await phone.getButton('I already have an account').click();
  await submitEmailAndCode(phone, email);

  await expectClosedCount(phone, 2);
});

test('wipes another signed-in phone after a deletion', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmailAddress();
  await startWithClosedDecisions(phone, 1);
  await linkEmail(phone, email);
  await signInWithEmail(secondPhone, email);

  await deleteAccount(phone);
  await expectOnboarding(phone);
  await secondPhone.restart();

  await expectOnboarding(secondPhone);
});
