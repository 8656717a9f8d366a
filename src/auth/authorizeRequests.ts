import { hasErrorCode } from '../api/ApiError';
import type { Request, SendRequest } from '../api/httpClient';
import type { Session } from './session';

/** Adds the session's token to each request, and handles both kinds of 401. */
export function authorizeRequests(
  send: SendRequest,
  session: Session,
): SendRequest {
  async function sendOnce<Body>(
    request: Request,
    signal: AbortSignal,
  ): Promise<Body> {
    const token = await session.getToken();
    try {
      return await send<Body>({ ...request, token, signal });
    } catch (error) {
      if (!signal.aborted && hasErrorCode(error, 'account_deleted')) {
        await session.signOut();
      } else if (hasErrorCode(error, 'invalid_token')) {
        await session.discardToken(token);
      }
      throw error;
    }
  }

  return async <Body>(request: Request) => {
    const signal = session.getIdentitySignal();
    try {
      return await sendOnce<Body>(request, signal);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        return sendOnce<Body>(request, signal);
      }
      throw error;
    }
  };
}
