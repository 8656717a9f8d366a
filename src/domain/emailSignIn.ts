import { normalizeText } from './text';

export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_MS = 60_000;

export function normalizeEmail(text: string): string {
  return normalizeText(text).toLowerCase();
}

/** Checks only the outline of an address. The server validates it in full. */
export function isPlausibleEmail(email: string): boolean {
  return email.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email);
}

/** Returns the first digits, of any script, in typed or pasted `text`. */
export function extractCode(text: string): string {
  return (text.match(/\p{Nd}/gu) ?? []).slice(0, CODE_LENGTH).join('');
}
