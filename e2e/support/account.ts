import { randomUUID } from 'node:crypto';
import { type Phone, expect } from './phone';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Completes the address and code screens, with the code from the fake mailer. */
export async function submitEmailAndCode(phone: Phone, email: string) {
  const { page } = phone;
  await page.evaluate(
    body => environment.developmentApi.post('/mail/reset-limits', body),
    { email },
  );
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await phone.getButton('Send code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  const mails = await page.evaluate(() =>
    environment.developmentApi.get('/mail'),
  );
  const mail = mails.findLast(({ to }) => to === email.trim().toLowerCase());
  await codeField.fill(mail.subject.match(/\d{6}/)[0]);
  await expect(codeField).toBeHidden();
}

/** Adds `email` in Settings, which merges if it has an account. Starts and ends on Home. */
export async function linkEmail(phone: Phone, email: string) {
  await phone.getButton('Settings').click();
  await phone.getButton('Add e-mail sign-in').last().click();
  await submitEmailAndCode(phone, email);
  await expect(phone.getText(email.trim().toLowerCase())).toBeVisible();
  await phone.getButton('Back').click();
}

/** Opens the app at Onboarding and signs in. Ends on Home. */
export async function signInWithEmail(phone: Phone, email: string) {
  await phone.open();
  await phone.getButton('I already have an account').click();
  await submitEmailAndCode(phone, email);
  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
