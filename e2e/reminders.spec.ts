import { type Phone, expect, test } from './support/phone';

async function listReminders(phone: Phone) {
  await phone.page.waitForFunction('globalThis.environment');
  return (await phone.getFakeState('localNotifications')).scheduled;
}

/** Returns the distinct local times of the scheduled reminders in `timeZone`. */
async function listLocalTimes(phone: Phone, timeZone: string) {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  const reminders = await listReminders(phone);
  const times = reminders
    .filter(({ id }) => id.endsWith(':deadline'))
    .map(({ timestamp }) => format.format(timestamp));
  return [...new Set(times)];
}

async function startWithoutApns(phone: Phone) {
  await phone.start();
  await phone.setFakeState('push', { hasApns: false });
  await phone.seed({ scenario: 'sample' });
  await expect.poll(() => listReminders(phone)).not.toEqual([]);
}

test('opens a decision when its reminder starts the app', async ({ phone }) => {
  await startWithoutApns(phone);
  const [{ decisionId }] = await listReminders(phone);

  await phone.setFakeState('localNotifications', {
    pressedDecisionId: decisionId,
  });
  await phone.restart();

  await expect(phone.getButton('Reopen')).toBeVisible();
});

test('cancels local reminders once the server stores the token', async ({
  phone,
}) => {
  await startWithoutApns(phone);

  await phone.setFakeState('push', { hasApns: true });
  await phone.restart();

  await expect.poll(() => listReminders(phone)).toEqual([]);
});

test('moves local reminders when the user flies from New York to Tokyo', async ({
  phone,
}) => {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const setTimeZone = (timezoneId: string) =>
    devTools.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone('America/New_York');
  await startWithoutApns(phone);
  expect(await listLocalTimes(phone, 'America/New_York')).toEqual(['23:59']);

  await setTimeZone('Asia/Tokyo');
  await phone.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect
    .poll(() => listLocalTimes(phone, 'Asia/Tokyo'))
    .toEqual(['23:59']);
});
