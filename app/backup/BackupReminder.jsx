import { useNavigation } from "@react-navigation/native";

import Banner from "@/src/components/Banner";
import { useBackupStatus } from "@/src/hooks/useBackup";

export default function BackupReminder() {
  const navigation = useNavigation();
  const { data: status } = useBackupStatus();
  if (!status?.overdueDayCount) return null;
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      title={status.lastBackup ? `No backup for ${status.overdueDayCount} days.` : "No backup yet."}
      message="A lost phone would take your records with it."
      action={{ label: "Back up now", onPress: () => navigation.navigate("Backup") }}
    />
  );
}
