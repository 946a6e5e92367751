import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { convertToPermissionStatus } from './permissions.js';

const CHANNEL_ID = 'reminders';
// iOS keeps at most 64 scheduled notifications.
const MAX_SCHEDULED_COUNT = 64;

// Without a handler, a reminder is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission dialog only once a channel exists. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const reminders = {
  getPermissionStatus: async () => convertToPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings,

  /** Calls `onOpen(route)` for each reminder that the user taps, also the one that started the app. */
  subscribeToTaps(onOpen) {
    function handleResponse(response) {
      if (response) {
        Notifications.clearLastNotificationResponse();
        onOpen(response.notification.request.content.data.route);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Removes the scheduled reminders and the delivered ones. */
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Makes `nextReminders`, each `{ id, time, title, body, route }` and soonest first, the only scheduled ones. */
  async replaceAll(nextReminders) {
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, time, title, body, route } of nextReminders.slice(0, MAX_SCHEDULED_COUNT)) {
      const trigger = {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { route } },
        trigger,
      });
    }
  },
};
