import { MESSAGES_ROUTE } from '../../../test/coaching';
import { flushUpdates } from '../../../test/renderApp';
import type { FakeServer } from '../../../test/server/createFakeServer';
import { HttpError } from '../../../test/server/routing';

export const TEXT = 'About $2,000 a month.';
export const BUBBLE_LABEL = `You: ${TEXT}`;

export const listSentIds = (server: FakeServer) =>
  server.listRequests(MESSAGES_ROUTE).map(request => request.body.id);
export const failModel = (server: FakeServer) =>
  server.refuse(MESSAGES_ROUTE, 502, 'model_failed');
export const failPulls = (server: FakeServer) =>
  server.refuse('GET /sync', 503, 'unavailable');

/** Stores the message, then answers as a proxy that lost the server's response. */
export const loseResponse = (server: FakeServer) =>
  server.intercept(MESSAGES_ROUTE, respond => {
    respond();
    throw new HttpError(502, 'http_error');
  });

/** Holds requests before the server handles them. The returned function settles the latest. */
export function holdRequests(server: FakeServer) {
  let request;
  const restore = server.intercept(MESSAGES_ROUTE, respond =>
    new Promise((resolve, reject) => (request = { resolve, reject })).then(
      respond,
    ),
  );
  async function finishRequest(settleRequest: () => void) {
    restore();
    settleRequest();
    await flushUpdates();
  }
  return {
    restore,
    answer: () => finishRequest(request.resolve),
    fail: () =>
      finishRequest(() => request.reject(new HttpError(502, 'model_failed'))),
  };
}
