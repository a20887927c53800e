/** The session. `useSessionPersistence` mirrors it in the secure store. */
import { create } from 'zustand';

const SIGNED_OUT_STATE = {
  token: null,
  userId: null,
  /** The user of the sign-in reply. Null after a cold start. */
  initialUser: null,
  signOutReason: null,
  isSignOutRequested: false,
};

export const useAuthStore = create(() => SIGNED_OUT_STATE);

/** @param {import('@/api/schema').components['schemas']['Session']} session */
export function startSession({ token, user }) {
  useAuthStore.setState({ ...SIGNED_OUT_STATE, token, userId: user.id, initialUser: user });
}

/** Marks a revocation as expected: the server can close the socket before it answers the sign-out request. */
export function setSignOutRequested(isSignOutRequested) {
  useAuthStore.setState({ isSignOutRequested });
}

/** @param {'expired' | null} [reason] With a reason, the app opens Sign in and explains it. */
export function endSession(reason = null) {
  const { token, isSignOutRequested } = useAuthStore.getState();
  if (token) useAuthStore.setState({ ...SIGNED_OUT_STATE, signOutReason: isSignOutRequested ? null : reason });
}
