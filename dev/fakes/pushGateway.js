export const FAKE_PUSH_TOKEN = 'fake-push-token';

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

/** Returns a `PushGateway` with a fixed token. Tests call `setPermissionState`, `deliverPush` and `tapPush`. */
export function createFakePushGateway() {
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  let permissionState = 'undetermined';

  return {
    async register() {
      if (permissionState === 'denied') return null;
      permissionState = 'granted';
      return FAKE_PUSH_TOKEN;
    },
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => addHandler(openHandlers, handler),
    permissionState: async () => permissionState,

    setPermissionState(state) {
      permissionState = state;
    },
    deliverPush: (push) => receiveHandlers.forEach((handler) => handler(push)),
    tapPush: (push) => openHandlers.forEach((handler) => handler(push)),
  };
}
