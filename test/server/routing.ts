import type { ServerData } from './createServerData';

export type FakeRequest = {
  body;
  params;
  pathId: string;
  token: string | undefined;
};

/** Handlers by "METHOD /path", where `:id` stands for a UUID. A handler returns the body. */
export type Routes = Record<string, (request: FakeRequest) => unknown>;
export type RouteFactory = (data: ServerData) => Routes;

/** Throw it from a handler to answer with an error. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(code);
  }
}
