import { create } from 'zustand';

type Toast = {
  message: string;
  action?: { label: string; onPress(): void };
};

export const TOAST_DURATION_MS = 5000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Shows `toast` in place of the current one, and returns a function that hides it early. */
export function showToast(toast: Toast): () => void {
  useToastStore.setState({ toast });
  return () => hideToast(toast);
}

export function hideCurrentToast(): void {
  useToastStore.setState({ toast: null });
}

export function hideToast(toast: Toast): void {
  useToastStore.setState(state =>
    state.toast === toast ? { toast: null } : state,
  );
}
