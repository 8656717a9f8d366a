import { getAdapter } from 'axios';
import WebSocket from 'ws';
import type { Transport } from '../../../src/services/Transport';

export const nodeTransport: Transport = {
  // The API is local, whatever HTTP_PROXY says.
  sendRequest: config => getAdapter('http')({ ...config, proxy: false }),
  openSocket(url, handlers) {
    return new WebSocket(url)
      .on('open', handlers.onOpen)
      .on('message', data => handlers.onMessage(data.toString()))
      .on('close', handlers.onClose)
      .on('error', handlers.onClose);
  },
};
