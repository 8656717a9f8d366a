import { type AxiosAdapter, getAdapter } from 'axios';

export type SocketHandlers = {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
};

export type Socket = {
  send(data: string): void;
  close(): void;
};

/** Carries HTTP requests and WebSocket messages. */
export interface Transport {
  sendRequest: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

/** Uses the runtime's XMLHttpRequest and WebSocket. */
export function createTransport(): Transport {
  return {
    sendRequest: getAdapter('xhr'),
    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      socket.onopen = handlers.onOpen;
      socket.onmessage = event => handlers.onMessage(event.data);
      socket.onclose = handlers.onClose;
      return socket;
    },
  };
}
