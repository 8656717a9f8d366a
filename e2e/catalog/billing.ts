import { expect } from '../support/phone';
import type { Journey } from './journey';
import { goBack } from './steps';

export const visitBilling: Journey = async (phone, inspect) => {
  const { page, getButton, getText } = phone;
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 3 });
  await expect(getText('0 of 3 free left')).toBeVisible();

  await phone.setFakeState('billing', { isReachable: false });
  await getButton('New decision').last().click();
  await inspect('price-unavailable', getText('Price unavailable'));
  await phone.setFakeState('billing', { isReachable: true });
  await getButton('Retry').click();
  await inspect('paywall', getText('$9.99 / month'));
  await phone.setOnline(false);
  await inspect('offline', getText('Offline: the store needs a connection.'));
  await phone.setOnline(true);

  await phone.setFakeState('billing', { purchaseResult: 'failure' });
  await getButton('Subscribe').click();
  await inspect('purchase-failed', getText(/^The store couldn't complete/));
  await phone.setFakeState('billing', { purchaseResult: 'cancel' });
  await getButton('Subscribe').click();
  await inspect('purchase-cancelled', getText(/^Purchase cancelled/));
  await getButton('Restore').click();
  await inspect('nothing-to-restore', getText(/^Nothing to restore/));
  await phone.setFakeState('billing', { purchaseResult: 'pending' });
  await getButton('Subscribe').click();
  await inspect('purchase-pending', getText(/^Your purchase is waiting/));
  await goBack(phone);

  await getButton('Settings').click();
  await getButton(/^Subscription/).click();
  await inspect('free-plan', getText('Free plan'));
  await phone.setFakeState('billing', { purchaseResult: 'success' });
  await page.route('**/billing/verify', route => route.abort());
  await getButton('Get Pro').click();
  await getButton('Subscribe').click();
  await inspect('unverified', getButton('Confirm my purchase'));

  await page.unroute('**/billing/verify');
  await phone.restart();
  await getButton('Settings').click();
  await getButton(/^Subscription/).click();
  await inspect('pro-plan', getText('Firmday Pro'));
};
