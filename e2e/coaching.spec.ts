import {
  ANSWERS,
  getMessageField,
  getReplies,
  sendMessage,
  startDecision,
  sendMessagesUntilReady,
  waitForStoredText,
} from './support/coaching';
import { expect, test } from './support/phone';

const MESSAGES_URL = '**/decisions/*/messages';

test.beforeEach(({ phone }) => phone.start());

test('acceptance check 2: a message gets a question and uses one free decision', async ({
  phone,
}) => {
  await startDecision(phone);

  await sendMessage(phone, ANSWERS[0]);

  await expect(getReplies(phone)).toHaveText(/\?$/);
  await phone.getButton('Back').click();
  await expect(phone.getText('2 of 3 free left')).toBeVisible();
});

test('acceptance check 4: offline, Send is disabled and typed text survives a restart', async ({
  phone,
}) => {
  const draftRow = phone.getButton(/Draft · started today/);
  await startDecision(phone);
  await sendMessage(phone, ANSWERS[0]);
  await phone.getButton('Back').click();
  await phone.setOnline(false);

  await draftRow.click();
  await getMessageField(phone).fill(ANSWERS[1]);

  await expect(
    phone.getText('Offline: coaching needs a connection.'),
  ).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
  await waitForStoredText(phone, ANSWERS[1]);
  await phone.restart();
  await draftRow.click();
  await expect(getMessageField(phone)).toHaveValue(ANSWERS[1]);
});

test('restores typed text after a kill, with the quota unchanged', async ({
  phone,
}) => {
  await startDecision(phone);
  await getMessageField(phone).pressSequentially('Hire or wait');
  await waitForStoredText(phone, 'Hire or wait');

  await phone.restart();

  await expect(phone.getText('3 of 3 free left')).toBeVisible();
  await phone.getButton(/Not sent yet/).click();
  await expect(getMessageField(phone)).toHaveValue('Hire or wait');
});

test('shows a message once when its response was lost', async ({ phone }) => {
  await phone.page.route(MESSAGES_URL, async route => {
    await route.fetch();
    await route.abort();
  });
  await startDecision(phone);

  await sendMessage(phone, ANSWERS[0]);

  await expect(getMessageField(phone)).toHaveValue('');
  await expect(phone.page.getByRole('article')).toHaveCount(2);
  await expect(phone.getButton('Retry')).toBeHidden();
});

test('shows the preferred option once the coach is ready', async ({
  phone,
}) => {
  await sendMessagesUntilReady(phone);

  await expect(phone.getText(/^\$49 for new customers only\.?$/)).toBeVisible();
});
