import { useRef, useState } from 'react';

/**
 * Wraps `action` so that calls are ignored while the promise that it returned is pending.
 * @param {() => unknown} action
 * @returns {[runAction: () => Promise<void>, isPending: boolean]}
 */
export function usePendingAction(action) {
  // The ref also blocks a second call that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (typeof result?.then !== 'function') return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
