import {
  chooseOption,
  holdLock,
  openDecision,
  openLock,
  submitReopenReason,
} from '../support/decision';
import type { Journey } from './journey';
import {
  closeSheet,
  getField,
  getSheet,
  getSkeleton,
  goBack,
  suspendRequests,
} from './steps';

export const visitLock: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'sample' });
  await openLock(phone, 'First hire: support or sales?');
  await getButton('Lock').click({ delay: 200 });
  await inspect('no-deadline', getText('Choose a date first.'));
  await chooseOption(phone, '1 week');
  await chooseOption(phone, '70%');
  await inspect('form', getField(phone, 'Decision'));
  await getButton(/^Category/).click();
  await inspect('category', getSheet(phone, 'Category'));
  await closeSheet(phone, 'Hiring');

  const failRequests = await suspendRequests(phone, '**/tasks/suggest');
  await chooseOption(phone, 'Today');
  await holdLock(phone);
  await inspect('suggesting-tasks', getSkeleton(phone, 'Suggesting tasks'));
  await phone.setOnline(false);
  await failRequests();
  await inspect('no-suggestions', getText("Couldn't suggest tasks"));
  await getButton('Add a task').click();
  await inspect('new-task', getSheet(phone, 'New task'));
};

export const visitDecision: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'sample' });
  await openDecision(phone, 'Raise the team plan to $49');
  await inspect('locked', getText('You chose'));
  await inspect('locked-end', getButton('Reopen'));
  await getButton('Conversation').click();
  await inspect('conversation', phone.page.getByRole('article').first());
  await goBack(phone);

  await getButton('Edit Review sign-ups').click();
  await inspect('edit-task', getSheet(phone, 'Edit task'));
  await closeSheet(phone, 'Save');

  await getButton('Reopen').click();
  await inspect('reopen', getSheet(phone, 'What changed?'));
  await submitReopenReason(phone, 'Doubt');
  await inspect('reopen-error', getText('Write at least 10 characters.'));
  await submitReopenReason(phone, 'A rival just cut its price to $19.');
  await inspect('reopened-session', getText(/^Talk through what changed/));
  await getButton('Details and history').click();
  await inspect('reopened', getText('You had chosen'));
};

export const visitSchedule: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  const openSheet = () => getButton('Schedule Review sign-ups').click();
  await phone.start();
  await phone.seed({ scenario: 'sample' });
  await openDecision(phone, 'Raise the team plan to $49');

  await phone.setFakeState('calendar', { answer: 'blocked' });
  await openSheet();
  await inspect('permission-denied', getText('Calendar access is off'));
  await closeSheet(phone, 'Not now');

  await phone.setFakeState('calendar', {
    answer: 'granted',
    hasCalendars: false,
  });
  await openSheet();
  await inspect('no-calendar', getText('No calendar to add to'));

  await phone.setFakeState('calendar', { hasCalendars: true });
  await getButton('Check again').click();
  await chooseOption(phone, 'Tomorrow');
  await inspect('form', getText('When will you do it?'));
  await closeSheet(phone, 'Add to calendar');
  await inspect('scheduled', getButton('Reschedule Review sign-ups'));
};

export const visitOutcome: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'overdue' });
  await openDecision(phone, 'End the agency retainer');
  await inspect('overdue', getText('You chose'));

  await getButton('Log outcome').click();
  await getButton('Save outcome').click();
  await inspect('errors', getText('Choose what happened.'));
  await chooseOption(phone, /^Done as decided/);
  await chooseOption(phone, '4');
  await getField(phone, 'Note').fill('The call took ten minutes.');
  await inspect('form', getText('What happened?'));

  await getButton('Save outcome').click();
  await inspect('first-record', getText('100%'));
  await openDecision(phone, 'End the agency retainer');
  await inspect('closed', getText('You chose'));
  await inspect('closed-end', getText('Closed'));
  await goBack(phone);
  await phone.openTab('Home');
  await inspect('nothing-open', getText('Nothing open'));
};
