const IOS_PENDING_LIMIT = 64;

/**
 * The notifications adapter in memory, with the platforms' refusals: iOS rejects a past time and
 * keeps the last 64 requests, and Android discards a past time silently. `permission` and the
 * user's `promptAnswer` are "granted" or "denied"; `permission` can also be "undetermined".
 */
export function createSimulatedNotifications({ clock, platform = "ios", permission = "granted" }) {
  let requests = [];
  let launchTapId = null;
  const tapListeners = new Set();

  function isFuture({ deliverAt }) {
    return new Date(deliverAt) > clock.getNow();
  }

  async function cancelNotification(id) {
    requests = requests.filter((request) => request.id !== id);
  }

  const notifications = {
    permission,
    promptAnswer: "granted",
    getPermission: async () => ({
      isGranted: notifications.permission === "granted",
      canAskAgain: notifications.permission === "undetermined",
    }),
    async requestPermission() {
      if (notifications.permission !== "undetermined") return;
      notifications.permission = notifications.promptAnswer;
    },
    /** Acts as a user who turns notifications on in the system settings. */
    async openSettings() {
      notifications.permission = "granted";
    },
    listScheduledIds: async () => requests.filter(isFuture).map((request) => request.id),
    async scheduleNotification(request) {
      if (!isFuture(request)) {
        if (platform === "android") return;
        throw new Error(
          `ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE: deliverAt ${request.deliverAt} has passed`,
        );
      }
      await cancelNotification(request.id);
      requests = [...requests.filter(isFuture), request];
      if (platform === "ios") requests = requests.slice(-IOS_PENDING_LIMIT);
    },
    cancelNotification,
    subscribeToTaps(listener) {
      if (launchTapId) listener(launchTapId);
      launchTapId = null;
      tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
    /** Returns each pending `{ id, title, body, deliverAt }`. */
    listPending: () => requests.filter(isFuture),
    /** A tap while the app is closed is delivered at the next launch. */
    emitTap(id) {
      if (tapListeners.size === 0) launchTapId = id;
      tapListeners.forEach((listener) => listener(id));
    },
  };
  return notifications;
}
