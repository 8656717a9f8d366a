import { type AxiosError, isCancel } from 'axios';
import type { Schemas } from '../types/records';

/**
 * A failed API call. `status` is null when no response arrived; `code` is then `timeout`,
 * `cancelled` or `network_error`.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    message: string,
    readonly code: string,
    readonly status: number | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function toApiError(
  error: AxiosError<Partial<Schemas['ErrorBody']> | null>,
): ApiError {
  const { response, message } = error;
  if (!response) {
    const failure = error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error';
    return new ApiError(message, isCancel(error) ? 'cancelled' : failure);
  }
  // A proxy's error and the body limit's 413 have a status but no `{code, message}` body.
  return new ApiError(
    response.data?.message ?? message,
    response.data?.code ?? 'http_error',
    response.status,
    Number(response.headers['retry-after']) || null,
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
