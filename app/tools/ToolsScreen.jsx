import { useState } from "react";

import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useCalculationCount } from "@/src/hooks/useCalculations";
import { useActiveVessel } from "@/src/hooks/useVessels";

import SavedCalculationList from "../calculations/SavedCalculationList";
import TabScreen from "../navigation/TabScreen";

export default function ToolsScreen({ navigation }) {
  const [segment, setSegment] = useState("calculators");
  const savedCount = useCalculationCount(useActiveVessel()?.id ?? null).data;
  const segments = [
    { value: "calculators", label: "Calculators" },
    { value: "saved", label: savedCount ? `Saved ${savedCount}` : "Saved" },
  ];

  return (
    <TabScreen
      title="Tools"
      toolbar={
        <SegmentedControl label="Tools" options={segments} value={segment} onChange={setSegment} />
      }
    >
      {segment === "saved" ? (
        <SavedCalculationList onShowCalculators={() => setSegment("calculators")} />
      ) : (
        <ScrollBody>
          <GroupCaption title="Fuel quantity" />
          <RowGroup>
            <ListRow
              icon="speedometer-outline"
              title="Bunker calculator"
              subtitle="Sounding to tonnes"
              onPress={() => navigation.navigate("BunkerCalculator")}
            />
          </RowGroup>
        </ScrollBody>
      )}
    </TabScreen>
  );
}
