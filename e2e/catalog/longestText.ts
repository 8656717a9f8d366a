import { getMessageField, sendMessage } from '../support/coaching';
import type { Journey } from './journey';
import { closeSheet, getField, getSheet, goBack } from './steps';

export const visitLongestText: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'longest', isPro: true });
  await inspect('home', getText(/^Locked: /));

  await getText(/^Draft: /).click();
  await getMessageField(phone).fill('Far too long. '.repeat(150));
  await inspect('coaching', getText(/ \/ 2,000$/));
  await getButton('Ready to lock').click();
  await inspect('lock', getText('Lock it in'));
  await goBack(phone);
  await goBack(phone);

  await getText('First hire: support or sales?').click();
  await sendMessage(phone, 'I have said it all.');
  await inspect('full-session', getText(/^This session has reached/));
  await goBack(phone);

  await getText(/^Locked: /).click();
  await inspect('locked', getText(/^Locked: /));
  await inspect('tasks', getButton(/^Edit Task 2/));
  await getButton(/^Edit Task 2/).click();
  await inspect('edit-task', getField(phone, 'Task'));
  await closeSheet(phone, 'Save');
  await getButton(/^Schedule Task 2/).click();
  await inspect('schedule', getText('When will you do it?'));
  await closeSheet(phone, 'Add to calendar');
  await getButton('Reopen').click();
  await inspect('reopen', getSheet(phone, 'What changed?'));
  await closeSheet(phone, 'Keep it locked');
  await goBack(phone);

  await phone.openTab('Record');
  await inspect('record', getText(/^Closed: /));
  await getText(/^Closed: /).click();
  await inspect('closed', getText(/^Closed: /));
};
