import { expect, test } from './support/phone';

test('opens a closed decision from a search in Record', async ({ phone }) => {
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 12 });
  await phone.openTab('Record');

  await phone.getButton('Search').click();
  await phone.page.getByRole('textbox').fill('FRÉE retire');
  await phone.getButton(/^Retire the free plan/).click();

  await expect(phone.getText('You chose')).toBeVisible();
});

test('counts a long record whole after an offline restart', async ({
  phone,
}) => {
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 70 });
  await phone.openTab('Record');
  await expect(phone.getText(/^Acted on \d+ of 70/)).toBeVisible();
  await phone.setOnline(false);

  await phone.restart();
  await phone.openTab('Record');

  await expect(phone.getText(/^Acted on \d+ of 70/)).toBeVisible();
});

test('exports the synced decisions with their conversations while offline', async ({
  phone,
}) => {
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 4 });
  await phone.openTab('Type');
  await expect(phone.getText('4 of 5')).toBeVisible();
  await phone.setOnline(false);

  await phone.getButton('Settings').click();
  await phone.getButton('Export my data').click();
  await phone.getButton(/^JSON/).click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  const { sharedFile } = await phone.getFakeState('sharing');
  const { decisions } = JSON.parse(sharedFile.content);
  expect(decisions.filter(({ messages }) => messages.length > 0)).toHaveLength(
    4,
  );
});
