import { openClient } from '../src/auth/openClient';
import type { Decision } from '../src/types/records';
import { renderApp, flushUpdates } from './renderApp';

/** Signs in on a fresh install. `decisions` arrive on the first page; the last waits for `finishPull`. */
export async function renderDuringFirstPull(decisions: Decision[]) {
  let releaseLastPage = () => {};
  const released = new Promise<void>(resolve => (releaseLastPage = resolve));
  const app = await renderApp({
    decisions,
    hasStarted: false,
    async prepare({ server, services }) {
      server.intercept('POST /auth/email/verify', () => ({
        token: 'token',
        userId: server.data.getUser().id,
        isNewAccount: false,
      }));
      server.intercept('GET /sync', respond =>
        server.listRequests('GET /sync').length === 1
          ? { ...respond(), hasMore: true }
          : released.then(respond),
      );
      const { session } = await openClient(services);
      await session.signInWithEmail('user@example.com', '123456');
    },
  });
  return {
    ...app,
    async finishPull() {
      releaseLastPage();
      await flushUpdates();
    },
  };
}
