import { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../../src/services/Network';
import type { Transport } from '../../src/services/Transport';

/** An airplane-mode switch. */
export function createFakeNetwork() {
  const state = createStore(() => ({ isOnline: true }));

  const network: Network = {
    onChange(listener) {
      listener(state.getState().isOnline);
      return state.subscribe(({ isOnline }) => listener(isOnline));
    },
  };

  /** Makes `transport` fail, and close its sockets, while the switch is off. */
  function wrapTransport(transport: Transport): Transport {
    return {
      sendRequest: config =>
        state.getState().isOnline
          ? transport.sendRequest(config)
          : Promise.reject(
              new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
            ),
      openSocket(url, handlers) {
        const unsubscribe = state.subscribe(
          ({ isOnline }) => isOnline || socket.close(),
        );
        const socket = transport.openSocket(url, {
          ...handlers,
          onOpen: () =>
            state.getState().isOnline ? handlers.onOpen() : socket.close(),
          onClose() {
            unsubscribe();
            handlers.onClose();
          },
        });
        return socket;
      },
    };
  }

  return { ...network, state, wrapTransport };
}
