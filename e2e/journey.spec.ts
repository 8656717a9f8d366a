import { sendMessagesUntilReady } from './support/coaching';
import {
  chooseOption,
  holdLock,
  logOutcome,
  openDecision,
  pullDecision,
} from './support/decision';
import { expect, test } from './support/phone';

const TITLE = 'Raise the team plan to $49';

test('takes a decision from Start to Record, where it is after a restart', async ({
  phone,
}) => {
  await phone.start();
  await sendMessagesUntilReady(phone);
  await phone.getButton('Ready to lock').click();
  await phone.page.getByRole('textbox', { name: 'Decision' }).fill(TITLE);
  await chooseOption(phone, '70%');
  await holdLock(phone);

  const checkboxes = phone.page.getByRole('checkbox');
  await expect(checkboxes.first()).toBeVisible();
  for (const checkbox of await checkboxes.all()) {
    await checkbox.click();
  }
  await logOutcome(phone, { note: 'Sign-ups held steady.' });
  await expect
    .poll(() => pullDecision(phone, TITLE))
    .toMatchObject({ status: 'closed', confidence: 70 });
  await phone.restart();

  await phone.openTab('Record');
  await expect(phone.getText('100%')).toBeVisible();
  await openDecision(phone, TITLE);
  await expect(phone.getText('Sign-ups held steady.')).toBeVisible();
});
