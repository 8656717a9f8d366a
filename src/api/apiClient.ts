import type { AudioClip } from '../services/Recorder';
import type { Mutation, Schemas, SyncPage } from '../types/records';
import type { SendRequest } from './httpClient';

export type ApiClient = ReturnType<typeof createApiClient>;

/** The endpoints that act for the signed-in user. `send` supplies the token. */
export function createApiClient(send: SendRequest) {
  const post = <Body>(url: string, data?: unknown) =>
    send<Body>({ method: 'POST', url, data });

  return {
    pullChanges: (since: number) =>
      send<SyncPage>({ url: '/sync', params: { since } }),

    pushMutations: (mutations: readonly Mutation[]) =>
      post<Schemas['MutationResults']>('/sync', { mutations }),

    sendMessage: (decisionId: string, message: Schemas['NewMessage']) =>
      post<Schemas['MessageReply']>(
        `/decisions/${decisionId}/messages`,
        message,
      ),

    suggestTasks: (decisionId: string) =>
      post<Schemas['TaskSuggestions']>(
        `/decisions/${decisionId}/tasks/suggest`,
      ),

    reportMessage: (messageId: string) =>
      post<void>(`/messages/${messageId}/report`),

    transcribeClip(clip: AudioClip) {
      const form = new FormData();
      clip.appendTo(form, 'file');
      return send<Schemas['Transcript']>({
        method: 'POST',
        url: '/transcribe',
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
      });
    },

    verifyPurchase: (purchase: Schemas['PurchaseVerification']) =>
      post<Schemas['Entitlement']>('/billing/verify', purchase),

    deleteAccount: () => send<void>({ method: 'DELETE', url: '/account' }),
  };
}
