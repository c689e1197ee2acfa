import { useState } from "react";

import DeferredContent from "@/src/components/DeferredContent";
import SearchInput from "@/src/components/fields/SearchInput";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useCalculationCount } from "@/src/hooks/useCalculations";
import { useActiveVessel } from "@/src/hooks/useVessels";

import SavedCalculationList from "../calculations/SavedCalculationList";
import TabScreen from "../navigation/TabScreen";
import ToolIndex from "./ToolIndex";

export default function ToolsScreen() {
  const [segment, setSegment] = useState("calculators");
  // The search field is closed while `query` is null.
  const [query, setQuery] = useState(null);
  const savedCount = useCalculationCount(useActiveVessel()?.id ?? null).data;
  const segments = [
    { value: "calculators", label: "Calculators" },
    { value: "saved", label: savedCount ? `Saved ${savedCount}` : "Saved" },
  ];
  const searchLabel = segment === "saved" ? "Search saved calculations" : "Search calculators";
  const searchAction =
    query === null
      ? { icon: "search", label: "Search", onPress: () => setQuery("") }
      : { icon: "close", label: "Close search", onPress: () => setQuery(null) };
  const toolbar = (
    <>
      <SegmentedControl label="Tools" options={segments} value={segment} onChange={setSegment} />
      {query === null ? null : (
        <SearchInput label={searchLabel} value={query} onChangeText={setQuery} autoFocus />
      )}
    </>
  );

  return (
    <TabScreen title="Tools" actions={[searchAction]} toolbar={toolbar}>
      <DeferredContent>
        {segment === "saved" ? (
          <SavedCalculationList
            query={query ?? ""}
            onShowCalculators={() => setSegment("calculators")}
          />
        ) : (
          <ToolIndex query={query ?? ""} />
        )}
      </DeferredContent>
    </TabScreen>
  );
}
