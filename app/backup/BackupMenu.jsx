import { useNavigation } from "@react-navigation/native";

import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import StatusChip from "@/src/components/StatusChip";
import { useBackupStatus, useUndoFile } from "@/src/hooks/useBackup";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useActiveVessel } from "@/src/hooks/useVessels";

import { useLastBackupText } from "./useLastBackupText";

export default function BackupMenu() {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const formatInstant = useInstantFormatter();
  const lastBackupText = useLastBackupText();
  const { data: status } = useBackupStatus();
  const { data: undoFile } = useUndoFile();

  return (
    <>
      <GroupCaption title="Backup and transfer" />
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title="Back up"
          subtitle={lastBackupText}
          trailing={status?.overdueDayCount ? <StatusChip label="Due" tone="warning" /> : undefined}
          onPress={() => navigation.navigate("Backup")}
        />
        <ListRow
          icon="time-outline"
          title="Restore a backup"
          subtitle="Replaces your records"
          onPress={() => navigation.navigate("Restore", { expectedKind: "backup" })}
        />
        {undoFile ? (
          <ListRow
            icon="arrow-undo-outline"
            title="Undo last restore"
            subtitle={`Records replaced ${formatInstant(undoFile.createdAt)}`}
            onPress={() => navigation.navigate("UndoRestore", { undoFile })}
          />
        ) : null}
        {vessel ? (
          <ListRow
            icon="share-outline"
            title="Export vessel file"
            subtitle="The active vessel, for your reliever"
            onPress={() => navigation.navigate("VesselExport", { vesselId: vessel.id })}
          />
        ) : null}
        <ListRow
          icon="download-outline"
          title="Import a vessel file"
          subtitle="From the engineer you relieve"
          onPress={() => navigation.navigate("Restore", { expectedKind: "vessel" })}
        />
      </RowGroup>
    </>
  );
}
