import { type Phone, expect } from '../support/phone';

export function getSheet(phone: Phone, title: string) {
  return phone.page.getByRole('dialog', { name: title });
}

export function getField(phone: Phone, name: string) {
  return phone.page.getByRole('textbox', { name, exact: true });
}

export function getSkeleton(phone: Phone, name: string) {
  return phone.page.getByRole('progressbar', { name });
}

export function goBack(phone: Phone) {
  return phone.getButton(/^(Back|Close)$/).click();
}

/** Presses the open sheet's button `name`, and waits until the sheet has closed. */
export async function closeSheet(phone: Phone, name: string) {
  const sheet = phone.page.getByRole('dialog');
  await sheet.getByText(name, { exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Keeps requests to `url` pending. The returned function fails them and ends the interception. */
export async function suspendRequests(phone: Phone, url: string | RegExp) {
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  await phone.page.route(url, async route => {
    await resumed;
    await route.abort();
  });
  return async function failRequests() {
    resume();
    await phone.page.unrouteAll({ behavior: 'wait' });
  };
}
