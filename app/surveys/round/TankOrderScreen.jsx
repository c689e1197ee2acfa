import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import CardList from "@/src/components/CardList";
import Icon from "@/src/components/Icon";
import IconButton from "@/src/components/IconButton";
import ListRow from "@/src/components/ListRow";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { showToast } from "@/src/components/toast";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useRoundMutations } from "@/src/hooks/useSurveys";
import { useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { getTankContent } from "@/src/lib/tankContents";

const TITLE = "Tank order";

export default function TankOrderScreen() {
  const vessel = useActiveVessel();
  const tanksQuery = useTanks(vessel.id);
  return (
    <QueryScreen query={tanksQuery} title={TITLE}>
      {(tanks) => <TankOrderForm vesselId={vessel.id} savedTanks={tanks} />}
    </QueryScreen>
  );
}

/** The arrows are in the footer, so they stay under the thumb while the selected tank moves. */
function TankOrderForm({ vesselId, savedTanks }) {
  const navigation = useNavigation();
  const { setTankOrder } = useRoundMutations();
  const [tanks, setTanks] = useState(savedTanks);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const runUnguarded = useDiscardGuard(tanks.some(({ id }, index) => id !== savedTanks[index]?.id));
  const selectedTank = tanks[selectedIndex];

  function moveSelectedTank(offset) {
    const reorderedTanks = tanks.filter((tank) => tank !== selectedTank);
    reorderedTanks.splice(selectedIndex + offset, 0, selectedTank);
    setTanks(reorderedTanks);
    setSelectedIndex(selectedIndex + offset);
  }

  async function saveOrder() {
    const tankIds = tanks.map((tank) => tank.id);
    await setTankOrder(vesselId, tankIds);
    showToast("Tank order saved.");
    navigation.goBack();
  }

  function renderRow(tank) {
    const index = tanks.indexOf(tank);
    const isSelected = index === selectedIndex;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={tank.name}
        subtitle={getTankContent(tank.content).label}
        leading={
          <Icon
            name={isSelected ? "radio-button-on" : "radio-button-off"}
            size={26}
            color={isSelected ? "accent" : "captionText"}
          />
        }
        trailing={<AppText variant="figureBold">{index + 1}</AppText>}
        onPress={() => setSelectedIndex(index)}
      />
    );
  }

  const footer = (
    <>
      <IconButton
        icon="arrow-up"
        label="Move up"
        variant="outlined"
        isDisabled={selectedIndex === 0}
        onPress={() => moveSelectedTank(-1)}
      />
      <IconButton
        icon="arrow-down"
        label="Move down"
        variant="outlined"
        isDisabled={selectedIndex === tanks.length - 1}
        onPress={() => moveSelectedTank(1)}
      />
      <Button label="Save order" onPress={() => runUnguarded(saveOrder)} />
    </>
  );
  return (
    <StackScreen
      title={TITLE}
      subtitle={`${selectedIndex + 1} of ${tanks.length}: ${selectedTank.name}`}
      footer={footer}
    >
      <CardList
        header={
          <AppText color="secondaryText">
            Put the tanks in the order you walk them. Tap a tank, then move it with the arrows.
          </AppText>
        }
        sections={[{ key: "tanks", data: tanks }]}
        renderRow={renderRow}
      />
    </StackScreen>
  );
}
