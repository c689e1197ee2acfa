import { useNavigation } from "@react-navigation/native";

import { useWriteGuard } from "@/src/hooks/useWriteGuard";

/** Returns `startEntry(operation)`, which opens the form of a new entry. */
export function useStartEntry() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  return guardWrite((operation) => navigation.navigate("OrbEntryForm", { operation }));
}

/** Returns the `getAction` of a WarningList: it drafts the entry that a warning says is missing. */
export function useWarningAction() {
  const startEntry = useStartEntry();
  return function getWarningAction({ nextOperation }) {
    return nextOperation ? { label: "Draft it", onPress: () => startEntry(nextOperation) } : null;
  };
}
