import { getReplies, startDecision } from './support/coaching';
import { expect, test } from './support/phone';

test('acceptance check 3: speech appears as an editable bubble before it is sent', async ({
  phone,
}) => {
  const { page } = phone;
  const transcript = page.getByRole('textbox', { name: 'Transcript' });
  await phone.start();
  await startDecision(phone);

  await phone.getButton('Record a message').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await page.mouse.up();

  await expect(transcript).toHaveValue(/^Should I hire for support/);
  await expect(getReplies(phone)).toHaveCount(0);
  await transcript.fill('Should I hire for support or wait?');
  await phone.getButton('Send').click();
  await expect(getReplies(phone)).toHaveCount(1);
  await expect(
    page.getByRole('article', {
      name: 'You: Should I hire for support or wait?',
    }),
  ).toBeVisible();
});
