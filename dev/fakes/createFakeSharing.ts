import { createStore } from 'zustand/vanilla';
import type { Sharing, TextFile } from '../../src/services/Sharing';

/** Records the latest text, file and clipboard content. */
export function createFakeSharing() {
  const state = createStore(() => ({
    sharedText: null as string | null,
    sharedFile: null as TextFile | null,
    copiedText: null as string | null,
  }));
  const sharing: Sharing = {
    shareText: async sharedText => state.setState({ sharedText }),
    shareFile: async sharedFile => state.setState({ sharedFile }),
    deleteSharedFile: async () => state.setState({ sharedFile: null }),
    copyText: copiedText => state.setState({ copiedText }),
  };
  return { ...sharing, state };
}
