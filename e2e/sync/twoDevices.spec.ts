import {
  createEmailAddress,
  linkEmail,
  signInWithEmail,
} from '../support/account';
import { logOutcome } from '../support/decision';
import { expect, test } from '../support/phone';

test('a second phone shows a change live, and keeps the note of its rejected outcome', async ({
  phone,
  secondPhone,
}) => {
  test.slow();
  const email = createEmailAddress();
  await phone.start();
  await phone.seed({ scenario: 'sample' });
  await linkEmail(phone, email);
  await signInWithEmail(secondPhone, email);
  await expect(secondPhone.getText('2/4')).toBeVisible();

  await phone.page
    .getByRole('checkbox', { name: 'E-mail current customers' })
    .click();
  await expect(secondPhone.getText('3/4')).toBeVisible();

  await secondPhone.setOnline(false);
  await logOutcome(phone, { note: 'Signed on Monday' });
  await phone.getButton('Settings').click();
  await expect(phone.getText(/^No changes waiting to sync/)).toBeVisible();
  await logOutcome(secondPhone, { note: 'They never replied' });
  await secondPhone.setOnline(true);
  await secondPhone.openTab('Home');
  await secondPhone.getButton('Review').click();

  await expect(secondPhone.getText('They never replied')).toBeVisible();
  await secondPhone.getButton('Open decision').click();
  await expect(secondPhone.getText('Signed on Monday')).toBeVisible();
});
