import { type Phone, expect, test } from './support/phone';

const TASK = 'Review sign-ups';

async function openSampleDecision(phone: Phone) {
  await phone.start();
  await phone.seed({ scenario: 'sample' });
  await phone.getText('Raise the team plan to $49').click();
}

async function listEvents(phone: Phone) {
  return (await phone.getFakeState('calendar')).events;
}

test('acceptance check 7: Schedule without the calendar permission explains, and the task stays unscheduled', async ({
  phone,
}) => {
  await openSampleDecision(phone);
  await phone.setFakeState('calendar', { answer: 'blocked' });

  await phone.getButton(`Schedule ${TASK}`).click();

  await expect(phone.getText('Calendar access is off')).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.getButton('Not now').click();
  await expect(phone.getButton(`Schedule ${TASK}`)).toBeVisible();
  expect(await listEvents(phone)).toEqual([]);
});

test('has 1, 1 and 0 events after a task is scheduled, rescheduled and deleted', async ({
  phone,
}) => {
  const { page } = phone;
  await openSampleDecision(phone);

  await phone.getButton(`Schedule ${TASK}`).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '9:00' }).click();
  await phone.getButton('Add to calendar').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(phone.getText(/^Tomorrow, 0?9:00–0?9:30$/)).toBeVisible();
  expect(await listEvents(phone)).toMatchObject([{ title: TASK }]);

  await phone.getButton(`Reschedule ${TASK}`).click();
  await page.getByRole('radio', { name: '16:00' }).click();
  await phone.getButton('Reschedule').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(phone.getText('Tomorrow, 16:00–16:30')).toBeVisible();
  expect(await listEvents(phone)).toHaveLength(1);

  await phone.getButton(new RegExp(`^Edit ${TASK}`)).click();
  await phone.getButton('Delete task').click();
  await expect.poll(() => listEvents(phone)).toEqual([]);
});
