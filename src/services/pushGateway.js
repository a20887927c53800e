/** The `PushGateway` on expo-notifications. */
import * as Notifications from 'expo-notifications';

export const pushGateway = {
  /** Asks for permission and returns the device's push token, or null when it is denied. */
  async register() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  /** Calls `handler` with the data of each push. Returns the function that unsubscribes. */
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => handler(request.content.data));
    return () => subscription.remove();
  },

  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  permissionState: async () => (await Notifications.getPermissionsAsync()).status,
};
