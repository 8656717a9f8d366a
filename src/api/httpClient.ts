import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { Transport } from '../services/Transport';
import { toApiError } from './ApiError';

const TIMEOUT_MS = 30_000;

export type Request = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'headers' | 'signal'
> & { token?: string | null };

/** Resolves the response body, or rejects with an ApiError. */
export type SendRequest = <Body>(request: Request) => Promise<Body>;

export function createHttpClient(
  baseUrl: string,
  transport: Transport,
): SendRequest {
  const client = axios.create({
    baseURL: baseUrl,
    adapter: transport.sendRequest,
    timeout: TIMEOUT_MS,
    // A success that is not JSON, such as a proxy's page, must fail instead of passing as a body.
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  return async ({ token, headers, ...request }) => {
    try {
      const authorization = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await client.request({
        ...request,
        headers: { ...headers, ...authorization },
      });
      return response.data;
    } catch (error) {
      throw isAxiosError(error) ? toApiError(error) : error;
    }
  };
}
