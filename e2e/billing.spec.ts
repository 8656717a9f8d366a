import {
  ANSWERS,
  getMessageField,
  getReplies,
  sendMessage,
} from './support/coaching';
import { openDecision } from './support/decision';
import { type Phone, expect, test } from './support/phone';

async function openPaywall(phone: Phone) {
  await phone.getButton('New decision').last().click();
  await expect(phone.getText('$9.99 / month')).toBeVisible();
}

test.beforeEach(async ({ phone }) => {
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 3 });
  await expect(phone.getText('0 of 3 free left')).toBeVisible();
});

test('acceptance check 10: a purchase on the paywall lets the fourth decision start', async ({
  phone,
}) => {
  await openPaywall(phone);

  await phone.getButton('Subscribe').click();
  await sendMessage(phone, ANSWERS[0]);

  await expect(getReplies(phone)).toHaveText(/\?$/);
});

test('acceptance check 11: after Pro lapses, decisions stay editable and a new one shows the paywall', async ({
  phone,
}) => {
  await phone.seed({ scenario: 'history', closedCount: 1, isPro: true });
  await phone.seed({ scenario: 'overdue' });
  await phone.getButton('New decision').last().click();
  await sendMessage(phone, ANSWERS[0]);
  await phone.getButton('Back').click();
  await expect(phone.getText('Pro')).toBeVisible();

  await phone.postDevelopmentRequest('/billing/expire');

  await expect(phone.getText('0 of 3 free left')).toBeVisible();
  await openDecision(phone, 'End the agency retainer');
  await phone
    .getButton(/^Edit /)
    .first()
    .click();
  await phone.page
    .getByRole('textbox', { name: 'Task' })
    .fill('Call the agency');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Edit Call the agency')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton(/Draft · started today/).click();
  await sendMessage(phone, ANSWERS[1]);
  await expect(getReplies(phone)).toHaveCount(2);
  await phone.getButton('Back').click();
  await openPaywall(phone);
});

test('completes an interrupted verification at the next start', async ({
  phone,
}) => {
  await phone.page.route('**/billing/verify', route => route.abort());
  await openPaywall(phone);
  await phone.getButton('Subscribe').click();
  await expect(phone.getText(/You have paid/)).toBeVisible();

  await phone.page.unroute('**/billing/verify');
  await phone.restart();

  await expect(phone.getText('Pro')).toBeVisible();
});

test('moves a subscription to another user only on Restore', async ({
  phone,
  secondPhone,
}) => {
  await openPaywall(phone);
  await phone.getButton('Subscribe').click();
  await expect(getMessageField(phone)).toBeVisible();
  await phone.getButton('Back').click();
  await secondPhone.start();
  await secondPhone.seed({ scenario: 'history', closedCount: 3 });
  await expect(secondPhone.getText('0 of 3 free left')).toBeVisible();
  await secondPhone.setFakeState(
    'billing',
    await phone.getFakeState('billing'),
  );
  await openPaywall(secondPhone);
  await expect(secondPhone.getText(/already has Pro/)).toBeVisible();

  await secondPhone.getButton('Restore').click();

  await expect(getMessageField(secondPhone)).toBeVisible();
  await expect(phone.getText('0 of 3 free left')).toBeVisible();
});
