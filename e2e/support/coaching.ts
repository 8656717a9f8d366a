import { type Phone, expect } from './phone';

/** The scripted coach is ready after the last of these, and prefers the option that it names. */
export const ANSWERS = [
  'Should I raise the team plan to $49 or stay at $29? It has been on my list since June.',
  'About $2,000 a month.',
  'I could charge $49 to new customers only.',
  'Keeping my early customers.',
  "I'll go with $49 for new customers only.",
];

export function getMessageField(phone: Phone) {
  return phone.page.getByRole('textbox', { name: 'Message', exact: true });
}

/** The thread is inverted, so its first reply is the newest. */
export function getReplies(phone: Phone) {
  return phone.page.getByRole('article', { name: /^Coach: / });
}

/** Opens a new session from Home. */
export async function startDecision(phone: Phone) {
  await phone.getButton('New decision').first().click();
  await expect(getMessageField(phone)).toBeVisible();
}

/** Sends `text` in the open session, and waits for the reply. */
export async function sendMessage(phone: Phone, text: string) {
  await getMessageField(phone).fill(text);
  await phone.getButton('Send').click();
  const rows = phone.page.getByRole('article');
  await expect(rows.nth(1)).toHaveAccessibleName(`You: ${text}`);
  await expect(rows.first()).toHaveAccessibleName(/^Coach: /);
  await expect(phone.getButton('Ready to lock')).toBeVisible();
}

/** Starts a decision from Home and answers until the coach is ready. Stays in the session. */
export async function sendMessagesUntilReady(phone: Phone) {
  await startDecision(phone);
  for (const answer of ANSWERS) {
    await sendMessage(phone, answer);
  }
  await expect(phone.getText('Leaning')).toBeVisible();
}

/** Storage is asynchronous, and a reload can follow a keystroke sooner than any real kill. */
export async function waitForStoredText(phone: Phone, text: string) {
  const readStorage = () =>
    phone.page.evaluate(async () => {
      const storage = environment.services.keyValueStorage;
      return Object.values(
        await storage.getMany(await storage.getAllKeys()),
      ).join();
    });
  await expect.poll(readStorage).toContain(text);
}
