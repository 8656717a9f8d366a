import type { Schemas, SessionToken } from '../types/records';
import type { Request, SendRequest } from './httpClient';

export type PublicApiClient = ReturnType<typeof createPublicApiClient>;

/** The endpoints that work without a session, or that create one. */
export function createPublicApiClient(send: SendRequest) {
  const post = <Body>(url: string, request: Request) =>
    send<Body>({ method: 'POST', url, ...request });

  return {
    signInAnonymously: (
      data: Schemas['AnonymousSignIn'],
      signal: AbortSignal,
    ) => post<SessionToken>('/auth/anonymous', { data, signal }),

    refreshToken: (token: string) =>
      post<SessionToken>('/auth/refresh', { token }),

    requestEmailCode: (email: string) =>
      post<void>('/auth/email/request', { data: { email } }),

    /** With an anonymous user's `token`, the server links or merges that user. */
    verifyEmailCode: (
      email: string,
      code: string,
      token: string | null,
      signal: AbortSignal,
    ) =>
      post<Schemas['EmailSessionToken']>('/auth/email/verify', {
        data: { email, code },
        token,
        signal,
      }),

    sendDiagnostics: (data: Schemas['Diagnostics']) =>
      post<void>('/diagnostics', { data }),
  };
}
