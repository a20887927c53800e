/** The `PushGateway` on expo-notifications. */
import * as Notifications from 'expo-notifications';

import { i18n } from '@/locales/i18n';

/** @typedef {{ alertId: string, kind: string, periodKey: string }} PushData */

// The server names this channel in every Android push.
const ANDROID_CHANNEL_ID = 'alerts';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export const pushGateway = {
  /** Asks for permission if necessary and returns the device's push token, or null when it is denied. */
  async register() {
    // Android 13 shows its permission prompt only once a channel exists. The call does nothing on iOS.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('budget:settings.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const currentPermission = await Notifications.getPermissionsAsync();
    const { granted } = currentPermission.granted ? currentPermission : await Notifications.requestPermissionsAsync();
    return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  /**
   * Displays the pushes that arrive in the foreground and passes them to `handler`.
   * @param {(data: PushData) => void} handler
   * @returns {() => void} Unsubscribes.
   */
  onReceive(handler) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => handler(request.content.data));
    return () => subscription.remove();
  },

  /**
   * Passes each tapped notification to `handler`, starting with the one that launched the app.
   * @param {(data: PushData) => void} handler
   * @returns {() => void} Unsubscribes.
   */
  onOpen(handler) {
    function handleResponse(response) {
      const data = response?.notification.request.content.data;
      if (!data?.alertId) return;
      // Otherwise the next subscriber, after a new sign-in, would open it again.
      Notifications.clearLastNotificationResponse();
      handler(data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async permissionState() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before the first prompt too.
    return !granted && canAskAgain ? 'undetermined' : status;
  },
};
