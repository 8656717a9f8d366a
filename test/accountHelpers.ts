import { press, typeText } from './renderApp';
import { EMAIL_CODE } from './server/accountRoutes';

export const EMAIL = 'user@example.com';
export const LINKED_USER = { email: EMAIL, isAnonymous: false };

/** Goes from the address screen to the code screen. */
export async function submitAddress(address = EMAIL) {
  await typeText('E-mail address', address);
  await press('Send code');
}

export function enterCode(code = EMAIL_CODE) {
  return typeText('6-digit code', code);
}
