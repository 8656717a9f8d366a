import type { Schemas, SessionToken } from '../types/records';
import type { SendRequest } from './httpClient';

export type PublicApiClient = ReturnType<typeof createPublicApiClient>;

/** The endpoints that work without a session, or that create one. */
export function createPublicApiClient(send: SendRequest) {
  const post = <Body>(url: string, data?: unknown, token?: string | null) =>
    send<Body>({ method: 'POST', url, data, token });

  return {
    signInAnonymously: (signIn: Schemas['AnonymousSignIn']) =>
      post<SessionToken>('/auth/anonymous', signIn),

    refreshToken: (token: string) =>
      post<SessionToken>('/auth/refresh', undefined, token),

    requestEmailCode: (email: string) =>
      post<void>('/auth/email/request', { email }),

    verifyEmailCode: (
      email: string,
      code: string,
      anonymousToken: string | null,
    ) =>
      post<Schemas['EmailSessionToken']>(
        '/auth/email/verify',
        { email, code },
        anonymousToken,
      ),

    sendDiagnostics: (report: Schemas['Diagnostics']) =>
      post<void>('/diagnostics', report),
  };
}
