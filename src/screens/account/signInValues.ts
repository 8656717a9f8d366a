import { buildUserKey } from '../../storage/valueKeys';

/** The address as typed. It is stored, because the app may be killed while the user reads mail. */
export const EMAIL_DRAFT_KEY = buildUserKey<string>('emailDraft');

/** The latest code mail. `resendAt` is in epoch milliseconds. */
export const CODE_REQUEST_KEY = buildUserKey<{
  email: string;
  resendAt: number;
}>('codeRequest');

/** The address of a sign-in that expected an account and found none, until the user has read so. */
export const EMAIL_WITHOUT_RECORD_KEY =
  buildUserKey<string>('emailWithoutRecord');
