import { sendMessage, startDecision } from './support/coaching';
import {
  chooseOption,
  holdLock,
  logOutcome,
  openDecision,
  openLock,
  pullDecision,
  reopenDecision,
  submitReopenReason,
} from './support/decision';
import { type Phone, expect, test } from './support/phone';

const DRAFT_TITLE = 'First hire: support or sales?';
const LOCKED_TITLE = 'Raise the team plan to $49';
const OVERDUE_TITLE = 'End the agency retainer';

async function startWithSample(phone: Phone, scenario = 'sample') {
  await phone.start();
  await phone.seed({ scenario });
}

async function expectSuggestedTasks(phone: Phone) {
  await expect(phone.getText(/^0\/[3-6]$/)).toBeVisible();
}

test('acceptance check 5: holding Lock starts a 3-day countdown and lists tasks', async ({
  phone,
}) => {
  await startWithSample(phone);
  await openLock(phone, DRAFT_TITLE);

  await chooseOption(phone, '3 days');
  await holdLock(phone);

  await expect(phone.getText(/^(3d \d+h|2d 23h) left$/)).toBeVisible();
  await expectSuggestedTasks(phone);
  await expect
    .poll(() => pullDecision(phone, DRAFT_TITLE))
    .toMatchObject({ status: 'locked' });
});

test('acceptance check 6: Reopen rejects 5 characters and accepts 12', async ({
  phone,
}) => {
  await startWithSample(phone);
  await openDecision(phone, LOCKED_TITLE);
  await phone.getButton('Reopen').click();

  await submitReopenReason(phone, 'Doubt');
  await expect(phone.getText('Write at least 10 characters.')).toBeVisible();
  expect(await pullDecision(phone, LOCKED_TITLE)).toMatchObject({
    status: 'locked',
  });
  await submitReopenReason(phone, 'A new rival.');

  await expect
    .poll(() => pullDecision(phone, LOCKED_TITLE))
    .toMatchObject({ status: 'reopened', reopenCount: 1 });
});

test('acceptance check 8: "not done" closes the decision with 0% follow-through', async ({
  phone,
}) => {
  await startWithSample(phone, 'overdue');
  await openDecision(phone, OVERDUE_TITLE);

  await logOutcome(phone, { result: 'Not done' });

  await expect(phone.getText('0%')).toBeVisible();
  await expect(phone.getText('Not done')).toBeVisible();
  await expect
    .poll(() => pullDecision(phone, OVERDUE_TITLE))
    .toMatchObject({ status: 'closed' });
});

test('keeps the order of a dragged task after a restart', async ({ phone }) => {
  const { mouse } = phone.page;
  const rows = phone.getButton(/^Edit /);
  await startWithSample(phone);
  await openDecision(phone, LOCKED_TITLE);
  await expect(rows).toHaveCount(4);
  const [first, second, third, fourth] = await rows.allInnerTexts();
  const expected = [second, third, first, fourth];
  const target = await rows.nth(2).boundingBox();

  await rows.first().hover();
  await mouse.down();
  await expect
    .poll(() => phone.getFakeState('haptics'))
    .toMatchObject({ lastEffect: 'impact' });
  await mouse.move(target!.x + 100, target!.y + target!.height / 2, {
    steps: 20,
  });
  await mouse.up();
  await expect(rows).toHaveText(expected);
  await expect
    .poll(async () => (await pullDecision(phone, LOCKED_TITLE))?.tasks[2].title)
    .toBe(first);
  await phone.restart();
  await openDecision(phone, LOCKED_TITLE);

  await expect(rows).toHaveText(expected);
});

test('locks, reopens, locks again and closes offline, then syncs it all', async ({
  phone,
}) => {
  await startWithSample(phone);
  await openLock(phone, DRAFT_TITLE);
  await phone.setOnline(false);

  await chooseOption(phone, '1 week');
  await holdLock(phone);
  await expect(phone.getText("Couldn't suggest tasks")).toBeVisible();
  await phone.getButton('Add a task').click();
  await phone.page.getByRole('textbox', { name: 'Task' }).fill('Call Sam');
  await phone.getButton('Add task').click();
  await reopenDecision(phone, 'A better candidate applied');
  await phone.getButton('Ready to lock').click();
  await chooseOption(phone, '3 days');
  await holdLock(phone);
  await phone.page.getByRole('checkbox', { name: 'Call Sam' }).click();
  await logOutcome(phone, { note: 'Hired in a day' });
  await phone.restart();
  await phone.setOnline(true);

  await expect
    .poll(() => pullDecision(phone, DRAFT_TITLE))
    .toMatchObject({
      status: 'closed',
      reopens: [{ reason: 'A better candidate applied' }],
      tasks: [{ title: 'Call Sam', done: true }],
      outcome: { note: 'Hired in a day' },
    });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  /** 10 March 2027 in that zone. From 16:00 it is already 11 March in UTC. */
  const getInstant = (time: string) => new Date(`2027-03-10T${time}-08:00`);

  async function lockForToday(phone: Phone, time: string) {
    await phone.page.clock.install({ time: getInstant(time) });
    await phone.start();
    await startDecision(phone);
    await sendMessage(phone, DRAFT_TITLE);
    await phone.getButton('Ready to lock').click();
    await phone.page
      .getByRole('textbox', { name: 'Decision' })
      .fill(DRAFT_TITLE);
    await phone.page.getByRole('textbox', { name: 'I choose' }).fill('Support');
    await chooseOption(phone, 'Today');
    await holdLock(phone);
    await expectSuggestedTasks(phone);
  }

  test('accepts a lock for today at 18:00', async ({ phone }) => {
    await lockForToday(phone, '18:00');

    expect(await pullDecision(phone, DRAFT_TITLE)).toMatchObject({
      status: 'locked',
      deadline: '2027-03-10',
    });
  });

  test('keeps the deadline date across a sync and a restart', async ({
    phone,
  }) => {
    await lockForToday(phone, '09:00');

    await phone.page.clock.setFixedTime(new Date('2027-03-11T07:49:00Z'));
    await phone.restart();
    await openDecision(phone, DRAFT_TITLE);

    await expect(phone.getText(/^Wednesday,? 10 March, 23:59$/)).toBeVisible();
    await expect(phone.getText('10m left')).toBeVisible();
  });

  test('shows "Overdue 8h" when backgrounded at 23:50 and resumed at 08:00', async ({
    phone,
  }) => {
    await lockForToday(phone, '23:50');
    await expect(phone.getButton('Log outcome')).toBeHidden();

    await phone.page.clock.setSystemTime(new Date('2027-03-11T08:00-08:00'));
    await phone.page.evaluate(
      'document.dispatchEvent(new Event("visibilitychange"))',
    );

    await expect(phone.getText('Overdue 8h')).toBeVisible();
    await expect(phone.getButton('Log outcome')).toBeVisible();
  });
});
