import { createContext, useContext } from 'react';
import type { Client } from '../auth/openClient';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) {
    throw new Error('useClient was called outside ClientContext');
  }
  return client;
}
