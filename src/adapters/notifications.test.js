import * as Notifications from "expo-notifications";
import { beforeEach, expect, it, vi } from "vitest";

import { createNotifications } from "./notifications";

vi.mock("react-native", () => ({ Linking: {}, Platform: { OS: "android" } }));
vi.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
});

it.each([
  ["before the first prompt", { status: "denied", granted: false, canAskAgain: true }, true],
  ["after a final refusal", { status: "denied", granted: false, canAskAgain: false }, false],
  ["with notifications turned off", { status: "denied", granted: true, canAskAgain: true }, false],
])("reads Android's permission %s", async (_title, response, canAskAgain) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toEqual({ isGranted: false, canAskAgain });
});

it("creates the channel before it requests permission", async () => {
  await createNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    Notifications.requestPermissionsAsync,
  );
});

it("schedules with a typed date trigger on the channel", async () => {
  const deliverAt = "2027-05-31T09:00:00.000Z";

  await createNotifications().scheduleNotification({ id: "a", title: "IOPP", body: "", deliverAt });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: "a",
      trigger: { type: "date", date: new Date(deliverAt), channelId: "certificateExpiry" },
    },
  ]);
});

it("reports and clears the tap that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: "a" } },
  });
  const listener = vi.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledExactlyOnceWith("a");
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledOnce();
});
