import type { Journey } from './journey';
import { getField, goBack } from './steps';

export const visitFirstLaunch: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  await phone.open();
  await inspect('onboarding-1', getButton('Continue'));
  await getButton('I already have an account').click();
  await inspect('sign-in', getField(phone, 'E-mail address'));
  await goBack(phone);
  await getButton('Continue').click();
  await inspect('onboarding-2', getButton('Start'));

  await getButton('Start').click();
  await inspect('home-empty', getText('Nothing decided yet'));
  await phone.openTab('Record');
  await inspect('record-empty', getText(/^Your record starts/));
  await phone.openTab('Type');
  await inspect('type-locked', getText('0 of 5'));
};
