import Banner from "@/src/components/Banner";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useReconcileReminders, useRequestReminderPermission } from "@/src/hooks/useReminders";

const PERMISSION_MESSAGE = "Notifications are off, so expiry reminders cannot reach you.";
const FAILURE_MESSAGE = "Your certificates are saved, but the phone did not accept every reminder.";

/** `problem` is the data of useReminderProblem. */
export default function ReminderBanner({ problem }) {
  const { notifications } = useAdapters();
  const requestPermission = useRequestReminderPermission();
  const reconcileReminders = useReconcileReminders();

  async function openSettings() {
    await notifications.openSettings();
    await reconcileReminders();
  }

  const actionsByProblem = {
    permissionNeeded: { label: "Allow notifications", onPress: requestPermission },
    permissionDenied: { label: "Open settings", onPress: openSettings },
    schedulingFailed: { label: "Try again", onPress: reconcileReminders },
  };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={problem === "schedulingFailed" ? FAILURE_MESSAGE : PERMISSION_MESSAGE}
      action={actionsByProblem[problem]}
    />
  );
}
