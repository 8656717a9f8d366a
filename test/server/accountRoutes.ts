import type { RouteFactory } from './routing';

export const createAccountRoutes: RouteFactory = data => {
  const issueToken = () => ({
    token: `token-${Math.random()}`,
    userId: data.getUser().id,
  });
  return {
    'POST /auth/anonymous': issueToken,
    'POST /auth/refresh': issueToken,
  };
};
