import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import CardList from "@/src/components/CardList";
import CheckRow from "@/src/components/CheckRow";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { showToast } from "@/src/components/toast";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useEntitlementMutations } from "@/src/hooks/useEntitlement";
import { useVessels } from "@/src/hooks/useVessels";
import { formatCount } from "@/src/lib/text";

import { describeVessel } from "../vessels/describeVessel";

const TITLE = "Vessels you can edit";

export default function WritableVesselsScreen() {
  const vesselsQuery = useVessels();

  function renderPicker(vessels) {
    const writableIds = vessels.filter((vessel) => !vessel.isReadOnly).map((vessel) => vessel.id);
    // The key resets the selection when the plan changes while this screen is open.
    return <VesselPicker key={writableIds.length} vessels={vessels} writableIds={writableIds} />;
  }

  return (
    <QueryScreen query={vesselsQuery} title={TITLE}>
      {renderPicker}
    </QueryScreen>
  );
}

function VesselPicker({ vessels, writableIds }) {
  const navigation = useNavigation();
  const { setWritableVessels } = useEntitlementMutations();
  const [selectedIds, setSelectedIds] = useState(writableIds);
  const runUnguarded = useDiscardGuard(selectedIds.some((id) => !writableIds.includes(id)));
  const slotCount = writableIds.length;

  function toggleVessel(vesselId, isChecked) {
    if (slotCount === 1) setSelectedIds([vesselId]);
    else if (isChecked) setSelectedIds([...selectedIds, vesselId]);
    else setSelectedIds(selectedIds.filter((id) => id !== vesselId));
  }

  async function saveSelection() {
    await setWritableVessels(selectedIds);
    showToast("Choice saved.");
    navigation.goBack();
  }

  function renderVessel(vessel) {
    const isSelected = selectedIds.includes(vessel.id);
    return (
      <CheckRow
        title={vessel.name}
        subtitle={describeVessel({ ...vessel, isReadOnly: !isSelected })}
        isChecked={isSelected}
        onChange={(isChecked) => toggleVessel(vessel.id, isChecked)}
      />
    );
  }

  return (
    <StackScreen
      title={TITLE}
      subtitle={`${selectedIds.length} of ${slotCount} chosen`}
      footer={
        <Button
          label={getButtonLabel(slotCount - selectedIds.length)}
          isDisabled={selectedIds.length !== slotCount}
          onPress={() => runUnguarded(saveSelection)}
        />
      }
    >
      <CardList
        header={
          <Banner
            title={`Your plan covers ${formatCount(slotCount, "vessel")}.`}
            message="You can still view and export the others, and change this choice at any time."
          />
        }
        sections={[{ key: "vessels", data: vessels }]}
        renderRow={renderVessel}
      />
    </StackScreen>
  );
}

function getButtonLabel(freeSlotCount) {
  if (freeSlotCount > 0) return `Choose ${freeSlotCount} more`;
  return freeSlotCount < 0 ? `Choose ${-freeSlotCount} fewer` : "Save choice";
}
