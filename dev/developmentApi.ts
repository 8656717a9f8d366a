import { createHttpClient } from '../src/api/httpClient';
import { loadCredentials } from '../src/auth/credentials';
import type { Services } from '../src/services/Services';
import { createTransport } from '../src/services/Transport';

export type DevelopmentApi = ReturnType<typeof createDevelopmentApi>;

/** Calls the server's `/dev` routes as the app's user, even while the app is switched offline. */
export function createDevelopmentApi({ apiBaseUrl, secureStorage }: Services) {
  const send = createHttpClient(`${apiBaseUrl}/dev`, createTransport());

  async function request<Body>(
    method: string,
    url: string,
    data?: unknown,
  ): Promise<Body> {
    const { token } = await loadCredentials(secureStorage);
    return send<Body>({ method, url, data, token });
  }

  return {
    get: <Body>(url: string) => request<Body>('GET', url),
    post: (url: string, data?: unknown) => request<unknown>('POST', url, data),
  };
}

/** Asks Metro, at `metroUrl`, for the API's port, and returns the API's address on that host. */
export async function fetchApiBaseUrl(metroUrl: string): Promise<string> {
  const { origin, hostname } = new URL(metroUrl);
  const response = await fetch(`${origin}/api-port`);
  return `http://${hostname}:${await response.text()}`;
}
