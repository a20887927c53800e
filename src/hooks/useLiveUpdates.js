/** Subscribes to the server's events and to pushes. Mounted once while a user with a home is signed in. */
export function useLiveUpdates() {}
