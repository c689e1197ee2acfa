import { useNavigation } from "@react-navigation/native";

import GroupCaption from "@/src/components/GroupCaption";
import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import StatusChip from "@/src/components/StatusChip";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatDay } from "@/src/lib/dates";
import { formatQuantity } from "@/src/lib/numbers";
import { formatCount, joinDetails } from "@/src/lib/text";

import TankRow from "../tanks/TankRow";
import OrbSetup from "./OrbSetup";
import { useStartEntry, useWarningAction } from "./useStartEntry";
import WarningList from "./WarningList";

/** Everything on the ORB home above the entries. */
export default function OrbOverview({ overview }) {
  const { ioppTanks, inventory, followUps, draftCount, nextDraftId, settings } = overview;
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const getWarningAction = useWarningAction();
  return (
    <>
      {ioppTanks.length === 0 ? <OrbSetup /> : null}
      <WarningList warnings={followUps} getAction={getWarningAction} />
      <RowGroup>
        {draftCount > 0 ? (
          <ListRow
            icon="create-outline"
            title={`${formatCount(draftCount, "draft")} to transcribe`}
            subtitle="Copy into the book, oldest first"
            onPress={() => navigation.navigate("OrbEntryCopy", { entryId: nextDraftId })}
          />
        ) : null}
        {ioppTanks.some((tank) => tank.ioppSection === "3.1") ? (
          <InventoryRow {...inventory} />
        ) : null}
        <ListRow
          icon="options-outline"
          title="ORB settings"
          subtitle={describeSettings(settings)}
          onPress={() => navigation.navigate("OrbSettings")}
        />
      </RowGroup>
      {ioppTanks.length > 0 ? (
        <>
          <GroupCaption title="IOPP tanks" />
          <RowGroup>
            {ioppTanks.map((tank) => (
              <TankRow
                key={tank.id}
                tank={tank}
                onPress={() => navigation.navigate("TankDetail", { tankId: tank.id })}
              />
            ))}
            {overview.firstEntryDay ? null : (
              <ListRow
                icon="add"
                title="Add another IOPP tank"
                subtitle="Every tank in Supplement 3.1 and 3.3"
                onPress={guardWrite(() => navigation.navigate("TankForm", { content: "sludge" }))}
              />
            )}
          </RowGroup>
        </>
      ) : null}
    </>
  );
}

function InventoryRow({ isRecorded, dueDay, remainingDayCount }) {
  const startEntry = useStartEntry();
  const isOverdue = remainingDayCount < 0;
  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" />}
      title="Weekly inventory"
      subtitle={
        isRecorded
          ? `${isOverdue ? "Was due" : "Due"} ${formatDay(dueDay, "EEE d MMM")}`
          : "None recorded yet"
      }
      trailing={<StatusChip {...getInventoryChip({ isRecorded, remainingDayCount })} />}
      onPress={() => startEntry("weeklySludgeInventory")}
    />
  );
}

function getInventoryChip({ isRecorded, remainingDayCount }) {
  if (remainingDayCount < 0) return { tone: "danger", label: "Overdue" };
  if (!isRecorded || remainingDayCount === 0) return { tone: "warning", label: "Due" };
  return { tone: "success", label: `In ${formatCount(remainingDayCount, "day")}` };
}

function describeSettings({ timeBasis, separatorRateM3PerH, incineratorRateLPerH }) {
  const ratingsText = joinDetails([
    separatorRateM3PerH && formatQuantity(separatorRateM3PerH, "m³/h"),
    incineratorRateLPerH && formatQuantity(incineratorRateLPerH, "L/h"),
  ]);
  return joinDetails([timeBasis === "UTC" ? "UTC" : "Local time", ratingsText || "no ratings yet"]);
}
