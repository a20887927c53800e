/** The current toast, and the mounted hosts that can draw it. */
import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

/**
 * Replaces the current toast.
 * @param {{ message: string, tone?: 'success' | 'error', actionLabel?: string, onAction?: () => void }} toast
 */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

/** Hides the current toast. */
export function dismissToast() {
  useToastStore.setState({ toast: null });
}

/** Makes `hostId` the topmost host. Returns the function that removes it. */
export function registerToastHost(hostId) {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
