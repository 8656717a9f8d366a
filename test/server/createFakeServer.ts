import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Transport } from '../../src/services/Transport';
import { createAccountRoutes } from './accountRoutes';
import { createCoachingRoutes } from './coachingRoutes';
import { createServerData } from './createServerData';
import { type FakeRequest, HttpError, type Routes } from './routing';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const HEARTBEAT_INTERVAL_MS = 25_000;

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory server for one user. Routes are named as in "POST /decisions/:id/messages". */
export function createFakeServer() {
  const data = createServerData();
  const requests: (FakeRequest & { route: string })[] = [];
  const routes: Routes = {
    'GET /sync': ({ params }) => data.pull(params.since),
    'POST /sync': ({ body }) => ({ results: body.mutations.map(data.push) }),
    ...createAccountRoutes(data),
    ...createCoachingRoutes(data),
  };

  async function sendRequest(config: InternalAxiosRequestConfig) {
    const route = `${config.method?.toUpperCase()} ${config.url?.replace(
      UUID_PATTERN,
      ':id',
    )}`;
    const request = {
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      pathId: config.url?.match(UUID_PATTERN)?.[0],
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    requests.push({ ...request, route });
    try {
      return {
        status: 200,
        headers: {},
        config,
        data: JSON.stringify(await routes[route](request)),
      };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, headers } = error;
      throw new AxiosError(
        code,
        undefined,
        config,
        {},
        { status, headers, data: { code, message: code } },
      );
    }
  }

  const transport: Transport = {
    sendRequest,
    openSocket(_url, handlers) {
      const sendVersion = () =>
        handlers.onMessage(JSON.stringify({ version: data.getVersion() }));
      let heartbeat;
      Promise.resolve().then(handlers.onOpen);
      return {
        send() {
          data.listeners.add(sendVersion);
          heartbeat = setInterval(sendVersion, HEARTBEAT_INTERVAL_MS);
          sendVersion();
        },
        close() {
          data.listeners.delete(sendVersion);
          clearInterval(heartbeat);
          handlers.onClose();
        },
      };
    },
  };

  /** Wraps the handler of `route`, and returns a function that restores it. */
  function intercept(
    route: string,
    handle: (respond: () => unknown) => unknown,
  ) {
    const original = routes[route];
    routes[route] = request => handle(() => original(request));
    return () => {
      routes[route] = original;
    };
  }

  return {
    data,
    transport,
    intercept,
    listRequests: (route: string) =>
      requests.filter(request => request.route === route),

    /** Answers `route` with an error until the returned function is called. */
    refuse: (
      route: string,
      status: number,
      code: string,
      headers?: Record<string, string>,
    ) =>
      intercept(route, () =>
        Promise.reject(new HttpError(status, code, headers)),
      ),

    /** Makes `route` time out until the returned function is called. */
    timeOut: (route: string) =>
      intercept(route, () =>
        Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
      ),

    /** Handles `route` at once, but holds its responses until the returned function is called. */
    delay(route: string) {
      let release = () => {};
      const released = new Promise<void>(resolve => (release = resolve));
      const restore = intercept(route, async respond => {
        const body = await respond();
        await released;
        return body;
      });
      return () => {
        restore();
        release();
      };
    },
  };
}
