import { AxiosError } from 'axios';
import { createHttpClient } from '../../src/api/httpClient';

function sendWithResponse(status, data, headers = {}) {
  const send = createHttpClient('http://127.0.0.1', {
    async sendRequest(config) {
      const response = { status, data, headers, config };
      if (status >= 400) {
        throw new AxiosError('failed', undefined, config, {}, response);
      }
      return response;
    },
  });
  return send({ url: '/sync' });
}

test("rejects with the server's code and Retry-After", async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'too many' });

  await expect(
    sendWithResponse(429, body, { 'retry-after': '42' }),
  ).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 42,
  });
});

test("keeps the status of a proxy's error page", async () => {
  await expect(
    sendWithResponse(502, '<h1>Bad Gateway</h1>'),
  ).rejects.toMatchObject({ status: 502, code: 'http_error' });
});

test('rejects a success whose body is not JSON', async () => {
  await expect(
    sendWithResponse(200, '<h1>Maintenance</h1>'),
  ).rejects.toMatchObject({ code: 'http_error' });
});

test('accepts an empty body', async () => {
  await expect(sendWithResponse(204, '')).resolves.toBe('');
});

test.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'network_error'],
])('reports %s as %s without a status', async (axiosCode, code) => {
  const send = createHttpClient('http://127.0.0.1', {
    sendRequest: () => Promise.reject(new AxiosError('failed', axiosCode)),
  });

  await expect(send({ url: '/sync' })).rejects.toMatchObject({
    code,
    status: null,
  });
});
