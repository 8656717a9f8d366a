import { expect, test } from './support/phone';

test('acceptance check 1: Start shows the empty Home without a sign-in', async ({
  phone,
}) => {
  await phone.start();

  await expect(phone.getText('Nothing decided yet')).toBeVisible();
  await expect(phone.getText('3 of 3 free left')).toBeVisible();
});

test('keeps a task ticked on Home after a restart', async ({ phone }) => {
  await phone.start();
  await phone.seed({ scenario: 'sample' });

  await phone.page
    .getByRole('checkbox', { name: 'E-mail current customers' })
    .click();
  await expect(phone.getText('3/4')).toBeVisible();
  await phone.restart();

  await expect(phone.getText('3/4')).toBeVisible();
});

test('serves the preview page at the address that the README gives', async ({
  request,
}) => {
  const response = await request.get('/');

  expect(await response.text()).toContain('<title>Firmday preview</title>');
});
