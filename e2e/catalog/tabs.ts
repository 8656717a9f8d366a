import { chooseOption } from '../support/decision';
import type { Journey } from './journey';
import { getField } from './steps';

export const visitTabs: Journey = async (phone, inspect) => {
  const { getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 12, isPro: true });
  await phone.openTab('Record');
  await chooseOption(phone, 'Reopened');
  await inspect('record-no-filter-match', getText('Nothing reopened'));

  await phone.seed({ scenario: 'sample' });
  await inspect('home', getText('End the agency retainer'));
  await getButton(/^Set aside/).click();
  await inspect('home-end', getButton('Add e-mail sign-in'));
  await phone.setOnline(false);
  await inspect('home-offline', getText(/^Offline/));

  await phone.openTab('Type');
  await inspect('type', getText('Speed'));
  await phone.openTab('Record');
  await inspect('record', getText('Days to first task'));
  await getButton('Search').click();
  await getField(phone, 'Search your record').fill('plan');
  await inspect('record-search', getButton(/^Retire the free plan/));
  await getField(phone, 'Search your record').fill('zeppelin');
  await inspect('record-no-search-match', getText('No matches'));
};
