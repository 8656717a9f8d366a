import { randomUUID } from 'node:crypto';
import type { Decision } from '../../src/types/records';
import { type Phone, expect } from './phone';

export function chooseOption(phone: Phone, name: string | RegExp) {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

/** Opens a decision from the list on the current tab. */
export function openDecision(phone: Phone, title: string) {
  return phone.getText(title).click();
}

export async function openLock(phone: Phone, title: string) {
  await openDecision(phone, title);
  await phone.getButton('Ready to lock').click();
}

async function getSyncEndpoint(phone: Phone) {
  const { apiBaseUrl, credentials } = await phone.page.evaluate(async () => ({
    apiBaseUrl: environment.services.apiBaseUrl,
    credentials: await environment.services.secureStorage.getItem(
      'credentials',
    ),
  }));
  return {
    url: `${apiBaseUrl}/sync`,
    headers: { Authorization: `Bearer ${JSON.parse(credentials).token}` },
  };
}

/** Closes a decision on the server, as another device of the user would. */
export async function closeDecisionOnServer(phone: Phone, title: string) {
  const { url, headers } = await getSyncEndpoint(phone);
  const { id: decisionId, lockId } = await pullDecision(phone, title);
  const mutation = {
    type: 'closeDecision',
    id: randomUUID(),
    occurredAt: new Date().toISOString(),
    decisionId,
    lockId,
    result: 'as_decided',
    value: 4,
    note: '',
  };
  await phone.page.request.post(url, {
    headers,
    data: { mutations: [mutation] },
    failOnStatusCode: true,
  });
}

/** Reads a decision from the server with the app's token, bypassing the app's own records. */
export async function pullDecision(phone: Phone, title: string) {
  const { url, headers } = await getSyncEndpoint(phone);
  const response = await phone.page.request.get(`${url}?since=0`, { headers });
  const decisions: Decision[] = (await response.json()).changes.decisions;
  return decisions.find(decision => decision.title === title);
}

/** Holds Lock until Decision detail appears. */
export async function holdLock(phone: Phone) {
  await phone.getButton('Lock').hover();
  await phone.page.mouse.down();
  await expect(phone.getText('You chose')).toBeVisible();
  await phone.page.mouse.up();
}

/** Starts on a screen with a "Log outcome" button, and ends on Record. */
export async function logOutcome(
  phone: Phone,
  { result = 'Done as decided', value = 4, note = '' } = {},
) {
  await phone.getButton('Log outcome').first().click();
  await chooseOption(phone, new RegExp(`^${result}`));
  await chooseOption(phone, String(value));
  await phone.page.getByRole('textbox', { name: 'Note' }).fill(note);
  await phone.getButton('Save outcome').click();
  await expect(
    phone.page.getByRole('heading', { name: 'Record', exact: true }),
  ).toBeVisible();
}

/** Starts on Decision detail, and ends on the coaching session. */
export async function reopenDecision(phone: Phone, reason: string) {
  await phone.getButton('Reopen').click();
  await submitReopenReason(phone, reason);
  await expect(phone.getButton('Ready to lock')).toBeVisible();
}

export async function submitReopenReason(phone: Phone, reason: string) {
  const sheet = phone.page.getByRole('dialog', { name: 'What changed?' });
  await sheet.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await sheet.getByRole('button', { name: 'Reopen' }).click();
}
