export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Returns a `PushGateway` with a fixed token. Tests call `setPermissionState` and `deliverPush`. */
export function createFakePushGateway() {
  const handlers = new Set();
  let permissionState = 'undetermined';

  return {
    async register() {
      if (permissionState === 'denied') return null;
      permissionState = 'granted';
      return FAKE_PUSH_TOKEN;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionState: async () => permissionState,
    setPermissionState(state) {
      permissionState = state;
    },
    deliverPush: (push) => handlers.forEach((handler) => handler(push)),
  };
}
