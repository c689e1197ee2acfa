import { useNavigation } from "@react-navigation/native";

import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import StatusChip from "@/src/components/StatusChip";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { joinDetails } from "@/src/lib/text";
import { formatPlanName } from "@/src/lib/vesselLimit";

import StoreActionRow from "./StoreActionRow";
import { StoreErrorBanner } from "./StoreBanners";
import { useStoreActions } from "./useStoreActions";

export default function PlanMenu() {
  const navigation = useNavigation();
  const { vesselLimit, orbUnlocked, missingSince } = useEntitlement();
  const { startRestore, error } = useStoreActions();
  return (
    <>
      <GroupCaption title="Purchases" />
      <StoreErrorBanner error={error} />
      <RowGroup>
        <ListRow
          icon="layers-outline"
          title="Plans"
          subtitle={joinDetails([formatPlanName(vesselLimit), orbUnlocked && "ORB module"])}
          trailing={missingSince ? <StatusChip label="Ending" tone="warning" /> : undefined}
          onPress={() => navigation.navigate("Plans")}
        />
        <StoreActionRow icon="refresh-outline" title="Restore purchases" onPress={startRestore} />
      </RowGroup>
    </>
  );
}
