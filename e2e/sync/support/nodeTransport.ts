import { getAdapter } from 'axios';
import { Agent } from 'node:http';
import WebSocket from 'ws';
import type { Transport } from '../../../src/services/Transport';

// A reused connection can be closed by the server's idle timeout just as a request is sent.
const httpAgent = new Agent({ keepAlive: false });

export const nodeTransport: Transport = {
  // The API is local, whatever HTTP_PROXY says.
  sendRequest: config =>
    getAdapter('http')({ ...config, httpAgent, proxy: false }),
  openSocket(url, handlers) {
    return new WebSocket(url)
      .on('open', handlers.onOpen)
      .on('message', data => handlers.onMessage(data.toString()))
      .on('close', handlers.onClose)
      .on('error', handlers.onClose);
  },
};
