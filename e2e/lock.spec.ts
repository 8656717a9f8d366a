import { chooseOption, openLock } from './support/decision';
import { expect, test } from './support/phone';

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

test.beforeEach(async ({ phone }) => {
  await phone.page.clock.install();
  await phone.start();
  await phone.seed({ scenario: 'sample' });
  await openLock(phone, 'First hire: support or sales?');
});

test('scrolls to an error below the visible part of the form', async ({
  phone,
}) => {
  await phone.getButton('Lock').hover();

  await phone.page.mouse.down();

  await expect(phone.getText('Choose a date first.')).toBeInViewport();
});

test('locks nothing after an early release with Reduce Motion on', async ({
  phone,
}) => {
  const { clock, mouse } = phone.page;
  await chooseOption(phone, '1 week');
  await phone.getButton('Lock').hover();
  await clock.pauseAt(Date.now() + 60_000);

  await mouse.down();
  await clock.runFor(600);
  await mouse.up();
  await clock.runFor(2000);

  await expect(phone.getText('Hold to lock')).toBeVisible();
});
