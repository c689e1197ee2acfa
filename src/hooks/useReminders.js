import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useServices } from "@/src/contexts/WorkspaceContext";
import { DEFAULT_REMINDER_DAYS } from "@/src/lib/certificateSchema";
import { queryKeys } from "@/src/query/keys";

import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";
import { useSetSetting } from "./useSettings";

const DEFAULT_DAYS_SETTING = "defaultReminderDays";
const QUERY_METHOD_NAMES = ["listReminders", "getReminderProblem"];

export function useReminders() {
  return useServiceQuery("reminders", "listReminders");
}

export function useReminderProblem() {
  return useServiceQuery("reminders", "getReminderProblem");
}

/** The query's data is the lead time that a new certificate starts with. */
export function useDefaultReminderDays() {
  return useServiceQuery("settings", "getSetting", [DEFAULT_DAYS_SETTING], {
    select: (dayCount) => dayCount ?? DEFAULT_REMINDER_DAYS,
  });
}

export function useSetDefaultReminderDays() {
  const setSetting = useSetSetting();
  return (dayCount) => setSetting(DEFAULT_DAYS_SETTING, dayCount);
}

export function useRequestReminderPermission() {
  return useServiceMutation("reminders", "requestPermission");
}

/** Returns `reconcileReminders()`. It runs on each foreground, so it reloads only reminder queries. */
export function useReconcileReminders() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await reminders.reconcileReminders();
    for (const methodName of QUERY_METHOD_NAMES) {
      queryClient.invalidateQueries({ queryKey: queryKeys.forCall("reminders", methodName, []) });
    }
  }, [reminders, queryClient]);
}
