import { HttpError, type RouteFactory } from './routing';

/** The code in every mail of the fake server. */
export const EMAIL_CODE = '482913';

export const createAccountRoutes: RouteFactory = data => {
  const issueToken = () => ({
    token: `token-${Math.random()}`,
    userId: data.getUser().id,
  });
  return {
    'POST /auth/anonymous': issueToken,
    'POST /auth/refresh': issueToken,
    'POST /auth/email/request': () => null,
    'POST /auth/email/verify': ({ body: { email, code }, token }) => {
      if (code !== EMAIL_CODE) {
        throw new HttpError(400, 'wrong_code');
      }
      const isNewAccount = data.getUser().email !== email;
      if (isNewAccount) {
        const storeUser = token ? data.updateUser : data.reset;
        storeUser({ email, isAnonymous: false });
      }
      return { ...issueToken(), isNewAccount };
    },
    'DELETE /account': () => data.reset(),
    'POST /billing/verify': ({ body }) => {
      const expiresAt = Number(body.purchaseToken.split(':')[2]);
      const entitlement = {
        isPro: expiresAt > Date.now(),
        proExpiresAt: new Date(expiresAt).toISOString(),
      };
      data.updateUser(entitlement);
      return entitlement;
    },
    'POST /diagnostics': () => null,
  };
};
