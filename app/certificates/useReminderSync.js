import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { useToday } from "@/src/hooks/useClock";
import { useReconcileReminders } from "@/src/hooks/useReminders";

/**
 * Reconciles reminders at launch, on foreground, and when the day or the time zone changes. Opens
 * the certificate of a tapped notification without changing the active vessel, whose form can be
 * open underneath.
 */
export function useReminderSync() {
  const navigation = useNavigation();
  const { notifications, system } = useAdapters();
  const reconcileReminders = useReconcileReminders();
  const today = useToday();
  const timeZone = useAppStore((state) => state.timeZone);

  useEffect(() => {
    reconcileReminders();
  }, [reconcileReminders, today, timeZone]);

  useEffect(() => {
    const subscription = system.subscribeToForeground(reconcileReminders);
    return () => subscription.remove();
  }, [system, reconcileReminders]);

  useEffect(() => {
    const subscription = notifications.subscribeToTaps((certificateId) =>
      navigation.navigate("CertificateDetail", { certificateId }),
    );
    return () => subscription.remove();
  }, [notifications, navigation]);
}
