/** The session. `useSessionPersistence` mirrors it in the secure store. */
import { create } from 'zustand';

/** `initialUser` is the user of the sign-in reply, and null after a cold start. */
export const useAuthStore = create(() => ({ token: null, userId: null, initialUser: null, signOutReason: null }));

/** @param {import('@/api/schema').components['schemas']['Session']} session */
export function startSession({ token, user }) {
  useAuthStore.setState({ token, userId: user.id, initialUser: user, signOutReason: null });
}

/** @param {'expired' | null} [signOutReason] With a reason, the app opens Sign in and explains it. */
export function endSession(signOutReason = null) {
  useAuthStore.setState({ token: null, userId: null, initialUser: null, signOutReason });
}
