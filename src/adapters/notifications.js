import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "certificateExpiry";

/** Local notifications. The app never requests a push token, so the library contacts no server. */
export function createNotifications() {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    listScheduledIds,
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}

/** Reads `status`, because Android's `granted` stays true when the app's notifications are off. */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return { isGranted: status === "granted", canAskAgain: canAskAgain && !granted };
}

/** Android 13 shows its prompt only when a channel exists. */
async function requestPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Replaces a scheduled notification with the same `id`. `deliverAt` is a future ISO instant. */
async function scheduleNotification({ id, title, body, deliverAt }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(deliverAt),
      channelId: CHANNEL_ID,
    },
  });
}

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Certificate expiry",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Calls `listener(id)` for each tapped notification, including the one that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return Notifications.addNotificationResponseReceivedListener(handleResponse);
}
